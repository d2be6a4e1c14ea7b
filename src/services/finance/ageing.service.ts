import {and, countDistinct, eq, lt, min} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {openBillTable, partyBalanceTable} from '../../database/schema/caches';
import {
  AGEING_BUCKETS,
  type AgeingBucket,
  countOverdueDays,
  getAgeingBucket,
} from '../../domain/ageing';
import type {PartyType} from '../../domain/enums';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import type {Money} from '../../domain/numbers';
import {groupBy, sumBy} from '../../utils/collections';
import {type QueryContext, requirePermission} from '../context';

export interface Ageing {
  /** The sum of the open bills. */
  total: Money;
  buckets: {bucket: AgeingBucket; amount: Money}[];
  /** Advances and deposits, which `total` does not net. */
  credit: Money;
}

export interface OverdueSummary {
  total: Money;
  customerCount: number;
  /** Days past due of the oldest overdue bill, or 0 without one. */
  oldestDays: number;
}

/** Returns the receivables or the payables by days past due. */
export async function getAgeing(
  context: QueryContext,
  partyType: PartyType,
): Promise<Ageing> {
  requirePermission(context, LEDGER_PERMISSIONS[partyType]);
  const {db, today} = context;
  const rows = await db
    .select({
      dueDate: openBillTable.dueDate,
      amount: sumOrZero(openBillTable.openAmount),
    })
    .from(openBillTable)
    .where(eq(openBillTable.partyType, partyType))
    .groupBy(openBillTable.dueDate);
  const [{netBalance}] = await db
    .select({netBalance: sumOrZero(partyBalanceTable.balance)})
    .from(partyBalanceTable)
    .where(eq(partyBalanceTable.partyType, partyType));
  const rowsByBucket = groupBy(rows, row =>
    getAgeingBucket(row.dueDate, today),
  );
  const total = sumBy(rows, row => row.amount);
  return {
    total,
    buckets: AGEING_BUCKETS.map(bucket => ({
      bucket,
      amount: sumBy(rowsByBucket.get(bucket) ?? [], row => row.amount),
    })),
    credit: total - netBalance,
  };
}

export async function getOverdueSummary({
  db,
  today,
}: QueryContext): Promise<OverdueSummary> {
  const [{oldestDueDate, ...summary}] = await db
    .select({
      total: sumOrZero(openBillTable.openAmount),
      customerCount: countDistinct(openBillTable.partyId),
      oldestDueDate: min(openBillTable.dueDate),
    })
    .from(openBillTable)
    .where(
      and(
        eq(openBillTable.partyType, 'customer'),
        lt(openBillTable.dueDate, today),
      ),
    );
  return {
    ...summary,
    oldestDays: countOverdueDays(oldestDueDate ?? today, today),
  };
}
