import {and, eq, gt} from 'drizzle-orm';
import {entityTables} from '../database/entities';
import {isAnyOf} from '../database/expressions';
import {listCreations, queueResubmission} from '../database/outbox';
import {outboxTable} from '../database/schema/local';
import type {Transaction} from '../database/transaction';
import {groupBy} from '../utils/collections';
import {applyServerRecords} from './applyServerRecords';
import {type PushOutcome, type Rejection, acknowledgeResults} from './push';

/** At two UTF-16 units a character, this fits the server's limit for a name. */
const MAX_NAME_CHARACTERS = 100;

async function undoRejections(
  {db}: Transaction,
  rejections: Rejection[],
): Promise<void> {
  for (const {entry, error} of rejections) {
    await db
      .update(outboxTable)
      .set({state: 'rejected', error})
      .where(eq(outboxTable.id, entry.id));
  }
  const creations = rejections.flatMap(({entry}) => listCreations(entry));
  for (const [entity, changes] of groupBy(creations, change => change.entity)) {
    const table = entityTables[entity];
    const ids = changes.map(change => change.id);
    await db.delete(table).where(isAnyOf(table.id, ids));
  }
}

/** Money that changed hands outlives its rejected party: it is queued again, with a party that has only the name. */
async function resubmitOrphanedPayments(
  transaction: Transaction,
  rejections: Rejection[],
): Promise<void> {
  const creations = rejections.flatMap(({entry}) => listCreations(entry));
  for (const {entry, error} of rejections) {
    const {kind, partyId} = entry.changes[0].fields;
    const party =
      error.code === 'missingReference' &&
      (kind === 'receipt' || kind === 'payment') &&
      creations.find(({id}) => id === partyId && id === error.details?.id);
    if (party) {
      const name = [...String(party.fields.name).trim()]
        .slice(0, MAX_NAME_CHARACTERS)
        .join('');
      await queueResubmission(transaction, {
        ...entry,
        changes: [...entry.changes, {...party, fields: {name}}],
      });
    }
  }
}

/**
 * Undoes the rejected mutations together, so that no row references a deleted one: their new records are deleted, and the
 * server's rows replace those that they updated. Does nothing and returns false when a mutation was committed after the
 * push, because it may depend on them.
 */
export async function settlePush(
  transaction: Transaction,
  {responses, rejections, lastSequence}: PushOutcome,
): Promise<boolean> {
  const isLaterEntry = and(
    eq(outboxTable.state, 'pending'),
    gt(outboxTable.sequence, lastSequence),
  );
  if (
    rejections.length > 0 &&
    (await transaction.db.$count(outboxTable, isLaterEntry)) > 0
  ) {
    return false;
  }
  for (const response of responses) {
    await acknowledgeResults(transaction, response);
  }
  await undoRejections(transaction, rejections);
  for (const {records} of responses) {
    await applyServerRecords(transaction, records);
  }
  await resubmitOrphanedPayments(transaction, rejections);
  return true;
}
