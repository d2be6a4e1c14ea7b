import {eq, lt} from 'drizzle-orm';
import {coalesceToZero, sumOrZero} from '../../database/expressions';
import {getRecord} from '../../database/records';
import {batchStockTable} from '../../database/schema/caches';
import {type Product, productTable} from '../../database/schema/catalogue';
import {incomingGoodsTable} from '../../database/schema/processing';
import {
  type Batch,
  batchTable,
  stockMoveTable,
} from '../../database/schema/stock';
import {AppError} from '../../domain/errors';
import type {Quantity} from '../../domain/numbers';
import {sumQuantities} from '../../domain/stockAllocation';
import type {QueryContext} from '../context';
import {getDocumentNumbers} from '../documentLinks.service';
import {
  type BatchDocument,
  type TraceTarget,
  listBatchDocuments,
} from './batchDocuments';

export interface TracedBatch {
  product: Product;
  batch: Batch;
  quantityOnHand: Quantity;
}

export interface TracedDocument extends BatchDocument {
  product: Product;
  documentNumber?: string;
}

/** One row of a trace, in reading order. `depth` counts the processing orders between it and the traced batch. */
export type TraceStep = {depth: number} & (
  ({type: 'batch'} & TracedBatch) | ({type: 'document'} & TracedDocument)
);

export interface BatchTrace extends TracedBatch {
  roll: {rollNumber: number; quantityOnHand: Quantity} | null;
  origins: TraceStep[];
  destinations: TraceStep[];
}

type Direction = 'origins' | 'destinations';

async function getTracedBatch(
  {db}: QueryContext,
  batchId: string,
): Promise<TracedBatch> {
  const tracedBatch = await db
    .select({
      product: productTable,
      batch: batchTable,
      quantityOnHand: coalesceToZero(batchStockTable.quantity),
    })
    .from(batchTable)
    .innerJoin(productTable, eq(productTable.id, batchTable.productId))
    .leftJoin(batchStockTable, eq(batchStockTable.batchId, batchTable.id))
    .where(eq(batchTable.id, batchId))
    .get();
  if (!tracedBatch) {
    throw new AppError('notFound', {entity: 'batch', id: batchId});
  }
  return tracedBatch;
}

/** A sales return stays beside its sale: it does not tell where the cloth was made. */
function getDirection({quantity, documentType}: BatchDocument): Direction {
  return quantity > 0 && documentType !== 'salesReturn'
    ? 'origins'
    : 'destinations';
}

/** Lists the input batches or the output batches of a processing order. */
function listLinkedBatches(
  {db}: QueryContext,
  orderId: string,
  direction: Direction,
): Promise<TraceTarget[]> {
  return direction === 'origins'
    ? db
        .select({batchId: stockMoveTable.batchId})
        .from(stockMoveTable)
        .where(eq(stockMoveTable.documentId, orderId))
        .groupBy(stockMoveTable.batchId)
        .having(lt(sumOrZero(stockMoveTable.quantity), 0))
    : db
        .select({batchId: incomingGoodsTable.batchId})
        .from(incomingGoodsTable)
        .where(eq(incomingGoodsTable.processingOrderId, orderId))
        .groupBy(incomingGoodsTable.batchId);
}

/** Follows `root` through every processing order in one direction. Each batch is visited once, which ends a cycle. */
async function listSteps(
  context: QueryContext,
  root: {target: TraceTarget; product: Product},
  direction: Direction,
): Promise<TraceStep[]> {
  const steps: TraceStep[] = [];
  const visitedBatchIds = new Set([root.target.batchId]);

  async function visitOrder(orderId: string, depth: number): Promise<void> {
    for (const target of await listLinkedBatches(context, orderId, direction)) {
      if (!visitedBatchIds.has(target.batchId)) {
        visitedBatchIds.add(target.batchId);
        const tracedBatch = await getTracedBatch(context, target.batchId);
        steps.push({type: 'batch', depth, ...tracedBatch});
        await visitBatch(target, tracedBatch.product, depth);
      }
    }
  }

  async function visitBatch(
    target: TraceTarget,
    product: Product,
    depth: number,
  ): Promise<void> {
    const documents = await listBatchDocuments(context, target);
    for (const document of documents.filter(
      candidate => getDirection(candidate) === direction,
    )) {
      steps.push({type: 'document', depth, product, ...document});
      if (document.processingOrderId) {
        await visitOrder(document.processingOrderId, depth + 1);
      }
    }
  }

  await visitBatch(root.target, root.product, 0);
  const documentNumbers = await getDocumentNumbers(
    context,
    steps.filter(step => step.type === 'document'),
  );
  return steps.map(step =>
    step.type === 'document'
      ? {...step, documentNumber: documentNumbers.get(step.documentId)}
      : step,
  );
}

/** Traces a batch, or one roll of it, back to its suppliers and on to its customers, as far as this phone's records go. */
export async function getBatchTrace(
  context: QueryContext,
  target: TraceTarget,
): Promise<BatchTrace> {
  const tracedBatch = await getTracedBatch(context, target.batchId);
  const root = {target, product: tracedBatch.product};
  return {
    ...tracedBatch,
    roll: target.rollId
      ? {
          rollNumber: (await getRecord(context, 'roll', target.rollId))
            .rollNumber,
          quantityOnHand: sumQuantities(
            await listBatchDocuments(context, target),
          ),
        }
      : null,
    origins: await listSteps(context, root, 'origins'),
    destinations: await listSteps(context, root, 'destinations'),
  };
}
