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

export const salesRules: ConsistencyRule[] = [
  checkPostedOrders,
  checkOrderParts,
];
