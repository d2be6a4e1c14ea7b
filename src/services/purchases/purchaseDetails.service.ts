import {eq, getTableColumns} from 'drizzle-orm';
import {isAnyOf} from '../../database/expressions';
import {getRecord} from '../../database/records';
import type {Product} from '../../database/schema/catalogue';
import {
  type GoodsReceipt,
  type PurchaseLine,
  type PurchaseOrder,
  goodsReceiptTable,
  receiptLineTable,
} from '../../database/schema/purchases';
import type {Money, Quantity} from '../../domain/numbers';
import {
  type LineQuantities,
  type PurchaseState,
  calculateOutstanding,
  sumReceivedQuantity,
} from '../../domain/purchaseOrder';
import {sumBy} from '../../utils/collections';
import type {QueryContext} from '../context';
import {getPurchase} from './purchaseState';
import {correctedTotalExpression} from './receiptLines';

export interface PurchaseLineDetails extends PurchaseLine {
  product: Product;
  /** In the line's unit. */
  receivedQuantity: Quantity;
  outstanding: LineQuantities;
}

export interface PurchaseDetails {
  order: PurchaseOrder;
  state: PurchaseState;
  supplierName: string;
  lines: PurchaseLineDetails[];
  /** Voided receipts too, oldest first. Each `total` includes its price corrections. */
  receipts: GoodsReceipt[];
  receivedAmount: Money;
}

export async function getPurchaseDetails(
  context: QueryContext,
  purchaseOrderId: string,
): Promise<PurchaseDetails> {
  const {order, state} = await getPurchase(context, purchaseOrderId);
  const receipts = await context.db
    .select({
      ...getTableColumns(goodsReceiptTable),
      total: correctedTotalExpression,
    })
    .from(goodsReceiptTable)
    .where(eq(goodsReceiptTable.purchaseOrderId, purchaseOrderId))
    .orderBy(goodsReceiptTable.businessDate, goodsReceiptTable.createdAt);
  const confirmedReceipts = receipts.filter(
    receipt => receipt.state === 'confirmed',
  );
  const receiptLines = await context.db
    .select()
    .from(receiptLineTable)
    .where(
      isAnyOf(
        receiptLineTable.receiptId,
        confirmedReceipts.map(receipt => receipt.id),
      ),
    );
  const lines: PurchaseLineDetails[] = [];
  for (const line of order.lines) {
    const deliveries = receiptLines.filter(
      ({purchaseLineId}) => purchaseLineId === line.id,
    );
    lines.push({
      ...line,
      product: await getRecord(context, 'product', line.productId),
      receivedQuantity: sumReceivedQuantity(line, deliveries),
      outstanding: calculateOutstanding(line, deliveries),
    });
  }
  return {
    order,
    state,
    supplierName: (await getRecord(context, 'supplier', order.supplierId)).name,
    lines,
    receipts,
    receivedAmount: sumBy(confirmedReceipts, receipt => receipt.total),
  };
}
