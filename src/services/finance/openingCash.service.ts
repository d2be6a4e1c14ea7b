import {and, eq, inArray, ne} from 'drizzle-orm';
import type {Change} from '../../../models';
import {buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {
  type LedgerEntry,
  dailyCashTable,
  ledgerEntryTable,
} from '../../database/schema/ledger';
import type {BusinessDate} from '../../domain/dates';
import {PAYMENT_METHODS, type PaymentMethod} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import type {Money} from '../../domain/numbers';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {buildLedgerReversal} from '../reversals';
import {IS_EFFECTIVE_ENTRY} from './entryConditions';
import {buildLedgerEntry} from './ledgerPostings';

export interface OpeningCashInput {
  /** An omitted method keeps its opening cash, and 0 removes it. */
  amounts: Partial<Record<PaymentMethod, Money>>;
  businessDate?: BusinessDate;
}

/** Returns at most one entry for each payment method. */
export function listOpeningCash({db}: QueryContext): Promise<LedgerEntry[]> {
  const openingDates = db
    .select({businessDate: dailyCashTable.businessDate})
    .from(dailyCashTable)
    .where(ne(dailyCashTable.openingCash, 0));
  return db
    .select()
    .from(ledgerEntryTable)
    .where(
      and(
        inArray(ledgerEntryTable.businessDate, openingDates),
        eq(ledgerEntryTable.kind, 'openingCash'),
        IS_EFFECTIVE_ENTRY,
      ),
    );
}

/** Sets the money that the shop held before the first entry. It reverses each earlier amount that changes. */
export async function setOpeningCash(
  context: CommandContext,
  {amounts, businessDate = context.today}: OpeningCashInput,
): Promise<void> {
  requirePermission(context, 'manageFinance');
  const currentEntries = await listOpeningCash(context);
  const changes: Change[] = [];
  for (const paymentMethod of PAYMENT_METHODS) {
    const cashAmount = amounts[paymentMethod];
    const current = currentEntries.find(
      entry => entry.paymentMethod === paymentMethod,
    );
    if (
      cashAmount === undefined ||
      (current?.cashAmount === cashAmount &&
        current.businessDate === businessDate)
    ) {
      continue;
    }
    if (cashAmount < 0) {
      throw new AppError('mustNotBeNegative', {
        field: `amounts.${paymentMethod}`,
      });
    }
    if (cashAmount > 0) {
      changes.push(
        buildLedgerEntry(context, {
          kind: 'openingCash',
          amount: 0,
          cashAmount,
          paymentMethod,
          businessDate,
        }),
      );
    }
    if (current) {
      changes.push(buildLedgerReversal(context, current, ''));
    }
  }
  if (changes.length > 0) {
    await commitMutation(context, 'setOpeningCash', [
      ...changes,
      buildLockedUpdate('shop', context.shop),
    ]);
  }
}
