// The owner accepts work that the server refused only because of its author's role or deactivation.
import type {Change} from '../../../models';
import {getResubmissionId, queueResubmission} from '../../database/outbox';
import type {AuditEntry} from '../../database/schema/local';
import {AppError} from '../../domain/errors';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {
  getAuditEntry,
  isMutationKnown,
  listAuthorRejections,
} from './mutationEntries';
import {RecordLookup} from './recordLookup';

export type AcceptableEntry = AuditEntry & {rejectedChanges: Change[]};

/** Lists, oldest first, what the owner can accept from the author of `entry`, with the mutations that failed for lack of it. */
export async function listAcceptableEntries(
  context: QueryContext,
  entry: AuditEntry,
): Promise<AcceptableEntry[]> {
  const acceptableEntries: AcceptableEntry[] = [];
  const refusedIds = new Set<unknown>();
  for (const rejection of await listAuthorRejections(context, entry)) {
    const {id, error, rejectedChanges} = rejection;
    const isRefused =
      error?.code === 'forbidden' ||
      error?.code === 'memberInactive' ||
      (error?.code === 'missingReference' && refusedIds.has(error.details?.id));
    if (isRefused && rejectedChanges) {
      rejectedChanges.forEach(change => refusedIds.add(change.id));
      if (!(await isMutationKnown(context, getResubmissionId(id)))) {
        acceptableEntries.push({...rejection, rejectedChanges});
      }
    }
  }
  return acceptableEntries;
}

/** Returns the last of `entries`, after the earlier ones that create a record or a version that it needs. */
async function listWithPrerequisites(
  context: QueryContext,
  entries: AcceptableEntry[],
): Promise<AcceptableEntry[]> {
  const lookup = new RecordLookup(context, []);
  const [lastEntry, ...earlierEntries] = [...entries].reverse();
  const selectedEntries = [lastEntry];
  let content = JSON.stringify(lastEntry.rejectedChanges);
  for (const entry of earlierEntries) {
    let isRequired = content.includes(entry.id);
    for (const change of entry.rejectedChanges) {
      isRequired ||=
        content.includes(change.id) && !(await lookup.findStored(change));
    }
    if (isRequired) {
      selectedEntries.unshift(entry);
      content += JSON.stringify(entry.rejectedChanges);
    }
  }
  return selectedEntries;
}

/** A lock that followed a rejected mutation now follows that mutation's resubmission. */
async function followResubmissions(
  context: QueryContext,
  changes: Change[],
): Promise<Change[]> {
  const mappedChanges: Change[] = [];
  for (const change of changes) {
    const expectedVersion =
      change.expectedVersion && getResubmissionId(change.expectedVersion);
    mappedChanges.push(
      expectedVersion && (await isMutationKnown(context, expectedVersion))
        ? {...change, expectedVersion}
        : change,
    );
  }
  return mappedChanges;
}

/** Sends the logged mutation `id`, or all of its author's, again as the owner's. The server's locks and rules apply. */
export async function acceptRejectedChange(
  context: CommandContext,
  {id, includesAll}: {id: string; includesAll?: boolean},
): Promise<void> {
  requirePermission(context, 'manageShop');
  const acceptableEntries = await listAcceptableEntries(
    context,
    await getAuditEntry(context, id),
  );
  const index = acceptableEntries.findIndex(entry => entry.id === id);
  if (index === -1) {
    throw new AppError('notResubmittable');
  }
  const entries = includesAll
    ? acceptableEntries
    : await listWithPrerequisites(
        context,
        acceptableEntries.slice(0, index + 1),
      );
  for (const entry of entries) {
    await queueResubmission(context, {
      id: entry.id,
      action: entry.action,
      timestamp: entry.occurredAt,
      changes: await followResubmissions(context, entry.rejectedChanges),
    });
  }
}
