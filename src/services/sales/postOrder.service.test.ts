import {createSalesShop} from '../../../__tests__/sales/salesShop';
import {buildRollList, toMoney} from '../../../dev/inputs';
import {createOfflineWorkspace} from '../../../dev/offlineWorkspace';
import {deriveOrderState} from '../../domain/salesOrder';
import {updateShop} from '../shop/shop.service';
import {getProductStock} from '../stock/stockLevels.service';
import {postSalesOrder} from './postOrder.service';

const ROLL_LIST = buildRollList([98.5, 102.3, 100, 97.8, 101.6]);
const ROLLED_PRODUCT = {
  openingStock: [{colour: '', batchNumber: 'G1', ...ROLL_LIST}],
};

it('sells 70.2 and then 29.9 of 100.1, leaving 0', async () => {
  const shop = await createSalesShop({product: {stock: 100.1}});
  await shop.postOrder({quantity: 70.2});
  await shop.postOrder({quantity: 29.9});
  expect(await shop.getStock()).toBe(0);
});

it('bills 100 yd at 10.00 as 1,000.00, and removes 91.44 m', async () => {
  const shop = await createSalesShop();
  const {order} = await shop.getDetails(
    await shop.postOrder({quantity: 100, price: 10, line: {unit: 'yd'}}),
  );
  expect([order.total, await shop.getStock()]).toEqual([toMoney(1000), 8.56]);
});

it.each([
  [null, 33_300],
  [34_000, 34_000],
])(
  'stores 100 m of a knit with the typed weight %s as %i',
  async (stockQuantity, expected) => {
    const shop = await createSalesShop({
      product: {unit: 'kg', gsm: 180, widthCm: 185},
    });
    const {lines} = await shop.getDetails(
      await shop.postOrder({quantity: 100, line: {stockQuantity}}),
    );
    expect(lines).toMatchObject([{quantity: 100_000, stockQuantity: expected}]);
  },
);

it("dates an order in the shop's time zone", async () => {
  const workspace = await createOfflineWorkspace({
    getDeviceTime: () => Date.parse('2027-03-31T13:30-03:00'),
  });
  const shop = await createSalesShop({workspace});
  const {order} = await shop.getDetails(await shop.postOrder());
  expect(order.businessDate).toBe('2027-04-01');
});

it('locks the currency after the first posting', async () => {
  const shop = await createSalesShop();
  await shop.postOrder();
  await expect(
    shop.workspace.runCommand(updateShop, {currency: 'JPY'}),
  ).rejects.toMatchObject({code: 'currencyLocked'});
});

it('settles five rolls at 12.80, rounded off from 6,402.56, with 6,400.00', async () => {
  const shop = await createSalesShop({product: ROLLED_PRODUCT});
  const {order, lines, openAmount} = await shop.getDetails(
    await shop.postOrder({
      price: 12.8,
      line: ROLL_LIST,
      discount: 256,
      paidAmount: toMoney(6400),
    }),
  );
  expect([
    lines[0].amount,
    openAmount,
    deriveOrderState(order, openAmount),
  ]).toEqual([640_256, 0, 'paid']);
});

it('leaves the 100.0 roll at 70.0 after a cut of 30', async () => {
  const shop = await createSalesShop({product: ROLLED_PRODUCT});
  const getThirdRoll = async () =>
    (await shop.workspace.runQuery(getProductStock, shop.productId)).batches[0]
      .rolls[2];
  const {id} = await getThirdRoll();
  await shop.postOrder({
    quantity: 30,
    line: {rolls: [{rollId: id, quantity: 30_000}]},
  });
  expect(await getThirdRoll()).toMatchObject({id, quantity: 70_000});
});

it('bills 73.8 kg for 2,361.60 after 0.8 a roll, and removes 76.2', async () => {
  const shop = await createSalesShop({product: {unit: 'kg'}});
  const {lines} = await shop.getDetails(
    await shop.postOrder({
      price: 32,
      line: {
        unit: 'kg',
        rollDeduction: 800,
        ...buildRollList([25.3, 24.8, 26.1]),
      },
    }),
  );
  expect(lines).toMatchObject([{billedQuantity: 73_800, amount: 236_160}]);
  expect(await shop.getStock()).toBe(23.8);
});

it('refuses two lines of 6 against 10, and posts nothing', async () => {
  const shop = await createSalesShop({product: {stock: 10}});
  const input = shop.buildInput({quantity: 6});
  await expect(
    shop.workspace.runCommand(postSalesOrder, {
      ...input,
      lines: [...input.lines, ...input.lines],
    }),
  ).rejects.toMatchObject({code: 'insufficientStock'});
  expect(await shop.getStock()).toBe(10);
});

it.each([
  ['discountExceedsLines', {discount: toMoney(1000.01)}],
  ['mustNotBeNegative', {discount: -1}],
  ['mustBePositive', {quantity: 0}],
  ['walkInMustPayInFull', {customerId: null}],
  ['rollCountRequired', {line: {rollDeduction: 800}}],
  ['deductionExceedsQuantity', {line: {billingAdjustment: -50_001}}],
  ['customerRequired', {customerId: 'missing'}],
  ['productMissing', {productId: 'missing'}],
])('throws %s for %j', async (code, fields) => {
  const shop = await createSalesShop();
  await expect(shop.postOrder(fields)).rejects.toMatchObject({code});
});

it('posts the same id once', async () => {
  const shop = await createSalesShop();
  const id = await shop.postOrder({paidAmount: toMoney(300)});
  await shop.postOrder({id, paidAmount: toMoney(300)});
  expect([await shop.getStock(), await shop.getBalance()]).toEqual([
    50,
    toMoney(700),
  ]);
});
