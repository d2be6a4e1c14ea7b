import {eq, sql} from 'drizzle-orm';
import {getOutputLines} from '../../database/caches/processing.cache';
import {isAnyOf} from '../../database/expressions';
import {getRecord} from '../../database/records';
import {type Product, productTable} from '../../database/schema/catalogue';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import type {ProcessingOrder} from '../../database/schema/processing';
import {
  type Batch,
  batchTable,
  rollTable,
  stockMoveTable,
} from '../../database/schema/stock';
import type {BusinessDate} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import type {Quantity} from '../../domain/numbers';
import {
  type ProcessingOperation,
  type ProcessingState,
  type ProcessingTotals,
  deriveProcessingState,
  isOperationAllowed,
} from '../../domain/processing';
import {sumQuantities} from '../../domain/stockAllocation';
import type {RollStock} from '../../domain/stockLine';
import {groupBy} from '../../utils/collections';
import {type QueryContext, requirePermission} from '../context';

/** What an order sent from one batch, less the unused input that came back. */
export interface SentInput {
  product: Product;
  batch: Batch;
  quantity: Quantity;
  /** The tracked rolls among `quantity`. */
  rolls: RollStock[];
}

export interface OrderStatus extends ProcessingTotals {
  order: ProcessingOrder;
  state: ProcessingState;
  outputProduct: Product;
  inputs: SentInput[];
  /** The fees, extras and return credits of the order. */
  entries: LedgerEntry[];
}

async function listSentInputs(
  {db}: QueryContext,
  orderId: string,
): Promise<SentInput[]> {
  const moves = await db
    .select({
      product: productTable,
      batch: batchTable,
      roll: {id: rollTable.id, rollNumber: rollTable.rollNumber},
      quantity: sql<Quantity>`-sum(${stockMoveTable.quantity})`,
    })
    .from(stockMoveTable)
    .innerJoin(productTable, eq(productTable.id, stockMoveTable.productId))
    .innerJoin(batchTable, eq(batchTable.id, stockMoveTable.batchId))
    .leftJoin(rollTable, eq(rollTable.id, stockMoveTable.rollId))
    .where(eq(stockMoveTable.documentId, orderId))
    .groupBy(stockMoveTable.batchId, stockMoveTable.rollId)
    .orderBy(stockMoveTable.batchId, rollTable.rollNumber);
  return [...groupBy(moves, move => move.batch.id).values()].map(
    batchMoves => ({
      product: batchMoves[0].product,
      batch: batchMoves[0].batch,
      quantity: sumQuantities(batchMoves),
      rolls: batchMoves.flatMap(({roll, quantity}) =>
        roll && quantity > 0 ? {...roll, quantity} : [],
      ),
    }),
  );
}

/** `entries` are in the order that they were posted. */
function sumFees(
  entries: LedgerEntry[],
): Pick<ProcessingTotals, 'netFee' | 'standingCredit'> {
  let netFee = 0;
  let standingCredit = 0;
  for (const {kind, documentType, amount} of entries) {
    if (kind === 'processingFee' || kind === 'return') {
      netFee += amount;
    }
    if (kind === 'return' || documentType === 'incomingGoods') {
      standingCredit = Math.max(0, standingCredit - amount);
    }
  }
  return {netFee, standingCredit};
}

export async function getOrderStatus(
  context: QueryContext,
  orderId: string,
): Promise<OrderStatus> {
  requirePermission(context, 'manageStock');
  const order = await getRecord(context, 'processingOrder', orderId);
  const outputLines =
    (await getOutputLines(context, [orderId])).get(orderId) ?? [];
  const inputs = await listSentInputs(context, orderId);
  const entries = await context.db
    .select()
    .from(ledgerEntryTable)
    .where(
      isAnyOf(ledgerEntryTable.documentId, [
        orderId,
        ...outputLines.map(line => line.documentId),
      ]),
    )
    .orderBy(ledgerEntryTable.createdAt);
  const receivedQuantity = sumQuantities(outputLines);
  return {
    order,
    state: deriveProcessingState(order, receivedQuantity),
    outputProduct: await getRecord(context, 'product', order.outputProductId),
    inputs,
    entries,
    inputQuantity: sumQuantities(inputs),
    receivedQuantity,
    ...sumFees(entries),
  };
}

const ERROR_CODE_BY_STATE = {
  draft: 'processingNotSent',
  sent: 'processingAlreadySent',
  inProcess: 'processingAlreadySent',
  partReceived: 'processingPartReceived',
  completed: 'processingCompleted',
  cancelled: 'processingCancelled',
} as const;

/** Returns the order's status, or throws when its state does not allow `operation`. */
export async function requireOperation(
  context: QueryContext,
  orderId: string,
  operation: ProcessingOperation,
): Promise<OrderStatus> {
  const status = await getOrderStatus(context, orderId);
  if (!isOperationAllowed(status.state, operation)) {
    throw new AppError(ERROR_CODE_BY_STATE[status.state], {
      received: status.receivedQuantity,
      expected: status.order.expectedQuantity,
      unit: status.outputProduct.unit,
    });
  }
  return status;
}

export function requireDateAfterSending(
  order: ProcessingOrder,
  businessDate: BusinessDate,
): void {
  if (businessDate < order.businessDate) {
    throw new AppError('dateBeforeSending', {
      field: 'businessDate',
      sentDate: order.businessDate,
    });
  }
}
