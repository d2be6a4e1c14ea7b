import {and, eq, getTableColumns} from 'drizzle-orm';
import {coalesceToZero, matchesSearch} from '../../database/expressions';
import {partyBalanceTable} from '../../database/schema/caches';
import {customerTable} from '../../database/schema/parties';
import type {Page, QueryContext} from '../context';
import type {CustomerWithBalance} from './customer.service';

export interface CustomerFilter {
  search: string;
  archived: boolean;
}

export function listCustomers(
  {db}: QueryContext,
  {search, archived, limit, offset}: CustomerFilter & Page,
): Promise<CustomerWithBalance[]> {
  return db
    .select({
      ...getTableColumns(customerTable),
      balance: coalesceToZero(partyBalanceTable.balance),
    })
    .from(customerTable)
    .leftJoin(
      partyBalanceTable,
      eq(partyBalanceTable.partyId, customerTable.id),
    )
    .where(
      and(
        eq(customerTable.archived, archived),
        matchesSearch('customer', customerTable.id, search),
      ),
    )
    .orderBy(customerTable.name)
    .limit(limit)
    .offset(offset);
}
