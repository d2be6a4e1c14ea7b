import {type SQL, and, count, eq, gt, isNotNull, sql} from 'drizzle-orm';
import {insertRows} from '../../database/bulkInsert';
import {isInDateRange, sumOrZero} from '../../database/expressions';
import {
  type CustomerSegment,
  customerSegmentTable,
  documentSalesTable,
} from '../../database/schema/analysisCaches';
import {customerTable} from '../../database/schema/parties';
import type {BusinessDate} from '../../domain/dates';
import {
  RFM_DAY_COUNT,
  RFM_SEGMENTS,
  type RfmSegment,
  calculateQuintileScores,
  getRfmSegment,
} from '../../domain/rfm';
import {getTrailingRange} from '../../domain/salesTrend';
import type {CommandContext, QueryContext} from '../context';

export interface SegmentCount {
  segment: RfmSegment;
  customerCount: number;
}

const sales = documentSalesTable;

function isScoredSale(today: BusinessDate): SQL | undefined {
  return and(
    isInDateRange(sales.businessDate, getTrailingRange(today, RFM_DAY_COUNT)),
    isNotNull(sales.customerId),
  );
}

/** Whether the scores are from another day, or there are none although a customer has ordered. */
export async function isScoringDue({
  db,
  today,
}: QueryContext): Promise<boolean> {
  const [score] = await db
    .select({date: customerSegmentTable.scoredDate})
    .from(customerSegmentTable)
    .limit(1);
  if (score) {
    return score.date !== today;
  }
  const orders = await db
    .select({date: sales.businessDate})
    .from(sales)
    .where(and(isScoredSale(today), gt(sales.orderCount, 0)))
    .limit(1);
  return orders.length > 0;
}

/** Ranks the customers with an order in the last 365 days, unless that was already done today. */
export async function scoreCustomers(context: CommandContext): Promise<void> {
  if (!(await isScoringDue(context))) {
    return;
  }
  const {db, today} = context;
  const customers = await db
    .select({
      customerId: sales.customerId,
      lastOrderDate: sql<BusinessDate>`max(${sales.businessDate}) filter (where ${sales.orderCount} > 0)`,
      orderCount: sumOrZero(sales.orderCount),
      netSales: sumOrZero(sales.netSales),
    })
    .from(sales)
    .where(isScoredSale(today))
    .groupBy(sales.customerId)
    .having(({orderCount}) => gt(orderCount, 0));
  const recencyScores = calculateQuintileScores(
    customers.map(customer => Date.parse(customer.lastOrderDate)),
  );
  const frequencyScores = calculateQuintileScores(
    customers.map(customer => customer.orderCount),
  );
  const monetaryScores = calculateQuintileScores(
    customers.map(customer => customer.netSales),
  );
  await db.delete(customerSegmentTable);
  await insertRows(
    context,
    customerSegmentTable,
    customers.map((customer, index) => {
      const scores = {
        recencyScore: recencyScores[index],
        frequencyScore: frequencyScores[index],
        monetaryScore: monetaryScores[index],
      };
      return {
        ...customer,
        ...scores,
        scoredDate: today,
        segment: getRfmSegment(scores),
      };
    }),
  );
}

/** Returns null for a customer who is not ranked. */
export async function findCustomerSegment(
  {db}: QueryContext,
  customerId: string,
): Promise<CustomerSegment | null> {
  const [segment = null] = await db
    .select()
    .from(customerSegmentTable)
    .where(eq(customerSegmentTable.customerId, customerId));
  return segment;
}

/** Counts the customers that are not archived, for each segment that has any. */
export async function listSegmentCounts({
  db,
}: QueryContext): Promise<SegmentCount[]> {
  const counts = await db
    .select({segment: customerSegmentTable.segment, customerCount: count()})
    .from(customerSegmentTable)
    .innerJoin(
      customerTable,
      eq(customerTable.id, customerSegmentTable.customerId),
    )
    .where(eq(customerTable.archived, false))
    .groupBy(customerSegmentTable.segment);
  return RFM_SEGMENTS.flatMap(segment =>
    counts.filter(row => row.segment === segment),
  );
}
