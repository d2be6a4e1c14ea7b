import {and, desc, eq, gt, isNotNull, sql} from 'drizzle-orm';
import type {Money} from '../../domain/numbers';
import {insertRows} from '../bulkInsert';
import {isAnyOf, sumOrZero} from '../expressions';
import {openBillTable, partyBalanceTable} from '../schema/caches';
import {ledgerEntryTable} from '../schema/ledger';
import {salesDraftTable} from '../schema/sales';
import type {Reader} from '../transaction';
import type {CacheDefinition} from './definition';

type PartyBalance = typeof partyBalanceTable.$inferSelect;
type OpenBill = typeof openBillTable.$inferSelect;

/** The newest bills usually explain the whole debt, and then the rest are not read. */
const BILL_COUNT_BY_PASS = [100, 1_000_000_000];
const NEWEST_FIRST = [
  desc(ledgerEntryTable.businessDate),
  desc(ledgerEntryTable.id),
];

/** A deposit waits for its open draft, and settles no other bill meanwhile. */
export async function sumWaitingDeposits(
  {db}: Reader,
  partyIds: string[],
): Promise<Map<string | null, Money>> {
  const rows = await db
    .select({
      partyId: salesDraftTable.customerId,
      amount: sumOrZero(ledgerEntryTable.amount),
    })
    .from(salesDraftTable)
    .crossJoin(ledgerEntryTable)
    .where(
      and(
        eq(salesDraftTable.state, 'open'),
        isAnyOf(salesDraftTable.customerId, partyIds),
        eq(ledgerEntryTable.billId, salesDraftTable.id),
        // The unary plus keeps SQLite on the bill index instead of the party's whole ledger.
        sql`+${ledgerEntryTable.partyId} = ${salesDraftTable.customerId}`,
      ),
    )
    .groupBy(salesDraftTable.customerId);
  return new Map(rows.map(row => [row.partyId, Math.max(0, -row.amount)]));
}

/** A debt that no bill explains, such as a payout whose receipt was reversed, is due from the party's last debit. */
async function buildResidualBill(
  {db}: Reader,
  {partyId, partyType}: PartyBalance,
  openAmount: Money,
): Promise<OpenBill> {
  const [{id, businessDate}] = await db
    .select({
      id: ledgerEntryTable.id,
      businessDate: ledgerEntryTable.businessDate,
    })
    .from(ledgerEntryTable)
    .where(
      and(
        eq(ledgerEntryTable.partyId, partyId),
        gt(ledgerEntryTable.amount, 0),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return {
    billId: `residual-${partyId}`,
    partyId,
    partyType,
    entryId: id,
    businessDate,
    dueDate: businessDate,
    openAmount,
  };
}

/** Of the party's newest `billCount` bills, lists those that their own credits have not settled, newest first. */
function listUnsettledBills(
  {db}: Reader,
  partyId: string,
  billCount: number,
): Promise<Omit<OpenBill, 'partyId' | 'partyType'>[]> {
  const bills = db
    .select({
      billId: sql<string>`${ledgerEntryTable.billId}`.as('bill_id'),
      entryId: ledgerEntryTable.id,
      businessDate: ledgerEntryTable.businessDate,
      dueDate: sql<string>`${ledgerEntryTable.dueDate}`.as('due_date'),
      openAmount:
        sql<Money>`(select sum(named.amount) from ledger_entry named where named.bill_id = ledger_entry.bill_id and +named.party_id = ledger_entry.party_id)`.as(
          'open_amount',
        ),
    })
    .from(ledgerEntryTable)
    .where(
      and(
        eq(ledgerEntryTable.partyId, partyId),
        isNotNull(ledgerEntryTable.dueDate),
        isNotNull(ledgerEntryTable.billId),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(billCount)
    .as('bills');
  return db
    .select()
    .from(bills)
    .where(gt(bills.openAmount, 0))
    .orderBy(desc(bills.businessDate), desc(bills.entryId));
}

/**
 * A credit that names a bill applies to it first, and the rest applies oldest first. What stays open is therefore the
 * newest bills, each net of its own credits, up to `totalOpenAmount`. Walking from the newest skips the settled history.
 */
async function listOpenBills(
  reader: Reader,
  party: PartyBalance,
  totalOpenAmount: Money,
): Promise<OpenBill[]> {
  const {partyId, partyType} = party;
  const openBills = new Map<string, OpenBill>();
  let remainingAmount = totalOpenAmount;
  for (const billCount of BILL_COUNT_BY_PASS) {
    const bills =
      remainingAmount > 0
        ? await listUnsettledBills(reader, partyId, billCount)
        : [];
    for (const bill of bills) {
      const openAmount = Math.min(bill.openAmount, remainingAmount);
      if (openAmount > 0 && !openBills.has(bill.billId)) {
        openBills.set(bill.billId, {...bill, partyId, partyType, openAmount});
        remainingAmount -= openAmount;
      }
    }
  }
  return remainingAmount > 0
    ? [
        ...openBills.values(),
        await buildResidualBill(reader, party, remainingAmount),
      ]
    : [...openBills.values()];
}

export const balanceCache: CacheDefinition = {
  name: 'balance',
  revision: 1,
  tables: [partyBalanceTable, openBillTable],
  keyColumns: [ledgerEntryTable.partyId, salesDraftTable.customerId],
  async refresh(transaction, partyIds) {
    const {db} = transaction;
    await db
      .delete(partyBalanceTable)
      .where(isAnyOf(partyBalanceTable.partyId, partyIds));
    await db
      .delete(openBillTable)
      .where(isAnyOf(openBillTable.partyId, partyIds));
    const parties = await db
      .insert(partyBalanceTable)
      .select(
        db
          .select({
            partyId: ledgerEntryTable.partyId,
            partyType: ledgerEntryTable.partyType,
            balance: sumOrZero(ledgerEntryTable.amount).as('balance'),
          })
          .from(ledgerEntryTable)
          .where(isAnyOf(ledgerEntryTable.partyId, partyIds))
          .groupBy(ledgerEntryTable.partyId),
      )
      .returning();
    const deposits = await sumWaitingDeposits(transaction, partyIds);
    for (const party of parties) {
      const totalOpenAmount =
        party.balance + (deposits.get(party.partyId) ?? 0);
      await insertRows(
        transaction,
        openBillTable,
        await listOpenBills(transaction, party, totalOpenAmount),
        'replace',
      );
    }
  },
};
