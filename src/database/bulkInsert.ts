import {getTableColumns, getTableName} from 'drizzle-orm';
import {toSnakeCase} from 'drizzle-orm/casing';
import type {SQLiteTable} from 'drizzle-orm/sqlite-core';
import type {SqlValue} from '../platform/sqlite';
import {splitIntoChunks} from '../utils/collections';
import type {Transaction} from './transaction';

const ROWS_PER_STATEMENT = 200;

/**
 * Inserts any number of `rows`, without the query builder's cost per value. An absent field takes its column's default,
 * and a field without a column is ignored.
 */
export async function insertRows(
  {connection}: Transaction,
  table: SQLiteTable,
  rows: readonly object[],
  onConflict: 'abort' | 'ignore' | 'replace' = 'abort',
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([field]) => `"${toSnakeCase(field)}"`);
  const rowPlaceholders = `(${columns.map(() => '?').join(',')})`;
  const conflictClause = {
    abort: '',
    ignore: 'on conflict do nothing',
    replace: `on conflict do update set ${columnNames.map(name => `${name} = excluded.${name}`).join(',')}`,
  }[onConflict];

  for (const chunk of splitIntoChunks(rows, ROWS_PER_STATEMENT)) {
    const parameters: SqlValue[] = [];
    for (const row of chunk) {
      for (const [field, column] of columns) {
        const value: unknown =
          Reflect.get(row, field) ?? column.default ?? null;
        parameters.push(
          value === null ? null : (column.mapToDriverValue(value) as SqlValue),
        );
      }
    }
    const values = chunk.map(() => rowPlaceholders).join(',');
    await connection.execute(
      `insert into "${getTableName(table)}" (${columnNames.join(',')}) values ${values} ${conflictClause}`,
      parameters,
    );
  }
}
