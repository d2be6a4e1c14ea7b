import {and, desc, eq, or, sql} from 'drizzle-orm';
import {isAnyOf, matchesSearch} from '../../database/expressions';
import {getRecord} from '../../database/records';
import {type Product, productTable} from '../../database/schema/catalogue';
import {
  type Batch,
  batchTable,
  stockMoveTable,
} from '../../database/schema/stock';
import {
  type Adjustment,
  adjustmentTable,
} from '../../database/schema/stocktakes';
import type {Quantity} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';
import {sumQuantities} from '../../domain/stockAllocation';
import {groupBy} from '../../utils/collections';
import {normalizeText} from '../../utils/text';
import type {Page, QueryContext} from '../context';
import type {AdjustmentType} from '../../domain/enums';

/** What an adjustment changed in one batch. The quantities are signed. */
export interface AdjustmentLine {
  product: Product;
  batch: Batch;
  quantity: Quantity;
  rolls: LineRoll[];
}

export interface AdjustmentSummary {
  adjustment: Adjustment;
  lines: AdjustmentLine[];
}

async function attachLines(
  {db}: QueryContext,
  adjustments: Adjustment[],
): Promise<AdjustmentSummary[]> {
  const moves = await db
    .select({
      documentId: stockMoveTable.documentId,
      rollId: stockMoveTable.rollId,
      quantity: stockMoveTable.quantity,
      product: productTable,
      batch: batchTable,
    })
    .from(stockMoveTable)
    .innerJoin(batchTable, eq(batchTable.id, stockMoveTable.batchId))
    .innerJoin(productTable, eq(productTable.id, stockMoveTable.productId))
    .where(
      isAnyOf(
        stockMoveTable.documentId,
        adjustments.map(({id}) => id),
      ),
    )
    .orderBy(stockMoveTable.id);
  const movesByDocument = groupBy(moves, move => move.documentId);
  return adjustments.map(adjustment => {
    const movesByBatch = groupBy(
      movesByDocument.get(adjustment.id) ?? [],
      move => move.batch.id,
    );
    const lines = [...movesByBatch.values()].map(batchMoves => ({
      product: batchMoves[0].product,
      batch: batchMoves[0].batch,
      quantity: sumQuantities(batchMoves),
      rolls: batchMoves.flatMap(({rollId, quantity}) =>
        rollId ? {rollId, quantity} : [],
      ),
    }));
    return {adjustment, lines};
  });
}

/** Lists the adjustments whose number, note or product matches `search`, newest first. */
export async function listAdjustments(
  context: QueryContext,
  {
    search,
    type,
    limit,
    offset,
  }: {search: string; type: AdjustmentType | null} & Page,
): Promise<AdjustmentSummary[]> {
  const {id, documentNumber, note, businessDate} = adjustmentTable;
  // The unary plus keeps SQLite from reading every move of the matching products.
  const productCondition = matchesSearch(
    'product',
    sql`+stock_move.product_id`,
    search,
  );
  const searchCondition =
    productCondition &&
    or(
      sql`instr(lower(${documentNumber} || ' ' || ${note}), ${normalizeText(search)}) > 0`,
      sql`exists (select 1 from stock_move where stock_move.document_id = ${id} and ${productCondition})`,
    );
  const adjustments = await context.db
    .select()
    .from(adjustmentTable)
    .where(
      and(type ? eq(adjustmentTable.type, type) : undefined, searchCondition),
    )
    .orderBy(desc(businessDate), desc(id))
    .limit(limit)
    .offset(offset);
  return attachLines(context, adjustments);
}

export async function getAdjustmentDetails(
  context: QueryContext,
  adjustmentId: string,
): Promise<AdjustmentSummary & {authorName: string}> {
  const adjustment = await getRecord(context, 'adjustment', adjustmentId);
  const [summary] = await attachLines(context, [adjustment]);
  const author = await getRecord(context, 'member', adjustment.createdBy);
  return {...summary, authorName: author.name};
}
