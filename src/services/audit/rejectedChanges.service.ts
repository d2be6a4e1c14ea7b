import {and, eq, inArray} from 'drizzle-orm';
import type {Change} from '../../../models';
import type {MutationAction} from '../../database/commitMutation';
import {listCreations, queueResubmission} from '../../database/outbox';
import {
  type OutboxEntry,
  UNACCEPTED_STATES,
  outboxTable,
} from '../../database/schema/local';
import {AppError} from '../../domain/errors';
import type {CommandContext, Page, QueryContext} from '../context';
import {findOutboxEntry} from './mutationEntries';
import {type MutationSummary, summarizeMutations} from './mutationSummary';
import {type RecordKey, RecordLookup} from './recordLookup';

/**
 * The actions that can take a new lock after a conflict, because they post no figure that the server's rules do not check
 * against the other phone's work. Any other has to be entered again on the current document.
 */
const RELOCKABLE_ACTIONS: string[] = [
  'postReturn',
  'receiveGoods',
  'correctReceiptPrice',
  'saveSalesDraft',
] satisfies MutationAction[];
const OPEN_STATES: unknown[] = [
  'open',
  'confirmed',
  'ordered',
  'sent',
  'inProcess',
];

/** What the author of a rejected mutation can do. Only `retry` sends it again. */
export type Remedy =
  'retry' | 'retryEarlierFirst' | 'askOwner' | 'enterAgain' | 'alreadyAccepted';

async function takeNewLocks(
  lookup: RecordLookup,
  {action, changes, error}: OutboxEntry,
): Promise<Change[] | null> {
  const isLockConflict = changes.some(
    ({id, expectedVersion}) =>
      expectedVersion !== undefined && id === error?.details?.id,
  );
  if (!isLockConflict || !RELOCKABLE_ACTIONS.includes(action)) {
    return null;
  }
  const relockedChanges: Change[] = [];
  for (const change of changes) {
    const record =
      change.expectedVersion !== undefined && (await lookup.findStored(change));
    // A deposit may have fixed the draft's customer.
    const changesCustomer =
      record &&
      'customerId' in change.fields &&
      change.fields.customerId !== record.customerId;
    if (record && (changesCustomer || !OPEN_STATES.includes(record.state))) {
      return null;
    }
    relockedChanges.push(
      record
        ? {...change, expectedVersion: record.version as string | null}
        : change,
    );
  }
  return relockedChanges;
}

/** `changes` is what a retry would send, and is absent unless the remedy is `retry`. */
export async function planRetry(
  context: QueryContext,
  entry: OutboxEntry,
): Promise<{remedy: Remedy; changes?: Change[]}> {
  const {error, changes} = entry;
  const lookup = new RecordLookup(context, []);
  if (error?.code === 'conflict') {
    const relockedChanges = await takeNewLocks(lookup, entry);
    return relockedChanges
      ? {remedy: 'retry', changes: relockedChanges}
      : {remedy: 'enterAgain'};
  }
  const lastCreation = listCreations(entry).at(-1);
  if (lastCreation && (await lookup.findStored(lastCreation))) {
    return {remedy: 'alreadyAccepted'};
  }
  switch (error?.code) {
    case 'forbidden':
      return context.session.role === 'owner' && !error.details?.isRedacted
        ? {remedy: 'retry', changes}
        : {remedy: 'askOwner'};
    case 'memberInactive':
      return {remedy: 'retry', changes};
    case 'missingReference': {
      const {entity, id} = (error.details ?? {}) as Partial<RecordKey>;
      const isPresent = entity && id && (await lookup.findStored({entity, id}));
      return isPresent
        ? {remedy: 'retry', changes}
        : {remedy: 'retryEarlierFirst'};
    }
    default:
      return {remedy: 'enterAgain'};
  }
}

/** Lists the user's mutations that the server has not accepted, oldest first, which is the order in which to retry them. */
export async function listRejectedChanges(
  context: QueryContext,
  {limit, offset}: Page,
): Promise<MutationSummary[]> {
  const entries = await context.db
    .select()
    .from(outboxTable)
    .where(inArray(outboxTable.state, UNACCEPTED_STATES))
    .orderBy(outboxTable.sequence)
    .limit(limit)
    .offset(offset);
  return summarizeMutations(context, entries);
}

export async function retryRejectedChange(
  context: CommandContext,
  id: string,
): Promise<void> {
  const entry = await findOutboxEntry(context, id);
  const changes =
    entry?.state === 'rejected' && (await planRetry(context, entry)).changes;
  if (!changes) {
    throw new AppError('notResubmittable');
  }
  await queueResubmission(context, {...entry, changes});
}

export async function discardRejectedChange(
  {db}: CommandContext,
  id: string,
): Promise<void> {
  await db
    .delete(outboxTable)
    .where(
      and(
        eq(outboxTable.id, id),
        inArray(outboxTable.state, UNACCEPTED_STATES),
      ),
    );
}
