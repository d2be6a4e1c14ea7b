import {commitMutation} from '../../database/commitMutation';
import type {BusinessDate} from '../../domain/dates';
import type {PartyType, PaymentMethod} from '../../domain/enums';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import type {Money} from '../../domain/numbers';
import {type CommandContext, requirePermission} from '../context';
import {buildLedgerEntry, requirePositiveAmount} from './ledgerPostings';
import {writeOffBalance} from './writeOff.service';

export interface PaymentInput {
  partyType: PartyType;
  /** Null for a walk-in customer. */
  partyId: string | null;
  /** The bill, or the draft, that the money applies to first. */
  billId?: string | null;
  amount: Money;
  paymentMethod: PaymentMethod;
  businessDate?: BusinessDate;
  note?: string;
  /** A remainder to write off after the payment. */
  writeOffAmount?: Money;
}

/**
 * Records money received from a customer or paid to a supplier. It is its own mutation and takes no lock, so it stands
 * as an advance even when its bill is rejected.
 */
export async function recordPayment(
  context: CommandContext,
  input: PaymentInput,
): Promise<void> {
  const {
    partyType,
    partyId,
    billId,
    amount,
    paymentMethod,
    note,
    writeOffAmount,
    businessDate = context.today,
  } = input;
  const isReceipt = partyType === 'customer';
  requirePermission(context, LEDGER_PERMISSIONS[partyType]);
  requirePositiveAmount(amount);
  await commitMutation(context, isReceipt ? 'recordReceipt' : 'recordPayment', [
    buildLedgerEntry(context, {
      kind: isReceipt ? 'receipt' : 'payment',
      partyType,
      partyId,
      billId,
      amount: -amount,
      cashAmount: isReceipt ? amount : -amount,
      paymentMethod,
      note,
      businessDate,
      deviceCode: context.session.deviceCode,
    }),
  ]);
  if (writeOffAmount && partyId) {
    await writeOffBalance(context, {
      partyType,
      partyId,
      billId,
      amount: writeOffAmount,
      businessDate,
    });
  }
}
