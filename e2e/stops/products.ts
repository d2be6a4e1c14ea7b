import {fillField} from '../support/preview';
import type {TourStop} from '../support/tour';

export const productsStops: TourStop[] = [
  {
    name: 'products',
    route: 'Products',
    roles: ['owner', 'sales', 'plant'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Products,
    ],
  },
  {
    name: 'products-new',
    route: 'ProductForm',
    roles: ['owner'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Products,
      messages.products.new,
      page => fillField(page, messages.products.colours, 'Navy, White'),
    ],
  },
  {
    name: 'products-edit',
    route: 'ProductForm',
    roles: ['owner'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Products,
      'Jersey 3218',
    ],
  },
];
