import {toMoney, toUnitPrice} from '../../dev/inputs';
import {getOrderProfit} from '../../src/services/cost/orderProfit.service';
import {getBatchCost} from '../../src/services/cost/batchCost.service';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {getStockValue} from '../../src/services/cost/stockValue.service';
import {reverseLedgerEntry} from '../../src/services/finance/reverseEntry.service';
import {getProcessingDetails} from '../../src/services/processing/orderDetails.service';
import {
  cancelProcessingOrder,
  closeProcessingOrder,
} from '../../src/services/processing/orderState.service';
import {correctReceiptPrice} from '../../src/services/purchases/priceCorrection.service';
import {
  addFreight,
  createDyeingShop,
  getUnitCost,
  receiveLot,
  returnGoods,
  sendOrder,
} from '../processing/dyeingShop';
import {expectCachesToEqualRebuild} from '../simulation/runRandomActions';
import {addOrder, addProduct} from '../support/records';
import {ALL_TIME} from './balanceSheet';

let shop;
let phone;
beforeEach(async () => {
  shop = await createDyeingShop();
  phone = shop.phone;
});

it.each([
  ['perOutputUnit', 9],
  ['perInputUnit', 9.1596],
])(
  'costs 940 m from 1,000 m at 6.00, with freight of 110 and 2.50 %s, at %d',
  async (feeBasis, expectedCost) => {
    const orderId = await sendOrder(shop, {feeBasis});
    const firstBatchId = await receiveLot(shop, orderId, 500);
    const secondBatchId = await receiveLot(shop, orderId, 440);
    await addFreight(shop, orderId, 110);

    expect(await getUnitCost(shop, firstBatchId)).toBe(expectedCost);
    expect(await getUnitCost(shop, secondBatchId)).toBe(expectedCost);
  },
);

it('costs the first 500 m of 950 m provisionally at 8.8158', async () => {
  const batchId = await receiveLot(shop, await sendOrder(shop), 500);

  expect(await phone.runQuery(getBatchCost, batchId)).toMatchObject({
    basis: 'provisional',
    unitCost: 88_158,
    value: 440_789,
  });
});

it('keeps the rest of the input cost at the processor', async () => {
  await receiveLot(shop, await sendOrder(shop), 500);

  expect((await phone.runQuery(getStockValue)).atProcessors).toBe(
    toMoney(2842.11),
  );
});

it('passes the whole cost to the output on closing', async () => {
  const orderId = await sendOrder(shop);
  await receiveLot(shop, orderId, 500);

  await phone.runCommand(closeProcessingOrder, orderId);

  expect(await phone.runQuery(getStockValue)).toMatchObject({
    inStock: toMoney(7250),
    atProcessors: 0,
  });
});

it('restates a sale when its provisional cost becomes final', async () => {
  const orderId = await sendOrder(shop);
  await receiveLot(shop, orderId, 500);
  const saleId = await addOrder(phone, {
    productId: shop.twillId,
    customerId: shop.customerId,
    quantity: 100,
  });

  await receiveLot(shop, orderId, 440);
  await addFreight(shop, orderId, 110);

  expect(await phone.runQuery(getOrderProfit, saleId)).toMatchObject({
    costOfSales: toMoney(900),
    isProvisional: false,
  });
});

it('does not count an extra as an expense', async () => {
  await addFreight(shop, await sendOrder(shop), 110);

  expect(await phone.runQuery(getProfitSummary, ALL_TIME)).toMatchObject({
    expenses: 0,
    netProfit: 0,
  });
});

it('takes a reversed extra out of the cost', async () => {
  const orderId = await sendOrder(shop);
  await addFreight(shop, orderId, 1100);
  const {entries} = await phone.runQuery(getProcessingDetails, orderId);

  await phone.runCommand(reverseLedgerEntry, {
    entryId: entries[0].id,
    reason: 'Mistyped',
  });

  expect((await phone.runQuery(getStockValue)).total).toBe(toMoney(6000));
});

it('moves the input cost of returned goods back to the processor', async () => {
  const orderId = await sendOrder(shop, {expected: 1000});
  await receiveLot(shop, orderId, 1000);

  await returnGoods(shop, 'processing', orderId, 100);

  expect(await phone.runQuery(getStockValue)).toMatchObject({
    inStock: toMoney(7650),
    atProcessors: toMoney(600),
  });
});

it.each([
  ['bringBack', -110],
  ['writeOff', -6110],
])(
  'counts a cancellation with %s and freight of 110 as %d',
  async (disposal, expectedAmount) => {
    const orderId = await sendOrder(shop);
    await addFreight(shop, orderId, 110);

    await phone.runCommand(cancelProcessingOrder, {orderId, disposal});

    expect(
      (await phone.runQuery(getProfitSummary, ALL_TIME)).stockGainsAndLosses,
    ).toBe(toMoney(expectedAmount));
  },
);

it('carries a price correction through a chain of two processes', async () => {
  await receiveLot(shop, await sendOrder(shop), 1000);
  const printId = await addProduct(phone, {code: 'P1', stock: 0});
  const printOrderId = await sendOrder(shop, {
    line: {productId: shop.twillId},
    outputProductId: printId,
  });
  const batchId = await receiveLot(shop, printOrderId, 1000, {
    productId: printId,
  });
  const {receiptId, id: receiptLineId} = shop.greigeLine;

  await phone.runCommand(correctReceiptPrice, {
    receiptId,
    receiptLineId,
    unitPrice: toUnitPrice(7),
  });

  expect(await getUnitCost(shop, batchId)).toBe(12);
});

it('adds the fee once to a batch that is processed back into itself', async () => {
  const {batchId} = shop.greigeLine;
  const orderId = await sendOrder(shop, {outputProductId: shop.greigeId});

  await receiveLot(shop, orderId, 1000, {productId: shop.greigeId, batchId});

  expect(await phone.runQuery(getBatchCost, batchId)).toMatchObject({
    basis: 'actual',
    unitCost: toUnitPrice(8.5),
  });
});

it('adds each fee once around a cycle of two orders', async () => {
  const {batchId} = shop.greigeLine;
  await receiveLot(shop, await sendOrder(shop), 1000);
  const orderId = await sendOrder(shop, {
    line: {productId: shop.twillId},
    outputProductId: shop.greigeId,
  });

  await receiveLot(shop, orderId, 1000, {productId: shop.greigeId, batchId});

  expect(await getUnitCost(shop, batchId)).toBe(11);
  await expectCachesToEqualRebuild(phone);
});
