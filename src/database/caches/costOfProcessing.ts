import {eq, sql} from 'drizzle-orm';
import type {BusinessDate} from '../../domain/dates';
import type {LedgerKind} from '../../domain/enums';
import {
  type Money,
  type Quantity,
  multiplyAndDivide,
  splitProportionally,
} from '../../domain/numbers';
import type {ProcessingState} from '../../domain/processing';
import {sumQuantities} from '../../domain/stockAllocation';
import {groupBy, removeDuplicates, sumBy} from '../../utils/collections';
import {insertRows} from '../bulkInsert';
import {isAnyOf} from '../expressions';
import {
  type OutputCost,
  type ProcessingCost,
  type StockLoss,
  batchCostTable,
  moveValueTable,
  outputCostTable,
  processingCostTable,
  stockLossTable,
} from '../schema/costCaches';
import {ledgerEntryTable} from '../schema/ledger';
import {
  processingOrderTable,
  processingProgressTable,
} from '../schema/processing';
import {stockMoveTable} from '../schema/stock';
import type {Reader, Transaction} from '../transaction';
import {BATCH_COST_CACHE, listDownstreamBatches, markStale} from './costGraph';
import {IS_VALUE_OF_MOVE} from './costMoves';
import {type OutputLine, getOutputLines} from './processing.cache';
import {deleteRows} from './deleteRows';

/** Everything that one processing order's cost depends on. */
interface OrderSources {
  orderId: string;
  state: ProcessingState;
  expectedQuantity: Quantity;
  endDate: BusinessDate;
  inputs: {value: Money; isProvisional: boolean}[];
  outputLines: OutputLine[];
  charges: {kind: LedgerKind; cost: Money; businessDate: BusinessDate}[];
}

async function listOrderSources(
  reader: Reader,
  orderIds: string[],
): Promise<OrderSources[]> {
  const {db} = reader;
  const orders = await db
    .select({
      orderId: processingOrderTable.id,
      state: processingProgressTable.state,
      expectedQuantity: processingOrderTable.expectedQuantity,
      endDate: sql<BusinessDate>`coalesce(${processingOrderTable.closedDate}, ${processingOrderTable.businessDate})`,
    })
    .from(processingOrderTable)
    .innerJoin(
      processingProgressTable,
      eq(processingProgressTable.orderId, processingOrderTable.id),
    )
    .where(isAnyOf(processingOrderTable.id, orderIds));
  const inputs = await db
    .select({
      orderId: stockMoveTable.documentId,
      batchId: stockMoveTable.batchId,
      basis: batchCostTable.basis,
      value: sql<Money>`-sum(${moveValueTable.value})`,
    })
    .from(stockMoveTable)
    .innerJoin(moveValueTable, IS_VALUE_OF_MOVE)
    .innerJoin(
      batchCostTable,
      eq(batchCostTable.batchId, stockMoveTable.batchId),
    )
    .where(isAnyOf(stockMoveTable.documentId, orderIds))
    .groupBy(stockMoveTable.documentId, stockMoveTable.batchId);
  const linesByOrder = await getOutputLines(reader, orderIds);
  const listDocumentIds = (orderId: string): string[] =>
    removeDuplicates([
      orderId,
      ...(linesByOrder.get(orderId) ?? []).map(line => line.documentId),
    ]);
  const charges = await db
    .select({
      documentId: ledgerEntryTable.documentId,
      kind: ledgerEntryTable.kind,
      businessDate: ledgerEntryTable.businessDate,
      // A charge is owed or paid in cash. A refund's payout moves both by the same amount, and costs nothing.
      cost: sql<Money>`${ledgerEntryTable.amount} - ${ledgerEntryTable.cashAmount}`,
    })
    .from(ledgerEntryTable)
    .where(
      isAnyOf(ledgerEntryTable.documentId, orderIds.flatMap(listDocumentIds)),
    );
  const cyclicPairs = await listDownstreamBatches(
    reader,
    orderIds,
    'laterOrders',
  );

  const cyclicKeys = new Set(
    cyclicPairs.map(pair => pair.orderId + pair.batchId),
  );
  const inputsByOrder = groupBy(inputs, input => input.orderId);
  const chargesByDocument = groupBy(charges, charge => charge.documentId);
  return orders.map(order => ({
    ...order,
    inputs: (inputsByOrder.get(order.orderId) ?? []).map(
      ({batchId, basis, value}) => ({
        value,
        isProvisional:
          basis !== 'actual' && !cyclicKeys.has(order.orderId + batchId),
      }),
    ),
    outputLines: linesByOrder.get(order.orderId) ?? [],
    charges: listDocumentIds(order.orderId).flatMap(
      id => chargesByDocument.get(id) ?? [],
    ),
  }));
}

