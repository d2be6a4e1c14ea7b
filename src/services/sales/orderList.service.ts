import {desc, eq, or, sql} from 'drizzle-orm';
import {coalesceToZero, matchesSearch} from '../../database/expressions';
import {openBillTable} from '../../database/schema/caches';
import {customerTable} from '../../database/schema/parties';
import {type SalesOrder, salesOrderTable} from '../../database/schema/sales';
import type {Money} from '../../domain/numbers';
import {normalizeText} from '../../utils/text';
import type {Page, QueryContext} from '../context';

export interface OrderSummary {
  order: SalesOrder;
  /** Null for a walk-in customer. */
  customerName: string | null;
  openAmount: Money;
}

export interface OrderFilter {
  search: string;
}

export function listOrders(
  {db}: QueryContext,
  {search, limit, offset}: OrderFilter & Page,
): Promise<OrderSummary[]> {
  const customerCondition = matchesSearch(
    'customer',
    salesOrderTable.customerId,
    search,
  );
  return db
    .select({
      order: salesOrderTable,
      customerName: customerTable.name,
      openAmount: coalesceToZero(openBillTable.openAmount),
    })
    .from(salesOrderTable)
    .leftJoin(customerTable, eq(customerTable.id, salesOrderTable.customerId))
    .leftJoin(openBillTable, eq(openBillTable.billId, salesOrderTable.id))
    .where(
      customerCondition &&
        or(
          customerCondition,
          sql`instr(${salesOrderTable.documentNumber}, ${normalizeText(search).toUpperCase()}) > 0`,
        ),
    )
    .orderBy(desc(salesOrderTable.businessDate), desc(salesOrderTable.id))
    .limit(limit)
    .offset(offset);
}
