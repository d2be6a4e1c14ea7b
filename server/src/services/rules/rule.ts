import {ApiError} from '../../errors.js';
import type {EntityName} from '../../schemas/entities/index.js';
import type {Session} from '../session.service.js';
import type {RecordUpdate, StagedMutation} from '../sync/stagedMutation.js';

/**
 * Throws an `ApiError` to reject `staged`. A rule checks that a mutation agrees with itself and with the caller's
 * role. It never recomputes a business rule: stock and credit checks belong to the phone.
 */
export type ConsistencyRule = (
  staged: StagedMutation,
  session: Session,
) => void | Promise<void>;

export function assertConsistent(
  condition: unknown,
  message: string,
): asserts condition {
  if (!condition) {
    throw new ApiError('inconsistentMutation', message);
  }
}

/** Returns the mutation's locked update of a record, or rejects the mutation. */
export function requireLock<Name extends EntityName>(
  staged: StagedMutation,
  entity: Name,
  id: string,
): RecordUpdate<Name> {
  const update = staged
    .listUpdated(entity)
    .find(({after, isLocked}) => isLocked && after.id === id);
  assertConsistent(
    update,
    `the mutation must lock ${entity} ${id} with expectedVersion`,
  );
  return update;
}

export function sumBy<Item>(
  items: Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

/** Asserts that the mutation's stock moves for `documentId` sum, per batch, to `expectedMoves`. */
export function assertStockMoves(
  staged: StagedMutation,
  documentId: string,
  expectedMoves: {batchId: string; quantity: number}[],
): void {
  const differenceByBatch = new Map<string, number>();
  const addQuantity = (batchId: string, quantity: number): void => {
    differenceByBatch.set(
      batchId,
      (differenceByBatch.get(batchId) ?? 0) + quantity,
    );
  };
  expectedMoves.forEach(move => addQuantity(move.batchId, -move.quantity));
  staged
    .listCreated('stockMove')
    .filter(move => move.documentId === documentId)
    .forEach(move => addQuantity(move.batchId, move.quantity));
  for (const [batchId, difference] of differenceByBatch) {
    assertConsistent(
      difference === 0,
      `stock moves of document ${documentId} differ from its lines by ${difference} in batch ${batchId}`,
    );
  }
}

/** Asserts that the mutation's ledger entries for `documentId` change the balance of `partyId` by `expectedAmount`. */
export function assertLedgerAmount(
  staged: StagedMutation,
  documentId: string,
  partyId: string | null,
  expectedAmount: number,
): void {
  const entries = staged
    .listCreated('ledgerEntry')
    .filter(entry => entry.documentId === documentId);
  const amount = sumBy(entries, entry => entry.amount);
  assertConsistent(
    amount === expectedAmount,
    `ledger entries of document ${documentId} sum to ${amount}, expected ${expectedAmount}`,
  );
  assertConsistent(
    entries.every(entry => entry.partyId === partyId),
    `ledger entries of document ${documentId} must have partyId ${partyId}`,
  );
}
