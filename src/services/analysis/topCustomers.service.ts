import {and, desc, eq, gt} from 'drizzle-orm';
import {isInDateRange, sumOrZero} from '../../database/expressions';
import {documentSalesTable} from '../../database/schema/analysisCaches';
import {customerTable} from '../../database/schema/parties';
import type {DateRange} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {type QueryContext, requirePermission} from '../context';

export interface TopCustomer {
  id: string;
  name: string;
  netSales: Money;
}

const TOP_CUSTOMER_COUNT = 10;

/** Lists the customers with the highest positive net sales. Walk-in sales belong to no customer. */
export async function listTopCustomers(
  context: QueryContext,
  range: DateRange,
): Promise<TopCustomer[]> {
  requirePermission(context, 'sell');
  const netSales = sumOrZero(documentSalesTable.netSales);
  return context.db
    .select({id: customerTable.id, name: customerTable.name, netSales})
    .from(customerTable)
    .crossJoin(documentSalesTable)
    .where(
      and(
        eq(documentSalesTable.customerId, customerTable.id),
        isInDateRange(documentSalesTable.businessDate, range),
      ),
    )
    .groupBy(customerTable.id)
    .having(gt(netSales, 0))
    .orderBy(desc(netSales), customerTable.name)
    .limit(TOP_CUSTOMER_COUNT);
}
