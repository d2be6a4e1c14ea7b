import {eq} from 'drizzle-orm';
import {v5 as deriveId} from 'uuid';
import type {Change, Mutation} from '../../models';
import {insertRows} from './bulkInsert';
import {type OutboxEntry, outboxTable} from './schema/local';
import type {Transaction} from './transaction';

const RESUBMISSION_NAMESPACE = '3b0e6c1d-58a4-4f27-b1c9-7d42e9a6f580';

export function listCreations({
  changes,
  creationIndexes,
}: OutboxEntry): Change[] {
  return creationIndexes.map(index => changes[index]);
}

/** Every phone derives the same id, so the author's retry and the owner's acceptance take effect once. */
export function getResubmissionId(rejectedId: string): string {
  return deriveId(rejectedId, RESUBMISSION_NAMESPACE);
}

/**
 * Queues the rejected `mutation` under a new id. It writes no record: the rows arrive with the pull, once the server has
 * accepted them.
 */
export async function queueResubmission(
  transaction: Transaction,
  {id, action, timestamp, changes}: Mutation,
): Promise<void> {
  await transaction.db.delete(outboxTable).where(eq(outboxTable.id, id));
  await insertRows(
    transaction,
    outboxTable,
    [
      {
        id: getResubmissionId(id),
        state: 'resubmitted',
        action,
        timestamp,
        changes,
        creationIndexes: [],
      },
    ],
    'ignore',
  );
}
