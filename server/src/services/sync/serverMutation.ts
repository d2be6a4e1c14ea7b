import type {Knex} from 'knex';
import {v7 as createId} from 'uuid';
import type {Change} from '../../schemas/sync.js';
import {type Author, createAcceptedLogEntry} from './logEntry.js';
import {checkReferences, listRequiredRecords} from './references.js';
import {ShopWriter} from './shopWriter.js';
import {StagedMutation} from './stagedMutation.js';

/** Appends changes that the server itself decided on. No role or consistency rule applies. */
export async function appendServerMutation(
  writer: ShopWriter,
  author: Author,
  action: string,
  changes: Change[],
): Promise<void> {
  await writer.loadRecords(listRequiredRecords(changes));
  const staged = new StagedMutation(writer, {
    id: createId(),
    action,
    timestamp: Date.now(),
    changes,
  });
  changes.forEach(change => staged.stageChange(change));
  checkReferences(staged);
  writer.appendMutation(createAcceptedLogEntry(author, staged), staged.changes);
}

/** Writes synced records from outside a push. Call `notifier.notifyChanges` after `transaction` commits. */
export async function commitServerMutation(
  transaction: Knex.Transaction,
  author: Author & {shopId: string},
  action: string,
  changes: Change[],
): Promise<void> {
  const writer = await ShopWriter.lockShop(transaction, author.shopId);
  await appendServerMutation(writer, author, action, changes);
  await writer.flush();
}
