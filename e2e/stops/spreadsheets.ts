import {pressControl} from '../support/preview';
import type {TourStop} from '../support/tour';

const STOCK_CSV = Buffer.from(
  [
    '货号,品名,单位,单价,颜色,缸号,匹号,库存,货架',
    '008,全棉府绸,米,24.50,藏青,A12,1,98.5,3',
    '008,全棉府绸,米,24.50,藏青,A12,2,102.3,3',
    '3120,罗纹,斤,31,黑色,K2,,80,4',
    '5501,天丝麻,米,面议,本白,T7,,1250.5,1',
    '6602,摇粒绒,公斤,28,灰色,F1,,612.4,2',
    '合计,,,,,,,2143.7,',
  ].join('\n'),
);
const LEGACY_CSV = Buffer.from('code,name,unit\n1,Crêpe,m', 'latin1');

function openImport({common, settings}) {
  return [common.tabs.More, settings.links.Import];
}

function openExport({common, settings}) {
  return [common.tabs.More, settings.links.Export];
}

function openFile(messages, buffer = STOCK_CSV) {
  return [
    ...openImport(messages),
    async page => {
      const fileChooser = page.waitForEvent('filechooser');
      await pressControl(page, messages.spreadsheets.import.chooseFile);
      await (
        await fileChooser
      ).setFiles({name: 'stock.csv', mimeType: 'text/csv', buffer});
      await page.getByText('stock.csv', {exact: true}).waitFor();
    },
  ];
}

export const spreadsheetsStops: TourStop[] = [
  {
    name: 'spreadsheets-import',
    route: 'Import',
    roles: ['owner'],
    getSteps: openImport,
  },
  {
    name: 'spreadsheets-import-errors',
    route: 'Import',
    roles: ['owner'],
    getSteps: openFile,
  },
  {
    name: 'spreadsheets-import-ready',
    route: 'Import',
    roles: ['owner'],
    getSteps: messages => [
      ...openFile(messages),
      messages.spreadsheets.import.statuses.ready,
    ],
  },
  {
    name: 'spreadsheets-import-mapping',
    route: 'Import',
    roles: ['owner'],
    getSteps: messages => [
      ...openFile(messages),
      messages.spreadsheets.import.mapping,
    ],
  },
  {
    name: 'spreadsheets-import-encoding',
    route: 'Import',
    roles: ['owner'],
    getSteps: messages => openFile(messages, LEGACY_CSV),
  },
  {
    name: 'spreadsheets-export',
    route: 'Export',
    roles: ['owner', 'sales', 'plant'],
    getSteps: openExport,
  },
  {
    name: 'spreadsheets-export-sales',
    route: 'Export',
    roles: ['sales', 'owner'],
    getSteps: messages => [
      ...openExport(messages),
      messages.spreadsheets.sheets.salesLines,
    ],
  },
];
