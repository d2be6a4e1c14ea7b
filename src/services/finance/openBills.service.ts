import {desc, eq, sql} from 'drizzle-orm';
import {findRecord} from '../../database/records';
import {openBillTable} from '../../database/schema/caches';
import {ledgerEntryTable} from '../../database/schema/ledger';
import type {AllocatableBill} from '../../domain/billAllocation';
import type {BusinessDate} from '../../domain/dates';
import type {LedgerKind} from '../../domain/enums';
import type {QueryContext} from '../context';
import {type DocumentLink, getDocumentNumbers} from '../documentLinks.service';

export interface OpenBill extends AllocatableBill, DocumentLink {
  /** The ledger entry that opened the bill. */
  entryId: string;
  kind: LedgerKind;
  documentNumber: string | null;
  businessDate: BusinessDate;
  dueDate: BusinessDate;
}

/** Lists a party's open bills in the order in which a credit settles them: a residual debt, then oldest first. */
export async function listOpenBills(
  context: QueryContext,
  partyId: string,
): Promise<OpenBill[]> {
  const rows = await context.db
    .select({
      isResidual: sql`${openBillTable.billId} is not ${ledgerEntryTable.billId}`
        .mapWith(Boolean)
        .as('is_residual'),
      billId: openBillTable.billId,
      entryId: openBillTable.entryId,
      businessDate: openBillTable.businessDate,
      dueDate: openBillTable.dueDate,
      openAmount: openBillTable.openAmount,
      kind: ledgerEntryTable.kind,
      documentType: ledgerEntryTable.documentType,
      documentId: ledgerEntryTable.documentId,
    })
    .from(openBillTable)
    .innerJoin(ledgerEntryTable, eq(ledgerEntryTable.id, openBillTable.entryId))
    .where(eq(openBillTable.partyId, partyId))
    .orderBy(bill => [desc(bill.isResidual), bill.businessDate, bill.entryId]);
  const documentNumbers = await getDocumentNumbers(context, rows);
  return rows.map(({isResidual, ...bill}) => ({
    ...bill,
    billId: isResidual ? null : bill.billId,
    documentNumber: documentNumbers.get(bill.documentId) ?? null,
  }));
}

/** Lists the bills that a payment naming `billId` can settle. A deposit on an open draft settles none. */
export async function listPayableBills(
  context: QueryContext,
  {partyId, billId}: {partyId: string; billId?: string},
): Promise<OpenBill[]> {
  const draft = billId
    ? await findRecord(context, 'salesDraft', billId)
    : undefined;
  return draft?.state === 'open' ? [] : listOpenBills(context, partyId);
}
