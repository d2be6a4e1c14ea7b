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
    roles: SELLERS,
    getSteps: messages => [messages.common.tabs.Sales],
  },
  {
    name: 'sales-filters',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.filters.title,
      messages.common.periods.last7Days,
    ],
  },
  {
    name: 'sales-detail',
    roles: SELLERS,
    getSteps: messages => [messages.common.tabs.Sales, /^S-A/],
  },
  {
    name: 'sales-detail-history',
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
    roles: ['owner'],
    getSteps: messages => [
      messages.common.tabs.Sales,
      /^S-A/,
      messages.sales.void.action,
    ],
  },
  {
    name: 'sales-product-picker',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.new,
      messages.lines.addProduct,
    ],
  },
  {
    name: 'sales-form',
    roles: SELLERS,
    getSteps: messages => listOrderSteps(messages, '60'),
  },
  {
    name: 'sales-form-deductions',
    roles: SELLERS,
    getSteps: messages => [
      ...listOrderSteps(messages, '60'),
      messages.sales.billing.title,
      scrollToEnd,
    ],
  },
  {
    name: 'sales-rolls',
    roles: SELLERS,
    getSteps: messages => [
      ...listOrderSteps(messages, '30'),
      messages.lines.rolls,
    ],
  },
  {
    name: 'sales-drafts',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.drafts.title,
    ],
  },
  {
    name: 'sales-approval',
    roles: SELLERS,
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.drafts.title,
      'Zhao Trading',
    ],
  },
  {
    name: 'sales-calculator',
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
