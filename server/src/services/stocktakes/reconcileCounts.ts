import {v7 as createId} from 'uuid';
import type {Change} from '../../schemas/sync.js';
import type {MergedChange} from '../sync/mergeChange.js';
import {appendServerMutation} from '../sync/serverMutation.js';
import type {ShopWriter} from '../sync/shopWriter.js';
import {type Move, planCorrection} from './countCorrections.js';
import {groupBy} from './groupBy.js';
import {
  type BatchChange,
  type PostedCount,
  listPostedCounts,
} from './postedCounts.js';

async function listBatchChanges(
  {transaction, shopId}: ShopWriter,
  changes: MergedChange[],
): Promise<BatchChange[]> {
  const batchChanges: BatchChange[] = [];
  for (const {entity, after} of changes) {
    if (entity === 'stockMove' || entity === 'stocktakeLine') {
      const since = Number(after.occurredAt ?? after.countedAt);
      batchChanges.push({batchId: String(after.batchId), since});
    } else if (entity === 'stocktake' && after.state === 'posted') {
      const lines = await transaction('stocktakeLine')
        .where({shopId, stocktakeId: after.id})
        .select<BatchChange[]>('batchId', 'countedAt as since');
      lines.forEach(line => batchChanges.push(line));
    }
  }
  return batchChanges;
}

async function loadMovesByBatch(
  {transaction, shopId}: ShopWriter,
  counts: PostedCount[],
): Promise<Map<string, Move[]>> {
  const moves = await transaction('stockMove')
    .where({shopId})
    .whereRaw('batch_id = any(?::uuid[])', [counts.map(count => count.batchId)])
    .orderBy('id')
    .select<(Move & {batchId: string})[]>(
      'batchId',
      'rollId',
      'lineId',
      'quantity',
      'occurredAt',
    );
  return groupBy(moves, move => move.batchId);
}

async function countAdjustments(
  {transaction, shopId}: ShopWriter,
  stocktakeId: string,
): Promise<number> {
  const [row] = await transaction('adjustment')
    .where({shopId, stocktakeId})
    .count();
  return Number(row?.count);
}

function buildAdjustment(
  count: PostedCount,
  ordinal: number,
  moves: Move[],
): Change[] {
  const {stocktakeId, productId, batchId, businessDate} = count;
  const documentId = createId();
  return [
    {
      entity: 'adjustment',
      id: documentId,
      fields: {
        documentNumber: `${count.stocktakeNumber}-${ordinal}`,
        type: 'correction',
        stocktakeId,
        businessDate,
        createdBy: count.countedBy,
        createdAt: Date.now(),
      },
    },
    ...moves.map((move): Change => ({
      entity: 'stockMove',
      id: createId(),
      fields: {
        ...move,
        productId,
        batchId,
        documentType: 'adjustment',
        documentId,
        businessDate,
      },
    })),
  ];
}

/**
 * Appends a correction for each posted count that the flushed `changes` contradict, so that the moves up to its
 * `countedAt` sum to the counted quantity, whichever of a move and a count arrived first.
 */
export async function reconcileCounts(
  writer: ShopWriter,
  changes: MergedChange[],
): Promise<void> {
  const batchChanges = await listBatchChanges(writer, changes);
  const counts =
    batchChanges.length > 0 ? await listPostedCounts(writer, batchChanges) : [];
  if (counts.length === 0) {
    return;
  }
  const movesByBatch = await loadMovesByBatch(writer, counts);
  const adjustmentCounts = new Map<string, number>();
  for (const count of counts) {
    const {batchId, stocktakeId} = count;
    const moves = movesByBatch.get(batchId) ?? [];
    const correction = planCorrection(count, moves);
    if (correction.length > 0) {
      const ordinal =
        (adjustmentCounts.get(stocktakeId) ??
          (await countAdjustments(writer, stocktakeId))) + 1;
      adjustmentCounts.set(stocktakeId, ordinal);
      movesByBatch.set(batchId, [...moves, ...correction]);
      await appendServerMutation(
        writer,
        {userId: null, deviceCode: null},
        'reconcileCount',
        buildAdjustment(count, ordinal, correction),
      );
    }
  }
}
