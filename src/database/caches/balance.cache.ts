import {and, desc, eq, gt, sql} from 'drizzle-orm';
import isEqual from 'fast-deep-equal';
import type {BusinessDate} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {insertRows} from '../bulkInsert';
import {isAnyOf, sumOrZero} from '../expressions';
import {type Parameter, prepareStatement} from '../preparedStatement';
import {openBillTable, partyBalanceTable} from '../schema/caches';
import {ledgerEntryTable} from '../schema/ledger';
import {salesDraftTable} from '../schema/sales';
import type {Reader, Transaction} from '../transaction';
import type {CacheDefinition} from './definition';
import {deleteRows} from './deleteRows';

type PartyBalance = typeof partyBalanceTable.$inferSelect;
type OpenBill = typeof openBillTable.$inferSelect;
type BillPosition = Pick<OpenBill, 'businessDate' | 'entryId'>;

/** The newest bills usually explain the whole debt, and then the rest are not read. */
const FIRST_BILL_COUNT = 20;
const AFTER_ALL_BILLS: BillPosition = {businessDate: '9999-99-99', entryId: ''};

const selectDraftPayments = prepareStatement(
  (db, partyIds: Parameter<string[]>) =>
    db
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
      .groupBy(salesDraftTable.customerId),
);

/** A deposit waits for its open draft, and settles no other bill meanwhile. */
export async function sumWaitingDeposits(
  reader: Reader,
  partyIds: string[],
): Promise<Map<string | null, Money>> {
  const rows = await selectDraftPayments(reader, partyIds);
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
    .orderBy(desc(ledgerEntryTable.businessDate), desc(ledgerEntryTable.id))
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

/** Lists the party's next `billCount` bills before `newerBill`, newest first, each net of its own credits. */
async function listBills(
  {connection}: Reader,
  {partyId, partyType}: PartyBalance,
  billCount: number,
  newerBill: BillPosition,
): Promise<OpenBill[]> {
  const rows = (await connection.execute(
    `select bill_id, id, business_date, due_date,
            (select sum(named.amount) from ledger_entry named
             where named.bill_id = bill.bill_id and named.party_id = bill.party_id)
     from ledger_entry bill
     where party_id = ? and (business_date, id) < (?, ?) and due_date is not null and bill_id is not null
     order by business_date desc, id desc limit ?`,
    [partyId, newerBill.businessDate, newerBill.entryId, billCount],
  )) as [string, string, BusinessDate, BusinessDate, Money][];
  return rows.map(([billId, entryId, businessDate, dueDate, openAmount]) => ({
    billId,
    partyId,
    partyType,
    entryId,
    businessDate,
    dueDate,
    openAmount,
  }));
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
  let position: BillPosition | undefined = AFTER_ALL_BILLS;
  for (
    let billCount = FIRST_BILL_COUNT;
    position && remainingAmount > 0;
    billCount *= 2
  ) {
    const bills: OpenBill[] = await listBills(
      reader,
      party,
      billCount,
      position,
    );
    position = bills.at(billCount - 1);
    for (const bill of bills) {
      const openAmount = Math.min(bill.openAmount, remainingAmount);
      if (openAmount > 0 && !openBills.has(bill.billId)) {
        openBills.set(bill.billId, {...bill, openAmount});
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

const insertBalances = prepareStatement((db, partyIds: Parameter<string[]>) =>
  db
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
    .returning(),
);

const selectOpenBills = prepareStatement((db, partyIds: Parameter<string[]>) =>
  db
    .select()
    .from(openBillTable)
    .where(isAnyOf(openBillTable.partyId, partyIds)),
);

/** Writes only the rows that differ. An entry changes few of its party's open bills. */
async function replaceOpenBills(
  transaction: Transaction,
  partyIds: string[],
  bills: OpenBill[],
): Promise<void> {
  const changedBills = new Map(bills.map(bill => [bill.billId, bill]));
  const outdatedIds: string[] = [];
  for (const storedBill of await selectOpenBills(transaction, partyIds)) {
    if (isEqual(storedBill, changedBills.get(storedBill.billId))) {
      changedBills.delete(storedBill.billId);
    } else {
      outdatedIds.push(storedBill.billId);
    }
  }
  await deleteRows(transaction, openBillTable.billId, outdatedIds);
  await insertRows(
    transaction,
    openBillTable,
    [...changedBills.values()],
    'replace',
  );
}

export const balanceCache: CacheDefinition = {
  name: 'balance',
  revision: 1,
  tables: [partyBalanceTable, openBillTable],
  keyColumns: [ledgerEntryTable.partyId, salesDraftTable.customerId],
  async refresh(transaction, partyIds) {
    await deleteRows(transaction, partyBalanceTable.partyId, partyIds);
    const parties = await insertBalances(transaction, partyIds);
    const deposits = await sumWaitingDeposits(transaction, partyIds);
    const billsByParty: OpenBill[][] = [];
    for (const party of parties) {
      const totalOpenAmount =
        party.balance + (deposits.get(party.partyId) ?? 0);
      billsByParty.push(
        await listOpenBills(transaction, party, totalOpenAmount),
      );
    }
    await replaceOpenBills(transaction, partyIds, billsByParty.flat());
  },
};
