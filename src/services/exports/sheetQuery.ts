import {type SQL, sql} from 'drizzle-orm';
import type {Worksheet} from '../../api/spreadsheets';
import type {BusinessDate, DateRange} from '../../domain/dates';
import {type Permission, hasPermission} from '../../domain/permissions';
import type {Messages} from '../../i18n/messages';
import {type Scales, getScales} from '../../utils/scales';
import type {QueryContext} from '../context';

export type ColumnName = keyof Messages['spreadsheets']['columns'];
export type SheetName = keyof Messages['spreadsheets']['sheets'];
type Cell = Worksheet['rows'][number][number];

export interface Column {
  /** Constant SQL over the sheet's `source`. */
  expression: string;
  /** Turns a stored integer into a decimal number. */
  scale?: keyof Scales;
  /** The words for each stored value. */
  labels?: Record<string, string>;
  /** A role without it does not get the column. */
  permission?: Permission;
}

export interface SheetQuery {
  name: SheetName;
  /** In sheet order. A string is the expression of a plain column. */
  columns: Partial<Record<ColumnName, Column | string>>;
  /** The tables, joins and conditions after `from`. */
  source: SQL;
  orderBy: string;
}

export interface SheetOptions {
  messages: Messages;
  range: DateRange;
  today: BusinessDate;
  /** The products whose quantities a blind count hides from the user. */
  hiddenProductIds: string[];
}

export function selectMoney(
  expression: string,
  permission?: Permission,
): Column {
  return {expression, scale: 'money', permission};
}

export function selectUnitPrice(
  expression: string,
  permission?: Permission,
): Column {
  return {expression, scale: 'unitPrice', permission};
}

export function selectQuantity(expression: string): Column {
  return {expression, scale: 'quantity'};
}

export function selectLabel(
  expression: string,
  labels: Record<string, string>,
): Column {
  return {expression, labels};
}

export function selectBoolean(
  expression: string,
  {spreadsheets: {booleans}}: Messages,
): Column {
  return selectLabel(expression, {0: booleans.no, 1: booleans.yes});
}

export function selectMemberName(idExpression: string): string {
  return `(select name from member where member.id = ${idExpression})`;
}

function listPermittedColumns(
  {session}: QueryContext,
  {columns}: SheetQuery,
): (Column & {name: ColumnName})[] {
  return Object.entries(columns)
    .map(([name, column]): Column & {name: ColumnName} => ({
      name: name as ColumnName,
      ...(typeof column === 'string' ? {expression: column} : column),
    }))
    .filter(
      ({permission}) => !permission || hasPermission(session.role, permission),
    );
}

/** Counts the cells of `query` without reading them, and stops once they exceed `maxCellCount`. */
export async function countCells(
  context: QueryContext,
  query: SheetQuery,
  maxCellCount: number,
): Promise<number> {
  const columnCount = listPermittedColumns(context, query).length;
  const rowLimit = Math.floor(maxCellCount / columnCount) + 1;
  const [[rowCount]] = await context.db.values<[number]>(
    sql`select count(*) from (select 1 from ${query.source} limit ${rowLimit})`,
  );
  return rowCount * columnCount;
}

function convertCell(
  value: Cell,
  {scale, labels}: Column,
  scales: Scales,
): Cell {
  if (value === null || value === '') {
    return null;
  }
  if (scale && typeof value === 'number') {
    return value / 10 ** scales[scale];
  }
  return labels && Object.hasOwn(labels, value) ? labels[value] : value;
}

export async function readSheet(
  context: QueryContext,
  query: SheetQuery,
  {spreadsheets}: Messages,
): Promise<Worksheet> {
  const scales = getScales(context.shop.currency);
  const columns = listPermittedColumns(context, query);
  const selection = sql.raw(
    columns.map(column => column.expression).join(', '),
  );
  const rows = await context.db.values<Cell[]>(
    sql`select ${selection} from ${query.source} order by ${sql.raw(query.orderBy)}`,
  );
  return {
    name: spreadsheets.sheets[query.name],
    headers: columns.map(({name}) => spreadsheets.columns[name]),
    rows: rows.map(row =>
      row.map((value, index) => convertCell(value, columns[index], scales)),
    ),
  };
}
