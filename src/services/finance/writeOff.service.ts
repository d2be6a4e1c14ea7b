import {commitMutation} from '../../database/commitMutation';
import {allocateCredit} from '../../domain/billAllocation';
import type {BusinessDate} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import {LEDGER_PERMISSIONS, canWriteOff} from '../../domain/ledger';
import type {Money} from '../../domain/numbers';
import {type CommandContext, requirePermission} from '../context';
import {
  type PartyKey,
  buildLedgerEntry,
  buildPartyLock,
  requirePositiveAmount,
} from './ledgerPostings';
import {listOpenBills} from './openBills.service';

export interface WriteOffInput extends PartyKey {
  /** The bill that the write-off applies to first. */
  billId?: string | null;
  amount: Money;
  businessDate?: BusinessDate;
  note?: string;
}

/** Reduces a party's debt without money. Each bill gets its own entry, so that voiding the bill can reverse it. */
export async function writeOffBalance(
  context: CommandContext,
  input: WriteOffInput,
): Promise<void> {
  const {
    partyType,
    partyId,
    billId,
    amount,
    note,
    businessDate = context.today,
  } = input;
  const {writeOffCap} = context.shop;
  requirePermission(context, LEDGER_PERMISSIONS[partyType]);
  requirePositiveAmount(amount);
  if (!canWriteOff(context.session.role, amount, writeOffCap)) {
    throw new AppError('writeOffExceedsCap', {field: 'amount', writeOffCap});
  }
  const {shares, advance} = allocateCredit(
    await listOpenBills(context, partyId),
    amount,
    billId,
  );
  if (advance > 0) {
    throw new AppError('writeOffExceedsDebt', {
      field: 'amount',
      openAmount: amount - advance,
    });
  }
  await commitMutation(context, 'writeOffBalance', [
    ...shares.map(share =>
      buildLedgerEntry(context, {
        kind: 'writeOff',
        partyType,
        partyId,
        billId: share.bill.billId,
        amount: -share.amount,
        note,
        businessDate,
      }),
    ),
    await buildPartyLock(context, input),
  ]);
}
