import {and, desc, eq, isNull} from 'drizzle-orm';
import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {buildCreation} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {batchStockTable} from '../../database/schema/caches';
import {batchTable} from '../../database/schema/stock';
import {type Direction, getLineDirection} from '../../domain/adjustment';
import type {BusinessDate} from '../../domain/dates';
import type {AdjustmentType} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import type {StockLine} from '../../domain/stockLine';
import {type CommandContext, requirePermission} from '../context';
import {
  type DocumentReference,
  getAuthorFields,
  issueDocumentNumber,
} from '../documents';
import {listProductStocks} from '../stock/stockLevels.service';
import {
  type InboundPosting,
  allocateOutboundLines,
  buildInboundPosting,
  buildStockMoves,
} from '../stock/stockPostings';
import {requireNoUnpostedCount} from './unpostedCounts';

export interface AdjustmentInput {
  type: AdjustmentType;
  /** Quantities are positive. `direction` is the sign of a correction's line. */
  lines: (StockLine & {direction?: Direction})[];
  note?: string;
  businessDate?: BusinessDate;
}

async function buildOutboundChanges(
  context: CommandContext,
  reference: DocumentReference,
  lines: StockLine[],
): Promise<Change[]> {
  const stocks = await listProductStocks(
    context,
    lines.map(line => line.productId),
  );
  const partsByLine = await allocateOutboundLines(context, lines, {
    stocks,
    allowNegativeStock: false,
  });
  return lines.flatMap(({productId}, index) =>
    partsByLine[index].flatMap(part =>
      buildStockMoves(context, reference, {...part, productId}, -1),
    ),
  );
}

/** Returns the existing batch that `line` describes, so that the same goods are not listed twice, or null for a new one. */
async function findInboundBatchId(
  {db}: CommandContext,
  type: AdjustmentType,
  {productId, colour, batchNumber}: StockLine,
): Promise<string | null> {
  const batches = await db
    .select({
      id: batchTable.id,
      batchNumber: batchTable.batchNumber,
      quantity: batchStockTable.quantity,
    })
    .from(batchTable)
    .leftJoin(batchStockTable, eq(batchStockTable.batchId, batchTable.id))
    .where(
      and(eq(batchTable.productId, productId), eq(batchTable.colour, colour)),
    )
    .orderBy(isNull(batchStockTable.quantity), desc(batchTable.id));
  if (type !== 'correction') {
    return batches.find(batch => batch.batchNumber === batchNumber)?.id ?? null;
  }
  if (batches.filter(batch => batch.quantity !== null).length > 1) {
    throw new AppError('correctionBatchRequired');
  }
  return batches.at(0)?.id ?? null;
}

async function buildInboundChanges(
  context: CommandContext,
  reference: DocumentReference,
  {type, lines}: AdjustmentInput,
): Promise<Change[]> {
  const postings: InboundPosting[] = [];
  const newBatchIds = new Map<string, string>();
  for (const line of lines) {
    const batchKey = JSON.stringify([
      line.productId,
      line.colour,
      line.batchNumber,
    ]);
    const batchId =
      line.batchId ??
      newBatchIds.get(batchKey) ??
      (await findInboundBatchId(context, type, line));
    const posting = await buildInboundPosting(
      context,
      reference,
      {...line, batchId, source: 'adjustment'},
      postings,
    );
    postings.push(posting);
    if (!batchId) {
      newBatchIds.set(batchKey, posting.batchId);
    }
  }
  return postings.flatMap(posting => posting.changes);
}

/** Returns the adjustment's id. It never takes stock below zero, even in a shop that may sell below zero. */
export async function postAdjustment(
  context: CommandContext,
  {type, lines, note = '', businessDate = context.today}: AdjustmentInput,
): Promise<string> {
  requirePermission(context, 'manageStock');
  if (lines.length === 0) {
    throw new AppError('noLines');
  }
  const id = createId();
  const reference = {
    documentType: 'adjustment',
    documentId: id,
    businessDate,
  } as const;
  const listLines = (direction: Direction): StockLine[] =>
    lines.filter(line => getLineDirection(type, line) === direction);
  const stockChanges = [
    ...(await buildOutboundChanges(context, reference, listLines('out'))),
    ...(await buildInboundChanges(context, reference, {
      type,
      lines: listLines('in'),
    })),
  ];
  if (type === 'correction') {
    await requireNoUnpostedCount(context, stockChanges);
  }
  await commitMutation(context, 'postAdjustment', [
    buildCreation('adjustment', {
      id,
      documentNumber: await issueDocumentNumber(context, 'adjustment'),
      type,
      note,
      businessDate,
      ...getAuthorFields(context),
    }),
    ...stockChanges,
  ]);
  return id;
}
