import {
  type SQL,
  type SQLWrapper,
  and,
  desc,
  eq,
  inArray,
  lte,
  ne,
  sql,
} from 'drizzle-orm';
import {isAnyOf, isInDateRange, sumOrZero} from '../../database/expressions';
import {dailyCashTable, ledgerEntryTable} from '../../database/schema/ledger';
import type {BusinessDate} from '../../domain/dates';
import {PAYMENT_METHODS, type PaymentMethod} from '../../domain/enums';
import type {Money} from '../../domain/numbers';
import {type Period, resolvePeriod} from '../../domain/periods';
import {sumBy} from '../../utils/collections';
import {type Page, type QueryContext, requirePermission} from '../context';
import {
  type EntrySummary,
  NEWEST_ENTRY_FIRST,
  summarizeEntries,
} from './ledgerEntries.service';

export interface CashFilter {
  period: Period;
  /** Null is every method. */
  paymentMethod: PaymentMethod | null;
}

export interface CashFlow {
  inflow: Money;
  outflow: Money;
}

export interface CashTotals extends CashFlow {
  netFlow: Money;
  /** Includes the opening cash that is dated within the period. */
  startBalance: Money;
  endBalance: Money;
}

/** The balances are complete only on the owner's phone. A salesperson's holds the customers' entries. */
export interface CashSummary extends CashTotals {
  toDate: BusinessDate;
  methods: (CashTotals & {paymentMethod: PaymentMethod})[];
}

export type CashBookEntry = EntrySummary & {
  /** The totals of the entry's day. Only the day's newest entry has them. */
  dayFlow: CashFlow | null;
};

const {inflow, outflow, openingCash} = dailyCashTable;

function matchesMethod(
  column: SQLWrapper,
  paymentMethod: PaymentMethod | null,
): SQL | undefined {
  return paymentMethod
    ? eq(sql`coalesce(${column}, 'other')`, paymentMethod)
    : undefined;
}

function calculateTotals(rows: (CashFlow & {endBalance: Money})[]): CashTotals {
  const endBalance = sumBy(rows, row => row.endBalance);
  const netFlow = sumBy(rows, row => row.inflow - row.outflow);
  return {
    inflow: sumBy(rows, row => row.inflow),
    outflow: sumBy(rows, row => row.outflow),
    netFlow,
    startBalance: endBalance - netFlow,
    endBalance,
  };
}

/** Returns today's money in less money out, by every payment method, among the entries that the user's role holds. */
export async function getCashToday({db, today}: QueryContext): Promise<Money> {
  const [{amount}] = await db
    .select({amount: sumOrZero(sql`${inflow} - ${outflow}`)})
    .from(dailyCashTable)
    .where(eq(dailyCashTable.businessDate, today));
  return amount;
}

export async function getCashSummary(
  context: QueryContext,
  period: Period,
): Promise<CashSummary> {
  requirePermission(context, 'sell');
  const {fromDate, toDate} = resolvePeriod(period, context.today);
  const sumInPeriod = (column: SQLWrapper): SQL<number> =>
    sumOrZero(
      sql`iif(${dailyCashTable.businessDate} >= ${fromDate}, ${column}, 0)`,
    );
  const rows = await context.db
    .select({
      paymentMethod: dailyCashTable.paymentMethod,
      inflow: sumInPeriod(inflow),
      outflow: sumInPeriod(outflow),
      endBalance: sumOrZero(sql`${openingCash} + ${inflow} - ${outflow}`),
    })
    .from(dailyCashTable)
    .where(lte(dailyCashTable.businessDate, toDate))
    .groupBy(dailyCashTable.paymentMethod);
  return {
    ...calculateTotals(rows),
    toDate,
    methods: PAYMENT_METHODS.map(method => ({
      paymentMethod: method,
      ...calculateTotals(rows.filter(row => row.paymentMethod === method)),
    })),
  };
}

/** Lists the entries that moved money, newest first. */
export async function listCashEntries(
  context: QueryContext,
  {period, paymentMethod, limit, offset}: CashFilter & Page,
): Promise<CashBookEntry[]> {
  requirePermission(context, 'sell');
  const {db, today} = context;
  // Each of these days has an entry, so the page needs no more days than entries.
  const cashDates = db
    .selectDistinct({businessDate: dailyCashTable.businessDate})
    .from(dailyCashTable)
    .where(
      and(
        isInDateRange(
          dailyCashTable.businessDate,
          resolvePeriod(period, today),
        ),
        matchesMethod(dailyCashTable.paymentMethod, paymentMethod),
      ),
    )
    .orderBy(desc(dailyCashTable.businessDate))
    .limit(offset + limit);
  // The entry before the page tells whether the page starts a day.
  const overlapCount = Math.min(offset, 1);
  const entries = await db
    .select()
    .from(ledgerEntryTable)
    .where(
      and(
        inArray(ledgerEntryTable.businessDate, cashDates),
        ne(ledgerEntryTable.cashAmount, 0),
        matchesMethod(ledgerEntryTable.paymentMethod, paymentMethod),
      ),
    )
    .orderBy(...NEWEST_ENTRY_FIRST)
    .limit(limit + overlapCount)
    .offset(offset - overlapCount);
  const days = await db
    .select({
      businessDate: dailyCashTable.businessDate,
      inflow: sumOrZero(inflow),
      outflow: sumOrZero(outflow),
    })
    .from(dailyCashTable)
    .where(
      and(
        isAnyOf(
          dailyCashTable.businessDate,
          entries.map(entry => entry.businessDate),
        ),
        matchesMethod(dailyCashTable.paymentMethod, paymentMethod),
      ),
    )
    .groupBy(dailyCashTable.businessDate);
  const flowByDate = new Map(
    days.map(({businessDate, ...flow}) => [businessDate, flow]),
  );
  return (await summarizeEntries(context, entries))
    .map((entry, index) => ({
      ...entry,
      dayFlow:
        entry.businessDate === entries[index - 1]?.businessDate
          ? null
          : (flowByDate.get(entry.businessDate) ?? null),
    }))
    .slice(overlapCount);
}
