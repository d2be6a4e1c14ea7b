import {eq} from 'drizzle-orm';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import type {Money} from '../../domain/numbers';
import {sumBy} from '../../utils/collections';
import type {QueryContext} from '../context';

/** An order or a draft. */
interface Bill {
  id: string;
  customerId: string | null;
}

/** Lists the entries of the bill's own customer that name it, oldest first. Another customer's entry is an advance. */
export async function listBillEntries(
  {db}: QueryContext,
  {id, customerId}: Bill,
): Promise<LedgerEntry[]> {
  const entries = await db
    .select()
    .from(ledgerEntryTable)
    .where(eq(ledgerEntryTable.billId, id))
    .orderBy(ledgerEntryTable.createdAt, ledgerEntryTable.id);
  return entries.filter(entry => entry.partyId === customerId);
}

export async function getDepositAmount(
  context: QueryContext,
  draft: Bill,
): Promise<Money> {
  return Math.max(
    0,
    sumBy(await listBillEntries(context, draft), entry => -entry.amount),
  );
}
