// Building an index once is much faster than updating it with every page of a restore. The table `deferred_index` holds
// the dropped indexes' definitions, and exists only while they are dropped.
import {getTableName} from 'drizzle-orm';
import type {SqliteConnection} from '../platform/sqlite';
import {entityTables} from './entities';

async function hasDeferredIndexes(
  connection: SqliteConnection,
): Promise<boolean> {
  return (
    (await connection.execute('pragma table_info(deferred_index)')).length > 0
  );
}

/** Drops the synced tables' indexes, except the unique ones, until `createDeferredIndexes`. */
export async function deferIndexes(
  connection: SqliteConnection,
): Promise<void> {
  if (await hasDeferredIndexes(connection)) {
    return;
  }
  await connection.execute(
    `create table deferred_index as select name, sql from sqlite_schema
     where sql glob 'CREATE INDEX *' and tbl_name in (select value from json_each(?))`,
    [JSON.stringify(Object.values(entityTables).map(getTableName))],
  );
  for (const [name] of await connection.execute(
    'select name from deferred_index',
  )) {
    await connection.execute(`drop index ${name}`);
  }
}

export async function createDeferredIndexes(
  connection: SqliteConnection,
): Promise<void> {
  if (!(await hasDeferredIndexes(connection))) {
    return;
  }
  // Their order of creation decides the planner's ties.
  for (const [statement] of await connection.execute(
    'select sql from deferred_index order by rowid',
  )) {
    await connection.execute(String(statement));
  }
  await connection.execute('drop table deferred_index');
}
