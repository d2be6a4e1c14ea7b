import {defineLocalValue} from '../../database/localState';
import type {Transaction} from '../../database/transaction';

/** The media keys that this phone has yet to upload, oldest first. */
export const pendingMediaKeys = defineLocalValue<string[]>(
  'pendingMediaKeys',
  [],
);
const uploadedMediaKeys = defineLocalValue<string[]>('uploadedMediaKeys', []);

export async function queueMedia(
  transaction: Transaction,
  keys: string[],
): Promise<void> {
  await pendingMediaKeys.write(transaction, [
    ...(await pendingMediaKeys.read(transaction)),
    ...keys,
  ]);
}

export async function dequeueMedia(
  transaction: Transaction,
  key: string,
): Promise<void> {
  const pendingKeys = await pendingMediaKeys.read(transaction);
  await pendingMediaKeys.write(
    transaction,
    pendingKeys.filter(pendingKey => pendingKey !== key),
  );
  await uploadedMediaKeys.write(transaction, [
    ...(await uploadedMediaKeys.read(transaction)),
    key,
  ]);
}

/** Queues every file that this phone has uploaded, for a server that was restored from an older dump. */
export async function requeueUploadedMedia(
  transaction: Transaction,
): Promise<void> {
  await queueMedia(transaction, await uploadedMediaKeys.read(transaction));
  await uploadedMediaKeys.write(transaction, []);
}
