import type {TourStop} from '../support/tour';

export const settingsStops: TourStop[] = [
  {
    name: 'more',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.common.tabs.More],
  },
  {
    name: 'settings',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Settings,
    ],
  },
  {
    name: 'alerts',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.settings.alerts.title],
  },
];
