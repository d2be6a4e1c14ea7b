import {readdirSync} from 'node:fs';
import path from 'node:path';
import {BENCHMARK_CASES} from '../../bench/cases';
import {localApi} from '../../src/features/localApi';
import {listLargeTableScans, openExplainedShop} from './explainedShop';

const FEATURES_DIRECTORY = path.join(__dirname, '../../src/features');
const CASE_NAMES = BENCHMARK_CASES.filter(({isBulk}) => !isBulk).map(
  ({name}) => name,
);

/** A list reads its date index in order, and stops after a page. */
const DATE_INDEX_PATTERN = /INDEX \w+_by_(business_)?date$/;

/** The dashboard's `getSetupProgress` stops at the first row, and `getStockValue` sums every batch. */
const SCANNING_CASE_PATTERN = /^(dashboard|getSetupProgress|getStockValue)/;

let shop;
beforeAll(async () => {
  shop = await openExplainedShop();
});

it('has a benchmark case for every local endpoint', () => {
  readdirSync(FEATURES_DIRECTORY, {recursive: true})
    .filter(filePath => filePath.endsWith('Api.ts'))
    .forEach(filePath => require(path.join(FEATURES_DIRECTORY, filePath)));
  const measuredNames = CASE_NAMES.map(name => name.split(' ')[0]);

  expect(
    Object.keys(localApi.endpoints).filter(
      name => !measuredNames.includes(name),
    ),
  ).toEqual([]);
});

it.each(CASE_NAMES.filter(name => !SCANNING_CASE_PATTERN.test(name)))(
  '%s scans no large table',
  async caseName => {
    const scans = listLargeTableScans(await shop.listPlanSteps(caseName));

    expect(
      scans.filter(
        step => !(caseName.startsWith('list') && DATE_INDEX_PATTERN.test(step)),
      ),
    ).toEqual([]);
  },
);

it.each([
  ['listOrders by search', 'INDEX sales_order_by_business_date'],
  ['listOrders by customer', 'INDEX sales_order_by_customer'],
  ['listOrders by product', 'INDEX product_sales_by_product'],
  ['getOrderDetails', 'INDEX sales_line_by_order'],
  ['listSaleableProducts', 'INDEX product_sales_by_customer'],
  ['listProducts by search', 'INDEX product_by_name'],
  ['listCustomers', 'INDEX customer_by_name'],
  ['resolveScan of a barcode', 'INDEX product_by_barcode'],
  ['getProductStock', 'INDEX batch_stock_by_product'],
  ['getProductStock', 'INDEX roll_stock_by_batch'],
  ['listStockHistory', 'INDEX stock_move_by_product'],
  ['postSalesOrder on credit', 'COVERING INDEX ledger_entry_by_party'],
  ['postSalesOrder on credit', 'COVERING INDEX ledger_entry_by_bill'],
  ['postSalesOrder on credit', 'INDEX open_bill_by_party'],
  ['listPartyEntries', 'INDEX ledger_entry_by_party'],
  ['receivables', 'COVERING INDEX open_bill_by_party_type'],
  ['dashboard for a year', 'INDEX daily_sales_by_business_date'],
  ['dashboard for a year', 'COVERING INDEX document_sales_by_customer'],
  ['getAbcReport', 'COVERING INDEX move_value_by_business_date'],
  ['getAbcReport', 'COVERING INDEX product_sales_by_product'],
  ['getAbcReport', 'COVERING INDEX batch_cost_by_product'],
  ['getStatementDetails derived', 'INDEX statement_by_party'],
  ['getOutboxCounts', 'COVERING INDEX outbox_by_state'],
])('%s uses the %s', async (caseName, index) => {
  expect(await shop.listPlanSteps(caseName)).toContainEqual(
    expect.stringMatching(`${index}\\b`),
  );
});

it('finds the scan that a dropped index causes', async () => {
  const {connection, listPlanSteps} = await openExplainedShop();
  await connection.execute('drop index sales_line_by_order');

  expect(listLargeTableScans(await listPlanSteps('getOrderDetails'))).toEqual([
    'SCAN sales_line',
  ]);
});
