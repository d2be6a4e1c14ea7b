import {eq} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {findRecord, getRecord, listRecordsById} from '../../database/records';
import type {Product} from '../../database/schema/catalogue';
import {
  type IncomingGoods,
  incomingGoodsTable,
} from '../../database/schema/processing';
import {
  type GoodsReturn,
  goodsReturnTable,
  returnLineTable,
} from '../../database/schema/returns';
import {type Batch, batchTable} from '../../database/schema/stock';
import type {Quantity} from '../../domain/numbers';
import {calculateShrinkage} from '../../domain/processing';
import type {QueryContext} from '../context';
import {type OrderStatus, getOrderStatus} from './orderStatus';

export interface ProcessingDetails extends OrderStatus {
  processorName: string;
  /** The products of the order's `draftLines`. */
  inputProducts: Product[];
  lots: {lot: IncomingGoods; batch: Batch}[];
  returns: {goodsReturn: GoodsReturn; quantity: Quantity}[];
  /** The share of the input that was lost. Null until the order completes, or when the units do not convert. */
  shrinkage: number | null;
}

/** `documentId` is a processing order, or one of its incoming goods. */
export async function getProcessingDetails(
  context: QueryContext,
  documentId: string,
): Promise<ProcessingDetails> {
  const {db} = context;
  const namedLot = await findRecord(context, 'incomingGoods', documentId);
  const status = await getOrderStatus(
    context,
    namedLot?.processingOrderId ?? documentId,
  );
  const {order, state, inputs, outputProduct, receivedQuantity} = status;
  return {
    ...status,
    processorName: (await getRecord(context, 'supplier', order.processorId))
      .name,
    inputProducts: await listRecordsById(
      context,
      'product',
      order.draftLines.map(line => line.productId),
    ),
    lots: await db
      .select({lot: incomingGoodsTable, batch: batchTable})
      .from(incomingGoodsTable)
      .innerJoin(batchTable, eq(batchTable.id, incomingGoodsTable.batchId))
      .where(eq(incomingGoodsTable.processingOrderId, order.id))
      .orderBy(incomingGoodsTable.businessDate, incomingGoodsTable.createdAt),
    returns: await db
      .select({
        goodsReturn: goodsReturnTable,
        quantity: sumOrZero(returnLineTable.stockQuantity),
      })
      .from(goodsReturnTable)
      .innerJoin(
        returnLineTable,
        eq(returnLineTable.returnId, goodsReturnTable.id),
      )
      .where(eq(goodsReturnTable.sourceId, order.id))
      .groupBy(goodsReturnTable.id),
    shrinkage:
      state === 'completed'
        ? calculateShrinkage(inputs, {
            product: outputProduct,
            quantity: receivedQuantity,
          })
        : null,
  };
}
