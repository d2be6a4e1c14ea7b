import {and, eq, gte, lt, min} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {openBillTable} from '../../database/schema/caches';
import {ledgerEntryTable} from '../../database/schema/ledger';
import {countOverdueDays} from '../../domain/ageing';
import type {CreditRating} from '../../domain/enums';
import type {Money} from '../../domain/numbers';
import {
  type HistoryEntry,
  type PaymentHistory,
  suggestCreditRating,
  summarizePayments,
} from '../../domain/paymentHistory';
import {getTrailingRange} from '../../domain/salesTrend';
import {sumBy} from '../../utils/collections';
import {type QueryContext, requirePermission} from '../context';
import {IS_EFFECTIVE_ENTRY} from '../finance/entryConditions';
import {getPartyBalance} from '../parties/party.service';

export interface RatingSuggestion extends PaymentHistory {
  /** Null when the history is too short to judge. */
  rating: CreditRating | null;
  overdueAmount: Money;
  overdueDays: number;
}

const HISTORY_DAY_COUNT = 365;

/** Lists the last year's entries that stand, after one entry that sums all the others. */
async function listHistoryEntries(
  context: QueryContext,
  customerId: string,
): Promise<HistoryEntry[]> {
  const {fromDate} = getTrailingRange(context.today, HISTORY_DAY_COUNT);
  const {id, partyId, kind, amount, billId, dueDate, businessDate} =
    ledgerEntryTable;
  const entries = await context.db
    .select({kind, amount, billId, dueDate, businessDate})
    .from(ledgerEntryTable)
    .where(
      and(
        eq(partyId, customerId),
        gte(businessDate, fromDate),
        IS_EFFECTIVE_ENTRY,
      ),
    )
    .orderBy(businessDate, id);
  const balance = await getPartyBalance(context, customerId);
  return [
    {
      kind: 'openingBalance',
      amount: balance - sumBy(entries, entry => entry.amount),
      billId: null,
      dueDate: null,
      businessDate: fromDate,
    },
    ...entries,
  ];
}

export async function getRatingSuggestion(
  context: QueryContext,
  customerId: string,
): Promise<RatingSuggestion> {
  requirePermission(context, 'sell');
  const {db, today} = context;
  const history = summarizePayments(
    await listHistoryEntries(context, customerId),
  );
  const [{overdueAmount, oldestDueDate}] = await db
    .select({
      overdueAmount: sumOrZero(openBillTable.openAmount),
      oldestDueDate: min(openBillTable.dueDate),
    })
    .from(openBillTable)
    .where(
      and(
        eq(openBillTable.partyId, customerId),
        lt(openBillTable.dueDate, today),
      ),
    );
  const overdueDays = countOverdueDays(oldestDueDate ?? today, today);
  return {
    ...history,
    overdueAmount,
    overdueDays,
    rating: suggestCreditRating(history, overdueDays),
  };
}
