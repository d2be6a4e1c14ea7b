import type {ServerError} from '../../../models';
import {getResubmissionId} from '../../database/outbox';
import type {AuditEntry, OutboxEntry} from '../../database/schema/local';
import type {Money} from '../../domain/numbers';
import type {QueryContext} from '../context';
import {isMutationKnown} from './mutationEntries';
import {type RecordKey, RecordLookup} from './recordLookup';

/** `deferred` waits for another phone's replay. `resubmitted` was rejected, and then retried or accepted. */
export type MutationStatus =
  'accepted' | 'waiting' | 'deferred' | 'rejected' | 'resubmitted';

export interface MutationAuthor {
  action: string;
  /** Null when the server or a customer acted. */
  userName: string | null;
  deviceCode: string | null;
  occurredAt: number;
}

export interface MutationSummary extends MutationAuthor {
  id: string;
  source: 'log' | 'outbox';
  subjectTitle: string;
  /** The size of a payment or another ledger entry. */
  amount: Money | null;
  status: MutationStatus;
  error: ServerError | null;
}

const STATUS_BY_STATE: Record<OutboxEntry['state'], MutationStatus> = {
  pending: 'waiting',
  resubmitted: 'waiting',
  replaying: 'deferred',
  acknowledged: 'accepted',
  rejected: 'rejected',
};

export async function describeAuthor(
  lookup: RecordLookup,
  {
    action,
    userId,
    deviceCode,
    occurredAt,
  }: Pick<AuditEntry, 'action' | 'userId' | 'deviceCode' | 'occurredAt'>,
): Promise<MutationAuthor> {
  const member =
    userId && (await lookup.findStored({entity: 'member', id: userId}));
  return {
    action,
    userName: member ? String(member.name) : null,
    deviceCode,
    occurredAt,
  };
}

export function getSubject({entity, entityId}: AuditEntry): RecordKey | null {
  return entity && entityId ? {entity, id: entityId} : null;
}

async function describeSubject(
  lookup: RecordLookup,
  subject: RecordKey | null,
): Promise<Pick<MutationSummary, 'subjectTitle' | 'amount'>> {
  const fields = (subject && (await lookup.findFields(subject))) ?? {};
  const amount =
    subject?.entity === 'ledgerEntry' && (fields.cashAmount || fields.amount);
  return {
    subjectTitle: await lookup.getTitle(fields),
    amount: typeof amount === 'number' ? Math.abs(amount) : null,
  };
}

async function getLoggedStatus(
  context: QueryContext,
  {id, error}: AuditEntry,
): Promise<MutationStatus> {
  if (!error) {
    return 'accepted';
  }
  return (await isMutationKnown(context, getResubmissionId(id)))
    ? 'resubmitted'
    : 'rejected';
}

/** Returns the summaries of `outboxEntries`, and then those of `auditEntries`. */
export async function summarizeMutations(
  context: QueryContext,
  outboxEntries: OutboxEntry[],
  auditEntries: AuditEntry[] = [],
): Promise<MutationSummary[]> {
  const outboxSubjects = outboxEntries.map(({changes}) => changes[0]);
  const lookup = new RecordLookup(context, [
    ...outboxSubjects,
    ...auditEntries.flatMap(entry => entry.rejectedChanges?.[0] ?? []),
  ]);
  await lookup.preloadTitles([
    ...outboxSubjects,
    ...auditEntries.flatMap(entry => getSubject(entry) ?? []),
  ]);

  const summaries: MutationSummary[] = [];
  for (const {id, action, timestamp, state, changes, error} of outboxEntries) {
    summaries.push({
      ...(await describeAuthor(lookup, {
        ...context.session,
        action,
        occurredAt: timestamp,
      })),
      ...(await describeSubject(lookup, changes[0])),
      id,
      source: 'outbox',
      status: STATUS_BY_STATE[state],
      error,
    });
  }
  for (const entry of auditEntries) {
    summaries.push({
      ...(await describeAuthor(lookup, entry)),
      ...(await describeSubject(lookup, getSubject(entry))),
      id: entry.id,
      source: 'log',
      status: await getLoggedStatus(context, entry),
      error: entry.error,
    });
  }
  return summaries;
}
