import {and, eq, inArray} from 'drizzle-orm';
import type {Change} from '../../../models';
import {sumOrZero} from '../../database/expressions';
import {ledgerEntryTable} from '../../database/schema/ledger';
import {
  type AuditEntry,
  type OutboxEntry,
  UNACCEPTED_STATES,
  outboxTable,
} from '../../database/schema/local';
import type {Money} from '../../domain/numbers';
import type {QueryContext} from '../context';
import {listAcceptableEntries} from './acceptRejected.service';
import {
  type Difference,
  type RecordDescription,
  describeRecords,
} from './describeRecords';
import {
  findOutboxEntry,
  getAuditEntry,
  listAuthorRejections,
} from './mutationEntries';
import {
  type MutationAuthor,
  type MutationSummary,
  describeAuthor,
  getSubject,
  summarizeMutations,
} from './mutationSummary';
import {type RecordLink, findRecordLink} from './recordLink';
import {type RecordKey, RecordLookup} from './recordLookup';
import {type Remedy, planRetry} from './rejectedChanges.service';

export interface MutationDetails extends MutationSummary {
  records: RecordDescription[];
  omittedCount: number;
  link: RecordLink | null;
  /** The other phone's mutation, after a conflict. */
  winner: MutationAuthor | null;
  /** The money that was received or paid for the rejected document, and stays in the books. */
  standingPayment: Money;
  /** Only for a rejected entry of this phone's outbox. */
  remedy: Remedy | null;
  /** How many of the author's mutations the owner can accept. 0 when this is not one of them. */
  acceptableCount: number;
}

/** Compares unapplied `changes` with the stored records. */
async function compareWithStored(
  lookup: RecordLookup,
  changes: Change[],
): Promise<Difference[]> {
  await lookup.preloadTitles(changes);
  const differences: Difference[] = [];
  for (const change of changes) {
    const before = (await lookup.findStored(change)) ?? null;
    differences.push({
      ...change,
      before,
      after: change.fields,
      isCreation: !before,
    });
  }
  return differences;
}

/** The log references a new document instead of copying it. Only its state can have changed since. */
async function listLoggedDifferences(
  lookup: RecordLookup,
  entry: AuditEntry,
): Promise<Difference[]> {
  const subject = getSubject(entry);
  const differences = (entry.differences ?? []).map(difference => ({
    ...difference,
    isCreation: !difference.before,
  }));
  const isReferenced =
    subject &&
    !differences.some(
      ({entity, id}) => entity === subject.entity && id === subject.id,
    );
  const record = isReferenced && (await lookup.findStored(subject));
  if (!record || !('createdBy' in record)) {
    return differences;
  }
  const after = {...record, state: null, voidDate: null, voidReason: null};
  return [{...subject, before: null, after, isCreation: true}, ...differences];
}

async function sumStandingPayments(
  {db}: QueryContext,
  billId: string,
): Promise<Money> {
  const [{amount}] = await db
    .select({amount: sumOrZero(ledgerEntryTable.amount)})
    .from(ledgerEntryTable)
    .where(
      and(
        eq(ledgerEntryTable.billId, billId),
        inArray(ledgerEntryTable.kind, ['receipt', 'payment']),
      ),
    );
  return Math.abs(amount);
}

async function buildDetails(
  context: QueryContext,
  lookup: RecordLookup,
  summary: MutationSummary,
  differences: Difference[],
  subject: RecordKey | null,
): Promise<MutationDetails> {
  const winner = summary.error?.details?.winner as AuditEntry | undefined;
  const isUnposted =
    summary.status === 'rejected' && differences[0]?.isCreation;
  return {
    ...summary,
    ...(await describeRecords(lookup, differences)),
    link: subject && (await findRecordLink(lookup, subject, differences)),
    winner: winner ? await describeAuthor(lookup, winner) : null,
    standingPayment: isUnposted
      ? await sumStandingPayments(context, differences[0].id)
      : 0,
    remedy: null,
    acceptableCount: 0,
  };
}

async function getOutboxDetails(
  context: QueryContext,
  entry: OutboxEntry,
): Promise<MutationDetails> {
  const {state, changes, creationIndexes} = entry;
  const siblings = await context.db
    .select({changes: outboxTable.changes})
    .from(outboxTable)
    .where(inArray(outboxTable.state, UNACCEPTED_STATES));
  const lookup = new RecordLookup(
    context,
    [...siblings, entry].flatMap(sibling => sibling.changes),
  );
  const differences =
    state === 'pending' || state === 'acknowledged'
      ? changes.map((change, index) => ({
          ...change,
          before: null,
          after: change.fields,
          isCreation: creationIndexes.includes(index),
        }))
      : await compareWithStored(lookup, changes);
  const [summary] = await summarizeMutations(context, [entry]);
  return {
    ...(await buildDetails(context, lookup, summary, differences, changes[0])),
    remedy:
      state === 'rejected' ? (await planRetry(context, entry)).remedy : null,
  };
}

async function getLogDetails(
  context: QueryContext,
  entry: AuditEntry,
): Promise<MutationDetails> {
  const {rejectedChanges} = entry;
  const siblings = rejectedChanges
    ? await listAuthorRejections(context, entry)
    : [];
  const lookup = new RecordLookup(
    context,
    [...siblings, entry].flatMap(sibling => sibling.rejectedChanges ?? []),
  );
  const [summary] = await summarizeMutations(context, [], [entry]);
  const differences = rejectedChanges
    ? await compareWithStored(lookup, rejectedChanges)
    : await listLoggedDifferences(lookup, entry);
  const acceptableEntries =
    summary.status === 'rejected'
      ? await listAcceptableEntries(context, entry)
      : [];
  return {
    ...(await buildDetails(
      context,
      lookup,
      summary,
      differences,
      getSubject(entry),
    )),
    acceptableCount: acceptableEntries.some(({id}) => id === entry.id)
      ? acceptableEntries.length
      : 0,
  };
}

/** Returns null for an entry that has left the outbox. */
export async function getMutationDetails(
  context: QueryContext,
  {id, source}: Pick<MutationSummary, 'id' | 'source'>,
): Promise<MutationDetails | null> {
  if (source === 'log') {
    return getLogDetails(context, await getAuditEntry(context, id));
  }
  const entry = await findOutboxEntry(context, id);
  return entry ? getOutboxDetails(context, entry) : null;
}
