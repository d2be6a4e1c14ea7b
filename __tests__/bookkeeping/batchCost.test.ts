import {toMoney, toUnitPrice} from '../../dev/inputs';
import {getBatchCost} from '../../src/services/cost/batchCost.service';
import {getOrderProfit} from '../../src/services/cost/orderProfit.service';
import {getProfitSummary} from '../../src/services/cost/profitSummary.service';
import {recordCashEntry} from '../../src/services/finance/cashEntry.service';
import {updateProduct} from '../../src/services/products/product.service';
import {correctReceiptPrice} from '../../src/services/purchases/priceCorrection.service';
import {voidGoodsReceipt} from '../../src/services/purchases/voidReceipt.service';
import {voidSalesOrder} from '../../src/services/sales/voidOrder.service';
import {updateShop} from '../../src/services/shop/shop.service';
import {
  buyGoods,
  createDyeingShop,
  getUnitCost,
  returnGoods,
} from '../processing/dyeingShop';
import {addOrder} from '../support/records';
import {ALL_TIME} from './balanceSheet';

let shop;
let phone;
beforeEach(async () => {
  shop = await createDyeingShop();
  phone = shop.phone;
});

const buyTwill = (quantity, price, line = {}) =>
  buyGoods(shop, {productId: shop.twillId, quantity, price, ...line});
const sellTwill = (quantity, price = 20, fields = {}) =>
  addOrder(phone, {
    productId: shop.twillId,
    customerId: shop.customerId,
    quantity,
    price,
    ...fields,
  });
const getProfit = async orderId =>
  (await phone.runQuery(getOrderProfit, orderId)).profit / 100;
const getCostOfSales = async orderId =>
  (await phone.runQuery(getOrderProfit, orderId)).costOfSales / 100;
const getBatchValue = async batchId =>
  (await phone.runQuery(getBatchCost, batchId)).value / 100;
const setProductCost = cost =>
  phone.runCommand(updateProduct, {id: shop.twillId, cost: toUnitPrice(cost)});
const allowNegativeStock = () =>
  phone.runCommand(updateShop, {allowNegativeStock: true});

it("keeps a sale's profit after a cheaper batch arrives and the product's cost is edited", async () => {
  await buyTwill(200, 9.5);
  const orderId = await sellTwill(100, 12.8);

  await buyTwill(200, 9);
  await setProductCost(11);

  expect(await getProfit(orderId)).toBe(330);
});

it('averages two receipts into one batch', async () => {
  const {batchId} = await buyTwill(100, 9);

  await buyTwill(300, 11, {batchId});

  expect(await getUnitCost(shop, batchId)).toBe(10.5);
});

it("costs a sale below zero at the product's current cost", async () => {
  await allowNegativeStock();
  const orderId = await sellTwill(10);

  await setProductCost(11);

  expect(await phone.runQuery(getOrderProfit, orderId)).toMatchObject({
    costOfSales: toMoney(110),
    isProvisional: true,
  });
});

it('restates a sale below zero when its receipt arrives', async () => {
  await allowNegativeStock();
  const orderId = await sellTwill(10);

  const {batchId} = await buyTwill(30, 12);

  expect(await getBatchValue(batchId)).toBe(240);
  expect(await getProfit(orderId)).toBe(80);
});

it('restates stock and cost of sales after a price correction', async () => {
  const {batchId, receiptId, id: receiptLineId} = await buyTwill(100, 95);
  const orderId = await sellTwill(40);

  await phone.runCommand(correctReceiptPrice, {
    receiptId,
    receiptLineId,
    unitPrice: toUnitPrice(9.5),
  });

  expect(await getBatchValue(batchId)).toBe(570);
  expect(await getCostOfSales(orderId)).toBe(380);
});

it('rounds the running total, so that an emptied batch is worth 0.00', async () => {
  const {batchId} = await buyTwill(3, 3.3333);

  const costs = [];
  for (let index = 0; index < 3; index++) {
    costs.push(await getCostOfSales(await sellTwill(1)));
  }

  expect(costs).toEqual([3.33, 3.34, 3.33]);
  expect(await getBatchValue(batchId)).toBe(0);
});

describe.each([
  [
    'void',
    orderId => phone.runCommand(voidSalesOrder, {orderId, reason: 'Mistake'}),
  ],
  ['return', orderId => returnGoods(shop, 'sales', orderId, 1)],
])('a %s', (_name, undoSale) => {
  it('brings goods back at the value with which they left', async () => {
    const {batchId} = await buyTwill(3, 3.3333);
    await sellTwill(1);
    const orderId = await sellTwill(1);
    await sellTwill(1);

    await undoSale(orderId);

    expect(await getBatchValue(batchId)).toBe(3.34);
    expect(await getProfit(orderId)).toBe(0);
  });

  it('leaves 0.00 in an oversold batch that it brings back to zero', async () => {
    await allowNegativeStock();
    const {batchId} = await buyTwill(3, 3.3333);
    await sellTwill(1);
    const orderId = await sellTwill(1);
    await sellTwill(2, 20, {line: {batchId}});

    await undoSale(orderId);

    expect(await getBatchValue(batchId)).toBe(0);
    expect(await getCostOfSales(orderId)).toBe(0);
  });
});

it('keeps the unit cost after a purchase return', async () => {
  const {batchId, receiptId} = await buyTwill(100, 9.5);

  await returnGoods(shop, 'purchase', receiptId, 40);

  expect(await phone.runQuery(getBatchCost, batchId)).toMatchObject({
    unitCost: toUnitPrice(9.5),
    value: toMoney(570),
  });
});

it('leaves no value after a receipt is voided', async () => {
  const {batchId, receiptId} = await buyTwill(80, 9.5);

  await phone.runCommand(voidGoodsReceipt, {receiptId, reason: 'Mistake'});

  expect(await getBatchValue(batchId)).toBe(0);
});

it('counts a void on the day that it is made', async () => {
  await buyTwill(200, 9.5);
  const orderId = await sellTwill(100, 12.8, {businessDate: '2026-03-03'});

  await phone.runCommand(voidSalesOrder, {orderId, reason: 'Mistake'});

  const march = await phone.runQuery(getProfitSummary, {
    ...ALL_TIME,
    toDate: '2026-03-31',
  });
  const sinceApril = await phone.runQuery(getProfitSummary, {
    ...ALL_TIME,
    fromDate: '2026-04-01',
  });
  expect([march.grossProfit, sinceApril.grossProfit]).toEqual([
    33_000, -33_000,
  ]);
});

it('adds other income to the net profit, and subtracts expenses', async () => {
  await phone.runCommand(recordCashEntry, {
    kind: 'income',
    category: 'other',
    amount: 5000,
    paymentMethod: 'cash',
  });
  await phone.runCommand(recordCashEntry, {
    kind: 'expense',
    category: 'rent',
    amount: 2000,
    paymentMethod: 'bank',
  });

  expect(await phone.runQuery(getProfitSummary, ALL_TIME)).toMatchObject({
    otherIncome: 5000,
    expenses: 2000,
    netProfit: 3000,
  });
});
