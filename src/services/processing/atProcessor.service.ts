import {and, eq, inArray, sql} from 'drizzle-orm';
import {type Product, productTable} from '../../database/schema/catalogue';
import {supplierTable} from '../../database/schema/parties';
import {
  processingOrderTable,
  processingProgressTable,
} from '../../database/schema/processing';
import {
  type Batch,
  batchTable,
  stockMoveTable,
} from '../../database/schema/stock';
import type {BusinessDate} from '../../domain/dates';
import type {Quantity} from '../../domain/numbers';
import {OPEN_STATES, estimateInputAtProcessor} from '../../domain/processing';
import type {QueryContext} from '../context';

/** What one open order still has at its processor from one batch. */
export interface StockAtProcessor {
  orderId: string;
  documentNumber: string;
  expectedDate: BusinessDate | null;
  processorId: string;
  processorName: string;
  product: Product;
  batch: Batch;
  /** In the input product's unit: what was sent and is not back, either unused or as output. */
  quantity: Quantity;
}

export interface ExpectedOutput {
  productId: string;
  colour: string;
  quantity: Quantity;
}

const isOpenOrder = and(
  inArray(processingProgressTable.state, OPEN_STATES),
  eq(processingOrderTable.id, processingProgressTable.orderId),
);

/** Empty on a salesperson's phone, which holds no processing orders. */
export async function listStockAtProcessors({
  db,
}: QueryContext): Promise<StockAtProcessor[]> {
  const rows = await db
    .select({
      orderId: processingOrderTable.id,
      documentNumber: processingOrderTable.documentNumber,
      expectedDate: processingOrderTable.expectedDate,
      processorId: supplierTable.id,
      processorName: supplierTable.name,
      product: productTable,
      batch: batchTable,
      sentQuantity: sql<Quantity>`-sum(${stockMoveTable.quantity})`,
      receivedQuantity: processingProgressTable.receivedQuantity,
      expectedQuantity: processingOrderTable.expectedQuantity,
    })
    .from(processingProgressTable)
    .crossJoin(processingOrderTable)
    .crossJoin(stockMoveTable)
    .innerJoin(
      supplierTable,
      eq(supplierTable.id, processingOrderTable.processorId),
    )
    .innerJoin(batchTable, eq(batchTable.id, stockMoveTable.batchId))
    .innerJoin(productTable, eq(productTable.id, stockMoveTable.productId))
    .where(
      and(isOpenOrder, eq(stockMoveTable.documentId, processingOrderTable.id)),
    )
    .groupBy(processingOrderTable.id, stockMoveTable.batchId)
    .orderBy(supplierTable.name, processingOrderTable.id);
  return rows
    .map(({sentQuantity, receivedQuantity, expectedQuantity, ...stock}) => ({
      ...stock,
      quantity: estimateInputAtProcessor(
        {product: stock.product, quantity: sentQuantity},
        receivedQuantity,
        expectedQuantity,
      ),
    }))
    .filter(stock => stock.quantity > 0);
}

/** Sums the output that open orders have yet to deliver, per product and colour. */
export function listExpectedOutput({
  db,
}: QueryContext): Promise<ExpectedOutput[]> {
  return db
    .select({
      productId: processingOrderTable.outputProductId,
      colour: processingOrderTable.outputColour,
      quantity: sql<Quantity>`sum(${processingOrderTable.expectedQuantity} - ${processingProgressTable.receivedQuantity})`,
    })
    .from(processingProgressTable)
    .crossJoin(processingOrderTable)
    .where(isOpenOrder)
    .groupBy(
      processingOrderTable.outputProductId,
      processingOrderTable.outputColour,
    );
}
