import {v7 as createId} from 'uuid';
import {buildRollList, buildStockLine, toQuantity} from '../../dev/inputs';
import {receiveIncomingGoods} from '../../src/services/processing/incomingGoods.service';
import {getProcessingDetails} from '../../src/services/processing/orderDetails.service';
import {listProcessingOrders} from '../../src/services/processing/orderList.service';
import {
  cancelProcessingOrder,
  startProcessing,
} from '../../src/services/processing/orderState.service';
import {
  saveProcessingDraft,
  sendProcessingOrder,
} from '../../src/services/processing/saveOrder.service';
import {returnUnusedInput} from '../../src/services/processing/unusedInput.service';
import {getProductStock} from '../../src/services/stock/stockLevels.service';
import {getStockTotal} from '../support/records';
import {
  buildDyeingInput,
  buyGoods,
  createDyeingShop,
  receiveLot,
  returnGoods,
  sendOrder,
} from './dyeingShop';

let shop;
let phone;
beforeEach(async () => {
  shop = await createDyeingShop();
  phone = shop.phone;
});

const getDetails = orderId => phone.runQuery(getProcessingDetails, orderId);
const getState = async orderId => (await getDetails(orderId)).state;

function returnGreige(orderId, quantity) {
  return phone.runCommand(returnUnusedInput, {
    orderId,
    lines: [
      {
        batchId: shop.greigeLine.batchId,
        rollId: null,
        quantity: toQuantity(quantity),
      },
    ],
  });
}

function buildLotInput(orderId) {
  return {
    id: createId(),
    orderId,
    line: buildStockLine({productId: shop.twillId, quantity: 500_000}),
  };
}

it('passes from draft to completed', async () => {
  const input = buildDyeingInput(shop);
  const steps = [
    () => phone.runCommand(saveProcessingDraft, input),
    () => phone.runCommand(sendProcessingOrder, input),
    () => phone.runCommand(startProcessing, input.id),
    () => receiveLot(shop, input.id, 500),
    () => receiveLot(shop, input.id, 440),
  ];

  const states = [];
  for (const runStep of steps) {
    await runStep();
    states.push(await getState(input.id));
  }

  expect(states).toEqual([
    'draft',
    'sent',
    'inProcess',
    'partReceived',
    'completed',
  ]);
});

it('reserves no stock for a draft', async () => {
  await phone.runCommand(
    saveProcessingDraft,
    buildDyeingInput(shop, {quantity: 5000}),
  );

  expect(await getStockTotal(phone, shop.greigeId)).toBe(1000);
});

it('refuses to send more than is in stock, and names both quantities', async () => {
  await expect(sendOrder(shop, {quantity: 1200})).rejects.toMatchObject({
    code: 'insufficientStock',
    details: {requested: 1_200_000, available: 1_000_000},
  });
  expect(await getStockTotal(phone, shop.greigeId)).toBe(1000);
});

it('refuses to send an order twice', async () => {
  const id = await sendOrder(shop, {quantity: 100});

  await expect(sendOrder(shop, {id, quantity: 100})).rejects.toMatchObject({
    code: 'processingAlreadySent',
  });
});

it.each([
  [979.999, 'partReceived'],
  [980, 'completed'],
])('with %d m of 1,000 m is %s', async (quantity, expectedState) => {
  const orderId = await sendOrder(shop, {expected: 1000});

  await receiveLot(shop, orderId, quantity);

  expect(await getState(orderId)).toBe(expectedState);
});

it('accepts goods after completing', async () => {
  const orderId = await sendOrder(shop, {expected: 1000});
  await receiveLot(shop, orderId, 980);

  await receiveLot(shop, orderId, 15);

  expect(await getStockTotal(phone, shop.twillId)).toBe(995);
});

it('tracks the batch number and rolls of a lot', async () => {
  await receiveLot(shop, await sendOrder(shop), 200.8, {
    batchNumber: 'G2',
    ...buildRollList([98.5, 102.3]),
  });

  expect(
    (await phone.runQuery(getProductStock, shop.twillId)).batches,
  ).toMatchObject([
    {batchNumber: 'G2', rolls: [{quantity: 98_500}, {quantity: 102_300}]},
  ]);
});

