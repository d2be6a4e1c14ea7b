import {countOverdueDays} from './ageing';
import {type AllocatableBill, allocateCredit} from './billAllocation';
import type {BusinessDate} from './dates';
import type {CreditRating, LedgerKind} from './enums';
import type {Money} from './numbers';

export interface HistoryEntry {
  kind: LedgerKind;
  amount: Money;
  billId: string | null;
  dueDate: BusinessDate | null;
  businessDate: BusinessDate;
}

export interface PaymentHistory {
  /** The bills that a payment went to, in full or in part. */
  paidBillCount: number;
  /** Whole days past due, weighted by the amount paid. An early payment counts as 0. */
  averageDaysLate: number;
}

type Bill = AllocatableBill & Pick<HistoryEntry, 'dueDate'>;

const MIN_BILL_COUNT_FOR_A = 3;

/** Replays a customer's `entries`, oldest first. Returns and write-offs reduce a bill without counting as payments. */
export function summarizePayments(entries: HistoryEntry[]): PaymentHistory {
  const paidBills = new Set<Bill>();
  let openBills: Bill[] = [];
  let advance = 0;
  let paidAmount = 0;
  let weightedDaysLate = 0;
  for (const {kind, amount, billId, dueDate, businessDate} of entries) {
    if (amount > 0) {
      openBills.push({billId, dueDate, openAmount: amount});
    }
    const allocation = allocateCredit(
      openBills,
      advance + Math.max(0, -amount),
      billId,
    );
    for (const {bill, amount: share} of allocation.shares) {
      bill.openAmount -= share;
      if (bill.dueDate && kind !== 'return' && kind !== 'writeOff') {
        paidBills.add(bill);
        paidAmount += share;
        weightedDaysLate +=
          share * countOverdueDays(bill.dueDate, businessDate);
      }
    }
    advance = allocation.advance;
    openBills = openBills.filter(bill => bill.openAmount > 0);
  }
  return {
    paidBillCount: paidBills.size,
    averageDaysLate:
      paidAmount > 0 ? Math.round(weightedDaysLate / paidAmount) : 0,
  };
}

/** `overdueDays` is the age of the oldest overdue bill. Returns null when the history is too short to judge. */
export function suggestCreditRating(
  {paidBillCount, averageDaysLate}: PaymentHistory,
  overdueDays: number,
): CreditRating | null {
  if (overdueDays > 90 || averageDaysLate > 60) {
    return 'D';
  }
  if (overdueDays > 30 || averageDaysLate > 15) {
    return 'C';
  }
  if (overdueDays > 0 || averageDaysLate > 3) {
    return 'B';
  }
  return paidBillCount >= MIN_BILL_COUNT_FOR_A ? 'A' : null;
}
