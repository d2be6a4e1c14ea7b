import {fillField} from '../support/preview';
import type {TourStop} from '../support/tour';

export const salesStops: TourStop[] = [
  {
    name: 'sales',
    roles: ['owner', 'sales'],
    getSteps: messages => [messages.common.tabs.Sales],
  },
  {
    name: 'sales-detail',
    roles: ['owner', 'sales'],
    getSteps: messages => [messages.common.tabs.Sales, /^S-A/],
  },
  {
    name: 'sales-product-picker',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.new,
      messages.lines.addProduct,
    ],
  },
  {
    name: 'sales-form',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.new,
      'Lin',
      messages.lines.addProduct,
      'Jersey 3218',
      page => fillField(page, messages.common.quantity, '60'),
    ],
  },
  {
    name: 'sales-rolls',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.new,
      messages.lines.addProduct,
      'Jersey 3218',
      page => fillField(page, messages.common.quantity, '30'),
      messages.lines.editRolls,
    ],
  },
];
