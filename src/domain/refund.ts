import {sumBy} from '../utils/collections';
import type {LedgerKind} from './enums';
import type {Money} from './numbers';

export const REFUND_METHODS = ['offset', 'payout'] as const;
export type RefundMethod = (typeof REFUND_METHODS)[number];

export const REFUND_STATES = ['pending', 'partRefunded', 'refunded'] as const;
export type RefundState = (typeof REFUND_STATES)[number];

export interface Refund {
  state: RefundState;
  paidOutAmount: Money;
  /** The part that reduced the party's bills, so that no money moves. */
  offsetAmount: Money;
  unsettledAmount: Money;
  /** The largest payout that can be recorded now. */
  payoutLimit: Money;
}

interface RefundedReturn {
  id: string;
  refundAmount: Money;
  refundMethod: RefundMethod;
  createdAt: number;
}

interface Entry {
  kind: LedgerKind;
  amount: Money;
  documentId: string | null;
  createdAt: number;
}

interface RefundLedger {
  /** Whether the source still has an open amount, with the return's credit counted. */
  isSourceOpen: boolean;
  /** The party's entries that name the source's bill, which include the return's credit and payouts. */
  billEntries: Entry[];
  /** The party's advance, less what its other bills were credited since the return. */
  accountCredit: Money;
}

function sumAmounts(entries: Entry[]): Money {
  return sumBy(entries, entry => entry.amount);
}

/** Sums what the returns after `goodsReturn` credited and have not paid out. */
function sumLaterRefunds(goodsReturn: RefundedReturn, entries: Entry[]): Money {
  const returnIds = new Set(
    entries
      .filter(
        entry =>
          entry.kind === 'return' && entry.createdAt > goodsReturn.createdAt,
      )
      .map(entry => entry.documentId),
  );
  return -sumAmounts(entries.filter(entry => returnIds.has(entry.documentId)));
}

/**
 * Credits settle bills oldest first, so what is left over belongs to the newest ones: a later advance or return never
 * reopens this refund. A return that is to be paid out also keeps its claim to the overpayment of its source while
 * the party owes on other bills.
 */
export function deriveRefund(
  goodsReturn: RefundedReturn,
  {isSourceOpen, billEntries, accountCredit}: RefundLedger,
): Refund {
  const sumPayouts = (documentId: string | null): Money =>
    sumAmounts(
      billEntries.filter(
        entry => entry.kind === 'payout' && entry.documentId === documentId,
      ),
    );
  // A refund from the party's ledger names the bill but no return. It counts for the newest return first.
  const laterRefunds =
    sumLaterRefunds(goodsReturn, billEntries) - sumPayouts(null);
  const paidOutAmount = Math.min(
    goodsReturn.refundAmount,
    sumPayouts(goodsReturn.id) + Math.max(0, -laterRefunds),
  );
  const unpaidAmount = goodsReturn.refundAmount - paidOutAmount;
  const overpayment = -sumAmounts(billEntries) - Math.max(0, laterRefunds);
  const unusedCredit = accountCredit - Math.max(0, laterRefunds);
  const payoutLimit = Math.min(
    unpaidAmount,
    Math.max(
      0,
      unusedCredit,
      goodsReturn.refundMethod === 'payout' ? overpayment : 0,
    ),
  );
  const unsettledAmount = isSourceOpen ? unpaidAmount : payoutLimit;
  const openState = paidOutAmount > 0 ? 'partRefunded' : 'pending';
  return {
    state: unsettledAmount > 0 ? openState : 'refunded',
    paidOutAmount,
    offsetAmount: unpaidAmount - unsettledAmount,
    unsettledAmount,
    payoutLimit,
  };
}
