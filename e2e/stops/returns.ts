import {fillField} from '../support/preview';
import type {TourStop} from '../support/tour';

const openReturns = messages => [
  messages.common.tabs.More,
  messages.settings.links.Returns,
];

export const returnsStops: TourStop[] = [
  {
    name: 'returns',
    route: 'Returns',
    roles: ['owner', 'sales', 'plant'],
    getSteps: openReturns,
  },
  {
    name: 'returns-sources',
    route: 'ReturnSources',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [...openReturns(messages), messages.returns.new],
  },
  {
    name: 'returns-form',
    route: 'ReturnForm',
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
    route: 'ReturnDetail',
    roles: ['owner', 'sales'],
    getSteps: messages => [...openReturns(messages), 'Wang'],
  },
  {
    name: 'returns-pending',
    route: 'ReturnDetail',
    roles: ['owner'],
    getSteps: messages => [...openReturns(messages), '张槎针织'],
  },
  {
    name: 'returns-payout',
    route: 'ReturnDetail',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      ...openReturns(messages),
      'Wang',
      messages.returns.payout.customer,
    ],
  },
  {
    name: 'returns-processing',
    route: 'ReturnDetail',
    roles: ['plant'],
    getSteps: messages => [...openReturns(messages), /R-A3-00001/],
  },
];
