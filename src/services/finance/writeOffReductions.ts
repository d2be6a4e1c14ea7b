import {eq} from 'drizzle-orm';
import type {Change} from '../../../models';
import {openBillTable} from '../../database/schema/caches';
import type {LedgerEntry} from '../../database/schema/ledger';
import type {Money} from '../../domain/numbers';
import {sumBy} from '../../utils/collections';
import type {CommandContext} from '../context';
import {buildLedgerReversal, listEffectiveWriteOffs} from '../reversals';
import {
  type PartyKey,
  buildLedgerEntry,
  buildPartyLock,
} from './ledgerPostings';

/** What a return or a price correction takes off one bill. */
export interface BillCredit {
  billId: string;
  amount: Money;
}

interface WriteOffReductionInput extends PartyKey {
  /** At most one for each bill. */
  credits: BillCredit[];
  /** Of the document that posts `credits`. It becomes the note of each entry. */
  documentNumber: string;
}

async function buildBillReduction(
  context: CommandContext,
  {partyType, partyId, documentNumber}: WriteOffReductionInput,
  {billId, amount}: BillCredit,
  writeOffs: LedgerEntry[],
): Promise<Change[]> {
  const openBill = await context.db
    .select()
    .from(openBillTable)
    .where(eq(openBillTable.billId, billId))
    .get();
  const excessCredit = amount - (openBill?.openAmount ?? 0);
  if (excessCredit <= 0) {
    return [];
  }
  const changes = writeOffs.map(writeOff =>
    buildLedgerReversal(context, writeOff, documentNumber),
  );
  const remainingAmount =
    sumBy(writeOffs, writeOff => -writeOff.amount) - excessCredit;
  if (remainingAmount > 0) {
    changes.push(
      buildLedgerEntry(context, {
        kind: 'writeOff',
        partyType,
        partyId,
        billId,
        amount: -remainingAmount,
        note: documentNumber,
        businessDate: context.today,
      }),
    );
  }
  return changes;
}

/**
 * A write-off cancels debt, and must never become credit that can be paid out. The part of a credit that exceeds its
 * bill's open amount therefore reduces that bill's write-offs first: they are reversed, and any rest is posted again.
 */
export async function buildWriteOffReductions(
  context: CommandContext,
  input: WriteOffReductionInput,
): Promise<Change[]> {
  const writeOffs = await listEffectiveWriteOffs(
    context,
    input.credits.map(credit => credit.billId),
  );
  if (writeOffs.length === 0) {
    return [];
  }
  // The lock also shows the server that this phone has seen the write-offs.
  const changes = [await buildPartyLock(context, input)];
  for (const credit of input.credits) {
    const billWriteOffs = writeOffs.filter(
      ({billId}) => billId === credit.billId,
    );
    changes.push(
      ...(await buildBillReduction(context, input, credit, billWriteOffs)),
    );
  }
  return changes;
}
