import {toMoney, toQuantity, toUnitPrice} from '../../dev/inputs';
import {getBusinessDate} from '../../src/domain/dates';
import {getBatchCost} from '../../src/services/cost/batchCost.service';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {getStockValue} from '../../src/services/cost/stockValue.service';
import {listOpenBills} from '../../src/services/finance/openBills.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {updateShop} from '../../src/services/shop/shop.service';
import {getStatementDetails} from '../../src/services/statements/statementDetails.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {readFigures as readStatementFigures} from '../statements/support';
import {createOwnerPhone, createStaffPhone} from '../support/phones';
import {getBalanceSheet} from './balanceSheet';
import {EVENTS_BY_DAY, MARCH} from './marchEvents';

const MINUTE_MS = 60_000;

async function readFigures(context, ids) {
  const batches = {};
  for (const {id, batchNumber, quantity} of (
    await getProductStock(context, ids.twill)
  ).batches) {
    batches[batchNumber] = {
      quantity,
      unitCost: (await getBatchCost(context, id)).unitCost,
    };
  }
  const balances = {};
  for (const party of ['lin', 'wang', 'weaver', 'dyer']) {
    balances[party] = await getPartyBalance(context, ids[party]);
  }
  return {
    ...(await getBalanceSheet(context)),
    ...(await getProfitSummary(context, MARCH)),
    atProcessors: (await getStockValue(context)).atProcessors,
    linOpenBills: await listOpenBills(context, ids.lin),
    linStatement:
      ids.statement &&
      (await getStatementDetails(context, {
        statementId: ids.statement,
        language: 'en',
      })),
    batches,
    balances,
  };
}

/** Plays the month on `phones`, which sync each evening, and fills `ids`. Returns the owner's figures of each evening. */
async function playMonth(phones, ids) {
  let now;
  const createRunner = phone => (service, input) =>
    phone.runCommand(context => {
      now += MINUTE_MS;
      return service(
        {...context, now, today: getBusinessDate(now, context.shop.timeZone)},
        input,
      );
    });
  const {owner, sales, plant} = phones;
  const runners = {
    owner: createRunner(owner),
    sales: createRunner(sales),
    plant: createRunner(plant),
  };
  // On the real clock: an edit dated before the shop's creation would lose the merge.
  await owner.runCommand(updateShop, {writeOffCap: toMoney(50)});
  const figuresByDay = {};
  for (const [day, runEvents] of Object.entries(EVENTS_BY_DAY)) {
    now = Date.UTC(2026, 2, Number(day));
    await runEvents(runners, ids);
    for (const phone of [sales, plant, owner, sales, plant]) {
      await phone.syncChanges();
    }
    figuresByDay[day] = await owner.runQuery(readFigures, ids);
  }
  return figuresByDay;
}

describe.each([
  ['one phone', async owner => ({owner, sales: owner, plant: owner})],
  [
    'owner, sales and plant phones',
    async owner => ({
      owner,
      sales: await createStaffPhone(owner, 'sales'),
      plant: await createStaffPhone(owner, 'plant'),
    }),
  ],
])('one month on %s', (_name, createPhones) => {
  const ids = {};
  let phones;
  let figuresByDay;
  beforeAll(async () => {
    phones = await createPhones(await createOwnerPhone());
    figuresByDay = await playMonth(phones, ids);
  });

  it.each([
    [1, 'values the opening stock', {stock: toMoney(4751.9)}],
    [2, 'owes the weaver', {payables: toMoney(6000)}],
    [3, 'sells G1, rounded off', {netSales: toMoney(6400)}],
    [4, 'values the greige at the dyer', {atProcessors: toMoney(6000)}],
    [
      5,
      'holds an advance without a sale',
      {balances: {wang: toMoney(-3000)}, netSales: toMoney(6400)},
    ],
    [
      10,
      'credits the returned roll',
      {balances: {lin: toMoney(8000 + 6400 - 1308.92)}},
    ],
    [
      15,
      'costs both lots',
      {
        batches: {
          G2: {unitCost: toUnitPrice(9)},
          G3: {unitCost: toUnitPrice(9)},
        },
      },
    ],
    [15, 'owes the dyer', {balances: {dyer: toMoney(2350)}}],
    [16, 'bills the booking', {balances: {wang: toMoney(10_444.2 - 3000)}}],
    [
      18,
      'cuts the sample from G3',
      {batches: {G3: {quantity: toQuantity(133.6)}}},
    ],
    [
      20,
      'settles the opening balance first',
      {linOpenBills: [{kind: 'sale', openAmount: toMoney(3091.08)}]},
    ],
    [
      25,
      'writes off the remainder',
      {writeOffs: toMoney(44.2), balances: {wang: 0}},
    ],
    [
      28,
      'corrects G3 by −1.6 m',
      {
        batches: {G3: {quantity: toQuantity(102)}},
        stockGainsAndLosses: toMoney(-14.4),
      },
    ],
    [
      31,
      "closes Lin's statement",
      {linStatement: {content: {closingBalance: toMoney(3475.08)}}},
    ],
  ])('on day %d %s', (day, _description, expectedFigures) => {
    expect(figuresByDay[day]).toMatchObject(expectedFigures);
  });

  it('ends with the profit of the month', () => {
    expect(figuresByDay[31]).toMatchObject({
      netSales: toMoney(15_979.28),
      costOfSales: toMoney(11_307.65),
      grossProfit: toMoney(4671.63),
      netProfit: toMoney(4613.03),
    });
  });

  it("closes Lin's statement at 3,475.08", async () => {
    const party = {partyType: 'customer', partyId: ids.lin};

    expect(
      await readStatementFigures({workspace: phones.sales, party}, MARCH),
    ).toEqual({
      opening: 0,
      amounts: [8000, 6400, -1308.92, -10_000, 384],
      closing: 3475.08,
    });
  });

  it('ends with the balances of the month', () => {
    expect(figuresByDay[31]).toMatchObject({
      cash: toMoney(34_350),
      receivables: toMoney(3475.08),
      stock: toMoney(1889.85),
      payables: toMoney(2350),
    });
  });
});
