// The events after which the phone pulls the whole shop again.
import {getTableColumns, ne} from 'drizzle-orm';
import {dropCacheTriggers, rebuildCaches} from '../database/caches';
import {entityTables} from '../database/entities';
import {defineLocalValue} from '../database/localState';
import {auditEntryTable, outboxTable} from '../database/schema/local';
import type {Transaction} from '../database/transaction';
import {requeueUploadedMedia} from '../services/media/mediaQueue.service';
import type {SyncContext} from './syncContext';
import {pullState, updatePullState} from './syncState';

const SYNCED_FIELDS = Object.entries(entityTables)
  .map(([entity, table]) => `${entity}(${Object.keys(getTableColumns(table))})`)
  .join();

/** The entities and fields that the app knew when it last pulled. It ignored all others. */
export const pulledFields = defineLocalValue('pulledFields', '');
export const isDeviceCodeStale = defineLocalValue('isDeviceCodeStale', false);

/** Deletes every synced record, and keeps the outbox. The rows of unsent entries return with the pull after their push. */
export async function clearRecords(
  transaction: Transaction,
  {onProgress}: SyncContext,
): Promise<void> {
  onProgress?.({isRestored: false, pulledRatio: 0});
  await dropCacheTriggers(transaction);
  for (const table of [...Object.values(entityTables), auditEntryTable]) {
    await transaction.db.delete(table);
  }
  await rebuildCaches(transaction);
  const {cursor, checkpoint = cursor, role} = await pullState.read(transaction);
  await pullState.write(transaction, {checkpoint, role, isComplete: false});
}

/** After an upgrade that added fields, rewinds the cursor. The records stay, so the app is usable during the pull. */
export async function rewindAfterUpgrade({
  workspace: {database},
}: SyncContext): Promise<void> {
  if ((await database.read(pulledFields.read)) === SYNCED_FIELDS) {
    return;
  }
  await database.write(async transaction => {
    const {cursor, checkpoint = cursor} = await pullState.read(transaction);
    if (cursor) {
      await updatePullState(transaction, {
        cursor: undefined,
        checkpoint,
        isOverwriting: true,
      });
    }
    await pulledFields.write(transaction, SYNCED_FIELDS);
  });
}

/** Queues this phone's work again for a server that was restored from an older dump. */
export function startReplay(context: SyncContext): Promise<void> {
  return context.workspace.database.write(async transaction => {
    await transaction.db
      .update(outboxTable)
      .set({state: 'replaying', acknowledgedAt: null, creationIndexes: []})
      .where(ne(outboxTable.state, 'rejected'));
    await clearRecords(transaction, context);
    await updatePullState(transaction, {checkpoint: undefined});
    await isDeviceCodeStale.write(transaction, true);
    await requeueUploadedMedia(transaction);
  });
}
