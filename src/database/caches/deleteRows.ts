import {getTableName} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {SQLiteColumn} from 'drizzle-orm/sqlite-core';
import type {Transaction} from '../transaction';

/** Deletes the rows of the table of `column` in which it holds one of `keys`. */
export async function deleteRows(
  {connection}: Transaction,
  column: SQLiteColumn,
  keys: string[],
): Promise<void> {
  if (keys.length > 0) {
    await connection.execute(
      `delete from ${getTableName(column.table)} where ${toSnakeCase(column.name)} in (select value from json_each(?))`,
      [JSON.stringify(keys)],
    );
  }
}
