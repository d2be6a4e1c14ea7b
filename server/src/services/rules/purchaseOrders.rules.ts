import {ApiError} from '../../errors.js';
import type {EntityRecord} from '../../schemas/entities/index.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {assertConsistent, sumBy} from './rule.js';

export function assertOrderOpen({
  id,
  state,
  documentNumber,
}: EntityRecord<'purchaseOrder'>): void {
  if (state === 'closed' || state === 'cancelled') {
    throw new ApiError(
      state === 'closed' ? 'purchaseIsClosed' : 'purchaseIsCancelled',
      `purchaseOrder ${id} is ${state}`,
      {number: documentNumber},
    );
  }
}

/** Whether the order has an unvoided receipt after the staged mutation, not counting one that it creates. */
async function hasConfirmedReceipt(
  staged: StagedMutation,
  purchaseOrderId: string,
): Promise<boolean> {
  const voidedIds = staged
    .listUpdated('goodsReceipt')
    .filter(({after}) => after.state === 'voided')
    .map(({after}) => after.id);
  return Boolean(
    await staged.queryTable('goodsReceipt', rows =>
      rows
        .where({purchaseOrderId, state: 'confirmed'})
        .whereNotIn('id', voidedIds)
        .first('id'),
    ),
  );
}

function assertOrderTotal({
  id,
  lines,
  total,
}: EntityRecord<'purchaseOrder'>): void {
  assertConsistent(
    lines.length > 0 && total === sumBy(lines, line => line.amount),
    `purchaseOrder ${id} must have lines that sum to total ${total}`,
  );
}

/** An order with a receipt can only be closed. A closed order can only be cancelled, by the void of its last receipt. */
export async function checkPurchaseOrders(
  staged: StagedMutation,
): Promise<void> {
  staged.listCreated('purchaseOrder').forEach(assertOrderTotal);
  for (const {before, after, changedFields, isLocked} of staged.listUpdated(
    'purchaseOrder',
  )) {
    if (changedFields.length === 0) {
      continue;
    }
    assertConsistent(
      isLocked,
      `a change to purchaseOrder ${after.id} requires expectedVersion`,
    );
    assertOrderTotal(after);
    if (before.state !== 'closed' || after.state !== 'cancelled') {
      assertOrderOpen(before);
    }
    const hasReceipt = await hasConfirmedReceipt(staged, after.id);
    if (hasReceipt !== (after.state === 'closed')) {
      throw new ApiError(
        hasReceipt ? 'purchaseHasReceipt' : 'purchaseIsOrdered',
        `purchaseOrder ${after.id} cannot change ${changedFields.join(', ')} ${hasReceipt ? 'with' : 'without'} a confirmed goodsReceipt`,
        {number: after.documentNumber},
      );
    }
  }
}
