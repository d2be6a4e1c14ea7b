import {and, eq} from 'drizzle-orm';
import type {Change} from '../../../models';
import {buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {getRecord} from '../../database/records';
import {ledgerEntryTable} from '../../database/schema/ledger';
import {goodsReturnTable} from '../../database/schema/returns';
import {AppError} from '../../domain/errors';
import {type CommandContext, requirePermission} from '../context';
import {IS_EFFECTIVE_ENTRY} from '../finance/entryConditions';
import {buildPartyLock} from '../finance/ledgerPostings';
import {buildDocumentReversals, buildLedgerReversal} from '../reversals';

/** A walk-in has no account to hold credit, so their payment is handed back. */
async function buildWalkInRefunds(
  context: CommandContext,
  orderId: string,
  reason: string,
): Promise<Change[]> {
  const receipts = await context.db
    .select()
    .from(ledgerEntryTable)
    .where(
      and(
        eq(ledgerEntryTable.billId, orderId),
        eq(ledgerEntryTable.kind, 'receipt'),
        IS_EFFECTIVE_ENTRY,
      ),
    );
  return receipts
    .filter(receipt => receipt.partyId === null)
    .map(receipt => buildLedgerReversal(context, receipt, reason));
}

/** Reverses the order's stock moves and debt, dated today. A customer's receipts stay as credit. */
export async function voidSalesOrder(
  context: CommandContext,
  {orderId, reason}: {orderId: string; reason: string},
): Promise<void> {
  requirePermission(context, 'voidDocuments');
  if (reason.trim() === '') {
    throw new AppError('required', {field: 'reason'});
  }
  const order = await getRecord(context, 'salesOrder', orderId);
  if (order.state === 'voided') {
    throw new AppError('orderAlreadyVoided');
  }
  if (
    (await context.db.$count(
      goodsReturnTable,
      eq(goodsReturnTable.sourceId, orderId),
    )) > 0
  ) {
    throw new AppError('orderHasReturn');
  }
  await commitMutation(context, 'voidSalesOrder', [
    buildLockedUpdate('salesOrder', order, {
      state: 'voided',
      voidReason: reason,
      voidDate: context.today,
    }),
    ...(await buildDocumentReversals(context, orderId, reason)),
    // A write-off locks the customer too, so one from another phone cannot escape the reversal.
    ...(order.customerId === null
      ? await buildWalkInRefunds(context, orderId, reason)
      : [
          await buildPartyLock(context, {
            partyType: 'customer',
            partyId: order.customerId,
          }),
        ]),
  ]);
}
