import {isAnyOf} from '../../database/expressions';
import {getRecord, listRecordsById} from '../../database/records';
import type {Product} from '../../database/schema/catalogue';
import {type ReturnLine, returnLineTable} from '../../database/schema/returns';
import {type StockMove, stockMoveTable} from '../../database/schema/stock';
import type {ReturnKind} from '../../domain/enums';
import {
  type LineFigures,
  RETURN_KIND_RULES,
  type ReturnableLine,
} from '../../domain/goodsReturn';
import {type Quantity, multiplyAndDivide} from '../../domain/numbers';
import {sumQuantities} from '../../domain/stockAllocation';
import type {RollStock} from '../../domain/stockLine';
import {groupBy, sumBy} from '../../utils/collections';
import {type QueryContext, requirePermission} from '../context';
import {listProductStocks} from '../stock/stockLevels.service';
import {
  type PostedLine,
  type SourceDocument,
  type SourceKey,
  readSourceDocument,
} from './sourceDocuments';

export interface SourceLine
  extends ReturnableLine, Pick<PostedLine, 'id' | 'batchId' | 'businessDate'> {
  product: Product;
  colour: string;
  batchNumber: string;
  /** What the shop still holds of goods that it received, in the product's unit. Null for goods that it sold. */
  quantityOnHand: Quantity | null;
}

export interface ReturnSource extends Omit<SourceDocument, 'postedLines'> {
  kind: ReturnKind;
  partyName: string | null;
  lines: SourceLine[];
}

function getRollDeduction({
  rollDeduction,
  rolls,
}: PostedLine): ReturnableLine['rollDeduction'] {
  return rollDeduction && rolls.length > 0
    ? {
        quantityPerRoll: rollDeduction,
        rollQuantities: rolls.map(roll => roll.quantity),
      }
    : null;
}

function subtractReturns(
  line: PostedLine,
  returnLines: ReturnLine[],
): LineFigures {
  return {
    quantity: line.quantity - sumQuantities(returnLines),
    stockQuantity:
      line.stockQuantity -
      sumBy(returnLines, ({stockQuantity}) => stockQuantity),
    amount: line.billedAmount - sumBy(returnLines, ({amount}) => amount),
  };
}

/** Lists the tracked rolls of `line`, less what was returned of them. `rollsOnHand` caps those of received goods. */
async function listReturnableRolls(
  context: QueryContext,
  line: PostedLine,
  moves: {posted: StockMove[]; returned: StockMove[]},
  rollsOnHand: RollStock[] | null,
): Promise<ReturnableLine['rolls']> {
  const rollIds = moves.posted.flatMap(move => move.rollId ?? []);
  const rolls =
    rollIds.length > 0 ? await listRecordsById(context, 'roll', rollIds) : [];
  const isEveryRollTracked = line.rolls.every(roll => roll.rollId !== null);
  return rolls
    .map(({id, rollNumber}) => {
      const sumForRoll = (
        items: {rollId: string | null; quantity: Quantity}[],
      ): Quantity =>
        Math.abs(sumQuantities(items.filter(item => item.rollId === id)));
      const stockQuantity = Math.min(
        sumForRoll(moves.posted) - sumForRoll(moves.returned),
        rollsOnHand
          ? sumQuantities(rollsOnHand.filter(roll => roll.id === id))
          : Infinity,
      );
      // A whole roll keeps the quantity that was printed on the document, without a second rounding.
      const ratio = isEveryRollTracked
        ? {
            quantity: sumForRoll(line.rolls),
            stockQuantity: sumForRoll(moves.posted),
          }
        : line;
      const quantity =
        stockQuantity > 0
          ? multiplyAndDivide(
              stockQuantity,
              ratio.quantity,
              ratio.stockQuantity,
            )
          : 0;
      return {id, rollNumber, quantity, stockQuantity};
    })
    .filter(roll => roll.quantity > 0)
    .sort((first, second) => first.rollNumber - second.rollNumber);
}

async function listSourceLines(
  context: QueryContext,
  kind: ReturnKind,
  postedLines: PostedLine[],
): Promise<SourceLine[]> {
  const returnLines = await context.db
    .select()
    .from(returnLineTable)
    .where(
      isAnyOf(
        returnLineTable.sourceLineId,
        postedLines.map(line => line.id),
      ),
    );
  const moves = await context.db
    .select()
    .from(stockMoveTable)
    .where(
      isAnyOf(stockMoveTable.documentId, [
        ...postedLines.map(line => line.documentId),
        ...returnLines.map(line => line.returnId),
      ]),
    );
  const movesByLine = groupBy(moves, move => move.lineId ?? move.documentId);
  const stocks = await listProductStocks(
    context,
    postedLines.map(line => line.productId),
  );
  const stockByProduct = Object.fromEntries(
    stocks.map(stock => [stock.product.id, stock]),
  );

  const lines: SourceLine[] = [];
  for (const line of postedLines) {
    const {id, batchId, businessDate, unit, quantity, stockQuantity, amount} =
      line;
    const {product, batches} = stockByProduct[line.productId];
    const {colour, batchNumber} = await getRecord(context, 'batch', batchId);
    const stock = batches.find(batch => batch.id === batchId) ?? {
      quantity: 0,
      rolls: [],
    };
    const lineReturns = returnLines.filter(
      ({sourceLineId}) => sourceLineId === id,
    );
    const rolls = await listReturnableRolls(
      context,
      line,
      {
        posted: movesByLine.get(id) ?? [],
        returned: lineReturns.flatMap(
          returnLine => movesByLine.get(returnLine.id) ?? [],
        ),
      },
      kind === 'sales' ? null : stock.rolls,
    );
    const quantityOnRolls =
      line.rolls.length > 0
        ? sumBy(rolls, roll => roll.stockQuantity)
        : Infinity;
    lines.push({
      id,
      batchId,
      businessDate,
      product,
      colour,
      batchNumber,
      unit,
      total: {quantity, stockQuantity, amount},
      rollDeduction: getRollDeduction(line),
      remaining: subtractReturns(line, lineReturns),
      rolls,
      quantityOnHand:
        kind === 'sales'
          ? null
          : Math.max(0, Math.min(stock.quantity, quantityOnRolls)),
    });
  }
  return lines;
}

/** Returns a source document with what can still be returned of each line. */
export async function getReturnSource(
  context: QueryContext,
  key: SourceKey,
): Promise<ReturnSource> {
  const {permission, partyType} = RETURN_KIND_RULES[key.kind];
  requirePermission(context, permission);
  const {document, partyId, postedLines} = await readSourceDocument(
    context,
    key,
  );
  return {
    kind: key.kind,
    document,
    partyId,
    partyName: partyId && (await getRecord(context, partyType, partyId)).name,
    lines: await listSourceLines(context, key.kind, postedLines),
  };
}
