import {eq} from 'drizzle-orm';
import {v7 as createId} from 'uuid';
import {buildRollList, toMoney} from '../../dev/inputs';
import {buildLockedUpdate} from '../../src/database/changes';
import {commitMutation} from '../../src/database/commitMutation';
import {outboxTable} from '../../src/database/schema/local';
import {listAlerts} from '../../src/services/alerts.service';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {getCashToday} from '../../src/services/finance/cash.service';
import {writeOffBalance} from '../../src/services/finance/writeOff.service';
import {postReturn} from '../../src/services/returns/postReturn.service';
import {saveSalesDraft} from '../../src/services/sales/draft.service';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {createOwnerPhone, createSecondPhone} from '../support/phones';
import {createSalesShop} from './salesShop';

const DAY_MS = 86_400_000;

let first;
let shop;

beforeEach(async () => {
  first = await createOwnerPhone();
  shop = await createSalesShop({
    workspace: first,
    product: {
      openingStock: [{colour: '', ...buildRollList([100])}],
    },
  });
});

/** Syncs `first` before `second`, and returns the codes with which the server rejected the work of `second`. */
async function syncBoth(second) {
  await first.syncChanges();
  await second.syncAllowingRejections();
  await first.syncChanges();
  const entries = await second.database.read(({db}) =>
    db.select().from(outboxTable).where(eq(outboxTable.state, 'rejected')),
  );
  return entries.map(entry => entry.error.code);
}

async function expectBooks(second, stock, balance) {
  for (const phone of [first, second]) {
    expect([await shop.getStock(phone), await shop.getBalance(phone)]).toEqual([
      stock,
      toMoney(balance),
    ]);
  }
}

const voidOrder = (phone, orderId) =>
  phone.runCommand(voidSalesOrder, {orderId, reason: 'Typo'});

async function returnGoods(orderId) {
  const {lines} = await shop.getDetails(orderId);
  await first.runCommand(postReturn, {
    id: createId(),
    kind: 'sales',
    sourceId: orderId,
    refundMethod: 'offset',
    lines: [
      {sourceLineId: lines[0].id, unit: 'm', quantity: 20_000, rolls: []},
    ],
  });
}

it('voids an order once when two offline phones void it', async () => {
  const orderId = await shop.postOrder({paidAmount: toMoney(300)});
  const second = await createSecondPhone(first);
  await voidOrder(first, orderId);
  await voidOrder(second, orderId);
  expect(await syncBoth(second)).toEqual(['conflict']);
  await expectBooks(second, 100, -300);
});

it("reverses an order's cost on the day of the void that won", async () => {
  const orderId = await shop.postOrder();
  let elapsedMs = 0;
  const second = await createSecondPhone(first, {
    getDeviceTime: () => Date.now() + elapsedMs,
  });
  await voidOrder(first, orderId);
  elapsedMs = 2 * DAY_MS;
  await voidOrder(second, orderId);
  await syncBoth(second);
  const toDate = await first.runQuery(({today}) => today);
  expect(
    await second.runQuery(getProfitSummary, {fromDate: '2000-01-01', toDate}),
  ).toMatchObject({netSales: 0, costOfSales: 0});
});

it('refunds a walk-in once when two offline phones void the sale', async () => {
  const orderId = await shop.postOrder({
    customerId: null,
    paidAmount: toMoney(1000),
  });
  const second = await createSecondPhone(first);
  await voidOrder(first, orderId);
  await voidOrder(second, orderId);
  await syncBoth(second);
  expect(await second.runQuery(getCashToday)).toBe(0);
});

it("rejects a void that follows another phone's return", async () => {
  const orderId = await shop.postOrder();
  const second = await createSecondPhone(first);
  await returnGoods(orderId);
  await voidOrder(second, orderId);
  expect(await syncBoth(second)).toEqual(['conflict']);
  await expectBooks(second, 70, 600);
});

it('refuses a void while a return stands', async () => {
  const orderId = await shop.postOrder();
  await returnGoods(orderId);
  await expect(voidOrder(first, orderId)).rejects.toMatchObject({
    code: 'orderHasReturn',
  });
});

it("rejects a write-off that follows another phone's void", async () => {
  const billId = await shop.postOrder();
  const second = await createSecondPhone(first);
  await voidOrder(first, billId);
  await second.runCommand(writeOffBalance, {
    partyType: 'customer',
    partyId: shop.customerId,
    billId,
    amount: 500,
  });
  expect(await syncBoth(second)).toEqual(['conflict']);
  await expectBooks(second, 100, 0);
});

it('accepts both sales of the last roll, and alerts the owner', async () => {
  const second = await createSecondPhone(first);
  await shop.postOrder({quantity: 100});
  await second.runCommand(postSalesOrder, shop.buildInput({quantity: 100}));
  expect(await syncBoth(second)).toEqual([]);
  await expectBooks(second, -100, 4000);
  expect(await first.runQuery(listAlerts)).toContainEqual({
    kind: 'negativeStock',
    count: 1,
  });
});

it('posts a draft once when two offline phones post it', async () => {
  const input = shop.buildInput();
  await first.runCommand(saveSalesDraft, input);
  const second = await createSecondPhone(first);
  await first.runCommand(postSalesOrder, input);
  await second.runCommand(postSalesOrder, input);
  expect(await syncBoth(second)).toEqual(['conflict']);
  await expectBooks(second, 50, 1000);
});

it('rejects a void that reverses nothing', async () => {
  const {order} = await shop.getDetails(await shop.postOrder());
  await first.runCommand(context =>
    commitMutation(context, 'voidSalesOrder', [
      buildLockedUpdate('salesOrder', order, {state: 'voided'}),
    ]),
  );
  await expect(first.syncChanges()).rejects.toThrow('differ from its lines');
});
