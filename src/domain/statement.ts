import type {Language} from '../i18n/messages';
import {sumBy} from '../utils/collections';
import {
  type BusinessDate,
  type DateRange,
  addDays,
  getMonthStart,
} from './dates';
import type {DocumentType, PartyType} from './enums';
import type {Money} from './numbers';

export const STORED_SIGN_STATES = [
  'none',
  'requested',
  'signed',
  'disputed',
] as const;
export const SIGN_STATES = [...STORED_SIGN_STATES, 'expired'] as const;
export type SignState = (typeof SIGN_STATES)[number];

export interface StatementLine {
  description: string;
  quantityText: string;
  unitPriceText: string;
  amount: Money;
}

/** A ledger entry. Its `lines`, if it has any, sum to its `amount`. */
export interface StatementEntry {
  id: string;
  businessDate: BusinessDate;
  documentType: DocumentType | null;
  documentId: string | null;
  title: string;
  amount: Money;
  lines: StatementLine[];
}

/** What the party reads and signs. Its texts are in `language`. */
export interface StatementContent extends DateRange {
  language: Language;
  shop: {name: string; phone: string; address: string};
  currency: string;
  partyType: PartyType;
  partyName: string;
  openingBalance: Money;
  closingBalance: Money;
  entries: StatementEntry[];
}

export interface StatementRow extends StatementEntry {
  balance: Money;
  /** Whether the entry was backdated into a period that was already frozen. */
  isPriorPeriod: boolean;
}

export function listStatementRows({
  openingBalance,
  fromDate,
  entries,
}: StatementContent): StatementRow[] {
  let balance = openingBalance;
  return entries.map(entry => {
    balance += entry.amount;
    return {...entry, balance, isPriorPeriod: entry.businessDate < fromDate};
  });
}

/** Returns the figures that add up to the closing balance. */
export function listBalanceParts({openingBalance, entries}: StatementContent): {
  name: 'openingBalance' | 'charges' | 'credits';
  amount: Money;
}[] {
  return [
    {name: 'openingBalance', amount: openingBalance},
    {
      name: 'charges',
      amount: sumBy(entries, ({amount}) => Math.max(amount, 0)),
    },
    {
      name: 'credits',
      amount: sumBy(entries, ({amount}) => Math.min(amount, 0)),
    },
  ];
}

/** Lists the latest `monthCount` calendar months that end on or before `today`, newest first. */
export function listEndedMonths(
  today: BusinessDate,
  monthCount: number,
): DateRange[] {
  let fromDate = getMonthStart(addDays(today, 1));
  return Array.from({length: monthCount}, () => {
    const toDate = addDays(fromDate, -1);
    fromDate = getMonthStart(toDate);
    return {fromDate, toDate};
  });
}
