import {type SQL, and, eq, lt, sql} from 'drizzle-orm';
import {sumWaitingDeposits} from '../../database/caches/balance.cache';
import {isAnyOf} from '../../database/expressions';
import {openBillTable, partyBalanceTable} from '../../database/schema/caches';
import {ledgerEntryTable} from '../../database/schema/ledger';
import {incomingGoodsTable} from '../../database/schema/processing';
import {
  type GoodsReturn,
  goodsReturnTable,
} from '../../database/schema/returns';
import type {Money} from '../../domain/numbers';
import {hasPermission} from '../../domain/permissions';
import {type Refund, deriveRefund} from '../../domain/refund';
import type {Session} from '../../domain/session';
import {groupBy} from '../../utils/collections';
import type {QueryContext} from '../context';

/** The bills of the selected `goods_return` row's source: its own, and the fee of each of its lots. */
const SOURCE_BILL_IDS = sql`(
  select goods_return.source_id
  union all select lot.id from incoming_goods lot where lot.processing_order_id = goods_return.source_id)`;

/** Holds for every selected `goods_return` row whose refund is unsettled, and for few others. */
export const mayBeUnsettledCondition: SQL = sql`(
  goods_return.party_id in (select party_id from party_balance where balance < 0)
  or exists (select 1 from open_bill where open_bill.bill_id in ${SOURCE_BILL_IDS})
  or goods_return.refund_method = 'payout' and (
    select sum(named.amount) from ledger_entry named
    where named.bill_id in ${SOURCE_BILL_IDS} and +named.party_id is goods_return.party_id) < 0)`;

const ENTRY_COLUMNS = {
  kind: ledgerEntryTable.kind,
  partyId: ledgerEntryTable.partyId,
  amount: ledgerEntryTable.amount,
  documentId: ledgerEntryTable.documentId,
  billId: ledgerEntryTable.billId,
  createdAt: ledgerEntryTable.createdAt,
};

/** Whether this phone holds the payments on which the state of a refund depends. A plant manager's does not. */
export function canSeePayments({role}: Session): boolean {
  return hasPermission(role, 'sell');
}

/**
 * Sums the credit that the party of the selected `goods_return` row gained afterwards, apart from the return's own source
 * and from deposits that wait for a draft. Entries net out per bill, and an entry without a bill with its reversal.
 */
const laterCreditExpression = sql<Money>`(
  select coalesce(sum(credit), 0) from (
    select max(0, -sum(later.amount), -sum(iif(
      later.kind in ('return', 'payout') or later.kind = 'writeOff' and later.amount > 0, later.amount, 0))) as credit
    from ledger_entry later
    where later.party_id = goods_return.party_id
      and later.created_at > goods_return.created_at
      and coalesce(later.bill_id, '') not in ${SOURCE_BILL_IDS}
      and not exists (select 1 from sales_draft where sales_draft.id = later.bill_id and sales_draft.state = 'open')
    group by coalesce(later.bill_id, later.reverses_id, later.id)))`;

/** Returns the `accountCredit` of those of `returns` whose party is in credit, by the return's id. */
async function getAccountCredits(
  context: QueryContext,
  returns: GoodsReturn[],
): Promise<Map<string, Money>> {
  const rows = await context.db
    .select({
      id: goodsReturnTable.id,
      partyId: partyBalanceTable.partyId,
      balance: partyBalanceTable.balance,
      laterCredit: laterCreditExpression,
    })
    .from(goodsReturnTable)
    .innerJoin(
      partyBalanceTable,
      eq(partyBalanceTable.partyId, goodsReturnTable.partyId),
    )
    .where(
      and(
        isAnyOf(
          goodsReturnTable.id,
          returns.map(({id}) => id),
        ),
        lt(partyBalanceTable.balance, 0),
      ),
    );
  const deposits = await sumWaitingDeposits(
    context,
    rows.map(row => row.partyId),
  );
  return new Map(
    rows.map(({id, partyId, balance, laterCredit}) => [
      id,
      -balance - (deposits.get(partyId) ?? 0) - laterCredit,
    ]),
  );
}

/** Maps the id of each bill that belongs to a source of `returns` to the id of that source. */
async function getSourceIdsByBill(
  {db}: QueryContext,
  returns: GoodsReturn[],
): Promise<Map<string, string>> {
  const sourceIds = returns.map(({sourceId}) => sourceId);
  const {id, processingOrderId} = incomingGoodsTable;
  const lots = await db
    .select({id, processingOrderId})
    .from(incomingGoodsTable)
    .where(isAnyOf(processingOrderId, sourceIds));
  return new Map([
    ...sourceIds.map(sourceId => [sourceId, sourceId] as const),
    ...lots.map(lot => [lot.id, lot.processingOrderId] as const),
  ]);
}

/**
 * Derives the refund of each of `returns`. On a phone without the payments, only a payout settles a refund, and only
 * the return's own credit limits it.
 */
export async function listRefunds(
  context: QueryContext,
  returns: GoodsReturn[],
): Promise<Refund[]> {
  const {db, session} = context;
  const isLedgerComplete = canSeePayments(session);
  const sourceIdsByBill = await getSourceIdsByBill(context, returns);
  const billIds = [...sourceIdsByBill.keys()];
  const entriesBySource = groupBy(
    await db
      .select(ENTRY_COLUMNS)
      .from(ledgerEntryTable)
      .where(isAnyOf(ledgerEntryTable.billId, billIds)),
    entry => entry.billId && sourceIdsByBill.get(entry.billId),
  );
  const openBills = await db
    .select({billId: openBillTable.billId})
    .from(openBillTable)
    .where(isAnyOf(openBillTable.billId, billIds));
  const openSourceIds = new Set(
    openBills.map(bill => sourceIdsByBill.get(bill.billId)),
  );
  const accountCredits = await getAccountCredits(context, returns);
  return returns.map(goodsReturn => {
    const {id, sourceId, partyId} = goodsReturn;
    const refund = deriveRefund(goodsReturn, {
      isSourceOpen: !isLedgerComplete || openSourceIds.has(sourceId),
      billEntries: (entriesBySource.get(sourceId) ?? []).filter(
        entry => entry.partyId === partyId,
      ),
      accountCredit: accountCredits.get(id) ?? 0,
    });
    return isLedgerComplete
      ? refund
      : {...refund, payoutLimit: refund.unsettledAmount};
  });
}

export async function getRefund(
  context: QueryContext,
  goodsReturn: GoodsReturn,
): Promise<Refund> {
  const [refund] = await listRefunds(context, [goodsReturn]);
  return refund;
}

/** Returns the bill that the credit of `returnId` names, which its payouts must name too. */
export async function getCreditedBillId(
  {db}: QueryContext,
  returnId: string,
): Promise<string | null> {
  const {billId, documentId, kind} = ledgerEntryTable;
  const [credit] = await db
    .select({billId})
    .from(ledgerEntryTable)
    .where(and(eq(documentId, returnId), eq(kind, 'return')));
  return credit.billId;
}