it('posts the same lot once', async () => {
  const lot = buildLotInput(await sendOrder(shop));

  await phone.runCommand(receiveIncomingGoods, lot);
  await phone.runCommand(receiveIncomingGoods, lot);

  expect(await getStockTotal(phone, shop.twillId)).toBe(500);
});

it('refuses a lot that is dated before the sending', async () => {
  const lot = {
    ...buildLotInput(await sendOrder(shop)),
    businessDate: '2020-01-01',
  };

  await expect(
    phone.runCommand(receiveIncomingGoods, lot),
  ).rejects.toMatchObject({code: 'dateBeforeSending'});
});

it('finds an order by the id of one of its lots', async () => {
  const lot = buildLotInput(await sendOrder(shop));
  await phone.runCommand(receiveIncomingGoods, lot);

  expect((await getDetails(lot.id)).order.id).toBe(lot.orderId);
});

it('reopens when a return takes the output below 98%', async () => {
  const orderId = await sendOrder(shop);
  await receiveLot(shop, orderId, 950);

  await returnGoods(shop, 'processing', orderId, 100);

  expect(await getDetails(orderId)).toMatchObject({
    state: 'partReceived',
    receivedQuantity: 850_000,
  });
});

it('puts unused input back into stock, and expects less output', async () => {
  const orderId = await sendOrder(shop);

  await returnGreige(orderId, 200);

  expect(await getStockTotal(phone, shop.greigeId)).toBe(200);
  expect((await getDetails(orderId)).order.expectedQuantity).toBe(760_000);
});

it('limits unused input cumulatively to what was sent', async () => {
  const orderId = await sendOrder(shop);
  await returnGreige(orderId, 600);

  await expect(returnGreige(orderId, 500)).rejects.toMatchObject({
    code: 'unusedInputExceedsSent',
    details: {requested: 500_000, available: 400_000},
  });
});

it('restores the same rolls when cancelling brings the cloth back', async () => {
  const {rolls} = buildRollList([60, 40]);
  const {batchId} = await buyGoods(shop, {
    productId: shop.greigeId,
    quantity: 100,
    price: 6,
    rolls,
  });
  const stockBefore = await phone.runQuery(getProductStock, shop.greigeId);
  const orderId = await sendOrder(shop, {quantity: 70, line: {batchId}});

  await phone.runCommand(cancelProcessingOrder, {
    orderId,
    disposal: 'bringBack',
  });

  expect(await phone.runQuery(getProductStock, shop.greigeId)).toEqual(
    stockBefore,
  );
});

it('refuses to cancel after goods arrived, and names the quantities', async () => {
  const orderId = await sendOrder(shop);
  await receiveLot(shop, orderId, 500);

  await expect(
    phone.runCommand(cancelProcessingOrder, {orderId, disposal: 'bringBack'}),
  ).rejects.toMatchObject({
    code: 'processingPartReceived',
    details: {received: 500_000, expected: 950_000},
  });
});

it('refuses goods on a cancelled order', async () => {
  const orderId = await sendOrder(shop);
  await phone.runCommand(cancelProcessingOrder, {
    orderId,
    disposal: 'writeOff',
  });

  await expect(receiveLot(shop, orderId, 500)).rejects.toMatchObject({
    code: 'processingCancelled',
  });
});

it('filters the list by derived state and by process', async () => {
  await sendOrder(shop, {quantity: 100});
  await receiveLot(
    shop,
    await sendOrder(shop, {quantity: 100, process: 'Printing'}),
    950,
  );
  const id = await sendOrder(shop, {quantity: 100, process: 'Printing'});

  const orders = await phone.runQuery(listProcessingOrders, {
    search: 'print',
    filter: 'open',
    limit: 10,
    offset: 0,
  });

  expect(orders).toMatchObject([{order: {id}}]);
});
