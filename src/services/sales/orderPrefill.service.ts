import {getRecord, listRecordsById} from '../../database/records';
import type {Product} from '../../database/schema/catalogue';
import type {Money} from '../../domain/numbers';
import {
  type OrderPrefill,
  buildCopiedLine,
  buildRepeatedLines,
} from '../../domain/orderPrefill';
import type {QueryContext} from '../context';
import {listBillEntries} from './billEntries';
import {findDraftDetails} from './draftList.service';
import {listOrderLines} from './orderDetails.service';
import {normalizeOrderContent} from './orderInput';
import {isOrderPosted} from './postOrder.service';

/** Skips the ids that name no product. */
export function listPrefillProducts(
  context: QueryContext,
  productIds: string[],
): Promise<Product[]> {
  return listRecordsById(context, 'product', productIds);
}

/** Returns what has been committed under the id of an order that is being typed. */
export async function getOrderProgress(
  context: QueryContext,
  orderId: string,
): Promise<{isPosted: boolean; depositAmount: Money}> {
  return {
    isPosted: await isOrderPosted(context, orderId),
    depositAmount:
      (await findDraftDetails(context, orderId))?.depositAmount ?? 0,
  };
}

/** The same customer, goods and prices, from whatever is in stock now. */
export async function getRepeatPrefill(
  context: QueryContext,
  orderId: string,
): Promise<OrderPrefill> {
  const {customerId, mode} = await getRecord(context, 'salesOrder', orderId);
  return {
    customerId,
    mode,
    lines: buildRepeatedLines(await listOrderLines(context, orderId)),
  };
}

/** Everything on a voided order, down to its rolls, so that it can be corrected. */
export async function getCopyPrefill(
  context: QueryContext,
  orderId: string,
): Promise<OrderPrefill> {
  const order = await getRecord(context, 'salesOrder', orderId);
  const content = normalizeOrderContent({
    ...order,
    lines: await listOrderLines(context, orderId),
  });
  const products = await listPrefillProducts(
    context,
    content.lines.map(line => line.productId),
  );
  const productsById = Object.fromEntries(
    products.map(product => [product.id, product]),
  );
  const receipt = (await listBillEntries(context, order)).find(
    entry => entry.kind === 'receipt',
  );
  return {
    ...content,
    customerId: order.customerId,
    paymentMethod: receipt?.paymentMethod ?? undefined,
    lines: content.lines.map(line =>
      buildCopiedLine(line, productsById[line.productId]),
    ),
  };
}
