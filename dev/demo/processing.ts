import {v7 as createId} from 'uuid';
import {addProcessingExtra} from '../../src/services/processing/charges.service';
import {receiveIncomingGoods} from '../../src/services/processing/incomingGoods.service';
import {startProcessing} from '../../src/services/processing/orderState.service';
import {
  type ProcessingOrderInput,
  saveProcessingDraft,
  sendProcessingOrder,
} from '../../src/services/processing/saveOrder.service';
import {postSalesOrder} from '../../src/services/sales/postOrder.service';
import {
  buildOrderInput,
  buildRollList,
  buildStockLine,
  toMoney,
  toQuantity,
  toUnitPrice,
} from '../inputs';
import {buildProcessingInput} from '../processingInputs';
import type {DemoShop, DemoStep} from './demoShop';

const NAVY = '32# Navy';
const EXPECTED_YIELD = 0.95;
const LEAD_TIME_DAYS = 12;

function buildDyeingOrder(
  {products, supplierIds, getPastDate}: DemoShop,
  {colour, length, ageDays}: {colour: string; length: number; ageDays: number},
): ProcessingOrderInput {
  return buildProcessingInput({
    processorId: supplierIds.dyer,
    lines: [
      buildStockLine({
        productId: products.greige.id,
        colour: 'Greige',
        quantity: toQuantity(length),
      }),
    ],
    outputProductId: products.twill.id,
    outputColour: colour,
    expectedQuantity: toQuantity(length * EXPECTED_YIELD),
    expectedDate: getPastDate(ageDays - LEAD_TIME_DAYS),
    feeRate: toUnitPrice(2.5),
    businessDate: getPastDate(ageDays),
  });
}

/** Returns the id of the lot's batch. */
function receiveLot(
  {plant, getPastDate}: DemoShop,
  order: ProcessingOrderInput,
  {
    batchNumber,
    lengths,
    ageDays,
  }: {batchNumber: string; lengths: number[]; ageDays: number},
): Promise<string> {
  return plant.runCommand(receiveIncomingGoods, {
    id: createId(),
    orderId: order.id,
    line: buildStockLine({
      productId: order.outputProductId,
      colour: order.outputColour,
      batchNumber,
      ...buildRollList(lengths),
    }),
    businessDate: getPastDate(ageDays),
  });
}

async function seedCompletedOrder(shop: DemoShop): Promise<void> {
  const {plant, sales, products, customerIds, getPastDate} = shop;
  const order = buildDyeingOrder(shop, {
    colour: NAVY,
    length: 1000,
    ageDays: 24,
  });
  await plant.runCommand(sendProcessingOrder, order);
  const batchId = await receiveLot(shop, order, {
    batchNumber: 'G2',
    lengths: [99.2, 101.5, 100.4, 98.6, 100.3],
    ageDays: 16,
  });
  await receiveLot(shop, order, {
    batchNumber: 'G3',
    lengths: [110.2, 108.7, 111.5, 109.6],
    ageDays: 13,
  });
  await plant.runCommand(addProcessingExtra, {
    orderId: order.id,
    category: 'freight',
    amount: toMoney(110),
    settlement: {paymentMethod: 'cash'},
    businessDate: getPastDate(13),
  });
  await plant.syncChanges();
  await sales.syncChanges();
  const line = {
    productId: products.twill.id,
    colour: NAVY,
    batchId,
    unitPrice: toUnitPrice(13),
    ...buildRollList([99.2, 101.5]),
  };
  await sales.runCommand(
    postSalesOrder,
    buildOrderInput({
      customerId: customerIds.wang,
      lines: [buildStockLine(line)],
      businessDate: getPastDate(11),
    }),
  );
}

async function seedOpenOrders(shop: DemoShop): Promise<void> {
  const {plant} = shop;
  const khakiOrder = buildDyeingOrder(shop, {
    colour: '11# Khaki',
    length: 600,
    ageDays: 9,
  });
  await plant.runCommand(sendProcessingOrder, khakiOrder);
  await receiveLot(shop, khakiOrder, {
    batchNumber: 'G4',
    lengths: [95.4, 96.1, 94.5],
    ageDays: 2,
  });
  const blackOrderId = await plant.runCommand(
    sendProcessingOrder,
    buildDyeingOrder(shop, {colour: '09# Black', length: 400, ageDays: 3}),
  );
  await plant.runCommand(startProcessing, blackOrderId);
  await plant.runCommand(
    saveProcessingDraft,
    buildDyeingOrder(shop, {colour: NAVY, length: 300, ageDays: 0}),
  );
}

export const processingSteps: DemoStep[] = [seedCompletedOrder, seedOpenOrders];
