import type {TourStop} from '../support/tour';

export const recognitionStops: TourStop[] = [
  {
    name: 'recognition-voice',
    route: 'OrderForm',
    roles: ['owner', 'sales'],
    getSteps: messages => [
      messages.common.tabs.Sales,
      messages.sales.new,
      messages.recognition.voice.title,
    ],
  },
  {
    name: 'recognition-label',
    route: 'ProductForm',
    roles: ['owner'],
    getSteps: messages => [
      messages.common.tabs.More,
      messages.settings.links.Products,
      messages.products.new,
      messages.recognition.label.action,
    ],
  },
];
