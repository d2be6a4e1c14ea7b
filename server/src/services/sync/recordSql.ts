// Set-based SQL for any entity. Identifiers come from the entity registry, never from a request.
import {snakeCase} from 'change-case';
import type {Knex} from 'knex';

export interface RecordSelection {
  /** The key of the rows in the result. */
  key: string;
  table: string;
  fields: string[];
  condition: string;
  bindings: Knex.RawBinding[];
}

/** Runs all `selections` in one statement, and returns the JSON text of `{[key]: rows}` without the empty keys. */
export async function selectRecordsAsJson(
  database: Knex,
  selections: RecordSelection[],
): Promise<string> {
  if (selections.length === 0) {
    return '{}';
  }
  const subqueries = selections.map(({key, table, fields, condition}) => {
    const columns = fields
      .map(field => `"${snakeCase(field)}" as "${field}"`)
      .join(', ');
    return `(select json_agg(record)::text from (select ${columns} from "${snakeCase(table)}" where ${condition}) record) as "${key}"`;
  });
  const {rows} = await database.raw<{rows: [Record<string, string | null>]}>(
    `select ${subqueries.join(', ')}`,
    selections.flatMap(selection => selection.bindings),
  );
  const members = Object.entries(rows[0]).flatMap(([key, json]) =>
    json === null ? [] : `"${key}":${json}`,
  );
  return `{${members.join(',')}}`;
}

export interface RecordWrite {
  table: string;
  fields: string[];
  records: object[];
  /** Whether the rows exist already. */
  isUpdate: boolean;
}

function serializeRows(shopId: string, {fields, records}: RecordWrite): string {
  const columns = fields.map(field => [field, snakeCase(field)] as const);
  return JSON.stringify(
    records.map(record => {
      const row: Record<string, unknown> = {shop_id: shopId};
      for (const [field, column] of columns) {
        row[column] = Reflect.get(record, field) ?? undefined;
      }
      return row;
    }),
  );
}

function buildWriteStatement({table, fields, isUpdate}: RecordWrite): string {
  const tableName = `"${snakeCase(table)}"`;
  const insert = `insert into ${tableName} select * from json_populate_recordset(null::${tableName}, ?)`;
  if (!isUpdate) {
    return insert;
  }
  const assignments = fields.map(
    field => `"${snakeCase(field)}" = excluded."${snakeCase(field)}"`,
  );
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
      ...writes.map(write => serializeRows(shopId, write)),
      lastSequence,
      shopId,
    ],
  );
}
