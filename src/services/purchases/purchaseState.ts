import {eq, sql} from 'drizzle-orm';
import {
  type PurchaseOrder,
  purchaseOrderTable,
} from '../../database/schema/purchases';
import {AppError} from '../../domain/errors';
import {
  type PurchaseAction,
  type PurchaseState,
  isPurchaseActionAllowed,
} from '../../domain/purchaseOrder';
import {type QueryContext, requirePermission} from '../context';

/** Derives the state of the selected `purchase_order` row from its receipts. */
export const purchaseStateExpression = sql<PurchaseState>`case
  when purchase_order.state in ('draft', 'cancelled') then purchase_order.state
  when not exists (select 1 from on_order_line where on_order_line.purchase_order_id = purchase_order.id) then 'received'
  when exists (select 1 from goods_receipt where goods_receipt.purchase_order_id = purchase_order.id and goods_receipt.state = 'confirmed') then 'partReceived'
  else 'ordered' end`;

const ERROR_CODE_BY_STATE = {
  draft: 'purchaseIsDraft',
  ordered: 'purchaseIsOrdered',
  partReceived: 'purchaseIsPartReceived',
  received: 'purchaseIsReceived',
  cancelled: 'purchaseIsCancelled',
} as const;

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

/** Returns the order, or throws the error that names its state when that state forbids `action`. */
export async function requirePurchaseAction(
  context: QueryContext,
  id: string,
  action: PurchaseAction,
): Promise<PurchaseOrder> {
  requirePermission(context, 'managePurchases');
  const {order, state} = await getPurchase(context, id);
  if (!isPurchaseActionAllowed(state, action)) {
    throw new AppError(ERROR_CODE_BY_STATE[state], {
      number: order.documentNumber,
    });
  }
  return order;
}
