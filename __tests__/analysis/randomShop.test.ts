import {createRandom} from '../../dev/random';
import {insertRows} from '../../src/database/bulkInsert';
import {refreshCaches} from '../../src/database/caches';
import {entityTables} from '../../src/database/entities';
import {moveValueTable} from '../../src/database/schema/costCaches';
import {addDays} from '../../src/domain/dates';
import {resolvePeriod} from '../../src/domain/periods';
import {getAbcReport} from '../../src/services/analysis/abc.service';
import {
  PROFIT_DIMENSIONS,
  getProfitAnalysis,
} from '../../src/services/analysis/profitAnalysis.service';
import {
  getSalesTotals,
  getSalesTrend,
} from '../../src/services/analysis/salesSummary.service';
import {listTopCustomers} from '../../src/services/analysis/topCustomers.service';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {sumBy} from '../../src/utils/collections';
import {ACTIONS} from '../simulation/actions';
import {seedCatalogue} from '../simulation/actions/catalogue';
import {returnsActions} from '../simulation/actions/returns';
import {salesActions} from '../simulation/actions/sales';
import {
  expectCachesToEqualRebuild,
  runRandomActions,
} from '../simulation/runRandomActions';
import {listSeeds} from '../simulation/seeds';
import {createDatedPhone} from './support';

const SEEDS = listSeeds(3);
const TODAY = '2027-04-12';
const RANGES = [
  'today',
  'last7Days',
  'last30Days',
  'month',
  {fromDate: '2027-01-15', toDate: '2027-03-20'},
].map(period => resolvePeriod(period, TODAY));
const WEIGHTED_ACTIONS = [
  ...ACTIONS,
  ...salesActions,
  ...salesActions,
  ...salesActions,
  ...returnsActions,
];

async function readRecords({db}) {
  const records = {};
  for (const [name, table] of Object.entries({
    ...entityTables,
    moveValue: moveValueTable,
  })) {
    records[name] = await db.select().from(table);
  }
  return records;
}

/** Lists each order, void and sales return of `range` from the documents alone. */
function listSalesEvents(records, {fromDate, toDate}) {
  const buildOrderEvent = (order, date, sign) => ({
    date,
    customerId: order.customerId,
    amount: sign * order.total,
    isStandingOrder: order.state === 'confirmed',
    lines: records.salesLine
      .filter(line => line.orderId === order.id)
      .map(line => ({...line, amount: sign * line.netAmount})),
  });
  return [
    ...records.salesOrder.map(order =>
      buildOrderEvent(order, order.businessDate, 1),
    ),
    ...records.salesOrder
      .filter(order => order.state === 'voided')
      .map(order => buildOrderEvent(order, order.voidDate, -1)),
    ...records.goodsReturn
      .filter(({kind}) => kind === 'sales')
      .map(({id, businessDate, partyId, refundAmount}) => ({
        date: businessDate,
        customerId: partyId,
        amount: -refundAmount,
        lines: records.returnLine
          .filter(line => line.returnId === id)
          .map(line => ({...line, amount: -line.amount})),
      })),
  ].filter(({date}) => date >= fromDate && date <= toDate);
}

function listSalesMoves(records, {fromDate, toDate}) {
  return records.moveValue.filter(
    ({documentType, businessDate}) =>
      documentType.startsWith('sales') &&
      businessDate >= fromDate &&
      businessDate <= toDate,
  );
}

const sumAmounts = items => sumBy(items, item => item.amount);
const sumValues = moves => sumBy(moves, move => move.value);

describe.each(SEEDS)('random shop %d', seed => {
  let phone;
  let records;

  beforeAll(async () => {
    const random = createRandom(seed);
    phone = await createDatedPhone(addDays(TODAY, -100));
    await seedCatalogue(phone, random);
    for (let dayOffset = -100; dayOffset <= 0; dayOffset += 5) {
      phone.setDate(addDays(TODAY, dayOffset));
      await runRandomActions(phone, random, 15, WEIGHTED_ACTIONS);
    }
    records = await phone.runQuery(readRecords);
  });

  describe.each(RANGES)('from $fromDate to $toDate', range => {
    it('totals the documents', async () => {
      const events = listSalesEvents(records, range);
      expect(await phone.runQuery(getSalesTotals, range)).toMatchObject({
        netSales: sumAmounts(events),
        grossProfit:
          sumAmounts(events) + sumValues(listSalesMoves(records, range)),
        orderCount: events.filter(event => event.isStandingOrder).length,
      });
    });

    it.each(['day', 'month'])('charts the documents by %s', async interval => {
      const {bars} = await phone.runQuery(getSalesTrend, {range, interval});
      expect(bars.map(bar => bar.netSales)).toEqual(
        bars.map(bar => sumAmounts(listSalesEvents(records, bar.range))),
      );
    });

    it('ranks the customers by their documents', async () => {
      const events = listSalesEvents(records, range);
      const expected = records.customer
        .map(({id, name}) => ({
          id,
          name,
          netSales: sumAmounts(events.filter(event => event.customerId === id)),
        }))
        .filter(customer => customer.netSales > 0)
        .sort((first, second) => second.netSales - first.netSales)
        .slice(0, 10);
      expect(await phone.runQuery(listTopCustomers, range)).toEqual(expected);
    });

    it('gives each product the profit of its lines', async () => {
      const lines = listSalesEvents(records, range).flatMap(
        event => event.lines,
      );
      const {rows} = await phone.runQuery(getProfitAnalysis, {
        range,
        dimension: 'product',
      });
      for (const {id} of records.product) {
        const isOfProduct = ({productId}) => productId === id;
        expect(rows.find(row => row.id === id)?.grossProfit ?? 0).toBe(
          sumAmounts(lines.filter(isOfProduct)) +
            sumValues(listSalesMoves(records, range).filter(isOfProduct)),
        );
      }
    });

    it.each(PROFIT_DIMENSIONS)(
      'agrees with the profit summary by %s',
      async dimension => {
        const {netSales, grossProfit} = await phone.runQuery(
          getProfitSummary,
          range,
        );
        expect(
          await phone.runQuery(getProfitAnalysis, {range, dimension}),
        ).toMatchObject({netSales, grossProfit});
      },
    );
  });

  it('averages the stock value at the end of each of 90 days', async () => {
    const {products} = await phone.runQuery(getAbcReport);
    for (const {id, averageStockValue} of products) {
      const moves = records.moveValue.filter(move => move.productId === id);
      const dates = Array.from({length: 90}, (_, index) =>
        addDays(TODAY, -index),
      );
      const expected =
        sumBy(dates, date =>
          sumValues(moves.filter(move => move.businessDate <= date)),
        ) / 90;
      expect(Math.abs(averageStockValue - expected)).toBeLessThan(0.51);
    }
  });

  it('keeps caches that equal a rebuild', () =>
    expectCachesToEqualRebuild(phone));

  it.each([
    'salesOrder',
    'salesLine',
    'goodsReturn',
    'ledgerEntry',
    'stockMove',
    'goodsReceipt',
  ])('keeps them when the %s records arrive last', async lastEntity => {
    const copy = await createDatedPhone(TODAY);
    const otherEntities = Object.keys(entityTables).filter(
      name => name !== lastEntity,
    );
    for (const entities of [otherEntities, [lastEntity]]) {
      await copy.database.write(async transaction => {
        for (const name of entities) {
          await insertRows(transaction, entityTables[name], records[name]);
        }
        await refreshCaches(transaction);
      });
    }
    await expectCachesToEqualRebuild(copy);
  });
});
