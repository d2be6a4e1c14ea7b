// A page is one statement, so its end, its records and the caller's role come from one snapshot.
import pg from 'pg';
import {toSnakeCase} from '../../database/identifiers.js';
import {ENTITY_NAMES, type EntityName} from '../../schemas/entities/index.js';
import type {Role} from '../../schemas/enums.js';
import {auditEntrySchema} from '../../schemas/sync.js';
import {
  type RowFilter,
  getPermission,
  listReadableFields,
} from '../permissions.js';
import {buildSelectStatement} from './recordSql.js';

/** A page ends with the mutation that reaches this many rows, counting one row for its log entry. */
const PAGE_ROW_COUNT = 4000;

/** The page's last mutation, and the JSON text of its records by entity. */
export type PageRow = {id: string; sequence: number; lastSequence: number} & {
  [Key in EntityName | 'auditEntry']?: string | null;
};

/** Has no row at the end of the log, or when the caller lost the role after the request was authenticated. */
const PAGE_END_SQL = `
  select shop_id, id, sequence, cast(:sinceSequence as bigint) as since_sequence
  from (
    select shop_id, id, sequence,
      sum(change_count + 1) over (order by sequence) - (change_count + 1) as preceding_row_count
    from mutation
    where shop_id = :shopId and sequence > :sinceSequence
      and sequence <= cast(:sinceSequence as bigint) + ${PAGE_ROW_COUNT / 2}
  ) candidate
  where preceding_row_count < ${PAGE_ROW_COUNT}
    and exists (select from member where shop_id = :shopId and id = :userId and role = :role and active)
  order by sequence desc limit 1`;

function buildRecordsSubquery(
  table: string,
  fields: string[],
  rowFilter: RowFilter = {},
): string {
  const conditions = [
    'shop_id = page.shop_id and sequence > page.since_sequence and sequence <= page.sequence',
    ...Object.entries(rowFilter).map(
      ([field, values = []]) =>
        `"${toSnakeCase(field)}" in (${values.map(pg.escapeLiteral).join(', ')})`,
    ),
  ];
  return `(select json_agg(record)::text from (${buildSelectStatement(table, fields, conditions.join(' and '))}) record)`;
}

function buildPageStatement(role: Role): string {
  const recordColumns = ENTITY_NAMES.flatMap(entity => {
    const permission = getPermission(role, entity);
    if (!permission) {
      return [];
    }
    const fields = listReadableFields(entity, permission);
    return `${buildRecordsSubquery(entity, fields, permission.rows)} as "${entity}"`;
  });
  if (role === 'owner') {
    const fields = Object.keys(auditEntrySchema.entries);
    recordColumns.push(
      `${buildRecordsSubquery('mutation', fields)} as "auditEntry"`,
    );
  }
  return `
    select id, sequence, (select last_sequence from tenant where shop_id = page.shop_id) as "lastSequence",
      ${recordColumns.join(', ')}
    from (${PAGE_END_SQL}) page`;
}

/** Each takes the bindings `shopId`, `userId`, `role` and `sinceSequence`, and returns at most one `PageRow`. */
export const PAGE_STATEMENTS: Record<Role, string> = {
  owner: buildPageStatement('owner'),
  sales: buildPageStatement('sales'),
  plant: buildPageStatement('plant'),
};
