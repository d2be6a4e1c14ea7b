import {getTableColumns, getTableName} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import {createDeferredIndexes} from '../deferredIndexes';
import {defineLocalValue} from '../localState';
import {staleKeyTable} from '../schema/caches';
import type {Transaction} from '../transaction';
import {analysisCaches} from './analysis.cache';
import {balanceCache} from './balance.cache';
import {cashCache} from './cash.cache';
import {costCaches} from './cost.cache';
import type {CacheDefinition} from './definition';
import {onOrderCache} from './onOrder.cache';
import {searchCaches} from './search.cache';
import {stockCache} from './stock.cache';

export const CACHES: CacheDefinition[] = [
  stockCache,
  balanceCache,
  onOrderCache,
  cashCache,
  ...searchCaches,
  ...costCaches,
  ...analysisCaches,
];

/** Bounds the memory and the task length of a rebuild. */
const KEYS_PER_REFRESH = 50;

const installedFingerprint = defineLocalValue('cacheFingerprint', '');

const keySources = CACHES.flatMap(cache =>
  cache.keyColumns.map(column => ({
    cacheName: cache.name,
    revision: cache.revision,
    table: getTableName(column.table),
    column: toSnakeCase(column.name),
    // A lock writes only `version`, which no cache reads.
    dataColumns: Object.keys(getTableColumns(column.table))
      .filter(field => field !== 'version')
      .map(field => `"${toSnakeCase(field)}"`)
      .join(),
  })),
);

function buildTriggerStatements({
  cacheName,
  table,
  column,
  dataColumns,
}: (typeof keySources)[number]): string[] {
  const markStale = (row: string): string =>
    `insert into stale_key select '${cacheName}', ${row}.${column} where ${row}.${column} is not null on conflict do nothing;`;
  return Object.entries({
    insert: ['new'],
    update: ['old', 'new'],
    delete: ['old'],
  }).map(
    ([event, rows]) =>
      `create trigger cache_${cacheName}_${table}_${column}_${event} after ${event === 'update' ? `update of ${dataColumns}` : event} on ${table} begin ${rows.map(markStale).join(' ')} end`,
  );
}

/** Removes and returns some stale keys of the first of `CACHES` that has any. */
async function takeStaleKeys({
  connection,
}: Transaction): Promise<{cache: CacheDefinition; keys: string[]} | undefined> {
  const rows = await connection.execute(
    `delete from stale_key where rowid in (
       select rowid from stale_key
       where cache_name = (
         select (select cache_name from stale_key where cache_name = caches.value) as stale_name
         from json_each(?) caches where stale_name is not null order by caches.key)
       order by key limit ${KEYS_PER_REFRESH})
     returning cache_name, key`,
    [JSON.stringify(CACHES.map(cache => cache.name))],
  );
  const cache = CACHES.find(({name}) => name === rows[0]?.[0]);
  return cache && {cache, keys: rows.map(([, key]) => String(key))};
}

/** Recomputes the stale keys, including those that a recomputation marks in turn. */
export async function refreshCaches(transaction: Transaction): Promise<void> {
  await createDeferredIndexes(transaction.connection);
  let stale = await takeStaleKeys(transaction);
  while (stale) {
    await stale.cache.refresh(transaction, stale.keys);
    stale = await takeStaleKeys(transaction);
  }
}

/** SQLite empties a table without triggers at once, instead of row by row. `rebuildCaches` must follow in `transaction`. */
export async function dropCacheTriggers({
  connection,
}: Transaction): Promise<void> {
  for (const [name] of await connection.execute(
    "select name from sqlite_schema where type = 'trigger' and name glob 'cache_*'",
  )) {
    await connection.execute(`drop trigger ${name}`);
  }
}

/** Recreates the triggers, and recomputes every key. */
export async function rebuildCaches(transaction: Transaction): Promise<void> {
  await dropCacheTriggers(transaction);
  for (const table of [
    ...CACHES.flatMap(cache => cache.tables),
    staleKeyTable,
  ]) {
    await transaction.db.delete(table);
  }
  for (const statement of keySources.flatMap(buildTriggerStatements)) {
    await transaction.connection.execute(statement);
  }
  for (const {cacheName, table, column} of keySources) {
    await transaction.connection.execute(
      `insert or ignore into stale_key select '${cacheName}', ${column} from ${table} where ${column} is not null`,
    );
  }
  await refreshCaches(transaction);
}

/** Rebuilds the caches when the schema or a cache definition has changed. */
export async function installCaches(
  transaction: Transaction,
  schemaVersion: number,
): Promise<void> {
  const fingerprint = JSON.stringify({schemaVersion, keySources});
  if ((await installedFingerprint.read(transaction)) === fingerprint) {
    return;
  }
  await rebuildCaches(transaction);
  await installedFingerprint.write(transaction, fingerprint);
}
