import type {Change, ServerError} from '../../../models';
import {getResubmissionId} from '../../database/outbox';
import {findRecord} from '../../database/records';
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
  context: QueryContext,
  {
    action,
    userId,
    deviceCode,
    occurredAt,
  }: Pick<AuditEntry, 'action' | 'userId' | 'deviceCode' | 'occurredAt'>,
): Promise<MutationAuthor> {
  const member = userId ? await findRecord(context, 'member', userId) : null;
  return {action, userName: member?.name ?? null, deviceCode, occurredAt};
}

export function getSubject({entity, entityId}: AuditEntry): RecordKey | null {
  return entity && entityId ? {entity, id: entityId} : null;
}

async function describeSubject(
  context: QueryContext,
  subject: RecordKey | null,
  changes: Change[],
): Promise<Pick<MutationSummary, 'subjectTitle' | 'amount'>> {
  const lookup = new RecordLookup(context, changes);
  const fields = (subject && (await lookup.findFields(subject))) ?? {};
  const amount =
    subject?.entity === 'ledgerEntry' && (fields.cashAmount || fields.amount);
  return {
    subjectTitle: await lookup.getTitle(fields),
    amount: typeof amount === 'number' ? Math.abs(amount) : null,
  };
}

export async function summarizeOutboxEntry(
  context: QueryContext,
  {id, action, timestamp, state, changes, error}: OutboxEntry,
): Promise<MutationSummary> {
  return {
    ...(await describeAuthor(context, {
      ...context.session,
      action,
      occurredAt: timestamp,
    })),
    id,
    source: 'outbox',
    ...(await describeSubject(context, changes[0], changes)),
    status: STATUS_BY_STATE[state],
    error,
  };
}

export async function summarizeAuditEntry(
  context: QueryContext,
  entry: AuditEntry,
): Promise<MutationSummary> {
  const {id, error, rejectedChanges} = entry;
  const isResubmitted =
    error && (await isMutationKnown(context, getResubmissionId(id)));
  const rejectedStatus = isResubmitted ? 'resubmitted' : 'rejected';
  return {
    ...(await describeAuthor(context, entry)),
    id,
    source: 'log',
    ...(await describeSubject(
      context,
      getSubject(entry),
      rejectedChanges ?? [],
    )),
    status: error ? rejectedStatus : 'accepted',
    error,
  };
}
