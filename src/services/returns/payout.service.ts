import {buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {findRecord, getRecord} from '../../database/records';
import type {BusinessDate} from '../../domain/dates';
import type {PaymentMethod} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import {RETURN_KIND_RULES} from '../../domain/goodsReturn';
import type {Money} from '../../domain/numbers';
import type {RefundMethod} from '../../domain/refund';
import {type CommandContext, requirePermission} from '../context';
import {
  buildLedgerEntry,
  buildPartyLock,
  requirePositiveAmount,
} from '../finance/ledgerPostings';
import {buildLedgerReversal, getReversalId} from '../reversals';
import {canSeePayments, getCreditedBillId, getRefund} from './refundStatus';

export interface PayoutInput {
  returnId: string;
  amount: Money;
  paymentMethod: PaymentMethod;
  businessDate?: BusinessDate;
}

/** Records a refund paid to a customer, or received from a supplier or a processor. */
export async function recordPayout(
  context: CommandContext,
  input: PayoutInput,
): Promise<void> {
  const {returnId, amount, paymentMethod, businessDate = context.today} = input;
  const goodsReturn = await getRecord(context, 'goodsReturn', returnId);
  const {permission, partyType, documentType} =
    RETURN_KIND_RULES[goodsReturn.kind];
  requirePermission(context, permission);
  requirePositiveAmount(amount);
  if (businessDate < goodsReturn.businessDate) {
    throw new AppError('payoutPrecedesReturn', {field: 'businessDate'});
  }
  const {payoutLimit} = await getRefund(context, goodsReturn);
  if (amount > payoutLimit) {
    throw new AppError('payoutExceedsLimit', {
      field: 'amount',
      requested: amount,
      limit: payoutLimit,
    });
  }
  const {partyId} = goodsReturn;
  // The same credit can also be refunded as an advance, which locks the party.
  const partyLocks =
    partyId && canSeePayments(context.session)
      ? [await buildPartyLock(context, {partyType, partyId})]
      : [];
  await commitMutation(context, 'recordPayout', [
    buildLockedUpdate('goodsReturn', goodsReturn),
    ...partyLocks,
    buildLedgerEntry(context, {
      kind: 'payout',
      partyType,
      partyId,
      billId: await getCreditedBillId(context, returnId),
      amount,
      cashAmount: partyType === 'customer' ? -amount : amount,
      paymentMethod,
      documentType,
      documentId: returnId,
      businessDate,
    }),
  ]);
}

/** Appends the negation of a mistaken payout, which reopens that part of the refund. */
export async function reversePayout(
  context: CommandContext,
  {entryId, reason}: {entryId: string; reason: string},
): Promise<void> {
  requirePermission(context, 'manageFinance');
  const entry = await getRecord(context, 'ledgerEntry', entryId);
  if (
    entry.kind !== 'payout' ||
    entry.documentId === null ||
    entry.reversesId
  ) {
    throw new RangeError(`entryId ${entryId} must be the payout of a return`);
  }
  if (await findRecord(context, 'ledgerEntry', getReversalId(entryId))) {
    throw new AppError('entryAlreadyReversed');
  }
  await commitMutation(context, 'reversePayout', [
    buildLockedUpdate(
      'goodsReturn',
      await getRecord(context, 'goodsReturn', entry.documentId),
    ),
    buildLedgerReversal(context, entry, reason),
  ]);
}

export async function changeRefundMethod(
  context: CommandContext,
  {returnId, refundMethod}: {returnId: string; refundMethod: RefundMethod},
): Promise<void> {
  const goodsReturn = await getRecord(context, 'goodsReturn', returnId);
  requirePermission(context, RETURN_KIND_RULES[goodsReturn.kind].permission);
  if (refundMethod === goodsReturn.refundMethod) {
    return;
  }
  if (goodsReturn.partyId === null) {
    throw new AppError('walkInCannotOffset');
  }
  await commitMutation(context, 'changeRefundMethod', [
    buildLockedUpdate('goodsReturn', goodsReturn, {refundMethod}),
  ]);
}
