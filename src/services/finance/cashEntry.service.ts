import {and, desc, eq, ne, sql} from 'drizzle-orm';
import {commitMutation} from '../../database/commitMutation';
import {isInDateRange, sumOrZero} from '../../database/expressions';
import {ledgerEntryTable} from '../../database/schema/ledger';
import type {BusinessDate, DateRange} from '../../domain/dates';
import type {PaymentMethod} from '../../domain/enums';
import type {CashCategory, CashEntryKind} from '../../domain/ledger';
import type {Money} from '../../domain/numbers';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {buildLedgerEntry, requirePositiveAmount} from './ledgerPostings';

export interface CashEntryInput {
  kind: CashEntryKind;
  category: CashCategory;
  amount: Money;
  paymentMethod: PaymentMethod;
  businessDate?: BusinessDate;
  note?: string;
}

/** Records an income or an expense. It changes the cash and no party's balance. */
export async function recordCashEntry(
  context: CommandContext,
  input: CashEntryInput,
): Promise<void> {
  const {
    kind,
    category,
    amount,
    paymentMethod,
    note,
    businessDate = context.today,
  } = input;
  requirePermission(context, 'manageFinance');
  requirePositiveAmount(amount);
  const isIncome = kind === 'income';
  await commitMutation(context, isIncome ? 'recordIncome' : 'recordExpense', [
    buildLedgerEntry(context, {
      kind,
      category,
      amount: 0,
      cashAmount: isIncome ? amount : -amount,
      paymentMethod,
      note,
      businessDate,
    }),
  ]);
}

/** Sums the expenses of `dateRange` by category, largest first. */
export function listExpenseTotals(
  context: QueryContext,
  dateRange: DateRange,
): Promise<{category: string; amount: Money}[]> {
  requirePermission(context, 'manageFinance');
  const amount = sumOrZero(sql`-${ledgerEntryTable.cashAmount}`);
  return context.db
    .select({category: ledgerEntryTable.category, amount})
    .from(ledgerEntryTable)
    .where(
      and(
        isInDateRange(ledgerEntryTable.businessDate, dateRange),
        eq(ledgerEntryTable.kind, 'expense'),
      ),
    )
    .groupBy(ledgerEntryTable.category)
    .having(ne(amount, 0))
    .orderBy(desc(amount));
}
