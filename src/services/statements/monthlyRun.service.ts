import {and, eq, gte, isNotNull, sql} from 'drizzle-orm';
import {entityTables} from '../../database/entities';
import {partyBalanceTable} from '../../database/schema/caches';
import {statementTable} from '../../database/schema/statements';
import {type DateRange, addDays} from '../../domain/dates';
import type {PartyType} from '../../domain/enums';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import {type QueryContext, requirePermission} from '../context';
import {getStatedBalance, listStatedEntries} from './statedEntries';

export interface MonthlyRunInput extends DateRange {
  partyType: PartyType;
}

export interface MonthlyRun {
  /** The number of parties with a balance or activity in the period. */
  partyCount: number;
  /** Those of them that have no statement for it. */
  pendingPartyIds: string[];
}

async function listEligiblePartyIds(
  context: QueryContext,
  input: MonthlyRunInput,
): Promise<string[]> {
  const {partyType, fromDate, toDate} = input;
  const partyTable = entityTables[partyType];
  const {partyId, balance} = partyBalanceTable;
  const fromEntries = sql`from ledger_entry entry where entry.party_id = ${partyId}`;
  const isRecentCutoff = and(
    eq(statementTable.partyId, partyId),
    gte(statementTable.toDate, addDays(fromDate, -1)),
    isNotNull(statementTable.cutoffEntryIds),
  );
  const parties = await context.db
    .select({
      id: partyTable.id,
      hasBalanceOrActivity:
        sql`exists (select 1 ${fromEntries} and business_date between ${fromDate} and ${toDate})
          or ${balance} != (select coalesce(sum(amount), 0) ${fromEntries} and business_date > ${toDate})`.mapWith(
          Boolean,
        ),
      hasRecentCutoff:
        sql`exists (select 1 from ${statementTable} where ${isRecentCutoff})`.mapWith(
          Boolean,
        ),
    })
    .from(partyTable)
    .innerJoin(partyBalanceTable, eq(partyId, partyTable.id))
    .where(sql`exists (select 1 ${fromEntries} and business_date <= ${toDate})`)
    .orderBy(partyTable.id);
  const partyIds: string[] = [];
  for (const {id, hasBalanceOrActivity, hasRecentCutoff} of parties) {
    // A backdated payment can settle a frozen balance, and must still reach a statement.
    if (
      hasBalanceOrActivity ||
      (hasRecentCutoff &&
        ((await getStatedBalance(context, id, toDate)) !== 0 ||
          (await listStatedEntries(context, id, input)).length > 0))
    ) {
      partyIds.push(id);
    }
  }
  return partyIds;
}

export async function getMonthlyRun(
  context: QueryContext,
  input: MonthlyRunInput,
): Promise<MonthlyRun> {
  requirePermission(context, LEDGER_PERMISSIONS[input.partyType]);
  const partyIds = await listEligiblePartyIds(context, input);
  const statements = await context.db
    .select({partyId: statementTable.partyId})
    .from(statementTable)
    .where(
      and(
        eq(statementTable.toDate, input.toDate),
        eq(statementTable.fromDate, input.fromDate),
        eq(statementTable.archived, false),
      ),
    );
  const completedIds = new Set(statements.map(({partyId}) => partyId));
  return {
    partyCount: partyIds.length,
    pendingPartyIds: partyIds.filter(id => !completedIds.has(id)),
  };
}
