import {type SQL, and, desc, eq, or, sql} from 'drizzle-orm';
import {matchesSearch} from '../../database/expressions';
import {customerTable, supplierTable} from '../../database/schema/parties';
import {statementTable} from '../../database/schema/statements';
import type {DateRange} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import type {SignState} from '../../domain/statement';
import {type Page, type QueryContext, requirePermission} from '../context';
import type {PartyKey} from '../finance/ledgerPostings';
import {getStatedBalance} from './statedEntries';

export interface StatementFilter {
  search: string;
  signState: SignState | null;
}

export interface StatementSummary extends PartyKey, DateRange {
  id: string;
  partyName: string;
  signState: SignState;
  closingBalance: Money;
}

export function selectSignState(now: number): SQL<SignState> {
  const {signState, linkExpiresAt} = statementTable;
  return sql`iif(${signState} = 'requested' and ${linkExpiresAt} <= ${now}, 'expired', ${signState})`;
}

function matchesSignState(signState: SignState, now: number): SQL | undefined {
  return and(
    // The stored state is the indexed one.
    eq(
      statementTable.signState,
      signState === 'expired' ? 'requested' : signState,
    ),
    eq(selectSignState(now), signState),
  );
}

/** Lists statements, latest period first. */
export async function listStatements(
  context: QueryContext,
  {search, signState, limit, offset}: StatementFilter & Page,
): Promise<StatementSummary[]> {
  requirePermission(context, 'sell');
  const {db, now} = context;
  const {id, partyType, partyId, fromDate, toDate, closingBalance} =
    statementTable;
  const partyName = sql<string>`coalesce(${customerTable.name}, ${supplierTable.name}, '')`;
  const rows = await db
    .select({
      id,
      partyType,
      partyId,
      partyName,
      fromDate,
      toDate,
      closingBalance,
      signState: selectSignState(now),
    })
    .from(statementTable)
    .leftJoin(customerTable, eq(customerTable.id, partyId))
    .leftJoin(supplierTable, eq(supplierTable.id, partyId))
    .where(
      and(
        eq(statementTable.archived, false),
        signState ? matchesSignState(signState, now) : undefined,
        or(
          // The unary plus keeps SQLite on the date index instead of sorting every statement of the matching parties.
          matchesSearch('customer', sql`+${partyId}`, search),
          matchesSearch('supplier', sql`+${partyId}`, search),
        ),
      ),
    )
    .orderBy(desc(toDate), partyName, id)
    .limit(limit)
    .offset(offset);
  const summaries: StatementSummary[] = [];
  for (const row of rows) {
    summaries.push({
      ...row,
      closingBalance:
        row.closingBalance ??
        (await getStatedBalance(context, row.partyId, row.toDate)),
    });
  }
  return summaries;
}

export function countDisputedStatements({db}: QueryContext): Promise<number> {
  return db.$count(statementTable, eq(statementTable.signState, 'disputed'));
}
