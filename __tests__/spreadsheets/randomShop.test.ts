import {createOfflineWorkspace} from '../../dev/offlineWorkspace';
import {toMoney, toQuantity} from '../../dev/inputs';
import {createRandom} from '../../dev/random';
import {requestImportPreview} from '../../src/api/spreadsheets';
import {resolvePeriod} from '../../src/domain/periods';
import {MESSAGES} from '../../src/i18n/messages';
import {getSalesTotals} from '../../src/services/analysis/salesSummary.service';
import {getStockValue} from '../../src/services/cost/stockValue.service';
import {getAgeing} from '../../src/services/finance/ageing.service';
import {getCashSummary} from '../../src/services/finance/cash.service';
import {listStock} from '../../src/services/stock/stockList.service';
import {sumQuantities} from '../../src/domain/stockAllocation';
import {sumBy} from '../../src/utils/collections';
import {seedCatalogue} from '../simulation/actions/catalogue';
import {runRandomActions} from '../simulation/runRandomActions';
import {createOwnerPhone} from '../support/phones';
import {buildFile, exportRecords, exportSheets} from './support';

const PERIODS = ['all', 'today', 'lastMonth'] as const;

function sumMoney(records, header) {
  return sumBy(records, record => toMoney(record[header]));
}

describe.each([1, 2, 3])('the exports of random history %i', seed => {
  let phone;
  beforeAll(async () => {
    const random = createRandom(seed);
    phone = await createOfflineWorkspace();
    await seedCatalogue(phone, random);
    await runRandomActions(phone, random, 500);
  });

  it('hold the stock screen’s quantity and value', async () => {
    const records = await exportRecords(phone, 'stock');
    const stocks = await phone.runQuery(listStock, {
      search: '',
      limit: 1000,
      offset: 0,
    });
    expect(sumBy(records, record => toQuantity(record.Stock))).toBe(
      sumQuantities(stocks.flatMap(stock => stock.batches)),
    );
    expect(sumMoney(records, 'Value at cost')).toBe(
      (await phone.runQuery(getStockValue)).inStock,
    );
  });

  it.each(PERIODS)(
    'hold the dashboard’s sales and profit for %s',
    async period => {
      const records = await exportRecords(phone, 'salesLines', {period});
      expect(
        await phone.runQuery(context =>
          getSalesTotals(context, resolvePeriod(period, context.today)),
        ),
      ).toMatchObject({
        netSales: sumMoney(records, 'Net sales'),
        grossProfit: sumMoney(records, 'Gross profit'),
      });
    },
  );

  it.each([
    ['receivables', 'customer'],
    ['payables', 'supplier'],
  ])('hold the ageing of the %s', async (kind, partyType) => {
    const records = await exportRecords(phone, kind);
    const {total, credit, buckets} = await phone.runQuery(getAgeing, partyType);
    const headers = [
      'Unpaid',
      'Advance',
      ...buckets.map(({bucket}) => MESSAGES.en.spreadsheets.columns[bucket]),
    ];
    expect(headers.map(header => sumMoney(records, header))).toEqual([
      total,
      credit,
      ...buckets.map(({amount}) => amount),
    ]);
  });

  it.each(['all', 'today'])(
    'hold the cash book’s totals for %s',
    async period => {
      const records = await exportRecords(phone, 'cashBook', {period});
      expect(await phone.runQuery(getCashSummary, period)).toMatchObject({
        inflow: sumMoney(records, 'Money in'),
        outflow: sumMoney(records, 'Money out'),
        endBalance: toMoney(records.at(-1).Balance),
      });
    },
  );

  it('show no id, and only translated types and states', async () => {
    const sheets = await exportSheets(phone, 'shop', {language: 'zh'});
    const labels = sheets.flatMap(({headers, rows}) =>
      rows.flatMap(row =>
        row.filter((_, index) =>
          ['类型', '状态', '单位'].includes(headers[index]),
        ),
      ),
    );
    expect(JSON.stringify(sheets)).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}-/);
    expect(labels.filter(label => /[a-z]/i.test(label ?? ''))).toEqual([]);
  });

  it('make one workbook of the whole shop', async () => {
    const owner = await createOwnerPhone();
    const sheets = await exportSheets(phone, 'shop');
    const preview = await requestImportPreview(
      owner.client,
      await buildFile(owner, sheets, 'xlsx'),
      {kind: 'products'},
    );
    expect(preview).toMatchObject({
      sheetName: 'Stock',
      sheetNames: sheets.map(sheet => sheet.name),
    });
  });
});
