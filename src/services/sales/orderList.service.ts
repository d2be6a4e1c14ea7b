import {type SQL, and, desc, eq, gte, isNull, lt, sql} from 'drizzle-orm';
import {coalesceToZero, isInDateRange} from '../../database/expressions';
import {productSalesTable} from '../../database/schema/analysisCaches';
import {openBillTable} from '../../database/schema/caches';
import {customerTable} from '../../database/schema/parties';
import {type SalesOrder, salesOrderTable} from '../../database/schema/sales';
import type {Money} from '../../domain/numbers';
import {type Period, resolvePeriod} from '../../domain/periods';
import type {OrderState} from '../../domain/salesOrder';
import type {Page, QueryContext} from '../context';
import {matchesPartyOrNumber} from '../documentSearch';

export interface OrderSummary {
  order: SalesOrder;
  /** Null for a walk-in customer. */
  customerName: string | null;
  openAmount: Money;
}

export type PostedOrderState = Exclude<OrderState, 'draft'>;

/** An absent field matches every order. */
export interface OrderFilter {
  search?: string;
  state?: PostedOrderState;
  period?: Period;
  /** Null matches the orders of walk-in customers. */
  customerId?: string | null;
  productId?: string;
  createdBy?: string;
}

/** Redundant beside the join, but it lets SQLite start from the few open bills instead of every order. */
const HAS_OPEN_BILL = sql`${salesOrderTable.id} in (select ${openBillTable.billId} from ${openBillTable})`;

const CONDITION_BY_STATE: Record<PostedOrderState, SQL | undefined> = {
  confirmed: and(
    HAS_OPEN_BILL,
    gte(openBillTable.openAmount, salesOrderTable.total),
  ),
  partPaid: and(
    HAS_OPEN_BILL,
    lt(openBillTable.openAmount, salesOrderTable.total),
  ),
  paid: and(
    eq(salesOrderTable.state, 'confirmed'),
    isNull(openBillTable.billId),
  ),
  voided: eq(salesOrderTable.state, 'voided'),
};

function isSaleOf(productId: string): SQL | undefined {
  return and(
    eq(productSalesTable.productId, productId),
    eq(productSalesTable.documentId, salesOrderTable.id),
    eq(productSalesTable.businessDate, salesOrderTable.businessDate),
  );
}

/** Lists the orders that match the filter, newest first. */
export function listOrders(
  {db, today}: QueryContext,
  {
    search = '',
    state,
    period = 'all',
    customerId,
    productId,
    createdBy,
    limit,
    offset,
  }: OrderFilter & Page,
): Promise<OrderSummary[]> {
  // Either table has an index by date, so SQLite stops after one page.
  const datedTable =
    productId === undefined ? salesOrderTable : productSalesTable;
  const query = db
    .selectDistinct({
      order: salesOrderTable,
      customerName: customerTable.name,
      openAmount: coalesceToZero(openBillTable.openAmount),
    })
    .from(salesOrderTable)
    .leftJoin(customerTable, eq(customerTable.id, salesOrderTable.customerId))
    .leftJoin(openBillTable, eq(openBillTable.billId, salesOrderTable.id))
    .where(
      and(
        matchesPartyOrNumber(
          ['customer'],
          {
            partyId: salesOrderTable.customerId,
            documentNumber: salesOrderTable.documentNumber,
          },
          search,
        ),
        state && CONDITION_BY_STATE[state],
        period === 'all'
          ? undefined
          : isInDateRange(
              salesOrderTable.businessDate,
              resolvePeriod(period, today),
            ),
        customerId === undefined
          ? undefined
          : sql`${salesOrderTable.customerId} is ${customerId}`,
        createdBy === undefined
          ? undefined
          : eq(salesOrderTable.createdBy, createdBy),
      ),
    )
    .orderBy(desc(datedTable.businessDate), desc(salesOrderTable.id))
    .limit(limit)
    .offset(offset)
    .$dynamic();
  return productId === undefined
    ? query
    : query.innerJoin(productSalesTable, isSaleOf(productId));
}
