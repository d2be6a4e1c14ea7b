import {fillField} from '../support/preview';
import type {TourStop} from '../support/tour';

const openReturns = messages => [
  messages.common.tabs.More,
  messages.settings.links.Returns,
];

export const returnsStops: TourStop[] = [
  {name: 'returns', roles: ['owner', 'sales', 'plant'], getSteps: openReturns},
  {
    name: 'returns-sources',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [...openReturns(messages), messages.returns.new],
  },
  {
    name: 'returns-form',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [
      ...openReturns(messages),
      messages.returns.new,
      /^[SW]-/,
      page => fillField(page, messages.returns.quantity, '9000'),
    ],
  },
  {
    name: 'returns-detail',
    roles: ['owner', 'sales'],
    getSteps: messages => [...openReturns(messages), 'Wang'],
  },
  {
    name: 'returns-pending',
    roles: ['owner'],
    getSteps: messages => [...openReturns(messages), '张槎针织'],
  },
  {
    name: 'returns-payout',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      ...openReturns(messages),
      'Wang',
      messages.returns.payout.customer,
    ],
  },
];
