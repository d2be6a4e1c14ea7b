import {and, eq} from 'drizzle-orm';
import {entityTables} from '../../database/entities';
import {coalesceToZero, matchesSearch} from '../../database/expressions';
import {partyBalanceTable} from '../../database/schema/caches';
import type {PartyType} from '../../domain/enums';
import type {Money} from '../../domain/numbers';
import type {Page, QueryContext} from '../context';
import {buildRecentFirstOrder} from '../recentChoices.service';

export interface PartySummary {
  id: string;
  name: string;
  phone: string;
  /** Partial on a plant manager's phone, which holds only the processing entries. */
  balance: Money;
}

export interface PartyFilter {
  partyType: PartyType;
  search: string;
}

/** Lists the active customers or suppliers for a picker, recent choices first. */
export async function listPartyChoices(
  context: QueryContext,
  {partyType, search, limit, offset}: PartyFilter & Page,
): Promise<PartySummary[]> {
  const table = entityTables[partyType];
  return context.db
    .select({
      id: table.id,
      name: table.name,
      phone: table.phone,
      balance: coalesceToZero(partyBalanceTable.balance),
    })
    .from(table)
    .leftJoin(partyBalanceTable, eq(partyBalanceTable.partyId, table.id))
    .where(
      and(
        eq(table.archived, false),
        matchesSearch(partyType, table.id, search),
      ),
    )
    .orderBy(...(await buildRecentFirstOrder(context, partyType)), table.name)
    .limit(limit)
    .offset(offset);
}

/** Positive when a customer owes the shop, or the shop owes a supplier. */
export async function getPartyBalance(
  {db}: QueryContext,
  partyId: string,
): Promise<Money> {
  const row = await db
    .select()
    .from(partyBalanceTable)
    .where(eq(partyBalanceTable.partyId, partyId))
    .get();
  return row?.balance ?? 0;
}
