import {v7 as createId} from 'uuid';
import type {Product} from '../../src/database/schema/catalogue';
import type {PricedLine} from '../../src/domain/purchaseOrder';
import {
  buyAndReceive,
  receiveGoods,
} from '../../src/services/purchases/goodsReceipt.service';
import {correctReceiptPrice} from '../../src/services/purchases/priceCorrection.service';
import {getPurchaseDetails} from '../../src/services/purchases/purchaseDetails.service';
import {
  cancelPurchaseOrder,
  createPurchaseOrder,
} from '../../src/services/purchases/purchaseOrder.service';
import {listReceiptLines} from '../../src/services/purchases/receiptLines';
import {
  buildRollList,
  buildStockLine,
  toMoney,
  toQuantity,
  toUnitPrice,
} from '../inputs';
import type {DemoShop, DemoStep} from './demoShop';

export const TWILL_BATCH_NUMBER = 'S118';

function buildLine(
  {id, unit, colours}: Product,
  quantity: number,
  price: number,
): PricedLine {
  return buildStockLine({
    productId: id,
    unit,
    colour: colours[0],
    quantity: toQuantity(quantity),
    unitPrice: toUnitPrice(price),
  });
}

/** Twill that was keyed at 9.80 and corrected to 9.30. */
async function seedCorrectedPurchase({
  owner,
  products,
  supplierIds,
  getPastDate,
}: DemoShop): Promise<void> {
  const receiptId = await owner.runCommand(buyAndReceive, {
    id: createId(),
    supplierId: supplierIds.weaver,
    lines: [
      {
        ...buildLine(products.twill, 0, 9.8),
        batchNumber: TWILL_BATCH_NUMBER,
        ...buildRollList([98.5, 102.3, 100, 97.8, 101.6]),
      },
    ],
    businessDate: getPastDate(18),
    paidAmount: toMoney(2000),
    paymentMethod: 'bank' as const,
  });
  const [line] = await owner.runQuery(listReceiptLines, receiptId);
  await owner.runCommand(correctReceiptPrice, {
    receiptId,
    receiptLineId: line.id,
    unitPrice: toUnitPrice(9.3),
  });
}

/** One order each that is cancelled, part received, ordered and a draft. */
async function seedPurchaseOrders({
  owner,
  products,
  supplierIds: {weaver, knitter},
  getPastDate,
}: DemoShop): Promise<void> {
  const addOrder = (
    supplierId: string,
    dayCount: number,
    line: PricedLine,
    state: 'draft' | 'ordered' = 'ordered',
  ): Promise<string> =>
    owner.runCommand(createPurchaseOrder, {
      id: createId(),
      supplierId,
      lines: [line],
      state,
      businessDate: getPastDate(dayCount),
    });

  await owner.runCommand(
    cancelPurchaseOrder,
    await addOrder(weaver, 14, buildLine(products.satin, 600, 10.8)),
  );
  const terryLine = buildLine(products.terry, 300, 28.5);
  const purchaseOrderId = await addOrder(knitter, 8, terryLine);
  const {lines} = await owner.runQuery(getPurchaseDetails, purchaseOrderId);
  await owner.runCommand(receiveGoods, {
    id: createId(),
    purchaseOrderId,
    lines: [
      {
        ...terryLine,
        purchaseLineId: lines[0].id,
        batchNumber: 'Z306',
        ...buildRollList([25.3, 24.8, 26.1, 25.6, 24.9]),
      },
    ],
    businessDate: getPastDate(4),
  });
  await addOrder(weaver, 2, buildLine(products.greige, 3000, 5.9));
  await addOrder(weaver, 1, buildLine(products.poplin, 2000, 6.1), 'draft');
}

export const purchasesSteps: DemoStep[] = [
  seedCorrectedPurchase,
  seedPurchaseOrders,
];
