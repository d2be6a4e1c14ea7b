import {and, eq, getTableColumns} from 'drizzle-orm';
import {coalesceToZero, matchesSearch} from '../../database/expressions';
import {partyBalanceTable} from '../../database/schema/caches';
import {supplierTable} from '../../database/schema/parties';
import type {Page, QueryContext} from '../context';
import type {SupplierWithBalance} from './supplier.service';

export interface SupplierFilter {
  search: string;
  group: 'active' | 'processors' | 'archived';
}

export function listSuppliers(
  {db}: QueryContext,
  {search, group, limit, offset}: SupplierFilter & Page,
): Promise<SupplierWithBalance[]> {
  return db
    .select({
      ...getTableColumns(supplierTable),
      balance: coalesceToZero(partyBalanceTable.balance),
    })
    .from(supplierTable)
    .leftJoin(
      partyBalanceTable,
      eq(partyBalanceTable.partyId, supplierTable.id),
    )
    .where(
      and(
        eq(supplierTable.archived, group === 'archived'),
        group === 'processors'
          ? eq(supplierTable.isProcessor, true)
          : undefined,
        matchesSearch('supplier', supplierTable.id, search),
      ),
    )
    .orderBy(supplierTable.name)
    .limit(limit)
    .offset(offset);
}
