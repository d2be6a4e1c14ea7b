import {ApiError} from '../../errors.js';
import type {Session} from '../session.service.js';
import type {StagedMutation} from '../sync/stagedMutation.js';
import {
  type ConsistencyRule,
  assertConsistent,
  assertLedgerAmount,
  assertStockMoves,
  sumBy,
} from './rule.js';

function checkPostedOrders(staged: StagedMutation): void {
  for (const order of staged.listCreated('salesOrder')) {
    const lines = staged
      .listCreated('salesLine')
      .filter(line => line.orderId === order.id);
    const expectedTotal =
      sumBy(lines, line => line.amount) - order.discount + order.otherCharges;
    assertConsistent(
      lines.length > 0,
      `salesOrder ${order.id} must have a line`,
    );
    assertConsistent(
      order.total === expectedTotal,
      `salesOrder ${order.id} has total ${order.total}, expected ${expectedTotal}`,
    );
    assertStockMoves(
      staged,
      order.id,
      lines.map(line => ({
        batchId: line.batchId,
        quantity: -line.stockQuantity,
      })),
    );
    assertLedgerAmount(staged, order.id, order.customerId, order.total);
  }
}

/** Lines, stock moves and sale entries cannot be added to an order after it is posted. */
function checkOrderParts(staged: StagedMutation): void {
  const postedOrderIds = new Set<string | null>(
    staged.listCreated('salesOrder').map(order => order.id),
  );
  const namedOrderIds = [
    ...staged.listCreated('salesLine').map(line => line.orderId),
    ...staged
      .listCreated('stockMove')
      .filter(move => move.documentType === 'salesOrder' && !move.reversesId)
      .map(move => move.documentId),
    ...staged
      .listCreated('ledgerEntry')
      .filter(entry => entry.kind === 'sale' && !entry.reversesId)
      .map(entry => entry.documentId),
  ];
  for (const orderId of namedOrderIds) {
    assertConsistent(
      postedOrderIds.has(orderId),
      `salesOrder ${orderId} must be posted in the same mutation as its parts`,
    );
  }
}

/** A void is final, reverses the whole order, and cannot follow a return. */
async function checkVoidedOrders(staged: StagedMutation): Promise<void> {
  for (const {after: order, changedFields} of staged.listUpdated(
    'salesOrder',
  )) {
    if (!changedFields.includes('state')) {
      continue;
    }
    assertConsistent(
      order.state === 'voided',
      `salesOrder ${order.id} is voided and cannot be confirmed again`,
    );
    const goodsReturn = await staged.queryTable('goodsReturn', rows =>
      rows.where({sourceId: order.id}).first('id'),
    );
    assertConsistent(
      !goodsReturn,
      `salesOrder ${order.id} has a return and cannot be voided`,
    );
    const lines: {batchId: string; stockQuantity: number}[] =
      await staged.queryTable('salesLine', rows =>
        rows.where({orderId: order.id}).select('batchId', 'stockQuantity'),
      );
    assertStockMoves(
      staged,
      order.id,
      lines.map(line => ({
        batchId: line.batchId,
        quantity: line.stockQuantity,
      })),
    );
    assertLedgerAmount(staged, order.id, order.customerId, -order.total);
  }
}

const APPROVED_FIELDS = ['approvedBy', 'customerId', 'content', 'total'];

/** Only the owner approves a draft, and anyone else's edit must clear the approval. */
function checkDraftApprovals(staged: StagedMutation, {role}: Session): void {
  if (role === 'owner') {
    return;
  }
  const editedDrafts = staged
    .listUpdated('salesDraft')
    .filter(({changedFields}) =>
      changedFields.some(field => APPROVED_FIELDS.includes(field)),
    )
    .map(update => update.after);
  for (const draft of [...staged.listCreated('salesDraft'), ...editedDrafts]) {
    if (draft.approvedBy !== null) {
      throw new ApiError(
        'forbidden',
        `role ${role} must write salesDraft ${draft.id} with approvedBy null`,
        {entity: 'salesDraft', field: 'approvedBy'},
      );
    }
  }
}

/**
 * Staff post a draft that needs approval only with the approved customer and total. The rating itself is checked at
 * entry time, so a sale stands if its phone had not yet received the rating.
 */
async function checkOrderApprovals(
  staged: StagedMutation,
  {role}: Session,
): Promise<void> {
  if (role === 'owner') {
    return;
  }
  for (const {id, customerId, total} of staged.listCreated('salesOrder')) {
    const draft = await staged.findRecord('salesDraft', id);
    if (!draft?.needsApproval || customerId === null) {
      continue;
    }
    const customer = await staged.findRecord('customer', customerId);
    if (
      customer?.creditRating === 'D' &&
      (!draft.approvedBy ||
        draft.customerId !== customerId ||
        draft.total !== total)
    ) {
      throw new ApiError(
        'forbidden',
        `salesOrder ${id} requires an approved salesDraft with total ${total}`,
        {entity: 'salesOrder'},
      );
    }
  }
}

export const salesRules: ConsistencyRule[] = [
  checkPostedOrders,
  checkOrderParts,
  checkVoidedOrders,
  checkDraftApprovals,
  checkOrderApprovals,
];
