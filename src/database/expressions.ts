import {
  type Placeholder,
  type SQL,
  type SQLWrapper,
  and,
  between,
  eq,
  sql,
} from 'drizzle-orm';
import type {DateRange} from '../domain/dates';
import {parseSearchTerms} from '../domain/search';
import {searchTextTable} from './schema/caches';

/** Like `inArray`, with one bound parameter however many `values` there are. */
export function isAnyOf(
  column: SQLWrapper,
  values: readonly string[] | Placeholder,
): SQL {
  const json = sql.param(values, {mapToDriverValue: JSON.stringify});
  return sql`${column} in (select value from json_each(${json}))`;
}

export function isInDateRange(
  column: SQLWrapper,
  {fromDate, toDate}: DateRange,
): SQL {
  return between(column, fromDate, toDate);
}

/** A sum that is 0 for no rows. */
export function sumOrZero(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}

export function coalesceToZero(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(${expression}, 0)`;
}

/** Matches the records that contain every term of `query`. Undefined for a blank query, which `and` ignores. */
export function matchesSearch(
  entity: (typeof searchTextTable.$inferSelect)['entity'],
  idColumn: SQLWrapper,
  query: string,
): SQL | undefined {
  const termConditions = parseSearchTerms(query).map(
    term => sql`instr(${searchTextTable.text}, ${term}) > 0`,
  );
  if (termConditions.length === 0) {
    return undefined;
  }
  const condition = and(eq(searchTextTable.entity, entity), ...termConditions);
  return sql`${idColumn} in (select ${searchTextTable.recordId} from ${searchTextTable} where ${condition})`;
}
