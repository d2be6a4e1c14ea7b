import {toMoney} from '../../dev/inputs';
import {listEndedMonths, listStatementRows} from '../../src/domain/statement';
import {refundAdvance} from '../../src/services/finance/advance.service';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {reverseLedgerEntry} from '../../src/services/finance/reverseEntry.service';
import {writeOffBalance} from '../../src/services/finance/writeOff.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {
  archiveStatement,
  changeStatementPeriod,
} from '../../src/services/statements/statement.service';
import {bindLedger, createOfflineLedger} from '../finance/support';
import {addCustomer} from '../support/records';
import {
  APRIL,
  MARCH,
  addStatement,
  listSummaries,
  readFigures,
  readStatement,
  runMonth,
} from './support';

let ledger;
beforeEach(async () => {
  ledger = await createOfflineLedger();
  ledger.setToday('2026-04-30');
});

describe('a statement', () => {
  it('includes both of its dates', async () => {
    await ledger.addBill(1, {businessDate: '2026-02-28'});
    await ledger.addBill(20, {businessDate: '2026-03-01'});
    await ledger.addBill(300, {businessDate: '2026-03-31'});
    await ledger.addBill(4000, {businessDate: '2026-04-01'});

    expect(await readFigures(ledger, MARCH)).toEqual({
      opening: 1,
      amounts: [20, 300],
      closing: 321,
    });
  });

  it('runs its balance through every kind of entry', async () => {
    await ledger.runPartyCommand(setOpeningBalance, 500);
    await ledger.addBill(1000);
    await ledger.runPartyCommand(writeOffBalance, 20);
    await ledger.addReceipt(1600);
    await ledger.runPartyCommand(refundAdvance, 100);
    const {id: entryId} = await ledger.findEntry('writeOff');
    await ledger.workspace.runCommand(reverseLedgerEntry, {
      entryId,
      reason: 'Mistake',
    });

    const {content} = await readStatement(ledger, APRIL);

    expect(
      listStatementRows(content).map(row => [row.title, row.balance / 100]),
    ).toEqual([
      ['Opening balance', 500],
      ['Sale · S-A1-00001', 1500],
      ['Write-off', 1480],
      ['Payment received · Cash', -120],
      ['Refund · Cash', -20],
      ['Reversal: Write-off', 0],
    ]);
  });

  it('shows a void in the period in which it was made', async () => {
    const orderId = await ledger.addBill(1000, {businessDate: '2026-03-10'});
    await ledger.workspace.runCommand(voidSalesOrder, {
      orderId,
      reason: 'Wrong customer',
    });

    expect(await readFigures(ledger, APRIL)).toEqual({
      opening: 1000,
      amounts: [-1000],
      closing: 0,
    });
  });

  it("lists an order's lines, discount and charges", async () => {
    await ledger.addBill(12.8, {
      quantity: 500.2,
      discount: toMoney(2.56),
      otherCharges: toMoney(50),
    });

    const {content} = await readStatement(ledger, APRIL);

    expect(content.entries[0].lines).toMatchObject([
      {
        description: 'Twill 8012',
        quantityText: '500.2 m',
        unitPriceText: '12.80',
        amount: 640_256,
      },
      {description: 'Discount', amount: -256},
      {description: 'Other charges', amount: 5000},
    ]);
  });

  it('follows a backdated entry until it is frozen', async () => {
    await addStatement(ledger, MARCH);

    await ledger.addBill(250, {businessDate: '2026-03-10'});

    expect(await listSummaries(ledger.workspace)).toMatchObject([
      {closingBalance: 25_000},
    ]);
  });

  it('is replaced when its period changes', async () => {
    const statementId = await addStatement(ledger, MARCH);

    await ledger.workspace.runCommand(changeStatementPeriod, {
      statementId,
      ...APRIL,
    });

    expect(await listSummaries(ledger.workspace)).toMatchObject([APRIL]);
  });

  it('can be generated again after it was removed', async () => {
    await ledger.workspace.runCommand(
      archiveStatement,
      await addStatement(ledger, MARCH),
    );

    await addStatement(ledger, MARCH);

    expect(await listSummaries(ledger.workspace)).toMatchObject([MARCH]);
  });

  it.each([
    ['ends before it starts', {fromDate: '2026-03-02', toDate: '2026-03-01'}],
    ['ends in the future', {fromDate: '2026-04-01', toDate: '2026-05-01'}],
  ])('refuses a period that %s', async (_description, period) => {
    await expect(addStatement(ledger, period)).rejects.toMatchObject({
      code: 'invalidStatementPeriod',
    });
  });
});

describe('the monthly run', () => {
  it('includes a quiet month with 8,000.00 owed', async () => {
    await ledger.runPartyCommand(setOpeningBalance, 8000, {
      businessDate: '2026-02-01',
    });

    expect(await runMonth(ledger.workspace, MARCH)).toEqual([
      ledger.customerId,
    ]);
    expect(await readFigures(ledger, MARCH)).toEqual({
      opening: 8000,
      amounts: [],
      closing: 8000,
    });
  });

  it('includes a settled customer only in a month with activity', async () => {
    const {workspace, productId} = ledger;
    const other = bindLedger(workspace, {
      productId,
      customerId: await addCustomer(workspace, {name: 'Wang'}),
    });
    await other.addBill(100, {businessDate: '2026-02-10', paidAmount: 10_000});
    await ledger.addBill(100, {businessDate: '2026-03-10', paidAmount: 10_000});

    expect(await runMonth(workspace, MARCH)).toEqual([ledger.customerId]);
  });

  it('creates nothing when it runs again', async () => {
    await ledger.addBill(100, {businessDate: '2026-03-10'});
    await runMonth(ledger.workspace, MARCH);

    expect(await runMonth(ledger.workspace, MARCH)).toEqual([]);
  });

  it.each([
    ['2026-04-29', MARCH],
    ['2026-04-30', APRIL],
  ])('offers on %s the month that last ended', (today, expected) => {
    expect(listEndedMonths(today, 1)).toEqual([expected]);
  });
});
