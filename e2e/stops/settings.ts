import type {TourStop} from '../support/tour';

export const settingsStops: TourStop[] = [
  {
    name: 'more',
    route: 'More',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.common.tabs.More],
  },
  {
    name: 'settings',
    route: 'Settings',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Settings,
    ],
  },
  {
    name: 'alerts',
    route: 'Alerts',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [messages.settings.alerts.title],
  },
];
