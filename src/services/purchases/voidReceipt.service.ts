import {and, eq, ne} from 'drizzle-orm';
import type {Change} from '../../../models';
import {buildCreation, buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {getRecord} from '../../database/records';
import {
  type GoodsReceipt,
  goodsReceiptTable,
} from '../../database/schema/purchases';
import {goodsReturnTable} from '../../database/schema/returns';
import {
  type StockMove,
  costEntryTable,
  stockMoveTable,
} from '../../database/schema/stock';
import {AppError} from '../../domain/errors';
import type {Quantity} from '../../domain/numbers';
import {sumQuantities} from '../../domain/stockAllocation';
import type {BatchStock} from '../../domain/stockLine';
import {groupBy, sumBy} from '../../utils/collections';
import {type CommandContext, requirePermission} from '../context';
import {buildDocumentReversals, getReversalId} from '../reversals';
import {getProductStock} from '../stock/stockLevels.service';

/** Returns how much of the inbound `moves` is still in `batch`, and on the same rolls. */
function sumUnusedQuantity(
  moves: StockMove[],
  batch: BatchStock | undefined,
): Quantity {
  const quantityOnRolls = sumBy(moves, ({rollId, quantity}) =>
    rollId
      ? Math.min(
          quantity,
          batch?.rolls.find(roll => roll.id === rollId)?.quantity ?? 0,
        )
      : quantity,
  );
  return Math.max(0, Math.min(quantityOnRolls, batch?.quantity ?? 0));
}

async function requireUnusedGoods(
  context: CommandContext,
  receiptId: string,
): Promise<void> {
  const goodsReturn = await context.db
    .select()
    .from(goodsReturnTable)
    .where(eq(goodsReturnTable.sourceId, receiptId))
    .get();
  if (goodsReturn) {
    throw new AppError('receiptHasReturn', {
      number: goodsReturn.documentNumber,
    });
  }
  const receiptMoves = await context.db
    .select()
    .from(stockMoveTable)
    .where(eq(stockMoveTable.documentId, receiptId));
  for (const [batchId, moves] of groupBy(receiptMoves, move => move.batchId)) {
    const {product, batches} = await getProductStock(
      context,
      moves[0].productId,
    );
    const received = sumQuantities(moves);
    const available = sumUnusedQuantity(
      moves,
      batches.find(batch => batch.id === batchId),
    );
    if (available < received) {
      throw new AppError('receiptGoodsUsed', {
        product: product.name,
        unit: product.unit,
        productId: product.id,
        category: product.category,
        received,
        available,
      });
    }
  }
}

async function buildCostReversals(
  {db, today}: CommandContext,
  receiptId: string,
): Promise<Change[]> {
  const entries = await db
    .select()
    .from(costEntryTable)
    .where(eq(costEntryTable.documentId, receiptId));
  return entries.map(entry =>
    buildCreation('costEntry', {
      ...entry,
      id: getReversalId(entry.id),
      quantity: -entry.quantity,
      amount: -entry.amount,
      businessDate: today,
    }),
  );
}

/** An open order waits for the goods again. A closed order that loses its only receipt is cancelled. */
async function buildOrderLock(
  context: CommandContext,
  receipt: GoodsReceipt,
): Promise<Change> {
  const order = await getRecord(
    context,
    'purchaseOrder',
    receipt.purchaseOrderId,
  );
  const otherReceiptCount = await context.db.$count(
    goodsReceiptTable,
    and(
      eq(goodsReceiptTable.purchaseOrderId, order.id),
      eq(goodsReceiptTable.state, 'confirmed'),
      ne(goodsReceiptTable.id, receipt.id),
    ),
  );
  return buildLockedUpdate(
    'purchaseOrder',
    order,
    order.state === 'closed' && otherReceiptCount === 0
      ? {state: 'cancelled'}
      : {},
  );
}

/** Reverses the receipt's stock, cost and payable, dated today. What was paid for it stays as an advance. */
export async function voidGoodsReceipt(
  context: CommandContext,
  {receiptId, reason}: {receiptId: string; reason: string},
): Promise<void> {
  requirePermission(context, 'voidDocuments');
  const receipt = await getRecord(context, 'goodsReceipt', receiptId);
  if (receipt.state === 'voided') {
    throw new AppError('sourceVoided', {number: receipt.documentNumber});
  }
  if (reason.trim() === '') {
    throw new AppError('required', {field: 'reason'});
  }
  await requireUnusedGoods(context, receiptId);
  await commitMutation(context, 'voidGoodsReceipt', [
    buildLockedUpdate('goodsReceipt', receipt, {
      state: 'voided',
      voidReason: reason,
      voidDate: context.today,
    }),
    await buildOrderLock(context, receipt),
    ...(await buildDocumentReversals(context, receiptId, reason)),
    ...(await buildCostReversals(context, receiptId)),
  ]);
}
