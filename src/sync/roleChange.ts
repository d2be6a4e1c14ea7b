import {eq, sql} from 'drizzle-orm';
import type {Change} from '../../models';
import type {EntityName} from '../database/entities';
import {localStateTable, outboxTable} from '../database/schema/local';
import type {Transaction} from '../database/transaction';
import type {Role} from '../domain/enums';
import {hasPermission} from '../domain/permissions';
import {clearRecords} from './fullPull';
import {getMediaDirectory, uploadPendingMedia} from './media';
import type {PushOutcome} from './push';
import {settlePush} from './settlePush';
import type {SyncContext} from './syncContext';
import {countUnsentEntries, updatePullState} from './syncState';

const COST_FREE_ENTITIES: EntityName[] = [
  'shop',
  'product',
  'customer',
  'batch',
  'roll',
  'stockMove',
  'salesDraft',
  'salesOrder',
  'salesLine',
  'adjustment',
  'stocktake',
  'stocktakeLine',
  'reminder',
];

function isCostFree({entity, fields}: Change): boolean {
  return (
    (fields.cost ?? null) === null &&
    (COST_FREE_ENTITIES.includes(entity) ||
      fields.partyType === 'customer' ||
      fields.kind === 'sales')
  );
}

/** A rejected entry that may hold a cost keeps only its subject's name. The server has its content, for the owner. */
async function redactOutbox({db}: Transaction): Promise<void> {
  for (const {id, state, changes} of await db.select().from(outboxTable)) {
    if (changes.every(isCostFree)) {
      continue;
    }
    if (state === 'acknowledged') {
      await db.delete(outboxTable).where(eq(outboxTable.id, id));
    } else if (state === 'rejected') {
      const {name, documentNumber} = changes[0].fields;
      await db
        .update(outboxTable)
        .set({
          changes: [{...changes[0], fields: {name, documentNumber}}],
          creationIndexes: [],
          error: {code: 'forbidden', message: '', details: {isRedacted: true}},
        })
        .where(eq(outboxTable.id, id));
    }
  }
}

/** Keeps what identifies the device and numbers its documents. Any other value may be derived from the records. */
async function clearLocalValues({db}: Transaction): Promise<void> {
  const {key} = localStateTable;
  await db
    .delete(localStateTable)
    .where(
      sql`${key} not in ('deviceId', 'clock', 'pull', 'pulledFields', 'isDeviceCodeStale', 'cacheFingerprint') and ${key} not glob 'documentCount:*'`,
    );
}

/**
 * Rewrites the database file without the records of the former role. Unlike deleting the file, `vacuum` keeps the outbox
 * through a crash. The stored role changes last, so an interrupted call is repeated.
 */
export async function recreateDatabase(
  context: SyncContext,
  outcome: PushOutcome,
  role: Role,
): Promise<void> {
  const {database, session} = context.workspace;
  await uploadPendingMedia(context);
  const isCleared = await database.write(async transaction => {
    if (
      !(await settlePush(transaction, outcome)) ||
      (await countUnsentEntries(transaction)) > 0
    ) {
      return false;
    }
    await clearRecords(transaction, context);
    await clearLocalValues(transaction);
    if (!hasPermission(role, 'viewCost')) {
      await redactOutbox(transaction);
    }
    return true;
  });
  if (isCleared) {
    await database.rewriteFile();
    await context.files.deleteDirectory(getMediaDirectory(session));
    await database.write(transaction => updatePullState(transaction, {role}));
  }
}
