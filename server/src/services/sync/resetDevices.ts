import type {Knex} from 'knex';

/** More sign-ins than a shop makes between two dumps. */
const SKIPPED_DEVICE_CODE_COUNT = 200;

/**
 * Prepares a database that was restored from a dump. The dump revives the devices that were revoked after it, and does
 * not know the device codes that were issued after it. Returns the number of devices that were signed out.
 */
export function resetDevices(database: Knex): Promise<number> {
  return database.transaction(async (transaction): Promise<number> => {
    await transaction('tenant').increment(
      'deviceCount',
      SKIPPED_DEVICE_CODE_COUNT,
    );
    return transaction('device')
      .where({revokedAt: null})
      .update({revokedAt: new Date()});
  });
}
