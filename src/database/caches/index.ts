import {eq, getTableName} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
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

const installedFingerprint = defineLocalValue('cacheFingerprint', '');

const keySources = CACHES.flatMap(cache =>
  cache.keyColumns.map(column => ({
    cacheName: cache.name,
    revision: cache.revision,
    table: getTableName(column.table),
    column: toSnakeCase(column.name),
  })),
);

function buildTriggerStatements({
  cacheName,
  table,
  column,
}: (typeof keySources)[number]): string[] {
  const markStale = (row: string): string =>
    `insert into stale_key select '${cacheName}', ${row}.${column} where ${row}.${column} is not null on conflict do nothing;`;
  return Object.entries({
    insert: ['new'],
    update: ['old', 'new'],
    delete: ['old'],
  }).map(
    ([event, rows]) =>
      `create trigger cache_${cacheName}_${table}_${column}_${event} after ${event} on ${table} begin ${rows.map(markStale).join(' ')} end`,
  );
}

async function findNextStaleCache({
  db,
}: Transaction): Promise<CacheDefinition | undefined> {
  const staleCaches = await db
    .selectDistinct({name: staleKeyTable.cacheName})
    .from(staleKeyTable);
  return CACHES.find(cache =>
    staleCaches.some(({name}) => name === cache.name),
  );
}

/** Recomputes the stale keys, including those that a recomputation marks in turn. */
export async function refreshCaches(transaction: Transaction): Promise<void> {
  for (
    let cache = await findNextStaleCache(transaction);
    cache;
    cache = await findNextStaleCache(transaction)
  ) {
    const staleRows = await transaction.db
      .delete(staleKeyTable)
      .where(eq(staleKeyTable.cacheName, cache.name))
      .returning({key: staleKeyTable.key});
    await cache.refresh(
      transaction,
      staleRows.map(row => row.key),
    );
  }
}

export async function rebuildCaches(transaction: Transaction): Promise<void> {
  for (const table of [
    ...CACHES.flatMap(cache => cache.tables),
    staleKeyTable,
  ]) {
    await transaction.db.delete(table);
  }
  for (const {cacheName, table, column} of keySources) {
    await transaction.connection.execute(
      `insert or ignore into stale_key select '${cacheName}', ${column} from ${table} where ${column} is not null`,
    );
  }
  await refreshCaches(transaction);
}

/** Recreates the triggers and rebuilds the caches when the schema or a cache definition has changed. */
export async function installCaches(
  transaction: Transaction,
  schemaVersion: number,
): Promise<void> {
  const fingerprint = JSON.stringify({schemaVersion, keySources});
  if ((await installedFingerprint.read(transaction)) === fingerprint) {
    return;
  }
  const {connection} = transaction;
  for (const [name] of await connection.execute(
    "select name from sqlite_schema where type = 'trigger' and name glob 'cache_*'",
  )) {
    await connection.execute(`drop trigger ${name}`);
  }
  for (const statement of keySources.flatMap(buildTriggerStatements)) {
    await connection.execute(statement);
  }
  await rebuildCaches(transaction);
  await installedFingerprint.write(transaction, fingerprint);
}
