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

const BILL_PAGE_SIZE = 100;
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

/**
 * A credit that names a bill applies to it first, and the rest applies oldest first. What stays open is therefore the
 * newest bills, each net of its own credits, up to `totalOpenAmount`. Walking from the newest skips the settled history.
 */
async function listOpenBills(
  reader: Reader,
  party: PartyBalance,
  totalOpenAmount: Money,
): Promise<OpenBill[]> {
  const openBills = new Map<string, OpenBill>();
  let remainingAmount = totalOpenAmount;
  for (let offset = 0; remainingAmount > 0; offset += BILL_PAGE_SIZE) {
    const bills = await reader.db
      .select({
        billId: sql<string>`${ledgerEntryTable.billId}`,
        entryId: ledgerEntryTable.id,
        businessDate: ledgerEntryTable.businessDate,
        dueDate: sql<string>`${ledgerEntryTable.dueDate}`,
        netAmount: sql<Money>`(select sum(named.amount) from ledger_entry named where named.bill_id = ledger_entry.bill_id and +named.party_id = ledger_entry.party_id)`,
      })
      .from(ledgerEntryTable)
      .where(
        and(
          eq(ledgerEntryTable.partyId, party.partyId),
          isNotNull(ledgerEntryTable.dueDate),
          isNotNull(ledgerEntryTable.billId),
        ),
      )
      .orderBy(...NEWEST_FIRST)
      .limit(BILL_PAGE_SIZE)
      .offset(offset);
    if (bills.length === 0) {
      return [
        ...openBills.values(),
        await buildResidualBill(reader, party, remainingAmount),
      ];
    }
    for (const {netAmount, ...bill} of bills) {
      const openAmount = Math.min(netAmount, remainingAmount);
      if (openAmount > 0 && !openBills.has(bill.billId)) {
        openBills.set(bill.billId, {
          ...bill,
          partyId: party.partyId,
          partyType: party.partyType,
          openAmount,
        });
        remainingAmount -= openAmount;
      }
    }
  }
  return [...openBills.values()];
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
