import {eq} from 'drizzle-orm';
import {
  type BatchValuation,
  type CostBasis,
  valueBatch,
} from '../../domain/batchCost';
import type {BusinessDate} from '../../domain/dates';
import {
  type Money,
  type UnitPrice,
  calculateLineAmount,
  multiplyAndDivide,
} from '../../domain/numbers';
import {sumQuantities} from '../../domain/stockAllocation';
import {groupBy, removeDuplicates, sumBy} from '../../utils/collections';
import {isAnyOf} from '../expressions';
import {type Parameter, prepareStatement} from '../preparedStatement';
import {productTable} from '../schema/catalogue';
import {
  type OutputCost,
  batchCostTable,
  outputCostTable,
} from '../schema/costCaches';
import {type CostEntry, batchTable, costEntryTable} from '../schema/stock';
import type {Reader} from '../transaction';
import {listDownstreamBatches} from './costGraph';
import {type StoredMove, listStoredMoves} from './costMoves';

/** The inbound key that a batch's incoming goods and processing returns share. */
const OUTPUT_KEY = 'processingOutput';

/** Everything that one batch's cost depends on. */
export interface BatchSources {
  batchId: string;
  productId: string;
  receivedDate: BusinessDate;
  defaultUnitCost: UnitPrice | null;
  storedCost: {basis: CostBasis; unitCost: UnitPrice; value: Money} | null;
  moves: StoredMove[];
  entries: CostEntry[];
  outputs: OutputCost[];
  /** The earliest order of each cycle in which the batch's own cloth is processed back into it. */
  cyclicOrderIds: string[];
}

export function listInputOrderIds(moves: StoredMove[]): string[] {
  return removeDuplicates(
    moves
      .filter(move => move.documentType === 'processingOrder')
      .map(move => move.documentId),
  );
}

function groupByBatch<Row extends {batchId: string}>(
  rows: Row[],
): Map<string, Row[]> {
  return groupBy(rows, row => row.batchId);
}

const selectBatches = prepareStatement((db, batchIds: Parameter<string[]>) =>
  db
    .select({
      batchId: batchTable.id,
      productId: batchTable.productId,
      receivedDate: batchTable.receivedDate,
      defaultUnitCost: productTable.cost,
      storedCost: {
        basis: batchCostTable.basis,
        unitCost: batchCostTable.unitCost,
        value: batchCostTable.value,
      },
    })
    .from(batchTable)
    .leftJoin(productTable, eq(productTable.id, batchTable.productId))
    .leftJoin(batchCostTable, eq(batchCostTable.batchId, batchTable.id))
    .where(isAnyOf(batchTable.id, batchIds)),
);

const selectCostEntries = prepareStatement(
  (db, batchIds: Parameter<string[]>) =>
    db
      .select()
      .from(costEntryTable)
      .where(isAnyOf(costEntryTable.batchId, batchIds)),
);

const selectOutputs = prepareStatement((db, batchIds: Parameter<string[]>) =>
  db
    .select()
    .from(outputCostTable)
    .where(isAnyOf(outputCostTable.batchId, batchIds)),
);

export async function listBatchSources(
  reader: Reader,
  batchIds: string[],
): Promise<BatchSources[]> {
  const batches = await selectBatches(reader, batchIds);
  const moves = groupByBatch(await listStoredMoves(reader, batchIds));
  const entries = groupByBatch(await selectCostEntries(reader, batchIds));
  const outputs = groupByBatch(await selectOutputs(reader, batchIds));
  const reachedBatches = groupByBatch(
    await listDownstreamBatches(
      reader,
      listInputOrderIds(
        [...outputs.keys()].flatMap(batchId => moves.get(batchId) ?? []),
      ),
      'laterOrders',
    ),
  );
  return batches.map(batch => {
    const batchMoves = moves.get(batch.batchId) ?? [];
    return {
      ...batch,
      moves: batchMoves,
      entries: entries.get(batch.batchId) ?? [],
      outputs: outputs.get(batch.batchId) ?? [],
      cyclicOrderIds: listInputOrderIds(batchMoves).filter(orderId =>
        reachedBatches
          .get(batch.batchId)
          ?.some(pair => pair.orderId === orderId),
      ),
    };
  });
}

/** Cloth sent into a cycle leaves at its purchase cost, which ends the cycle: that cost depends on no processing order. */
function valueCyclicInput(
  {moves, entries, defaultUnitCost}: BatchSources,
  orderId: string,
): Money {
  const quantity = sumQuantities(
    moves.filter(move => move.documentId === orderId),
  );
  const purchasedQuantity = sumQuantities(entries);
  return purchasedQuantity > 0
    ? multiplyAndDivide(
        sumBy(entries, entry => entry.amount),
        quantity,
        purchasedQuantity,
      )
    : calculateLineAmount(quantity, defaultUnitCost ?? 0);
}

function getInboundValues(sources: BatchSources): Map<string, Money> {
  const inboundValues = new Map([
    [OUTPUT_KEY, sumBy(sources.outputs, output => output.value)],
  ]);
  for (const {documentId, amount} of sources.entries) {
    inboundValues.set(
      documentId,
      (inboundValues.get(documentId) ?? 0) + amount,
    );
  }
  for (const orderId of sources.cyclicOrderIds) {
    inboundValues.set(orderId, valueCyclicInput(sources, orderId));
  }
  return inboundValues;
}

function getCostBasis(
  {outputs, defaultUnitCost}: BatchSources,
  {inboundQuantity}: BatchValuation,
): CostBasis {
  if (inboundQuantity <= 0) {
    return defaultUnitCost === null ? 'unknown' : 'default';
  }
  return outputs.some(output => output.isProvisional)
    ? 'provisional'
    : 'actual';
}

export function valueBatchSources(
  sources: BatchSources,
): BatchValuation & {basis: CostBasis} {
  const valuation = valueBatch(
    sources.moves.map(({id, quantity, issueKey, documentType, documentId}) => ({
      id,
      quantity,
      issueKey,
      inboundKey:
        documentType === 'incomingGoods' || documentType === 'processingReturn'
          ? OUTPUT_KEY
          : documentId,
    })),
    getInboundValues(sources),
    sources.defaultUnitCost ?? 0,
  );
  return {...valuation, basis: getCostBasis(sources, valuation)};
}
