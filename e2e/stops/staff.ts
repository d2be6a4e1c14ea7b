import {scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

function openSetting(messages, link) {
  return [
    messages.common.tabs.More,
    messages.settings.links.Settings,
    messages.settings.links[link],
  ];
}

export const staffStops: TourStop[] = [
  {
    name: 'staff',
    route: 'Staff',
    roles: ['owner'],
    getSteps: messages => openSetting(messages, 'Staff'),
  },
  {
    name: 'staff-invite',
    route: 'Staff',
    roles: ['owner'],
    getSteps: messages => [
      ...openSetting(messages, 'Staff'),
      scrollToEnd,
      messages.staff.invite.action,
    ],
  },
  {
    name: 'staff-member',
    route: 'Staff',
    roles: ['owner'],
    getSteps: messages => [...openSetting(messages, 'Staff'), 'Jun'],
  },
  {
    name: 'staff-account',
    route: 'Account',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => openSetting(messages, 'Account'),
  },
  {
    name: 'staff-account-deletion',
    route: 'Account',
    roles: ['owner'],
    getSteps: messages => [
      ...openSetting(messages, 'Account'),
      messages.staff.account.delete,
    ],
  },
  {
    name: 'staff-shop-details',
    route: 'ShopDetails',
    roles: ['owner'],
    getSteps: messages => openSetting(messages, 'ShopDetails'),
  },
];
