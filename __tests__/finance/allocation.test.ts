import {v7 as createId} from 'uuid';
import {salesDraftTable} from '../../src/database/schema/sales';
import {
  getPartyCredit,
  refundAdvance,
} from '../../src/services/finance/advance.service';
import {
  getAgeing,
  getOverdueSummary,
} from '../../src/services/finance/ageing.service';
import {listOpenBills} from '../../src/services/finance/openBills.service';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {listPartyAccounts} from '../../src/services/finance/partyAccounts.service';
import {writeOffBalance} from '../../src/services/finance/writeOff.service';
import {createOfflineLedger, listEntries} from './support';

let ledger;
beforeEach(async () => {
  ledger = await createOfflineLedger();
});

async function addDraft() {
  const id = createId();
  await ledger.workspace.database.write(({db}) =>
    db.insert(salesDraftTable).values({
      id,
      customerId: ledger.customerId,
      content: {},
      total: 1_040_000,
      businessDate: '2027-03-05',
      createdBy: ledger.workspace.session.userId,
      createdAt: 0,
    }),
  );
  return id;
}

async function getBucketAmounts() {
  const {buckets} = await ledger.workspace.runQuery(getAgeing, 'customer');
  return Object.fromEntries(
    buckets
      .filter(({amount}) => amount > 0)
      .map(({bucket, amount}) => [bucket, amount / 100]),
  );
}

describe('receipts', () => {
  it('settles the oldest bills first', async () => {
    for (const amount of [3000, 5000, 4000]) {
      await ledger.addBill(amount);
    }

    await ledger.addReceipt(10_000);

    expect(await ledger.listOpenAmounts()).toEqual([2000]);
    expect(await ledger.getBalance()).toBe(2000);
  });

  it('settles the named bill before older ones', async () => {
    await ledger.addBill(3000);
    await ledger.addBill(5000);
    const billId = await ledger.addBill(4000);

    await ledger.addReceipt(4500, {billId});

    expect(await ledger.listOpenAmounts()).toEqual([2500, 5000]);
  });

  it('keeps an overpayment as an advance that settles the next bill', async () => {
    await ledger.addBill(1000);
    await ledger.addReceipt(1200);

    await ledger.addBill(500);

    expect(await ledger.listOpenAmounts()).toEqual([300]);
  });
});

describe('deposits', () => {
  it('settles no other bill while its draft is open', async () => {
    await ledger.addBill(500);

    await ledger.addReceipt(3000, {billId: await addDraft()});

    expect(await ledger.listOpenAmounts()).toEqual([500]);
  });

  it('applies to the order that its draft becomes', async () => {
    const id = await addDraft();
    await ledger.addReceipt(3000, {billId: id});

    await ledger.addBill(10_444.2, {id});

    expect(await ledger.listOpenAmounts()).toEqual([7444.2]);
  });

  it('is not an advance that can be paid back', async () => {
    await ledger.addReceipt(3000, {billId: await addDraft()});

    expect(
      await ledger.workspace.runQuery(getPartyCredit, ledger.customerId),
    ).toEqual({advance: 0, deposit: 300_000});
  });
});

describe('advances', () => {
  it('pays an advance back in cash', async () => {
    await ledger.addReceipt(300);

    await ledger.runPartyCommand(refundAdvance, 120);

    expect(await ledger.getBalance()).toBe(-180);
    expect(await ledger.findEntry('payout')).toMatchObject({
      cashAmount: -12_000,
    });
  });

  it('refuses to pay back more than the advance', async () => {
    await ledger.addReceipt(300);

    await expect(
      ledger.runPartyCommand(refundAdvance, 300.01),
    ).rejects.toMatchObject({
      code: 'refundExceedsAdvance',
      details: {advance: 30_000},
    });
  });
});

