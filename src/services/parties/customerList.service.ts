import {and, eq, getTableColumns} from 'drizzle-orm';
import {coalesceToZero, matchesSearch} from '../../database/expressions';
import {customerSegmentTable} from '../../database/schema/analysisCaches';
import {partyBalanceTable} from '../../database/schema/caches';
import {customerTable} from '../../database/schema/parties';
import type {RfmSegment} from '../../domain/rfm';
import type {Page, QueryContext} from '../context';
import type {CustomerWithBalance} from './customer.service';

export interface CustomerFilter {
  search: string;
  archived: boolean;
  segment?: RfmSegment;
}

/** `segment` is null for a customer who is not ranked. */
export type ListedCustomer = CustomerWithBalance & {segment: RfmSegment | null};

export function listCustomers(
  {db}: QueryContext,
  {search, archived, segment, limit, offset}: CustomerFilter & Page,
): Promise<ListedCustomer[]> {
  return db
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
}
