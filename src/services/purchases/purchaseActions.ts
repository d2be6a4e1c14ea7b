import type {PurchaseOrder} from '../../database/schema/purchases';
import {AppError} from '../../domain/errors';
import {
  type PurchaseAction,
  isPurchaseActionAllowed,
} from '../../domain/purchaseOrder';
import {type QueryContext, requirePermission} from '../context';
import {getPurchaseDetails} from './purchaseDetails.service';

const ERROR_CODE_BY_STATE = {
  draft: 'purchaseIsDraft',
  ordered: 'purchaseIsOrdered',
  partReceived: 'purchaseIsPartReceived',
  received: 'purchaseIsReceived',
  cancelled: 'purchaseIsCancelled',
} as const;

/** Returns the order. When its state forbids `action`, throws the error that names the state and the first received line. */
export async function requirePurchaseAction(
  context: QueryContext,
  id: string,
  action: PurchaseAction,
): Promise<PurchaseOrder> {
  requirePermission(context, 'managePurchases');
  const {order, state, lines} = await getPurchaseDetails(context, id);
  if (!isPurchaseActionAllowed(state, action)) {
    const line =
      lines.find(({receivedQuantity}) => receivedQuantity > 0) ?? lines[0];
    throw new AppError(ERROR_CODE_BY_STATE[state], {
      number: order.documentNumber,
      product: line.product.name,
      unit: line.unit,
      received: line.receivedQuantity,
      ordered: line.quantity,
    });
  }
  return order;
}
