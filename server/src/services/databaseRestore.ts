import type {Knex} from 'knex';

const DEVICE_INDEX_EPOCH_MS = Date.UTC(2025, 0, 1);
const MINUTE_MS = 60_000;
const MIN_SKIPPED_CODE_COUNT = 100;

export interface RestoreSummary {
  deviceCount: number;
  shopCount: number;
}

/**
 * Signs everyone out, and moves each shop past the device codes that were issued after the dump. Those are in document
 * numbers but no longer in the database, so the new range comes from `now`: it advances by one code a minute, faster
 * than a shop signs devices in, and so also differs when one dump is restored twice.
 */
export function finishDatabaseRestore(
  database: Knex,
  now: Date,
): Promise<RestoreSummary> {
  const firstDeviceIndex = Math.floor(
    (now.getTime() - DEVICE_INDEX_EPOCH_MS) / MINUTE_MS,
  );
  return database.transaction(async transaction => {
    const shopCount = await transaction('tenant').update({
      deviceCount: transaction.raw('greatest(device_count + ?, ?)', [
        MIN_SKIPPED_CODE_COUNT,
        firstDeviceIndex,
      ]),
    });
    const deviceCount = await transaction('device')
      .where({revokedAt: null})
      .update({revokedAt: now});
    // The dump can hold single-use secrets that were used after it.
    for (const table of ['refreshToken', 'invite', 'resetCode']) {
      await transaction(table).delete();
    }
    return {deviceCount, shopCount};
  });
}
