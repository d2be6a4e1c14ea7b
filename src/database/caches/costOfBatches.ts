import type {Money} from '../../domain/numbers';
import {insertRows} from '../bulkInsert';
import {
  type StockLoss,
  batchCostTable,
  stockLossTable,
} from '../schema/costCaches';
import type {Transaction} from '../transaction';
import {PROCESSING_COST_CACHE, markStale} from './costGraph';
import {deleteOrphanedValues, writeMoveValues} from './costMoves';
import {
  type BatchSources,
  listBatchSources,
  listInputOrderIds,
  valueBatchSources,
} from './costSources';
import {deleteRows} from './deleteRows';

/** Deletes the costs of the `batchIds` that no longer exist, and the losses of them all. */
async function deleteOutdatedRows(
  transaction: Transaction,
  batchIds: string[],
  batches: BatchSources[],
): Promise<void> {
  const existingIds = new Set(batches.map(batch => batch.batchId));
  const deletedIds = batchIds.filter(batchId => !existingIds.has(batchId));
  await deleteRows(transaction, batchCostTable.batchId, deletedIds);
  await deleteRows(transaction, stockLossTable.sourceId, batchIds);
}

/** Writes the rows whose value changed, and marks the processing orders whose input that affects. */
export async function revalueBatches(
  transaction: Transaction,
  batchIds: string[],
): Promise<void> {
  const batches = await listBatchSources(transaction, batchIds);
  const staleOrderIds = await deleteOrphanedValues(
    transaction,
    batchIds,
    batches.flatMap(batch => batch.moves),
  );
  const changedValues: [string, Money][] = [];
  const changedCosts: (typeof batchCostTable.$inferSelect)[] = [];
  const losses: StockLoss[] = [];

  for (const sources of batches) {
    const {batchId, productId, receivedDate, moves, entries, storedCost} =
      sources;
    const {moveValues, basis, unitCost, value, lostValue} =
      valueBatchSources(sources);
    const changedMoves = moves.filter(
      move => move.storedValue !== moveValues.get(move.id),
    );
    for (const {id} of changedMoves) {
      changedValues.push([id, moveValues.get(id) ?? 0]);
    }
    const isBasisChanged = storedCost?.basis !== basis;
    staleOrderIds.push(
      ...listInputOrderIds(isBasisChanged ? moves : changedMoves),
    );
    if (
      isBasisChanged ||
      storedCost.unitCost !== unitCost ||
      storedCost.value !== value
    ) {
      changedCosts.push({batchId, productId, basis, unitCost, value});
    }
    if (lostValue !== 0) {
      const lastEntryDate = entries
        .map(entry => entry.businessDate)
        .sort()
        .at(-1);
      losses.push({
        sourceId: batchId,
        businessDate: lastEntryDate ?? receivedDate,
        lostValue,
      });
    }
  }

  await deleteOutdatedRows(transaction, batchIds, batches);
  await writeMoveValues(transaction, changedValues);
  await insertRows(transaction, batchCostTable, changedCosts, 'replace');
  await insertRows(transaction, stockLossTable, losses);
  await markStale(transaction, PROCESSING_COST_CACHE, staleOrderIds);
}
