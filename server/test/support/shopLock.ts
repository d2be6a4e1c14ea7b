import {ShopWriter} from '../../src/services/sync/shopWriter.js';
import {waitUntil} from './waitUntil.js';

async function hasBlockedQuery(database) {
  const {rowCount} = await database.raw(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount > 0;
}

/** Runs `operation` in a transaction that holds the shop's lock while a request waits for it. Returns the response. */
export async function runWhileRequestWaits(
  database,
  shopId,
  sendRequest,
  operation,
) {
  let response;
  await database.transaction(async transaction => {
    await ShopWriter.lockShop(transaction, shopId);
    response = Promise.resolve(sendRequest());
    await waitUntil(() => hasBlockedQuery(database));
    await operation(transaction);
  });
  return response;
}
