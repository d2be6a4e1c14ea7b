import type {TourStop} from '../support/tour';

export const analysisStops: TourStop[] = [
  {
    name: 'dashboard',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.common.tabs.Dashboard],
  },
];
