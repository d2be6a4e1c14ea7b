import {fillField, scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

const SELLERS: TourStop['roles'] = ['owner', 'sales'];

function listOrderSteps(messages, quantity) {
  return [
    messages.common.tabs.Sales,
    messages.sales.new,
    'Lin',
    messages.lines.addProduct,
    'Jersey 3218',
    page => fillField(page, messages.common.quantity, quantity),
  ];
}

export const salesStops: TourStop[] = [
  {
    name: 'sales',
    route: 'Sales',
    roles: SELLERS,
    getSteps: messages => [messages.common.tabs.Sales],
  },
  {
    name: 'sales-filters',
    route: 'Sales',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.filters.title,
      messages.common.periods.last7Days,
    ],
  },
  {
    name: 'sales-detail',
    route: 'OrderDetail',
    roles: SELLERS,
    getSteps: messages => [messages.common.tabs.Sales, /^S-A/],
  },
  {
    name: 'sales-detail-history',
    route: 'OrderDetail',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      /^S-A/,
      page => page.getByText(messages.sales.stillToPay).waitFor(),
      scrollToEnd,
    ],
  },
  {
    name: 'sales-void',
    route: 'OrderDetail',
    roles: ['owner'],
    getSteps: messages => [
      messages.common.tabs.Sales,
      /^S-A/,
      messages.sales.void.action,
    ],
  },
  {
    name: 'sales-product-picker',
    route: 'OrderForm',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.new,
      messages.lines.addProduct,
    ],
  },
  {
    name: 'sales-form',
    route: 'OrderForm',
    roles: SELLERS,
    getSteps: messages => listOrderSteps(messages, '60'),
  },
  {
    name: 'sales-form-large-figures',
    route: 'OrderForm',
    roles: SELLERS,
    getSteps: messages => [
      ...listOrderSteps(messages, '456789.25'),
      page => fillField(page, messages.sales.discount, '123456.78'),
      page => fillField(page, messages.sales.paidNow, '12345678.90'),
    ],
  },
  {
    name: 'sales-form-deductions',
    route: 'OrderForm',
    roles: SELLERS,
    getSteps: messages => [
      ...listOrderSteps(messages, '60'),
      messages.sales.billing.title,
      scrollToEnd,
    ],
  },
  {
    name: 'sales-rolls',
    route: 'OrderForm',
    roles: SELLERS,
    getSteps: messages => [
      ...listOrderSteps(messages, '30'),
      messages.lines.rolls,
    ],
  },
  {
    name: 'sales-drafts',
    route: 'Drafts',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.drafts.title,
    ],
  },
  {
    name: 'sales-approval',
    route: 'DraftDetail',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.drafts.title,
      'Zhao Trading',
    ],
  },
  {
    name: 'sales-calculator',
    route: 'Calculator',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Calculator,
      page => fillField(page, messages.calculator.fields.gsm, '200'),
      page => fillField(page, messages.calculator.fields.widthCm, '150'),
      page => fillField(page, messages.calculator.fields.length, '500'),
    ],
  },
];
