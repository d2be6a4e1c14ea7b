import {eq} from 'drizzle-orm';
import {toMoney} from '../../dev/inputs';
import {outboxTable} from '../../src/database/schema/local';
import {refundAdvance} from '../../src/services/finance/advance.service';
import {getCashSummary} from '../../src/services/finance/cash.service';
import {recordCashEntry} from '../../src/services/finance/cashEntry.service';
import {setOpeningBalance} from '../../src/services/finance/openingBalance.service';
import {setOpeningCash} from '../../src/services/finance/openingCash.service';
import {recordPayment} from '../../src/services/finance/payment.service';
import {reverseLedgerEntry} from '../../src/services/finance/reverseEntry.service';
import {
  countSimilarPayments,
  dismissSimilarPayments,
  listSimilarPayments,
} from '../../src/services/finance/similarPayments.service';
import {writeOffBalance} from '../../src/services/finance/writeOff.service';
import {getPartyBalance} from '../../src/services/parties/party.service';
import {createSupplier} from '../../src/services/parties/supplier.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {updateShop} from '../../src/services/shop/shop.service';
import {
  createOwnerPhone,
  createSecondPhone,
  createStaffPhone,
} from '../support/phones';
import {bindLedger, createLedger} from './support';

/** Returns the same customer, who owes 1,000 for one order, on the owner's phone and on a second one with `role`. */
async function createLedgers(role = 'owner') {
  const owner = await createOwnerPhone();
  const first = await createLedger(owner);
  const orderId = await first.addBill(1000);
  await owner.runCommand(updateShop, {writeOffCap: toMoney(50)});
  const otherPhone = await (role === 'owner'
    ? createSecondPhone(owner)
    : createStaffPhone(owner, role));
  return {first, second: bindLedger(otherPhone, first), orderId};
}

/** Syncs `first` before `second`, and returns the second's rejections and both balances. */
async function syncInOrder(first, second) {
  await first.workspace.syncChanges();
  await second.workspace.syncAllowingRejections();
  await first.workspace.syncChanges();
  const rejections = await second.workspace.database.read(({db}) =>
    db.select().from(outboxTable).where(eq(outboxTable.state, 'rejected')),
  );
  return {
    errorCodes: rejections.map(({error}) => error.code),
    balances: [await first.getBalance(), await second.getBalance()],
  };
}

describe('two offline phones', () => {
  it('both take money', async () => {
    const {first, second} = await createLedgers('sales');
    await first.addReceipt(300);
    await second.addReceipt(200);

    expect(await syncInOrder(first, second)).toEqual({
      errorCodes: [],
      balances: [500, 500],
    });
  });

  it('write off once, and keep the payment of the second', async () => {
    const {first, second} = await createLedgers('sales');
    await first.runPartyCommand(writeOffBalance, 40);
    await second.addReceipt(960, {writeOffAmount: toMoney(40)});

    expect(await syncInOrder(first, second)).toEqual({
      errorCodes: ['conflict'],
      balances: [0, 0],
    });
  });

  it('reverse an entry once', async () => {
    const {first, second} = await createLedgers();
    await first.addReceipt(300);
    await syncInOrder(first, second);
    const {id} = await first.findEntry('receipt');
    for (const {workspace} of [first, second]) {
      await workspace.runCommand(reverseLedgerEntry, {
        entryId: id,
        reason: 'Typo',
      });
    }

    expect(await syncInOrder(first, second)).toEqual({
      errorCodes: ['conflict'],
      balances: [1000, 1000],
    });
  });

  it('set an opening balance once', async () => {
    const {first, second} = await createLedgers();
    await first.runPartyCommand(setOpeningBalance, 8000);
    await second.runPartyCommand(setOpeningBalance, 7000);

    expect(await syncInOrder(first, second)).toEqual({
      errorCodes: ['conflict'],
      balances: [9000, 9000],
    });
  });

  it('set the opening cash once', async () => {
    const {first, second} = await createLedgers();
    for (const {workspace} of [first, second]) {
      await workspace.runCommand(setOpeningCash, {amounts: {cash: 500}});
    }

    expect((await syncInOrder(first, second)).errorCodes).toEqual(['conflict']);
    expect(
      await second.workspace.runQuery(getCashSummary, 'today'),
    ).toMatchObject({endBalance: 500});
  });

  it('pay an advance back once', async () => {
    const {first: owner, second: sales} = await createLedgers('sales');
    await owner.addReceipt(1200);
    await syncInOrder(owner, sales);
    await owner.runPartyCommand(refundAdvance, 200);
    await sales.runPartyCommand(refundAdvance, 200);

    expect(await syncInOrder(sales, owner)).toEqual({
      errorCodes: ['conflict'],
      balances: [0, 0],
    });
  });

  it('refuse a write-off on an order that the other phone voided', async () => {
    const {first, second, orderId} = await createLedgers();
    await first.workspace.runCommand(voidSalesOrder, {orderId, reason: 'Typo'});
    await second.runPartyCommand(writeOffBalance, 40);

    expect(await syncInOrder(first, second)).toEqual({
      errorCodes: ['conflict'],
      balances: [0, 0],
    });
  });

  it("refuse a void that has not seen the other phone's write-off", async () => {
    const {first, second, orderId} = await createLedgers();
    await first.runPartyCommand(writeOffBalance, 40);
    await second.workspace.runCommand(voidSalesOrder, {
      orderId,
      reason: 'Typo',
    });

    expect(await syncInOrder(first, second)).toEqual({
      errorCodes: ['conflict'],
      balances: [960, 960],
    });
  });
});

