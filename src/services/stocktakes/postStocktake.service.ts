import {and, eq, ne, or, sql} from 'drizzle-orm';
import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {
  buildCreation,
  buildLockedUpdate,
  buildUpdate,
} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {coalesceToZero, isAnyOf} from '../../database/expressions';
import {getRecord} from '../../database/records';
import {batchStockTable, rollStockTable} from '../../database/schema/caches';
import {batchTable} from '../../database/schema/stock';
import {
  type Stocktake,
  type StocktakeLine,
  adjustmentTable,
  stocktakeLineTable,
} from '../../database/schema/stocktakes';
import type {Quantity} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';
import {splitBatchCorrection} from '../../domain/stocktake';
import {groupBy} from '../../utils/collections';
import type {CommandContext} from '../context';
import {getAuthorFields} from '../documents';
import {requireStocktake} from './stocktake.service';
import {
  correctedQuantity,
  expectedQuantity,
  hasLaterCount,
  isCountedIn,
} from './varianceExpressions';

/** A mutation closes after the batch that reaches this size, which keeps it well within the limits of a push. */
const TARGET_MUTATION_CHANGES = 3000;

interface UnpostedLine extends Pick<
  StocktakeLine,
  'id' | 'batchId' | 'rollId' | 'countedAt' | 'businessDate' | 'isSuperseded'
> {
  productId: string;
  batchVersion: string | null;
  batchQuantity: Quantity;
  correction: Quantity;
}

function listUnpostedLines(
  {db}: CommandContext,
  stocktakeId: string,
): Promise<UnpostedLine[]> {
  const {id, batchId, rollId, countedAt, businessDate, countedQuantity} =
    stocktakeLineTable;
  const correction = sql<Quantity>`${countedQuantity} - ${expectedQuantity} - ${correctedQuantity}`;
  return db
    .select({
      id,
      batchId,
      rollId,
      countedAt,
      businessDate,
      isSuperseded: hasLaterCount,
      productId: batchTable.productId,
      batchVersion: batchTable.version,
      batchQuantity: coalesceToZero(batchStockTable.quantity),
      correction,
    })
    .from(stocktakeLineTable)
    .innerJoin(batchTable, eq(batchTable.id, batchId))
    .leftJoin(batchStockTable, eq(batchStockTable.batchId, batchId))
    .where(and(isCountedIn(stocktakeId), or(ne(correction, 0), hasLaterCount)));
}

function buildCorrection(
  context: CommandContext,
  line: UnpostedLine,
  moves: LineRoll[],
  adjustment: {stocktakeId: string; documentNumber: string},
): Change[] {
  const documentId = createId();
  const {productId, batchId, businessDate} = line;
  return [
    buildCreation('adjustment', {
      id: documentId,
      ...adjustment,
      type: 'correction',
      businessDate,
      ...getAuthorFields(context),
    }),
    ...moves.map(({rollId, quantity}) =>
      buildCreation('stockMove', {
        id: createId(),
        productId,
        batchId,
        rollId,
        quantity,
        documentType: 'adjustment',
        documentId,
        lineId: line.id,
        businessDate,
        occurredAt: line.countedAt,
      }),
    ),
  ];
}

/** Returns the changes of each batch. They lock it, so that two phones cannot both correct it. */
async function buildChangesByBatch(
  context: CommandContext,
  stocktake: Stocktake,
): Promise<Change[][]> {
  const {db} = context;
  const linesByBatch = groupBy(
    await listUnpostedLines(context, stocktake.id),
    line => line.batchId,
  );
  const rollsByBatch = groupBy(
    await db
      .select()
      .from(rollStockTable)
      .where(isAnyOf(rollStockTable.batchId, [...linesByBatch.keys()]))
      .orderBy(rollStockTable.rollId),
    roll => roll.batchId,
  );
  let adjustmentCount = await db.$count(
    adjustmentTable,
    eq(adjustmentTable.stocktakeId, stocktake.id),
  );

  function buildLineChanges(line: UnpostedLine): Change[] {
    if (line.isSuperseded) {
      return [
        buildUpdate('stocktakeLine', {id: line.id}, {isSuperseded: true}),
      ];
    }
    const rolls = rollsByBatch.get(line.batchId) ?? [];
    const moves = line.rollId
      ? [{rollId: line.rollId, quantity: line.correction}]
      : splitBatchCorrection(
          {quantity: line.batchQuantity, rolls},
          line.correction,
        );
    return buildCorrection(context, line, moves, {
      stocktakeId: stocktake.id,
      documentNumber: `${stocktake.documentNumber}-${++adjustmentCount}`,
    });
  }

  return [...linesByBatch].map(([id, lines]) => [
    buildLockedUpdate('batch', {id, version: lines[0].batchVersion}),
    ...lines.flatMap(buildLineChanges),
  ]);
}

/**
 * Posts one correction per variance, dated at its count. A large stocktake takes several mutations, of which the last
 * marks it as posted. Each locks the stocktake in turn, so a rejection also rejects the rest, and posting again adds only
 * the corrections that are still missing.
 */
export async function postStocktake(
  context: CommandContext,
  stocktakeId: string,
): Promise<void> {
  let stocktake = await requireStocktake(context, stocktakeId, ['review']);
  let changes: Change[] = [];
  for (const batchChanges of await buildChangesByBatch(context, stocktake)) {
    if (changes.length >= TARGET_MUTATION_CHANGES) {
      await commitMutation(context, 'postStocktakePart', [
        buildLockedUpdate('stocktake', stocktake),
        ...changes,
      ]);
      stocktake = await getRecord(context, 'stocktake', stocktakeId);
      changes = [];
    }
    changes.push(...batchChanges);
  }
  await commitMutation(context, 'postStocktake', [
    buildLockedUpdate('stocktake', stocktake, {state: 'posted'}),
    ...changes,
  ]);
}
