import {toMoney} from '../../dev/inputs';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {
  getCashSummary,
  getCashToday,
  listCashEntries,
} from '../../src/services/finance/cash.service';
import {
  listExpenseTotals,
  recordCashEntry,
} from '../../src/services/finance/cashEntry.service';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {setOpeningCash} from '../../src/services/finance/openingCash.service';
import {reverseLedgerEntry} from '../../src/services/finance/reverseEntry.service';
import {createOfflineLedger} from './support';

const MARCH = {fromDate: '2027-03-01', toDate: '2027-03-31'};

let ledger;
let workspace;
beforeEach(async () => {
  ledger = await createOfflineLedger();
  ({workspace} = ledger);
});

function addCashEntry(kind, amount, fields = {}) {
  return workspace.runCommand(recordCashEntry, {
    kind,
    category: 'other',
    amount: toMoney(amount),
    paymentMethod: 'cash',
    ...fields,
  });
}

function setCash(amount, businessDate) {
  return workspace.runCommand(setOpeningCash, {
    amounts: {cash: toMoney(amount)},
    businessDate,
  });
}

it('brings earlier money forward, and adds the flows of the period', async () => {
  await setCash(20_000, '2027-02-01');
  await addCashEntry('expense', 500, {businessDate: '2027-02-28'});
  await ledger.addReceipt(3000, {businessDate: '2027-03-01'});
  await addCashEntry('expense', 110);

  expect(await workspace.runQuery(getCashSummary, MARCH)).toMatchObject({
    startBalance: 1_950_000,
    inflow: 300_000,
    outflow: 11_000,
    endBalance: 2_239_000,
  });
});

it('keeps a balance for each payment method', async () => {
  await ledger.addReceipt(3000, {paymentMethod: 'bank'});
  await addCashEntry('income', 80);

  const {methods} = await workspace.runQuery(getCashSummary, MARCH);

  expect(methods.slice(0, 3)).toMatchObject([
    {paymentMethod: 'cash', endBalance: 8000},
    {paymentMethod: 'bank', endBalance: 300_000},
    {paymentMethod: 'wechat', endBalance: 0},
  ]);
});

it('replaces the opening cash also in earlier periods', async () => {
  await setCash(20_000, '2027-02-01');

  await setCash(18_000, '2027-02-01');

  expect(await workspace.runQuery(getCashSummary, 'lastMonth')).toMatchObject({
    endBalance: 1_800_000,
  });
});

it("does not count opening cash as today's takings", async () => {
  await setCash(20_000);

  expect(await workspace.runQuery(getCashToday)).toBe(0);
});

it('counts a reversed expense as neither money in nor money out', async () => {
  await addCashEntry('expense', 110);
  const {id} = await ledger.findEntry('expense');

  await workspace.runCommand(reverseLedgerEntry, {entryId: id, reason: 'Typo'});

  expect(await workspace.runQuery(getCashSummary, MARCH)).toMatchObject({
    inflow: 0,
    outflow: 0,
  });
});

it("gives each day's totals once, also when a page starts within the day", async () => {
  await addCashEntry('income', 5, {businessDate: '2027-03-30'});
  await addCashEntry('income', 80);
  await addCashEntry('expense', 30);
  const listPage = (offset, limit) =>
    workspace.runQuery(listCashEntries, {
      period: MARCH,
      paymentMethod: 'cash',
      limit,
      offset,
    });

  const entries = [...(await listPage(0, 1)), ...(await listPage(1, 2))];

  expect(entries.map(entry => entry.dayFlow)).toEqual([
    {inflow: 8000, outflow: 3000},
    null,
    {inflow: 500, outflow: 0},
  ]);
});

it('sums expenses by category', async () => {
  await addCashEntry('expense', 110, {category: 'freight'});
  await addCashEntry('expense', 90, {category: 'freight'});
  await addCashEntry('expense', 3000, {category: 'rent'});

  expect(await workspace.runQuery(listExpenseTotals, MARCH)).toEqual([
    {category: 'rent', amount: 300_000},
    {category: 'freight', amount: 20_000},
  ]);
});

it('counts a sale and its receipt once', async () => {
  await ledger.addBill(1000);
  await ledger.addReceipt(1000);

  expect(await workspace.runQuery(getProfitSummary, MARCH)).toMatchObject({
    netSales: 100_000,
    otherIncome: 0,
  });
});

it('does not count an opening balance as a sale', async () => {
  await ledger.runPartyCommand(setOpeningBalance, 8000);

  expect(await workspace.runQuery(getProfitSummary, MARCH)).toMatchObject({
    netSales: 0,
    netProfit: 0,
  });
});
