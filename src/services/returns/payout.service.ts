import {buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {getRecord} from '../../database/records';
import type {BusinessDate} from '../../domain/dates';
import type {PaymentMethod} from '../../domain/enums';
import {AppError} from '../../domain/errors';
import {RETURN_KIND_RULES} from '../../domain/goodsReturn';
import {type Money, splitProportionally} from '../../domain/numbers';
import type {RefundMethod} from '../../domain/refund';
import {groupBy, sumBy} from '../../utils/collections';
import {type CommandContext, requirePermission} from '../context';
import {buildLedgerEntry} from '../finance/ledgerPostings';
import {getRefund, listReturnEntries} from './refundStatus';

export interface PayoutInput {
  returnId: string;
  amount: Money;
  paymentMethod: PaymentMethod;
  businessDate?: BusinessDate;
}

/** Shares `amount` among the bills that the return credited, by the credit that each has not paid out. */
async function splitAmongBills(
  context: CommandContext,
  returnId: string,
  amount: Money,
): Promise<{billId: string | null; amount: Money}[]> {
  const bills = [
    ...groupBy(
      await listReturnEntries(context, returnId),
      entry => entry.billId,
    ),
  ];
  const shares = splitProportionally(
    amount,
    bills.map(([, entries]) =>
      Math.max(0, -sumBy(entries, entry => entry.amount)),
    ),
  );
  return bills
    .map(([billId], index) => ({billId, amount: shares[index]}))
    .filter(share => share.amount > 0);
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
  if (!(amount > 0)) {
    throw new AppError('mustBePositive', {field: 'amount'});
  }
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
  const shares = await splitAmongBills(context, returnId, amount);
  await commitMutation(context, 'recordPayout', [
    buildLockedUpdate('goodsReturn', goodsReturn),
    ...shares.map(share =>
      buildLedgerEntry(context, {
        kind: 'payout',
        partyType,
        partyId: goodsReturn.partyId,
        ...share,
        cashAmount: partyType === 'customer' ? -share.amount : share.amount,
        paymentMethod,
        documentType,
        documentId: returnId,
        businessDate,
      }),
    ),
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
