// An entry that reaches the server after a freeze, and is dated up to its `toDate`, counts from the following day.
// Every statement uses this one rule, so a closing balance is always the next statement's opening balance.
import {
  type SQL,
  and,
  eq,
  gte,
  isNotNull,
  lte,
  min,
  not,
  sql,
} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import {statementTable} from '../../database/schema/statements';
import {type BusinessDate, type DateRange, addDays} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import type {QueryContext} from '../context';
import {NEWEST_ENTRY_FIRST} from '../finance/ledgerEntries.service';

/** Matches the party's entries that a statement's balance at the end of `date` includes. */
async function buildStatedCondition(
  {db}: QueryContext,
  partyId: string,
  date: BusinessDate,
): Promise<SQL> {
  const {toDate, cutoffEntryIds} = statementTable;
  const isCutoff = and(
    eq(statementTable.partyId, partyId),
    isNotNull(cutoffEntryIds),
  );
  const [{cutoffDate}] = await db
    .select({cutoffDate: min(toDate)})
    .from(statementTable)
    .where(and(isCutoff, gte(toDate, date)));
  return sql`${and(
    eq(ledgerEntryTable.partyId, partyId),
    lte(ledgerEntryTable.businessDate, date),
    cutoffDate
      ? sql`${ledgerEntryTable.id} in (select value from ${statementTable}, json_each(${cutoffEntryIds})
          where ${and(isCutoff, lte(toDate, cutoffDate))})`
      : undefined,
  )}`;
}

export async function getStatedBalance(
  context: QueryContext,
  partyId: string,
  date: BusinessDate,
): Promise<Money> {
  const isStated = await buildStatedCondition(context, partyId, date);
  const [{balance}] = await context.db
    .select({balance: sumOrZero(ledgerEntryTable.amount)})
    .from(ledgerEntryTable)
    .where(isStated);
  return balance;
}

/** Lists the entries of a statement, oldest first, so prior-period items lead. */
export async function listStatedEntries(
  context: QueryContext,
  partyId: string,
  {fromDate, toDate}: DateRange,
): Promise<LedgerEntry[]> {
  const isInOpening = await buildStatedCondition(
    context,
    partyId,
    addDays(fromDate, -1),
  );
  const isInClosing = await buildStatedCondition(context, partyId, toDate);
  const entries = await context.db
    .select()
    .from(ledgerEntryTable)
    .where(and(isInClosing, not(isInOpening)))
    .orderBy(...NEWEST_ENTRY_FIRST);
  return entries.reverse();
}