describe('a salesperson', () => {
  it('writes off up to the cap', async () => {
    const {first, second} = await createLedgers('sales');
    await second.runPartyCommand(writeOffBalance, 50);

    expect(await syncInOrder(first, second)).toEqual({
      errorCodes: [],
      balances: [950, 950],
    });
  });

  it('cannot write off more than the cap', async () => {
    const {second} = await createLedgers('sales');

    await expect(
      second.runPartyCommand(writeOffBalance, 50.01),
    ).rejects.toMatchObject({code: 'writeOffExceedsCap'});
  });

  it("holds none of the shop's other money", async () => {
    const {first, second} = await createLedgers('sales');
    for (const kind of ['income', 'expense']) {
      await first.workspace.runCommand(recordCashEntry, {
        kind,
        category: 'other',
        amount: 700,
        paymentMethod: 'cash',
      });
    }
    await first.addReceipt(3);
    await syncInOrder(first, second);

    expect(
      await second.workspace.runQuery(getCashSummary, 'today'),
    ).toMatchObject({inflow: 300, outflow: 0});
  });
});

it("syncs a supplier's opening balance, write-off, overpayment and refund", async () => {
  const owner = await createOwnerPhone();
  const partyId = await owner.runCommand(createSupplier, {name: 'Weaver'});
  const steps = [
    [setOpeningBalance, 1000],
    [writeOffBalance, 10],
    [recordPayment, 1200],
    [refundAdvance, 210],
  ];
  for (const [command, amount] of steps) {
    await owner.runCommand(command, {
      partyType: 'supplier',
      partyId,
      amount,
      paymentMethod: 'bank',
    });
  }

  const otherPhone = await createSecondPhone(owner);

  expect(await otherPhone.runQuery(getPartyBalance, partyId)).toBe(0);
  expect(await otherPhone.runQuery(getCashSummary, 'today')).toMatchObject({
    endBalance: -990,
  });
});

describe('similar payments', () => {
  async function createPair() {
    const {first, second} = await createLedgers('sales');
    await first.addReceipt(300, {businessDate: '2026-03-01'});
    await second.addReceipt(300, {businessDate: '2026-03-03'});
    await syncInOrder(first, second);
    const [pair] = await first.workspace.runQuery(listSimilarPayments, {
      limit: 10,
      offset: 0,
    });
    return {owner: first.workspace, pair};
  }

  it('pairs the same amount from two phones within two days', async () => {
    const {owner, pair} = await createPair();

    expect(pair.entries.map(entry => entry.authorName)).toEqual(['Mei', 'Jun']);
    expect(await owner.runQuery(countSimilarPayments)).toBe(1);
  });

  it('pairs no payments of one phone, of other amounts or three days apart', async () => {
    const {first, second} = await createLedgers('sales');
    await first.addReceipt(300, {businessDate: '2026-03-01'});
    await first.addReceipt(300, {businessDate: '2026-03-01'});
    await second.addReceipt(301, {businessDate: '2026-03-01'});
    await second.addReceipt(300, {businessDate: '2026-03-04'});
    await syncInOrder(first, second);

    expect(await first.workspace.runQuery(countSimilarPayments)).toBe(0);
  });

  it('resolves a pair by a reversal', async () => {
    const {owner, pair} = await createPair();

    await owner.runCommand(reverseLedgerEntry, {
      entryId: pair.secondEntryId,
      reason: 'Recorded twice',
    });

    expect(await owner.runQuery(countSimilarPayments)).toBe(0);
  });

  it("dismisses a pair on all of the owner's phones", async () => {
    const {owner, pair} = await createPair();

    await owner.runCommand(dismissSimilarPayments, pair);

    expect(
      await (await createSecondPhone(owner)).runQuery(countSimilarPayments),
    ).toBe(0);
  });
});
