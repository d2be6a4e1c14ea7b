import type {TourStop} from '../support/tour';

export const customersStops: TourStop[] = [
  {
    name: 'customers',
    route: 'Customers',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Customers,
    ],
  },
  {
    name: 'customers-profile',
    route: 'CustomerProfile',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Customers,
      'Lin',
    ],
  },
  {
    name: 'customers-new',
    route: 'CustomerForm',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Customers,
      messages.customers.new,
    ],
  },
];
