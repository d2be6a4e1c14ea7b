import {eq} from 'drizzle-orm';
import type {Quantity} from '../../domain/numbers';
import {deriveProcessingState} from '../../domain/processing';
import {sumQuantities} from '../../domain/stockAllocation';
import {groupBy} from '../../utils/collections';
import {insertRows} from '../bulkInsert';
import {isAnyOf} from '../expressions';
import {
  incomingGoodsTable,
  processingOrderTable,
  processingProgressTable,
} from '../schema/processing';
import {goodsReturnTable, returnLineTable} from '../schema/returns';
import type {Reader} from '../transaction';
import type {CacheDefinition} from './definition';
import {deleteRows} from './deleteRows';

/** A lot of incoming goods, or with a negative quantity, a line of a processing return. */
export interface OutputLine {
  orderId: string;
  documentId: string;
  batchId: string;
  quantity: Quantity;
}

/** Returns the output lines of each of `orderIds` that has any. */
export async function getOutputLines(
  {db}: Reader,
  orderIds: string[],
): Promise<Map<string, OutputLine[]>> {
  const lots = await db
    .select({
      orderId: incomingGoodsTable.processingOrderId,
      documentId: incomingGoodsTable.id,
      batchId: incomingGoodsTable.batchId,
      quantity: incomingGoodsTable.quantity,
    })
    .from(incomingGoodsTable)
    .where(isAnyOf(incomingGoodsTable.processingOrderId, orderIds));
  const returnLines = await db
    .select({
      orderId: goodsReturnTable.sourceId,
      documentId: goodsReturnTable.id,
      batchId: returnLineTable.batchId,
      quantity: returnLineTable.stockQuantity,
    })
    .from(goodsReturnTable)
    .innerJoin(
      returnLineTable,
      eq(returnLineTable.returnId, goodsReturnTable.id),
    )
    .where(isAnyOf(goodsReturnTable.sourceId, orderIds));
  return groupBy(
    [
      ...lots,
      ...returnLines.map(line => ({...line, quantity: -line.quantity})),
    ],
    line => line.orderId,
  );
}

export const processingProgressCache: CacheDefinition = {
  name: 'processing_progress',
  revision: 1,
  tables: [processingProgressTable],
  keyColumns: [
    processingOrderTable.id,
    incomingGoodsTable.processingOrderId,
    goodsReturnTable.sourceId,
    returnLineTable.returnId,
  ],
  async refresh(transaction, documentIds) {
    const {db} = transaction;
    const returns = await db
      .select({sourceId: goodsReturnTable.sourceId})
      .from(goodsReturnTable)
      .where(isAnyOf(goodsReturnTable.id, documentIds));
    const orderIds = [...documentIds, ...returns.map(({sourceId}) => sourceId)];
    const orders = await db
      .select({
        id: processingOrderTable.id,
        state: processingOrderTable.state,
        expectedQuantity: processingOrderTable.expectedQuantity,
      })
      .from(processingOrderTable)
      .where(isAnyOf(processingOrderTable.id, orderIds));
    const linesByOrder = await getOutputLines(transaction, orderIds);
    await deleteRows(transaction, processingProgressTable.orderId, orderIds);
    await insertRows(
      transaction,
      processingProgressTable,
      orders.map(order => {
        const receivedQuantity = sumQuantities(
          linesByOrder.get(order.id) ?? [],
        );
        return {
          orderId: order.id,
          state: deriveProcessingState(order, receivedQuantity),
          receivedQuantity,
        };
      }),
    );
  },
};
