import {desc, eq} from 'drizzle-orm';
import {sumWaitingDeposits} from '../../database/caches/balance.cache';
import {commitMutation} from '../../database/commitMutation';
import {goodsReturnTable} from '../../database/schema/returns';
import {
  type AllocatableBill,
  allocateCredit,
} from '../../domain/billAllocation';
import type {BusinessDate} from '../../domain/dates';
import type {PaymentMethod} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import {LEDGER_PERMISSIONS} from '../../domain/ledger';
import type {Money} from '../../domain/numbers';
import {
  type CommandContext,
  type QueryContext,
  requirePermission,
} from '../context';
import {getPartyBalance} from '../parties/party.service';
import {getCreditedBillId, listRefunds} from '../returns/refundStatus';
import {
  type PartyKey,
  buildLedgerEntry,
  buildPartyLock,
  requirePositiveAmount,
} from './ledgerPostings';

export interface PartyCredit {
  /** Credit that no bill or draft takes. */
  advance: Money;
  /** Credit that waits for an open draft. */
  deposit: Money;
}

export interface AdvanceRefundInput extends PartyKey {
  amount: Money;
  paymentMethod: PaymentMethod;
  businessDate?: BusinessDate;
  note?: string;
}

export async function getPartyCredit(
  context: QueryContext,
  partyId: string,
): Promise<PartyCredit> {
  const balance = await getPartyBalance(context, partyId);
  const deposit =
    (await sumWaitingDeposits(context, [partyId])).get(partyId) ?? 0;
  return {advance: Math.max(0, -balance - deposit), deposit};
}

/** Lists the bill of each return that can still be paid out, newest first. Its `openAmount` is the return's payout limit. */
async function listRefundableBills(
  context: QueryContext,
  partyId: string,
): Promise<AllocatableBill[]> {
  const returns = await context.db
    .select()
    .from(goodsReturnTable)
    .where(eq(goodsReturnTable.partyId, partyId))
    .orderBy(desc(goodsReturnTable.createdAt));
  const refunds = await listRefunds(context, returns);
  const bills: AllocatableBill[] = [];
  for (const [index, {payoutLimit}] of refunds.entries()) {
    if (payoutLimit > 0) {
      bills.push({
        billId: await getCreditedBillId(context, returns[index].id),
        openAmount: payoutLimit,
      });
    }
  }
  return bills;
}

/**
 * Pays an advance back to a customer, or takes one back from a supplier. The part that came from a return names that
 * return's bill, so that the return cannot pay it out again.
 */
export async function refundAdvance(
  context: CommandContext,
  input: AdvanceRefundInput,
): Promise<void> {
  const {
    partyType,
    partyId,
    amount,
    paymentMethod,
    note,
    businessDate = context.today,
  } = input;
  requirePermission(context, LEDGER_PERMISSIONS[partyType]);
  requirePositiveAmount(amount);
  const {advance} = await getPartyCredit(context, partyId);
  if (amount > advance) {
    throw new AppError('refundExceedsAdvance', {field: 'amount', advance});
  }
  const {shares} = allocateCredit(
    [
      ...(await listRefundableBills(context, partyId)),
      {billId: null, openAmount: amount},
    ],
    amount,
  );
  await commitMutation(context, 'refundAdvance', [
    ...shares.map(share =>
      buildLedgerEntry(context, {
        kind: 'payout',
        partyType,
        partyId,
        billId: share.bill.billId,
        amount: share.amount,
        cashAmount: partyType === 'customer' ? -share.amount : share.amount,
        paymentMethod,
        note,
        businessDate,
      }),
    ),
    await buildPartyLock(context, input),
  ]);
}
