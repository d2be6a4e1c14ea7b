import {and, eq} from 'drizzle-orm';
import {v7 as createId} from 'uuid';
import type {Change} from '../../../models';
import {commitMutation} from '../../database/commitMutation';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import type {BusinessDate} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {buildEntryReversals} from '../reversals';
import {IS_EFFECTIVE_ENTRY} from './entryConditions';
import {
  type PartyKey,
  buildLedgerEntry,
  buildPartyLock,
} from './ledgerPostings';

export interface OpeningBalanceInput extends PartyKey {
  /** Negative for an advance. 0 removes the opening balance. */
  amount: Money;
  /** The date of the balance, from which it also ages. */
  businessDate?: BusinessDate;
}

export async function findOpeningBalance(
  {db}: QueryContext,
  partyId: string,
): Promise<LedgerEntry | null> {
  const entry = await db
    .select()
    .from(ledgerEntryTable)
    .where(
      and(
        eq(ledgerEntryTable.partyId, partyId),
        eq(ledgerEntryTable.kind, 'openingBalance'),
        IS_EFFECTIVE_ENTRY,
      ),
    )
    .get();
  return entry ?? null;
}

/** A debt is a bill of its own, which can be paid and aged. The entry's mutation must create or lock the party. */
export function buildOpeningBalanceEntry(
  context: CommandContext,
  {
    partyType,
    partyId,
    amount,
    businessDate = context.today,
  }: OpeningBalanceInput,
): Change {
  const id = createId();
  return buildLedgerEntry(context, {
    id,
    kind: 'openingBalance',
    partyType,
    partyId,
    amount,
    businessDate,
    ...(amount > 0 && {billId: id, dueDate: businessDate}),
  });
}

/** Sets what a party owed, or was owed, before the first entry. It reverses an earlier opening balance. */
export async function setOpeningBalance(
  context: CommandContext,
  input: OpeningBalanceInput,
): Promise<void> {
  requirePermission(context, 'manageFinance');
  const current = await findOpeningBalance(context, input.partyId);
  const {amount, businessDate = current?.businessDate ?? context.today} = input;
  const isUnchanged = current
    ? current.amount === amount && current.businessDate === businessDate
    : amount === 0;
  if (isUnchanged) {
    return;
  }
  await commitMutation(context, 'setOpeningBalance', [
    ...(amount === 0
      ? []
      : [buildOpeningBalanceEntry(context, {...input, businessDate})]),
    ...(current ? await buildEntryReversals(context, [current], '') : []),
    await buildPartyLock(context, input),
  ]);
}
