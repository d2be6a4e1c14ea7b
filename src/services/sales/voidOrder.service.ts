import {eq} from 'drizzle-orm';
import {buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {getRecord} from '../../database/records';
import type {LedgerEntry} from '../../database/schema/ledger';
import {goodsReturnTable} from '../../database/schema/returns';
import type {SalesOrder} from '../../database/schema/sales';
import {AppError} from '../../domain/errors';
import {type CommandContext, requirePermission} from '../context';
import {buildPartyLock} from '../finance/ledgerPostings';
import {buildDocumentReversals, buildLedgerReversal} from '../reversals';
import {listBillEntries} from './billEntries';

/** A write-off is not money, so it cannot stay as credit. Nor can a walk-in's receipt, which has no account to stay on. */
async function listSettlementsToReverse(
  context: CommandContext,
  order: SalesOrder,
): Promise<LedgerEntry[]> {
  const entries = await listBillEntries(context, order);
  const reversedIds = new Set(entries.map(entry => entry.reversesId));
  return entries.filter(
    ({id, kind, reversesId}) =>
      reversesId === null &&
      !reversedIds.has(id) &&
      (kind === 'writeOff' ||
        (kind === 'receipt' && order.customerId === null)),
  );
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
  const settlements = await listSettlementsToReverse(context, order);
  await commitMutation(context, 'voidSalesOrder', [
    buildLockedUpdate('salesOrder', order, {
      state: 'voided',
      voidReason: reason,
      voidDate: context.today,
    }),
    ...(await buildDocumentReversals(context, orderId, reason)),
    ...settlements.map(entry => buildLedgerReversal(context, entry, reason)),
    // A write-off takes this lock, so one from another phone cannot escape the reversal.
    ...(order.customerId === null
      ? []
      : [
          await buildPartyLock(context, {
            partyType: 'customer',
            partyId: order.customerId,
          }),
        ]),
  ]);
}
