import type {Change} from '../../../models';
import {buildLockedUpdate} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {listRecordsById} from '../../database/records';
import {allocateCredit} from '../../domain/billAllocation';
import type {BusinessDate} from '../../domain/dates';
import {AppError} from '../../domain/errors';
import {RETURN_KIND_RULES} from '../../domain/goodsReturn';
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

/** A return or a price correction locks the same document, so it cannot pass a write-off from another phone. */
async function buildDocumentLocks(
  context: CommandContext,
  billIds: string[],
): Promise<Change[]> {
  const lots = await listRecordsById(context, 'incomingGoods', billIds);
  const documentIds = [...billIds, ...lots.map(lot => lot.processingOrderId)];
  const locks: Change[] = [];
  for (const {sourceEntity} of Object.values(RETURN_KIND_RULES)) {
    const documents = await listRecordsById(context, sourceEntity, documentIds);
    locks.push(
      ...documents.map(document => buildLockedUpdate(sourceEntity, document)),
    );
  }
  return locks;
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
    ...(await buildDocumentLocks(
      context,
      shares.flatMap(share => share.bill.billId ?? []),
    )),
  ]);
}
