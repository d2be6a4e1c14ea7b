import fc from 'fast-check';
import {createSalesShop} from '../../../__tests__/sales/salesShop';
import {buildOrderInput, buildRollList, toMoney} from '../../../dev/inputs';
import {createOfflineWorkspace} from '../../../dev/offlineWorkspace';
import {calculateOrderTotal} from '../../domain/salesOrder';
import {getCashToday} from '../finance/cash.service';
import {writeOffBalance} from '../finance/writeOff.service';
import {getProductStock} from '../stock/stockLevels.service';
import {getCopyPrefill, getRepeatPrefill} from './orderPrefill.service';
import {postSalesOrder} from './postOrder.service';
import {voidSalesOrder} from './voidOrder.service';

const TWO_BATCH_PRODUCT = {
  gsm: 200,
  widthCm: 150,
  openingStock: [
    {colour: '', batchNumber: 'G1', ...buildRollList([98.5, 102.3])},
    {colour: '', batchNumber: 'G2', quantity: 80_000},
  ],
};

function voidOrder({workspace}, orderId, reason = 'Wrong colour') {
  return workspace.runCommand(voidSalesOrder, {orderId, reason});
}

it('leaves 300 in credit after voiding 1,000 with 300 paid', async () => {
  const shop = await createSalesShop();
  await voidOrder(shop, await shop.postOrder({paidAmount: toMoney(300)}));
  expect(await shop.getBalance()).toBe(toMoney(-300));
});

it("hands a walk-in's payment back", async () => {
  const shop = await createSalesShop();
  await voidOrder(
    shop,
    await shop.postOrder({customerId: null, paidAmount: toMoney(1000)}),
  );
  expect(await shop.workspace.runQuery(getCashToday)).toBe(0);
});

it('does not turn a write-off into credit', async () => {
  const shop = await createSalesShop();
  const billId = await shop.postOrder({paidAmount: toMoney(950)});
  await shop.workspace.runCommand(writeOffBalance, {
    partyType: 'customer',
    partyId: shop.customerId,
    billId,
    amount: toMoney(50),
  });
  await voidOrder(shop, billId);
  expect(await shop.getBalance()).toBe(toMoney(-950));
});

it('requires a reason', async () => {
  const shop = await createSalesShop();
  await expect(
    voidOrder(shop, await shop.postOrder(), ' '),
  ).rejects.toMatchObject({code: 'required'});
});

it('refuses a second void', async () => {
  const shop = await createSalesShop();
  const orderId = await shop.postOrder();
  await voidOrder(shop, orderId);
  await expect(voidOrder(shop, orderId)).rejects.toMatchObject({
    code: 'orderAlreadyVoided',
  });
});

it('nets any order to zero in every batch, roll and balance', async () => {
  const workspace = await createOfflineWorkspace({
    shop: {allowNegativeStock: true},
  });
  const shop = await createSalesShop({workspace, product: TWO_BATCH_PRODUCT});
  const initialStock = await workspace.runQuery(
    getProductStock,
    shop.productId,
  );
  const orderArbitrary = fc.record({
    discount: fc.nat(50),
    otherCharges: fc.nat(5000),
    line: fc.record({
      unit: fc.constantFrom('m', 'yd', 'kg'),
      quantity: fc.integer({min: 1000, max: 400_000}),
      unitPrice: fc.integer({min: 10_000, max: 999_999}),
      billingBasisPoints: fc.integer({min: 9000, max: 10_000}),
    }),
  });
  await fc.assert(
    fc.asyncProperty(orderArbitrary, async order => {
      await voidOrder(shop, await shop.postOrder(order));
      expect(await workspace.runQuery(getProductStock, shop.productId)).toEqual(
        initialStock,
      );
      expect(await shop.getBalance()).toBe(0);
    }),
    {seed: 4, numRuns: 25},
  );
});

it('copies a voided order with the same rolls and total', async () => {
  const shop = await createSalesShop({product: TWO_BATCH_PRODUCT});
  const orderId = await shop.postOrder({
    quantity: 250,
    discount: 256,
    otherCharges: 500,
  });
  await voidOrder(shop, orderId);
  const prefill = await shop.workspace.runQuery(getCopyPrefill, orderId);
  const copyId = await shop.workspace.runCommand(
    postSalesOrder,
    buildOrderInput(prefill),
  );
  const summarizeOrder = ({order, lines}) => [
    order.total,
    lines.map(line => line.rolls),
  ];
  expect(summarizeOrder(await shop.getDetails(copyId))).toEqual(
    summarizeOrder(await shop.getDetails(orderId)),
  );
});

it('repeats a line that took two batches as one line without a batch', async () => {
  const shop = await createSalesShop({product: TWO_BATCH_PRODUCT});
  const {lines} = await shop.workspace.runQuery(
    getRepeatPrefill,
    await shop.postOrder({quantity: 250}),
  );
  expect(lines.map(({quantity, batchId}) => [quantity, batchId])).toEqual([
    [250_000, undefined],
  ]);
});

it('copies a typed roll count that differs from the rolls taken', async () => {
  const shop = await createSalesShop({product: TWO_BATCH_PRODUCT});
  const orderId = await shop.postOrder({
    line: {rollCount: 2, rollDeduction: 1000},
  });
  const prefill = await shop.workspace.runQuery(getCopyPrefill, orderId);
  expect(calculateOrderTotal(prefill)).toBe(toMoney(960));
});
