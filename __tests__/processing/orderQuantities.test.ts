import {
  listExpectedOutput,
  listStockAtProcessors,
} from '../../src/services/processing/atProcessor.service';
import {getProcessingDetails} from '../../src/services/processing/orderDetails.service';
import {closeProcessingOrder} from '../../src/services/processing/orderState.service';
import {saveProcessingDraft} from '../../src/services/processing/saveOrder.service';
import {addProduct} from '../support/records';
import {
  buildDyeingInput,
  createDyeingShop,
  receiveLot,
  sendOrder,
} from './dyeingShop';

let shop;
let phone;
beforeEach(async () => {
  shop = await createDyeingShop();
  phone = shop.phone;
});

const getDetails = orderId => phone.runQuery(getProcessingDetails, orderId);

it('shows 6% shrinkage when 1,000 m returns as 940 m', async () => {
  const orderId = await sendOrder(shop);
  await receiveLot(shop, orderId, 940);

  expect((await getDetails(orderId)).shrinkage).toBe(0.06);
});

it('compares weights when kilograms return as metres', async () => {
  const yarnId = await addProduct(phone, {code: 'Y1', unit: 'kg', stock: 300});
  const clothId = await addProduct(phone, {
    code: 'C1',
    stock: 0,
    gsm: 200,
    widthCm: 150,
  });
  const orderId = await sendOrder(shop, {
    quantity: 300,
    line: {productId: yarnId, unit: 'kg'},
    outputProductId: clothId,
  });
  await receiveLot(shop, orderId, 950, {productId: clothId});

  expect((await getDetails(orderId)).shrinkage).toBe(0.05);
});

it('reports the unprocessed input at the processor', async () => {
  await receiveLot(shop, await sendOrder(shop), 500);

  expect(await phone.runQuery(listStockAtProcessors)).toMatchObject([
    {processorName: 'Dyer', product: {id: shop.greigeId}, quantity: 473_700},
  ]);
});

it('expects the outstanding output of open orders, and none of drafts', async () => {
  await phone.runCommand(
    saveProcessingDraft,
    buildDyeingInput(shop, {outputColour: 'Navy'}),
  );
  await receiveLot(shop, await sendOrder(shop, {outputColour: 'Navy'}), 500);

  expect(await phone.runQuery(listExpectedOutput)).toEqual([
    {productId: shop.twillId, colour: 'Navy', quantity: 450_000},
  ]);
});

it('leaves nothing at the processor after closing', async () => {
  const orderId = await sendOrder(shop);
  await receiveLot(shop, orderId, 500);

  await phone.runCommand(closeProcessingOrder, orderId);

  expect(await phone.runQuery(listStockAtProcessors)).toEqual([]);
});
