import {buildStockLine, toMoney, toUnitPrice} from '../../dev/inputs';
import {closeProcessingOrder} from '../../src/services/processing/orderState.service';
import {changeProcessingTerms} from '../../src/services/processing/saveOrder.service';
import {returnUnusedInput} from '../../src/services/processing/unusedInput.service';
import {addProduct} from '../support/records';
import {
  addFreight,
  buildDyeingInput,
  createDyeingShop,
  getDyerBalance,
  receiveLot,
  returnGoods,
  sendOrder,
} from './dyeingShop';

const LUMP_SUM = {feeBasis: 'lumpSum', lumpSumFee: toMoney(1900)};

let shop;
beforeEach(async () => {
  shop = await createDyeingShop();
});

it('owes nothing for sending', async () => {
  await sendOrder(shop, LUMP_SUM);

  expect(await getDyerBalance(shop)).toBe(0);
});

describe.each([
  {
    terms: {feeBasis: 'perOutputUnit'},
    partFee: 1250,
    closedFee: 1250,
    completedFee: 2350,
  },
  {
    terms: {feeBasis: 'perInputUnit'},
    partFee: 1315.79,
    closedFee: 2500,
    completedFee: 2500,
  },
  {terms: LUMP_SUM, partFee: 1000, closedFee: 1900, completedFee: 1900},
])(
  'a fee $terms.feeBasis, after 500 m of 950 m',
  ({terms, partFee, closedFee, completedFee}) => {
    let orderId;
    beforeEach(async () => {
      orderId = await sendOrder(shop, terms);
      await receiveLot(shop, orderId, 500);
    });

    it(`is ${partFee}`, async () => {
      expect(await getDyerBalance(shop)).toBe(partFee);
    });

    it(`is ${closedFee} once closed by hand`, async () => {
      await shop.phone.runCommand(closeProcessingOrder, orderId);

      expect(await getDyerBalance(shop)).toBe(closedFee);
    });

    it(`is ${completedFee} once 440 m more complete the order`, async () => {
      await receiveLot(shop, orderId, 440);

      expect(await getDyerBalance(shop)).toBe(completedFee);
    });
  },
);

it('adds nothing to a lump sum for goods after completion', async () => {
  const orderId = await sendOrder(shop, LUMP_SUM);
  await receiveLot(shop, orderId, 950);

  await receiveLot(shop, orderId, 15);

  expect(await getDyerBalance(shop)).toBe(1900);
});

it('charges no fee per input unit for input that came back unused', async () => {
  const orderId = await sendOrder(shop, {feeBasis: 'perInputUnit'});
  await receiveLot(shop, orderId, 940);

  await shop.phone.runCommand(returnUnusedInput, {
    orderId,
    lines: [{batchId: shop.greigeLine.batchId, rollId: null, quantity: 20_000}],
  });

  expect(await getDyerBalance(shop)).toBe(2450);
});

it('credits the fee of returned goods', async () => {
  const orderId = await sendOrder(shop);
  await receiveLot(shop, orderId, 940);

  await returnGoods(shop, 'processing', orderId, 100);

  expect(await getDyerBalance(shop)).toBe(2100);
});

it('keeps the credit of a return when a lump-sum order closes', async () => {
  const orderId = await sendOrder(shop, LUMP_SUM);
  await receiveLot(shop, orderId, 500);
  await returnGoods(shop, 'processing', orderId, 100);

  await shop.phone.runCommand(closeProcessingOrder, orderId);

  expect(await getDyerBalance(shop)).toBe(1700);
});

it('charges a lump sum once when returned goods arrive again', async () => {
  const orderId = await sendOrder(shop, LUMP_SUM);
  await receiveLot(shop, orderId, 950);
  await returnGoods(shop, 'processing', orderId, 100);

  await receiveLot(shop, orderId, 100);

  expect(await getDyerBalance(shop)).toBe(1900);
});

it('charges the whole lump sum on closing when returned goods were replaced', async () => {
  const orderId = await sendOrder(shop, LUMP_SUM);
  await receiveLot(shop, orderId, 500);
  await returnGoods(shop, 'processing', orderId, 500);
  await receiveLot(shop, orderId, 500);

  await shop.phone.runCommand(closeProcessingOrder, orderId);

  expect(await getDyerBalance(shop)).toBe(1900);
});

it('charges a rate that was corrected after sending', async () => {
  const id = await sendOrder(shop, {feeRate: toUnitPrice(25)});
  await shop.phone.runCommand(
    changeProcessingTerms,
    buildDyeingInput(shop, {id}),
  );

  await receiveLot(shop, id, 500);

  expect(await getDyerBalance(shop)).toBe(1250);
});

it('adds an owed extra to the payable, and not a paid one', async () => {
  const orderId = await sendOrder(shop);

  await addFreight(shop, orderId, 110, {supplierId: shop.dyerId});
  await addFreight(shop, orderId, 40);

  expect(await getDyerBalance(shop)).toBe(110);
});

it('refuses a fee per input unit for inputs in different units', async () => {
  const yarnId = await addProduct(shop.phone, {code: 'Y1', unit: 'kg'});
  const lines = [
    buildStockLine({productId: shop.greigeId, quantity: 1000}),
    buildStockLine({productId: yarnId, unit: 'kg', quantity: 1000}),
  ];

  await expect(
    sendOrder(shop, {lines, feeBasis: 'perInputUnit'}),
  ).rejects.toMatchObject({code: 'inputUnitsDiffer'});
});