/** Splits an order's cost between the processor, its output batches and, when it ends without output, a loss. */
function valueOrder(sources: OrderSources): {
  cost: ProcessingCost;
  outputs: OutputCost[];
  losses: StockLoss[];
} {
  const {
    orderId,
    state,
    expectedQuantity,
    endDate,
    inputs,
    outputLines,
    charges,
  } = sources;
  const inputValue = sumBy(inputs, input => input.value);
  const extras = sumBy(charges, charge =>
    charge.kind === 'processingExtra' ? charge.cost : 0,
  );
  const fee = sumBy(charges, charge => charge.cost) - extras;
  const totalValue = inputValue + fee + extras;
  const receivedQuantity = sumQuantities(outputLines);
  const isEnded = state === 'completed' || state === 'cancelled';

  const transferredValue = isEnded
    ? inputValue + extras
    : multiplyAndDivide(
        inputValue + extras,
        receivedQuantity,
        expectedQuantity,
      );
  const outputValue = receivedQuantity > 0 ? transferredValue + fee : 0;
  const remainingValue = totalValue - outputValue;
  const linesByBatch = groupBy(outputLines, line => line.batchId);
  const batchIds = [...linesByBatch.keys()].sort();
  const quantities = batchIds.map(batchId =>
    sumQuantities(linesByBatch.get(batchId) ?? []),
  );
  const isProvisional = !isEnded || inputs.some(input => input.isProvisional);
  const [lastDate] = [endDate, ...charges.map(charge => charge.businessDate)]
    .sort()
    .reverse();
  return {
    cost: {
      orderId,
      inputValue,
      fee,
      extras,
      valueAtProcessor: isEnded ? 0 : remainingValue,
    },
    outputs: splitProportionally(outputValue, quantities).map(
      (value, index) => ({
        orderId,
        batchId: batchIds[index],
        quantity: quantities[index],
        value,
        isProvisional,
      }),
    ),
    losses:
      isEnded && remainingValue !== 0
        ? [
            {
              sourceId: orderId,
              businessDate: lastDate,
              lostValue: remainingValue,
            },
          ]
        : [],
  };
}

export async function revalueProcessingOrders(
  transaction: Transaction,
  orderIds: string[],
): Promise<void> {
  const valuations = (await listOrderSources(transaction, orderIds)).map(
    valueOrder,
  );
  await deleteRows(transaction, processingCostTable.orderId, orderIds);
  await deleteRows(transaction, outputCostTable.orderId, orderIds);
  await deleteRows(transaction, stockLossTable.sourceId, orderIds);
  await insertRows(
    transaction,
    processingCostTable,
    valuations.map(({cost}) => cost),
  );
  await insertRows(
    transaction,
    outputCostTable,
    valuations.flatMap(({outputs}) => outputs),
  );
  await insertRows(
    transaction,
    stockLossTable,
    valuations.flatMap(({losses}) => losses),
  );
  // A new link can close a cycle several orders away, without changing any value on the way.
  const downstreamPairs = await listDownstreamBatches(
    transaction,
    orderIds,
    'allOrders',
  );
  await markStale(
    transaction,
    BATCH_COST_CACHE,
    downstreamPairs.map(pair => pair.batchId),
  );
}
