import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {assertOrderOpen, checkPurchaseOrders} from './purchaseOrders.rules.js';
import {
  assertNotVoided,
  assertRemainingAmount,
  listLineReturns,
  readReceiptLine,
} from './returnableLines.js';
import {
  type ConsistencyRule,
  assertConsistent,
  assertLedgerAmount,
  requireLock,
  assertStockMoves,
  sumBy,
} from './rule.js';

type GoodsReceipt = EntityRecord<'goodsReceipt'>;

/** Asserts that the mutation changes the payable and the cost of `receipt` by `amount`. */
function assertPostedAmount(
  staged: StagedMutation,
  receipt: GoodsReceipt,
  amount: number,
): void {
  assertLedgerAmount(staged, receipt.id, receipt.supplierId, amount);
  const cost = sumBy(staged.listCreated('costEntry'), entry =>
    entry.documentId === receipt.id ? entry.amount : 0,
  );
  assertConsistent(
    cost === amount,
    `cost entries of goodsReceipt ${receipt.id} sum to ${cost}, expected ${amount}`,
  );
}

/** Returns the order that the mutation creates with `receipt`, or else the open order that it locks. */
function getReceivingOrder(
  staged: StagedMutation,
  {purchaseOrderId}: GoodsReceipt,
): EntityRecord<'purchaseOrder'> {
  const createdOrder = staged
    .listCreated('purchaseOrder')
    .find(({id}) => id === purchaseOrderId);
  if (createdOrder) {
    return createdOrder;
  }
  const {after} = requireLock(staged, 'purchaseOrder', purchaseOrderId);
  assertOrderOpen(after);
  return after;
}

function checkPostedReceipts(staged: StagedMutation): void {
  const receipts = staged.listCreated('goodsReceipt');
  for (const receipt of receipts) {
    const order = getReceivingOrder(staged, receipt);
    const lines = staged
      .listCreated('receiptLine')
      .filter(line => line.receiptId === receipt.id);
    assertConsistent(
      lines.length > 0 && receipt.total === sumBy(lines, line => line.amount),
      `goodsReceipt ${receipt.id} must have lines that sum to total ${receipt.total}`,
    );
    if (
      order.state === 'draft' ||
      order.supplierId !== receipt.supplierId ||
      lines.some(
        line => !order.lines.some(({id}) => id === line.purchaseLineId),
      )
    ) {
      throw new ApiError(
        'purchaseLinesChanged',
        `goodsReceipt ${receipt.id} must have the supplier and the lines of a placed purchaseOrder`,
      );
    }
    assertStockMoves(
      staged,
      receipt.id,
      lines.map(line => ({
        batchId: line.batchId,
        quantity: line.stockQuantity,
      })),
    );
    assertPostedAmount(staged, receipt, receipt.total);
  }
  for (const {receiptId} of staged.listCreated('receiptLine')) {
    assertConsistent(
      receipts.some(({id}) => id === receiptId),
      `goodsReceipt ${receiptId} must be posted in the same mutation as its lines`,
    );
  }
}

async function checkPriceCorrections(staged: StagedMutation): Promise<void> {
  for (const {
    id,
    receiptLineId,
    correctionNumber,
    amount,
  } of staged.listCreated('priceCorrection')) {
    const line = await readReceiptLine(staged, receiptLineId);
    assertConsistent(line, `priceCorrection ${id} must name a receiptLine`);
    const receipt = requireLock(staged, 'goodsReceipt', line.sourceId).after;
    assertNotVoided(receipt);
    if (correctionNumber !== line.correctionCount) {
      throw new ApiError(
        'lineValueChanged',
        `priceCorrection ${id} has correctionNumber ${correctionNumber}, expected ${line.correctionCount}`,
      );
    }
    assertRemainingAmount(line, await listLineReturns(staged, line.id));
    assertPostedAmount(staged, receipt, amount);
  }
}

/** A void is final, reverses the receipt with all its corrections, and cannot follow a return. */
async function checkVoidedReceipts(staged: StagedMutation): Promise<void> {
  for (const {before: receipt, changedFields} of staged.listUpdated(
    'goodsReceipt',
  )) {
    if (!changedFields.includes('state')) {
      continue;
    }
    assertNotVoided(receipt);
    const goodsReturn = await staged.queryTable('goodsReturn', rows =>
      rows.where({sourceId: receipt.id}).first('documentNumber'),
    );
    if (goodsReturn) {
      throw new ApiError(
        'receiptHasReturn',
        `goodsReceipt ${receipt.id} has a return and cannot be voided`,
        {
          number: goodsReturn.documentNumber,
        },
      );
    }
    const lines: EntityRecord<'receiptLine'>[] = await staged.queryTable(
      'receiptLine',
      rows => rows.where({receiptId: receipt.id}),
    );
    const corrections: {amount: number}[] = await staged.queryTable(
      'priceCorrection',
      rows =>
        rows.whereIn(
          'receiptLineId',
          lines.map(line => line.id),
        ),
    );
    assertStockMoves(
      staged,
      receipt.id,
      lines.map(line => ({
        batchId: line.batchId,
        quantity: -line.stockQuantity,
      })),
    );
    assertPostedAmount(
      staged,
      receipt,
      -sumBy([...lines, ...corrections], ({amount}) => amount),
    );
  }
}

export const purchaseRules: ConsistencyRule[] = [
  checkPostedReceipts,
  checkPriceCorrections,
  checkVoidedReceipts,
  checkPurchaseOrders,
];
