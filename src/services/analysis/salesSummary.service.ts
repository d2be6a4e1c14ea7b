import {and, eq} from 'drizzle-orm';
import {isInDateRange, sumOrZero} from '../../database/expressions';
import {dailySalesTable} from '../../database/schema/analysisCaches';
import {
  type BusinessDate,
  type DateRange,
  getMonthStart,
} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {type Period, resolvePeriod} from '../../domain/periods';
import {hasPermission} from '../../domain/permissions';
import {
  type TrendInterval,
  getPriorRange,
  splitDateRange,
} from '../../domain/salesTrend';
import {groupBy, sumBy} from '../../utils/collections';
import {type QueryContext, requirePermission} from '../context';

export interface SalesTotals {
  netSales: Money;
  /** What returns, and voids of earlier days' orders, took off `netSales`. */
  reversedSales: Money;
  /** Null for a role that may not see cost. */
  grossProfit: Money | null;
  /** The orders that are not voided. */
  orderCount: number;
}

export interface SalesComparison {
  current: SalesTotals;
  prior: SalesTotals;
}

export interface SalesTrend {
  interval: TrendInterval;
  bars: {range: DateRange; netSales: Money}[];
}

const sales = dailySalesTable;

export async function getSalesTotals(
  context: QueryContext,
  range: DateRange,
  salespersonId?: string,
): Promise<SalesTotals> {
  requirePermission(context, 'sell');
  const [{costOfSales, ...totals}] = await context.db
    .select({
      netSales: sumOrZero(sales.netSales),
      reversedSales: sumOrZero(sales.reversedSales),
      costOfSales: sumOrZero(sales.costOfSales),
      orderCount: sumOrZero(sales.orderCount),
    })
    .from(sales)
    .where(
      and(
        isInDateRange(sales.businessDate, range),
        salespersonId ? eq(sales.salespersonId, salespersonId) : undefined,
      ),
    );
  return {
    ...totals,
    grossProfit: hasPermission(context.session.role, 'viewCost')
      ? totals.netSales - costOfSales
      : null,
  };
}

export async function getSalesComparison(
  context: QueryContext,
  {period, salespersonId}: {period: Period; salespersonId?: string},
): Promise<SalesComparison> {
  const {today} = context;
  return {
    current: await getSalesTotals(
      context,
      resolvePeriod(period, today),
      salespersonId,
    ),
    prior: await getSalesTotals(
      context,
      getPriorRange(period, today),
      salespersonId,
    ),
  };
}

/** Returns a bar for every day or month of `range`, also for those without a sale. */
export async function getSalesTrend(
  context: QueryContext,
  {range, interval}: {range: DateRange; interval: TrendInterval},
): Promise<SalesTrend> {
  requirePermission(context, 'sell');
  const days = await context.db
    .select({date: sales.businessDate, netSales: sumOrZero(sales.netSales)})
    .from(sales)
    .where(isInDateRange(sales.businessDate, range))
    .groupBy(sales.businessDate);
  const getBarKey = (date: BusinessDate): BusinessDate =>
    interval === 'day' ? date : getMonthStart(date);
  const daysByBar = groupBy(days, day => getBarKey(day.date));
  return {
    interval,
    bars: splitDateRange(range, interval).map(barRange => ({
      range: barRange,
      netSales: sumBy(
        daysByBar.get(getBarKey(barRange.fromDate)) ?? [],
        day => day.netSales,
      ),
    })),
  };
}
