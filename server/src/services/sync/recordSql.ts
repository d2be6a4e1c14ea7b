// Set-based SQL for any entity. Identifiers come from the entity registry, never from a request.
import type {Knex} from 'knex';
import {toSnakeCase} from '../../database/identifiers.js';
import {runPreparedQuery} from '../../database/preparedQuery.js';
import type {Fields} from '../../schemas/entities/defineEntity.js';

/** A plan that was made while a table was small scans it once per id, until PostgreSQL next analyses the table. */
const MAX_IDS_WITH_REUSED_PLAN = 50;

export function buildSelectStatement(
  table: string,
  fields: string[],
  condition: string,
): string {
  const columns = fields.map(field => `"${toSnakeCase(field)}" as "${field}"`);
  return `select ${columns.join(', ')} from "${toSnakeCase(table)}" where ${condition}`;
}

/**
 * Returns the found rows by table, in one statement. The lateral subquery forces one primary-key lookup per id: with
 * `id = any(?)`, PostgreSQL scans every row of a shop that has no statistics yet. The subquery around the array hides
 * its length from the planner, which would otherwise plan each call again.
 */
export async function selectRecordsById<Row>(
  database: Knex,
  shopId: string,
  lookups: {table: string; fields: string[]; ids: string[]}[],
): Promise<Partial<Record<string, Row[]>>> {
  if (lookups.length === 0) {
    return {};
  }
  const subqueries = lookups.map(({table, fields}) => {
    const lookup = buildSelectStatement(
      table,
      fields,
      'shop_id = ? and id = lookup_id',
    );
    return `(select coalesce(json_agg(record), '[]')
      from unnest((select ?::uuid[])) lookup_id, lateral (${lookup} limit 1) record) as "${table}"`;
  });
  const idCount = lookups.reduce((count, {ids}) => count + ids.length, 0);
  const [rowsByTable = {}] = await runPreparedQuery<Record<string, Row[]>>(
    database,
    `select ${subqueries.join(', ')}`,
    lookups.flatMap(({ids}) => [ids, shopId]),
    {reusesPlan: idCount <= MAX_IDS_WITH_REUSED_PLAN},
  );
  return rowsByTable;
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
  await runPreparedQuery(
    database,
    `with ${statements.join(', ')} update tenant set last_sequence = ? where shop_id = ?`,
    [
      ...writes.flatMap(write => [shopId, serializeRows(write)]),
      lastSequence,
      shopId,
    ],
  );
}
