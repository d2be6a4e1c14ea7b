import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {checkReturnPayouts} from './payouts.rules.js';
import {
  assertNotVoided,
  assertRemainingAmount,
  listLineReturns,
  readReturnableLine,
} from './returnableLines.js';
import {
  type ConsistencyRule,
  assertConsistent,
  assertLedgerAmount,
  requireLock,
  assertStockMoves,
  sumBy,
} from './rule.js';

const SOURCE_ENTITY_BY_KIND = {
  sales: 'salesOrder',
  purchase: 'goodsReceipt',
  processing: 'processingOrder',
} as const;
const RETURN_DOCUMENT_TYPES: unknown[] = [
  'salesReturn',
  'purchaseReturn',
  'processingReturn',
];

type SourceRecord =
  | EntityRecord<'salesOrder'>
  | EntityRecord<'goodsReceipt'>
  | EntityRecord<'processingOrder'>;

function getSourcePartyId(source: SourceRecord): string | null {
  if ('customerId' in source) {
    return source.customerId;
  }
  return 'supplierId' in source ? source.supplierId : source.processorId;
}

function getStockSign({kind}: {kind: string}): number {
  return kind === 'sales' ? 1 : -1;
}

/** Asserts that no tracked roll of `line` comes back by more than its source line moved it. */
async function assertRollsReturnable(
  staged: StagedMutation,
  line: EntityRecord<'returnLine'>,
  lineReturns: EntityRecord<'returnLine'>[],
): Promise<void> {
  const moves = staged
    .listCreated('stockMove')
    .filter(move => move.lineId === line.id);
  const rollIds = moves.flatMap(move => move.rollId ?? []);
  const lineIds = [line.sourceLineId, ...lineReturns.map(({id}) => id)];
  const storedMoves: EntityRecord<'stockMove'>[] = await staged.queryTable(
    'stockMove',
    rows => rows.whereIn('rollId', rollIds),
  );
  const lineMoves = [...storedMoves, ...moves].filter(move =>
    lineIds.includes(move.lineId ?? move.documentId),
  );
  for (const rollId of rollIds) {
    const quantity = sumBy(lineMoves, move =>
      move.rollId === rollId ? move.quantity : 0,
    );
    if (quantity * getStockSign(line) > 0) {
      throw new ApiError(
        'rollAlreadyReturned',
        `roll ${rollId} of line ${line.sourceLineId} is already returned`,
      );
    }
  }
}

async function checkReturnLine(
  staged: StagedMutation,
  goodsReturn: EntityRecord<'goodsReturn'>,
  line: EntityRecord<'returnLine'>,
): Promise<void> {
  const sourceLine = await readReturnableLine(staged, line);
  assertConsistent(
    line.kind === goodsReturn.kind &&
      sourceLine?.sourceId === goodsReturn.sourceId &&
      sourceLine.batchId === line.batchId,
    `returnLine ${line.id} must name a line and batch of ${goodsReturn.sourceId}`,
  );
  const lineReturns = await listLineReturns(staged, sourceLine.id);
  const remainingQuantity =
    sourceLine.quantity - sumBy(lineReturns, ({quantity}) => quantity);
  if (remainingQuantity < 0) {
    const available = line.quantity + remainingQuantity;
    throw new ApiError(
      'returnExceedsSource',
      `returnLine ${line.id} has quantity ${line.quantity}, and only ${available} is unreturned`,
      {
        product: (await staged.findRecord('product', line.productId))?.name,
        unit: line.unit,
        requested: line.quantity,
        available,
      },
    );
  }
  const remainingStockQuantity =
    sourceLine.stockQuantity -
    sumBy(lineReturns, ({stockQuantity}) => stockQuantity);
  assertConsistent(
    Math.sign(remainingStockQuantity) === Math.sign(remainingQuantity),
    `returnLine ${line.id} leaves quantity ${remainingQuantity} and stockQuantity ${remainingStockQuantity}`,
  );
  await assertRollsReturnable(staged, line, lineReturns);
  assertRemainingAmount(sourceLine, lineReturns);
}

async function checkPostedReturns(staged: StagedMutation): Promise<void> {
  for (const goodsReturn of staged.listCreated('goodsReturn')) {
    const {id, kind, sourceId, partyId, refundAmount} = goodsReturn;
    const source: SourceRecord = requireLock(
      staged,
      SOURCE_ENTITY_BY_KIND[kind],
      sourceId,
    ).after;
    assertNotVoided(source);
    assertConsistent(
      partyId === getSourcePartyId(source),
      `goodsReturn ${id} must have the party of its source`,
    );
    const lines = staged
      .listCreated('returnLine')
      .filter(line => line.returnId === id);
    assertConsistent(
      lines.length > 0 && refundAmount === sumBy(lines, line => line.amount),
      `goodsReturn ${id} must have lines that sum to refundAmount ${refundAmount}`,
    );
    for (const line of lines) {
      await checkReturnLine(staged, goodsReturn, line);
    }
    assertStockMoves(
      staged,
      id,
      lines.map(line => ({
        batchId: line.batchId,
        quantity: getStockSign(line) * line.stockQuantity,
      })),
    );
    assertLedgerAmount(staged, id, partyId, -refundAmount);
  }
}

/** Lines, stock moves and credits cannot be added to a return after it is posted. */
function checkReturnParts(staged: StagedMutation): void {
  const postedIds: unknown[] = staged
    .listCreated('goodsReturn')
    .map(({id}) => id);
  const namedIds = [
    ...staged.listCreated('returnLine').map(line => line.returnId),
    ...staged
      .listCreated('stockMove')
      .filter(move => RETURN_DOCUMENT_TYPES.includes(move.documentType))
      .map(move => move.documentId),
    ...staged
      .listCreated('ledgerEntry')
      .filter(entry => entry.kind === 'return')
      .map(entry => entry.documentId),
  ];
  for (const returnId of namedIds) {
    assertConsistent(
      postedIds.includes(returnId),
      `goodsReturn ${returnId} must be posted in the same mutation as its parts`,
    );
  }
}

export const returnRules: ConsistencyRule[] = [
  checkPostedReturns,
  checkReturnParts,
  checkReturnPayouts,
];
