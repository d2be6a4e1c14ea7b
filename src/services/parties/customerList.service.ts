import {and, eq, getTableColumns} from 'drizzle-orm';
import {sumWaitingDeposits} from '../../database/caches/balance.cache';
import {coalesceToZero, matchesSearch} from '../../database/expressions';
import {customerSegmentTable} from '../../database/schema/analysisCaches';
import {partyBalanceTable} from '../../database/schema/caches';
import {customerTable} from '../../database/schema/parties';
import type {Money} from '../../domain/numbers';
import type {RfmSegment} from '../../domain/rfm';
import type {Page, QueryContext} from '../context';
import type {CustomerWithBalance} from './customer.service';

export interface CustomerFilter {
  search: string;
  archived: boolean;
  segment?: RfmSegment;
}

export interface ListedCustomer extends CustomerWithBalance {
  /** Null for a customer who is not ranked. */
  segment: RfmSegment | null;
  /** Paid towards open drafts, and already subtracted from `balance`. */
  deposit: Money;
}

export async function listCustomers(
  context: QueryContext,
  {search, archived, segment, limit, offset}: CustomerFilter & Page,
): Promise<ListedCustomer[]> {
  const customers = await context.db
    .select({
      ...getTableColumns(customerTable),
      balance: coalesceToZero(partyBalanceTable.balance),
      segment: customerSegmentTable.segment,
    })
    .from(customerTable)
    .leftJoin(
      partyBalanceTable,
      eq(partyBalanceTable.partyId, customerTable.id),
    )
    .leftJoin(
      customerSegmentTable,
      eq(customerSegmentTable.customerId, customerTable.id),
    )
    .where(
      and(
        eq(customerTable.archived, archived),
        segment && eq(customerSegmentTable.segment, segment),
        matchesSearch('customer', customerTable.id, search),
      ),
    )
    .orderBy(customerTable.name)
    .limit(limit)
    .offset(offset);
  const deposits = await sumWaitingDeposits(
    context,
    customers.map(({id}) => id),
  );
  return customers.map(customer => ({
    ...customer,
    deposit: deposits.get(customer.id) ?? 0,
  }));
}
