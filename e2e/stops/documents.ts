import {scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

const SELLERS: TourStop['roles'] = ['owner', 'sales'];

const openBill = ({common}) => [common.tabs.Sales, /^S-A/, common.share];
const openPrinter = messages => [
  ...openBill(messages),
  messages.documents.printer.title,
];

async function scanCode(page, code) {
  await page.getByLabel('Scanned code').fill(code);
  await page.keyboard.press('Enter');
}

export const documentsStops: TourStop[] = [
  {name: 'documents-bill', roles: SELLERS, getSteps: openBill},
  {
    name: 'documents-delivery-note',
    roles: SELLERS,
    getSteps: messages => [
      ...openBill(messages),
      messages.documents.withoutPrices,
      page => page.getByText(messages.documents.titles.deliveryNote).waitFor(),
      scrollToEnd,
    ],
  },
  {
    name: 'documents-processing-order',
    roles: ['owner', 'plant'],
    getSteps: ({common, settings, processing}) => [
      common.tabs.More,
      settings.links.ProcessingOrders,
      processing.states.partReceived,
      common.print,
    ],
  },
  {name: 'documents-printer', roles: SELLERS, getSteps: openPrinter},
  {
    name: 'documents-printer-search',
    roles: SELLERS,
    getSteps: messages => [
      ...openPrinter(messages),
      messages.documents.printer.search,
    ],
  },
  {
    name: 'documents-labels',
    roles: ['owner', 'sales', 'plant'],
    getSteps: ({common, stock}) => [
      common.tabs.Stock,
      /^Grey · /,
      stock.labels,
    ],
  },
  {
    name: 'documents-scan',
    roles: ['owner', 'sales', 'plant'],
    getSteps: ({common, errors}) => [
      common.tabs.Stock,
      common.scan,
      page => scanCode(page, '0000'),
      page => page.getByText(errors.unknownBarcode).waitFor(),
    ],
  },
  {
    name: 'documents-scanned-line',
    roles: SELLERS,
    getSteps: ({common, sales}) => [
      common.tabs.Sales,
      sales.new,
      'Lin',
      common.scan,
      page => scanCode(page, '8012'),
      page => page.getByLabel(common.quantity, {exact: true}).waitFor(),
    ],
  },
];
