import {desc, eq} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {batchStockTable} from '../../database/schema/caches';
import {
  type StockMove,
  batchTable,
  rollTable,
  stockMoveTable,
} from '../../database/schema/stock';
import {adjustmentTable} from '../../database/schema/stocktakes';
import type {AdjustmentType} from '../../domain/enums';
import type {Quantity} from '../../domain/numbers';
import type {Page, QueryContext} from '../context';
import {getDocumentNumbers} from '../documentLinks.service';

export interface StockHistoryFilter {
  productId: string;
  batchId?: string;
}

export interface StockHistoryRow {
  move: StockMove;
  colour: string;
  batchNumber: string;
  rollNumber: number | null;
  /** Null when this phone does not hold the document. */
  documentNumber: string | null;
  adjustmentType: AdjustmentType | null;
  /** The stock after this move. */
  balance: Quantity;
}

const NEWEST_FIRST = [desc(stockMoveTable.occurredAt), desc(stockMoveTable.id)];

/** Lists the moves of a product or of one batch, newest first, with a running balance counted back from today's stock. */
export async function listStockHistory(
  context: QueryContext,
  {productId, batchId, limit, offset}: StockHistoryFilter & Page,
): Promise<StockHistoryRow[]> {
  const {db} = context;
  const [column, id] = batchId
    ? (['batchId', batchId] as const)
    : (['productId', productId] as const);
  const [stock] = await db
    .select({quantity: sumOrZero(batchStockTable.quantity)})
    .from(batchStockTable)
    .where(eq(batchStockTable[column], id));
  const laterMoves = db
    .select({quantity: stockMoveTable.quantity})
    .from(stockMoveTable)
    .where(eq(stockMoveTable[column], id))
    .orderBy(...NEWEST_FIRST)
    .limit(offset)
    .as('later_move');
  const [laterTotal] = await db
    .select({quantity: sumOrZero(laterMoves.quantity)})
    .from(laterMoves);
  const rows = await db
    .select({
      move: stockMoveTable,
      colour: batchTable.colour,
      batchNumber: batchTable.batchNumber,
      rollNumber: rollTable.rollNumber,
      adjustmentType: adjustmentTable.type,
    })
    .from(stockMoveTable)
    .innerJoin(batchTable, eq(batchTable.id, stockMoveTable.batchId))
    .leftJoin(rollTable, eq(rollTable.id, stockMoveTable.rollId))
    .leftJoin(
      adjustmentTable,
      eq(adjustmentTable.id, stockMoveTable.documentId),
    )
    .where(eq(stockMoveTable[column], id))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset);

  const documentNumbers = await getDocumentNumbers(
    context,
    rows.map(row => row.move),
  );
  let balance = stock.quantity - laterTotal.quantity;
  return rows.map(row => {
    const historyRow = {
      ...row,
      documentNumber: documentNumbers.get(row.move.documentId) ?? null,
      balance,
    };
    balance -= row.move.quantity;
    return historyRow;
  });
}
