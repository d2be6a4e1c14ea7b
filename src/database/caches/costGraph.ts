// Cost flows from a batch to the processing orders that it was sent to, and from an order to its output batches.
import {insertRows} from '../bulkInsert';
import {staleKeyTable} from '../schema/caches';
import type {Reader, Transaction} from '../transaction';

export const BATCH_COST_CACHE = 'batch_cost';
export const PROCESSING_COST_CACHE = 'processing_cost';

export interface OrderBatchPair {
  orderId: string;
  batchId: string;
}

export function markStale(
  transaction: Transaction,
  cacheName: string,
  keys: string[],
): Promise<void> {
  return insertRows(
    transaction,
    staleKeyTable,
    keys.map(key => ({cacheName, key})),
    'ignore',
  );
}

/** Pairs each of `orderIds` with every batch that its cost reaches, through all orders or only those with a later id. */
export async function listDownstreamBatches(
  {connection}: Reader,
  orderIds: string[],
  through: 'allOrders' | 'laterOrders',
): Promise<OrderBatchPair[]> {
  if (orderIds.length === 0) {
    return [];
  }
  const rows = await connection.execute(
    `with recursive downstream(order_id, batch_id) as (
      select processing_order_id, batch_id from incoming_goods
      where processing_order_id in (select value from json_each(?))
      union
      select downstream.order_id, lot.batch_id
      from downstream cross join stock_move input cross join incoming_goods lot
      where input.batch_id = downstream.batch_id
        and input.document_type = 'processingOrder'
        and lot.processing_order_id = input.document_id
        and (? = 'allOrders' or +input.document_id > downstream.order_id)
    )
    select order_id, batch_id from downstream`,
    [JSON.stringify(orderIds), through],
  );
  return rows.map(([orderId, batchId]) => ({
    orderId: String(orderId),
    batchId: String(batchId),
  }));
}
