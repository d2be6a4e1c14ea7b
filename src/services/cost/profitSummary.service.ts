import {
  type SQL,
  type SQLWrapper,
  and,
  eq,
  inArray,
  or,
  sql,
} from 'drizzle-orm';
import {isInDateRange, sumOrZero} from '../../database/expressions';
import {moveValueTable, stockLossTable} from '../../database/schema/costCaches';
import {ledgerEntryTable} from '../../database/schema/ledger';
import type {DateRange} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {type QueryContext, requirePermission} from '../context';

/** netProfit = grossProfit − writeOffs + stockGainsAndLosses + otherIncome − expenses. */
export interface ProfitSummary {
  /** Order totals, less sales returns and voids. */
  netSales: Money;
  costOfSales: Money;
  grossProfit: Money;
  /** Customers' debts written off, less the debts that suppliers waived. */
  writeOffs: Money;
  /** Negative for a net loss: adjustments, stocktakes and cloth written off at a processor. */
  stockGainsAndLosses: Money;
  otherIncome: Money;
  expenses: Money;
  netProfit: Money;
}

function sumWhere(
  expression: SQLWrapper,
  condition: SQL | undefined,
): SQL<Money> {
  return sql<Money>`coalesce(sum(${expression}) filter (where ${condition}), 0)`;
}

/** Sums postings by their own business date, so a void or a reversal counts on the day that it was made. */
export async function getProfitSummary(
  context: QueryContext,
  dateRange: DateRange,
): Promise<ProfitSummary> {
  requirePermission(context, 'viewCost');
  const {db} = context;
  const {kind, partyType, amount, cashAmount} = ledgerEntryTable;
  const isCustomer = eq(partyType, 'customer');
  const [{netSales, writeOffs, otherIncome, expenses}] = await db
    .select({
      netSales: sumWhere(
        amount,
        or(eq(kind, 'sale'), and(eq(kind, 'return'), isCustomer)),
      ),
      writeOffs: sumWhere(
        sql`iif(${isCustomer}, -${amount}, ${amount})`,
        eq(kind, 'writeOff'),
      ),
      otherIncome: sumWhere(cashAmount, eq(kind, 'income')),
      expenses: sumWhere(sql`-${cashAmount}`, eq(kind, 'expense')),
    })
    .from(ledgerEntryTable)
    .where(isInDateRange(ledgerEntryTable.businessDate, dateRange));
  const {value, documentType} = moveValueTable;
  const [{costOfSales, adjustedValue}] = await db
    .select({
      costOfSales: sumWhere(
        sql`-${value}`,
        inArray(documentType, ['salesOrder', 'salesReturn']),
      ),
      adjustedValue: sumWhere(value, eq(documentType, 'adjustment')),
    })
    .from(moveValueTable)
    .where(isInDateRange(moveValueTable.businessDate, dateRange));
  const [{lostValue}] = await db
    .select({lostValue: sumOrZero(stockLossTable.lostValue)})
    .from(stockLossTable)
    .where(isInDateRange(stockLossTable.businessDate, dateRange));

  const grossProfit = netSales - costOfSales;
  const stockGainsAndLosses = adjustedValue - lostValue;
  return {
    netSales,
    costOfSales,
    grossProfit,
    writeOffs,
    stockGainsAndLosses,
    otherIncome,
    expenses,
    netProfit:
      grossProfit - writeOffs + stockGainsAndLosses + otherIncome - expenses,
  };
}
