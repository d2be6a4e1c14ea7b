import type {TourStop} from '../support/tour';

export const financeStops: TourStop[] = [
  {
    name: 'finance-payment',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.Sales,
      /^S-A/,
      messages.finance.payment.title,
    ],
  },
];
