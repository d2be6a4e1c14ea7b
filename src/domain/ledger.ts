import type {LedgerKind, PartyType, Role} from './enums';
import type {Money} from './numbers';
import {type Permission, hasPermission} from './permissions';

export const CASH_CATEGORIES = {
  expense: [
    'freight',
    'rent',
    'wages',
    'utilities',
    'packaging',
    'travel',
    'tax',
    'other',
  ],
  income: ['remnants', 'service', 'interest', 'other'],
} as const;
export type CashEntryKind = keyof typeof CASH_CATEGORIES;
export type CashCategory = (typeof CASH_CATEGORIES)[CashEntryKind][number];

/** The permission to read a party's ledger and to record its money. */
export const LEDGER_PERMISSIONS: Record<PartyType, Permission> = {
  customer: 'sell',
  supplier: 'manageFinance',
};

/** Only the owner may write off more than `writeOffCap` at a time. */
export function canWriteOff(
  role: Role,
  amount: Money,
  writeOffCap: Money,
): boolean {
  return hasPermission(role, 'manageFinance') || amount <= writeOffCap;
}

/** Each value is also an error code. */
export type ReversalRefusal =
  | 'entryIsReversal'
  | 'entryAlreadyReversed'
  | 'entryHasDocument'
  | 'entryIsWalkIn';

interface ReversalCandidate {
  kind: LedgerKind;
  partyType: PartyType | null;
  partyId: string | null;
  documentId: string | null;
  reversesId: string | null;
  isReversed: boolean;
}

/** Returns why `entry` cannot be reversed on its own, or null when it can. */
export function findReversalRefusal(
  entry: ReversalCandidate,
): ReversalRefusal | null {
  if (entry.reversesId) {
    return 'entryIsReversal';
  }
  if (entry.isReversed) {
    return 'entryAlreadyReversed';
  }
  // A processing extra names its order, but is posted apart from it.
  if (entry.documentId && entry.kind !== 'processingExtra') {
    return 'entryHasDocument';
  }
  // A walk-in customer has no balance that could hold the resulting debt.
  return entry.partyType && !entry.partyId ? 'entryIsWalkIn' : null;
}

/** The unsigned size of an entry, whether it moves a balance, cash or both. */
export function getEntryMagnitude(entry: {
  amount: Money;
  cashAmount: Money;
}): Money {
  return Math.abs(entry.amount || entry.cashAmount);
}
