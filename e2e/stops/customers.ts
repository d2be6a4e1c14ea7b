import type {TourStop} from '../support/tour';

export const customersStops: TourStop[] = [
  {
    name: 'customers',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Customers,
    ],
  },
  {
    name: 'customers-profile',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Customers,
      'Lin',
    ],
  },
  {
    name: 'customers-new',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Customers,
      messages.customers.new,
    ],
  },
];
