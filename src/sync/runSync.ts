import {describeError} from '../domain/errors';
import {
  clearRecords,
  isDeviceCodeStale,
  rewindAfterUpgrade,
  startReplay,
} from './fullPull';
import {uploadPendingMedia} from './media';
import {pullChanges} from './pull';
import {pushOutbox} from './push';
import type {SyncContext} from './syncContext';
import {countUnsentEntries, pullState} from './syncState';

async function exchangeChanges(context: SyncContext): Promise<void> {
  for (let isDone = false; !isDone;) {
    isDone =
      (await pullChanges(context, await pushOutbox(context))) &&
      (await context.workspace.database.read(countUnsentEntries)) === 0;
  }
}

/** Takes new tokens when the role or the device code in the current ones is outdated. */
async function renewSession({
  workspace: {database, session},
  client,
}: SyncContext): Promise<void> {
  const needsDeviceCode = await database.read(isDeviceCodeStale.read);
  if (needsDeviceCode) {
    await client.requestJson('post', '/sync/device-code');
    await database.write(transaction =>
      isDeviceCodeStale.write(transaction, false),
    );
  }
  const {role} = await database.read(pullState.read);
  if (needsDeviceCode || role !== session.role) {
    await client.refreshTokens();
  }
}

/** Pushes and pulls until the phone and the server agree. The client's session can differ afterwards. */
export async function runSync(context: SyncContext): Promise<void> {
  await rewindAfterUpgrade(context);
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (describeError(error).code !== 'cursorMismatch') {
      throw error;
    }
    await startReplay(context);
    await exchangeChanges(context);
  }
  await renewSession(context);
  await uploadPendingMedia(context);
}

/** Replaces the phone's records by the server's. Nothing is deleted unless the outbox could be sent first. */
export async function runRestore(context: SyncContext): Promise<void> {
  await runSync(context);
  await context.workspace.database.write(transaction =>
    clearRecords(transaction, context),
  );
  await runSync(context);
}