describe('write-offs', () => {
  it('closes the remainder of a payment', async () => {
    await ledger.addBill(7444.2);

    await ledger.addReceipt(7400, {writeOffAmount: 4420});

    expect(await ledger.listOpenAmounts()).toEqual([]);
    expect(await ledger.findEntry('writeOff')).toMatchObject({
      amount: -4420,
      cashAmount: 0,
    });
  });

  it('refuses more than is open', async () => {
    await ledger.addBill(40);

    await expect(
      ledger.runPartyCommand(writeOffBalance, 44.2),
    ).rejects.toMatchObject({
      code: 'writeOffExceedsDebt',
      details: {openAmount: 4000},
    });
  });
});

describe('opening balances', () => {
  it('is paid before later bills', async () => {
    await ledger.addBill(6400, {businessDate: '2027-03-03'});
    await ledger.runPartyCommand(setOpeningBalance, 8000, {
      businessDate: '2027-03-01',
    });

    await ledger.addReceipt(5000);

    expect(await ledger.listOpenAmounts()).toEqual([3000, 6400]);
  });

  it('ages from its date', async () => {
    await ledger.runPartyCommand(setOpeningBalance, 8000, {
      businessDate: '2027-02-01',
    });

    expect(await getBucketAmounts()).toEqual({upTo60: 8000});
  });

  it('is changed by a reversal on its own date', async () => {
    await ledger.runPartyCommand(setOpeningBalance, 8000, {
      businessDate: '2027-02-01',
    });

    await ledger.runPartyCommand(setOpeningBalance, 7000);

    const entries = await listEntries(ledger.workspace);
    expect(entries.map(entry => [entry.businessDate, entry.amount])).toEqual([
      ['2027-02-01', 800_000],
      ['2027-02-01', 700_000],
      ['2027-02-01', -800_000],
    ]);
  });

  it('can be an advance', async () => {
    await ledger.runPartyCommand(setOpeningBalance, -200);

    await ledger.addBill(500);

    expect(await ledger.listOpenAmounts()).toEqual([300]);
  });
});

describe('due dates', () => {
  it.each([
    ['orderDate', '2027-04-02'],
    ['monthEnd', '2027-04-30'],
  ])(
    'makes an order of 3 March with 30 days from %s due on %s',
    async (dueBasis, dueDate) => {
      const {workspace, customerId, addBill} = await createOfflineLedger({
        dueBasis,
        dueDays: 30,
      });

      await addBill(100, {businessDate: '2027-03-03'});

      expect(await workspace.runQuery(listOpenBills, customerId)).toMatchObject(
        [{dueDate}],
      );
    },
  );

  it.each([
    ['2027-03-31', 'notDue'],
    ['2027-03-30', 'upTo30'],
    ['2027-03-01', 'upTo30'],
    ['2027-02-28', 'upTo60'],
    ['2026-12-31', 'upTo90'],
    ['2026-12-30', 'over90'],
    ['2022-01-01', 'over90'],
  ])(
    'on 31 March, ages a bill due on %s as %s',
    async (businessDate, bucket) => {
      await ledger.runPartyCommand(setOpeningBalance, 100, {businessDate});

      expect(await getBucketAmounts()).toEqual({[bucket]: 100});
    },
  );

  it.each([
    [false, 170_000],
    [true, 100_000],
  ])(
    'with isOverdueOnly %s lists an open amount of %i',
    async (isOverdueOnly, openAmount) => {
      await ledger.addBill(1000, {businessDate: '2027-01-13'});
      await ledger.addBill(700);

      const accounts = await ledger.workspace.runQuery(listPartyAccounts, {
        partyType: 'customer',
        search: '',
        isOverdueOnly,
        limit: 10,
        offset: 0,
      });

      expect(accounts).toMatchObject([
        {openAmount, overdueAmount: 100_000, earliestDueDate: '2027-02-12'},
      ]);
    },
  );

  it('summarises only what is open after its due date', async () => {
    await ledger.addBill(1000, {businessDate: '2027-01-13'});
    await ledger.addBill(500, {businessDate: '2027-02-28'});
    await ledger.addBill(700, {businessDate: '2027-03-01'});
    await ledger.addReceipt(200);

    expect(await ledger.workspace.runQuery(getOverdueSummary)).toEqual({
      total: 130_000,
      customerCount: 1,
      oldestDays: 47,
    });
  });
});
