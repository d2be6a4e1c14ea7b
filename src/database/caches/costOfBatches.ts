import {and, notExists, eq} from 'drizzle-orm';
import type {Money} from '../../domain/numbers';
import {insertRows} from '../bulkInsert';
import {isAnyOf} from '../expressions';
import {
  type StockLoss,
  batchCostTable,
  stockLossTable,
} from '../schema/costCaches';
import {batchTable} from '../schema/stock';
import type {Transaction} from '../transaction';
import {PROCESSING_COST_CACHE, markStale} from './costGraph';
import {deleteOrphanedValues, writeMoveValues} from './costMoves';
import {
  listBatchSources,
  listInputOrderIds,
  valueBatchSources,
} from './costSources';

/** Writes the rows whose value changed, and marks the processing orders whose input that affects. */
export async function revalueBatches(
  transaction: Transaction,
  batchIds: string[],
): Promise<void> {
  const {db} = transaction;
  const staleOrderIds = await deleteOrphanedValues(transaction, batchIds);
  const changedValues: Record<string, Money> = {};
  const changedCosts: (typeof batchCostTable.$inferSelect)[] = [];
  const losses: StockLoss[] = [];

  for (const sources of await listBatchSources(transaction, batchIds)) {
    const {batchId, productId, receivedDate, moves, entries, storedCost} =
      sources;
    const {moveValues, basis, unitCost, value, lostValue} =
      valueBatchSources(sources);
    const changedMoves = moves.filter(
      move => move.storedValue !== moveValues.get(move.id),
    );
    for (const {id} of changedMoves) {
      changedValues[id] = moveValues.get(id) ?? 0;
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

  await writeMoveValues(transaction, changedValues);
  await db
    .delete(batchCostTable)
    .where(
      and(
        isAnyOf(batchCostTable.batchId, batchIds),
        notExists(
          db
            .select({id: batchTable.id})
            .from(batchTable)
            .where(eq(batchTable.id, batchCostTable.batchId)),
        ),
      ),
    );
  await insertRows(transaction, batchCostTable, changedCosts, 'replace');
  await db
    .delete(stockLossTable)
    .where(isAnyOf(stockLossTable.sourceId, batchIds));
  await insertRows(transaction, stockLossTable, losses);
  await markStale(transaction, PROCESSING_COST_CACHE, staleOrderIds);
}
