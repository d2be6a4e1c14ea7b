import {eq} from 'drizzle-orm';
import type {ApiResponse} from '../../models';
import type {SyncServer} from '../api/syncServer';
import {refreshCaches} from '../database/caches';
import {
  MAX_MUTATION_CHANGES,
  MAX_MUTATION_JSON_LENGTH,
} from '../database/commitMutation';
import {entityTables} from '../database/entities';
import {isAnyOf} from '../database/expressions';
import {type OutboxEntry, outboxTable} from '../database/schema/local';
import type {Reader, Transaction} from '../database/transaction';
import type {Workspace} from '../services/workspace';
import {groupBy} from '../utils/collections';
import {applyServerRecords} from './applyServerRecords';
import {pullState} from './syncState';

const MAX_PUSH_MUTATIONS = 500;

/** Returns the oldest pending entries that fit in one push. */
async function readNextBatch({db}: Reader): Promise<OutboxEntry[]> {
  const entries = await db
    .select()
    .from(outboxTable)
    .where(eq(outboxTable.state, 'pending'))
    .orderBy(outboxTable.sequence)
    .limit(MAX_PUSH_MUTATIONS);
  let changeCount = 0;
  let jsonLength = 0;
  const overflowIndex = entries.findIndex(({changes}) => {
    changeCount += changes.length;
    jsonLength += JSON.stringify(changes).length;
    return (
      changeCount > MAX_MUTATION_CHANGES ||
      jsonLength > MAX_MUTATION_JSON_LENGTH
    );
  });
  return overflowIndex === -1
    ? entries
    : entries.slice(0, Math.max(1, overflowIndex));
}

async function deleteCreatedRecords(
  transaction: Transaction,
  entry: OutboxEntry,
): Promise<void> {
  const creations = entry.creationIndexes.map(index => entry.changes[index]);
  for (const [entity, changes] of groupBy(creations, change => change.entity)) {
    const table = entityTables[entity];
    await transaction.db.delete(table).where(
      isAnyOf(
        table.id,
        changes.map(change => change.id),
      ),
    );
  }
}

/** Undoes each rejected mutation: its new records are deleted, and the server's rows replace those that it updated. */
async function applyPushResponse(
  transaction: Transaction,
  batch: OutboxEntry[],
  response: ApiResponse<'pushMutations'>,
): Promise<void> {
  const {db} = transaction;
  const acknowledgedIds = response.results
    .filter(result => !result.error)
    .map(result => result.id);
  await db
    .update(outboxTable)
    .set({state: 'acknowledged'})
    .where(isAnyOf(outboxTable.id, acknowledgedIds));
  const errors = new Map(
    response.results.map(result => [result.id, result.error]),
  );
  for (const entry of batch) {
    const error = errors.get(entry.id);
    if (error) {
      await db
        .update(outboxTable)
        .set({state: 'rejected', error})
        .where(eq(outboxTable.id, entry.id));
      await deleteCreatedRecords(transaction, entry);
    }
  }
  await applyServerRecords(transaction, response.records);
  await refreshCaches(transaction);
}

/** Pushes until the outbox has no pending entry. */
export async function pushOutbox(
  {database}: Workspace,
  server: SyncServer,
): Promise<void> {
  for (
    let batch = await database.read(readNextBatch);
    batch.length > 0;
    batch = await database.read(readNextBatch)
  ) {
    const {cursor} = await database.read(pullState.read);
    const mutations = batch.map(({id, action, timestamp, changes}) => ({
      id,
      action,
      timestamp,
      changes,
    }));
    const response = await server.pushMutations({cursor, mutations});
    await database.write(transaction =>
      applyPushResponse(transaction, batch, response),
    );
  }
}
