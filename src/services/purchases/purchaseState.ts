import {eq, sql} from 'drizzle-orm';
import {
  type PurchaseOrder,
  purchaseOrderTable,
} from '../../database/schema/purchases';
import {AppError} from '../../domain/errors';
import type {PurchaseState} from '../../domain/purchaseOrder';
import type {QueryContext} from '../context';

/** Derives the state of the selected `purchase_order` row from its receipts. */
export const purchaseStateExpression = sql<PurchaseState>`case
  when purchase_order.state in ('draft', 'cancelled') then purchase_order.state
  when not exists (select 1 from on_order_line where on_order_line.purchase_order_id = purchase_order.id) then 'received'
  when exists (select 1 from goods_receipt where goods_receipt.purchase_order_id = purchase_order.id and goods_receipt.state = 'confirmed') then 'partReceived'
  else 'ordered' end`;

export async function getPurchase(
  {db}: QueryContext,
  id: string,
): Promise<{order: PurchaseOrder; state: PurchaseState}> {
  const purchase = await db
    .select({order: purchaseOrderTable, state: purchaseStateExpression})
    .from(purchaseOrderTable)
    .where(eq(purchaseOrderTable.id, id))
    .get();
  if (!purchase) {
    throw new AppError('notFound', {entity: 'purchaseOrder', id});
  }
  return purchase;
}
