// Set-based SQL for any entity. Identifiers come from the entity registry, never from a request.
import type {Knex} from 'knex';
import {toSnakeCase} from '../../database/identifiers.js';
import type {Fields} from '../../schemas/entities/defineEntity.js';

export interface RecordSelection {
  /** The key of the rows in the result. */
  key: string;
  sql: string;
  bindings: Knex.RawBinding[];
}

export function buildSelectStatement(
  table: string,
  fields: string[],
  condition: string,
): string {
  const columns = fields.map(field => `"${toSnakeCase(field)}" as "${field}"`);
  return `select ${columns.join(', ')} from "${toSnakeCase(table)}" where ${condition}`;
}

/**
 * Runs all `selections` in one statement, and returns the JSON text of `{[key]: rows}` without the empty keys.
 * With `statementName`, each connection prepares the statement once, so the name must always go with the same SQL.
 */
export async function selectRecordsAsJson(
  database: Knex,
  selections: RecordSelection[],
  statementName?: string,
): Promise<string> {
  if (selections.length === 0) {
    return '{}';
  }
  const subqueries = selections.map(
    ({key, sql}) =>
      `(select json_agg(record)::text from (${sql}) record) as "${key}"`,
  );
  const {rows} = await database
    .raw<{rows: [Record<string, string | null>]}>(
      `select ${subqueries.join(', ')}`,
      selections.flatMap(selection => selection.bindings),
    )
    .options({name: statementName});
  const members = Object.entries(rows[0]).flatMap(([key, json]) =>
    json === null ? [] : `"${key}":${json}`,
  );
  return `{${members.join(',')}}`;
}

/**
 * Returns the found rows by table. The lateral subquery forces one primary-key lookup per id. With `id = any(?)`,
 * PostgreSQL scans every row of a shop that its statistics do not know yet.
 */
export async function selectRecordsById<Row>(
  database: Knex,
  shopId: string,
  lookups: {table: string; fields: string[]; ids: string[]}[],
): Promise<Partial<Record<string, Row[]>>> {
  const selections = lookups.map(({table, fields, ids}) => {
    const lookup = buildSelectStatement(
      table,
      fields,
      'shop_id = ? and id = lookup_id',
    );
    return {
      key: table,
      sql: `select found.* from unnest(?::uuid[]) lookup_id, lateral (${lookup} limit 1) found`,
      bindings: [ids, shopId],
    };
  });
  return JSON.parse(await selectRecordsAsJson(database, selections));
}

export interface RecordWrite {
  table: string;
  fields: string[];
  records: Fields[];
  /** Whether the rows exist already. */
  isUpdate: boolean;
}

/** Omits null fields, because `json_populate_recordset` reads an absent key as null. */
function serializeRows({fields, records}: RecordWrite): string {
  const columns = fields.map(field => ({field, column: toSnakeCase(field)}));
  return JSON.stringify(
    records.map(record => {
      const row: Fields = {};
      for (const {field, column} of columns) {
        if (record[field] !== null) {
          row[column] = record[field];
        }
      }
      return row;
    }),
  );
}

function buildWriteStatement({table, fields, isUpdate}: RecordWrite): string {
  const tableName = `"${toSnakeCase(table)}"`;
  const columns = fields.map(field => `"${toSnakeCase(field)}"`);
  const columnList = columns.join(', ');
  const insert = `insert into ${tableName} (shop_id, ${columnList})
    select ?, ${columnList} from json_populate_recordset(null::${tableName}, ?)`;
  if (!isUpdate) {
    return insert;
  }
  const assignments = columns.map(column => `${column} = excluded.${column}`);
  return `${insert} on conflict (shop_id, id) do update set ${assignments.join(', ')}`;
}

/** Runs all `writes` and stores the shop's `lastSequence`, in one statement. */
export async function writeRecords(
  database: Knex,
  shopId: string,
  lastSequence: number,
  writes: RecordWrite[],
): Promise<void> {
  const statements = writes.map(
    (write, index) => `write_${index} as (${buildWriteStatement(write)})`,
  );
  await database.raw(
    `with ${statements.join(', ')} update tenant set last_sequence = ? where shop_id = ?`,
    [
      ...writes.flatMap(write => [shopId, serializeRows(write)]),
      lastSequence,
      shopId,
    ],
  );
}
