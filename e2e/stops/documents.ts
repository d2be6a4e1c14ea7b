import {scrollToEnd} from '../support/preview';
import type {TourStop} from '../support/tour';

const SELLERS: TourStop['roles'] = ['owner', 'sales'];

const openBill = ({common}) => [common.tabs.Sales, /^S-A/, common.share];
const openPrinter = ({common, settings}) => [
  common.tabs.More,
  settings.links.Settings,
  settings.links.Printer,
];

async function scanCode(page, code) {
  await page.getByLabel('Scanned code').fill(code);
  await page.keyboard.press('Enter');
}

export const documentsStops: TourStop[] = [
  {
    name: 'documents-bill',
    route: 'DocumentPreview',
    roles: SELLERS,
    getSteps: openBill,
  },
  {
    name: 'documents-delivery-note',
    route: 'DocumentPreview',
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
    route: 'DocumentPreview',
    roles: ['owner', 'plant'],
    getSteps: ({common, settings, processing}) => [
      common.tabs.More,
      settings.links.ProcessingOrders,
      processing.states.partReceived,
      common.print,
    ],
  },
  {
    name: 'documents-printer',
    route: 'Printer',
    roles: ['owner', 'sales', 'plant'],
    getSteps: openPrinter,
  },
  {
    name: 'documents-printer-search',
    route: 'Printer',
    roles: SELLERS,
    getSteps: messages => [
      ...openPrinter(messages),
      messages.documents.printer.search,
    ],
  },
  {
    name: 'documents-labels',
    route: 'Labels',
    roles: ['owner', 'sales', 'plant'],
    getSteps: ({common, stock}) => [
      common.tabs.Stock,
      /^Grey · /,
      stock.labels,
    ],
  },
  {
    name: 'documents-scan',
    route: 'Stock',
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
    route: 'OrderForm',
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
