import {lt} from 'drizzle-orm';
import type {ApiResponse, Change, ServerError} from '../../models';
import {isAnyOf} from '../database/expressions';
import {listCreations} from '../database/outbox';
import {type OutboxEntry, outboxTable} from '../database/schema/local';
import type {Transaction} from '../database/transaction';
import {buildMutation, readNextBatch} from './outboxBatch';
import type {SyncContext} from './syncContext';
import {pullState, updatePullState} from './syncState';

/** How long an acknowledged mutation is kept, to replay it to a server that was restored from a dump. */
const RETENTION_MS = 90 * 86_400_000;
const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

type PushResponse = ApiResponse<'pushMutations'>;

export interface Rejection {
  entry: OutboxEntry;
  error: ServerError;
}

/** The results that change local rows. Their entries stay queued until `settlePush` applies them. */
export interface PushOutcome {
  responses: PushResponse[];
  rejections: Rejection[];
  /** The sequence number of the last entry that was sent. */
  lastSequence: number;
}

/** Marks the accepted mutations of `response`, and deletes those that were accepted more than `RETENTION_MS` ago. */
export async function acknowledgeResults(
  transaction: Transaction,
  {results, checkpoint, serverTime}: PushResponse,
): Promise<void> {
  const acceptedIds = results.flatMap(({id, error}) => (error ? [] : id));
  if (acceptedIds.length === 0) {
    return;
  }
  await transaction.db
    .update(outboxTable)
    .set({state: 'acknowledged', acknowledgedAt: serverTime})
    .where(isAnyOf(outboxTable.id, acceptedIds));
  await transaction.db
    .delete(outboxTable)
    .where(lt(outboxTable.acknowledgedAt, serverTime - RETENTION_MS));
  await updatePullState(transaction, {checkpoint});
}

/** Lists the records that `batch` mentions and that `failedEntries` would have created. */
function listRejectedRecords(
  batch: OutboxEntry[],
  failedEntries: OutboxEntry[],
): Pick<Change, 'entity' | 'id'>[] | undefined {
  if (failedEntries.length === 0) {
    return undefined;
  }
  const mentionedIds = new Set(JSON.stringify(batch).match(ID_PATTERN));
  return failedEntries
    .flatMap(listCreations)
    .filter(({id}) => mentionedIds.has(id))
    .map(({entity, id}) => ({entity, id}));
}

/** Sends every queued entry once, in order. */
export async function pushOutbox({
  workspace: {database},
  server,
}: SyncContext): Promise<PushOutcome> {
  const outcome: PushOutcome = {responses: [], rejections: [], lastSequence: 0};
  const failedEntries: OutboxEntry[] = [];
  const {checkpoint, cursor} = await database.read(pullState.read);
  let batch = await readNextBatch(database);
  if (batch.length === 0 && checkpoint) {
    await server.pushMutations({cursor: checkpoint, mutations: []});
  }
  for (; batch.length > 0; batch = await readNextBatch(database, batch)) {
    const response = await server.pushMutations({
      cursor: checkpoint ?? cursor,
      mutations: batch.map(buildMutation),
      rejectedRecords: listRejectedRecords(batch, failedEntries),
    });
    let changesLocalRows = Object.keys(response.records).length > 0;
    for (const [index, entry] of batch.entries()) {
      const {error, isDeferred} = response.results[index];
      outcome.lastSequence = entry.sequence;
      if (error) {
        failedEntries.push(entry);
      }
      if (error && !isDeferred) {
        outcome.rejections.push({entry, error});
        changesLocalRows = true;
      }
    }
    if (changesLocalRows) {
      outcome.responses.push(response);
    } else {
      await database.write(transaction =>
        acknowledgeResults(transaction, response),
      );
    }
  }
  return outcome;
}
