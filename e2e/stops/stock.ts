import type {TourStop} from '../support/tour';

export const stockStops: TourStop[] = [
  {
    name: 'stock',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.common.tabs.Stock],
  },
  {
    name: 'stock-history',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.common.tabs.Stock, 'French terry 2602'],
  },
];
