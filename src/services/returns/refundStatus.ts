import {type SQL, and, gt, lt, sql} from 'drizzle-orm';
import {isAnyOf} from '../../database/expressions';
import {openBillTable, partyBalanceTable} from '../../database/schema/caches';
import {ledgerEntryTable} from '../../database/schema/ledger';
import type {GoodsReturn} from '../../database/schema/returns';
import type {Money} from '../../domain/numbers';
import {hasPermission} from '../../domain/permissions';
import {
  type Refund,
  type RefundLedger,
  deriveRefund,
} from '../../domain/refund';
import type {Session} from '../../domain/session';
import {groupBy} from '../../utils/collections';
import type {QueryContext} from '../context';
import {getPartyCredit} from '../finance/advance.service';

/** Holds for every selected `goods_return` row whose refund is unsettled, and for few others. */
export const mayBeUnsettledCondition: SQL = sql`(
  goods_return.party_id in (select party_id from party_balance where balance < 0)
  or exists (select 1 from open_bill where open_bill.bill_id = goods_return.source_id)
  or goods_return.refund_method = 'payout' and (
    select sum(named.amount) from ledger_entry named
    where named.bill_id = goods_return.source_id and +named.party_id is goods_return.party_id) < 0)`;

const ENTRY_COLUMNS = {
  id: ledgerEntryTable.id,
  kind: ledgerEntryTable.kind,
  partyId: ledgerEntryTable.partyId,
  amount: ledgerEntryTable.amount,
  documentId: ledgerEntryTable.documentId,
  billId: ledgerEntryTable.billId,
  reversesId: ledgerEntryTable.reversesId,
  createdAt: ledgerEntryTable.createdAt,
};

/** Whether this phone holds the payments on which the state of a refund depends. A plant manager's does not. */
export function canSeePayments({role}: Session): boolean {
  return hasPermission(role, 'sell');
}

async function getAdvances(
  context: QueryContext,
  partyIds: string[],
): Promise<Map<string | null, Money>> {
  const creditors = await context.db
    .select()
    .from(partyBalanceTable)
    .where(
      and(
        isAnyOf(partyBalanceTable.partyId, partyIds),
        lt(partyBalanceTable.balance, 0),
      ),
    );
  const advances = new Map<string | null, Money>();
  for (const {partyId} of creditors) {
    advances.set(partyId, (await getPartyCredit(context, partyId)).advance);
  }
  return advances;
}

/** A deposit that waits for its draft is not credit, so it is left out. */
function listLaterEntries(
  {db}: QueryContext,
  {partyId, sourceId, createdAt}: GoodsReturn,
): Promise<RefundLedger['laterEntries']> {
  return db
    .select(ENTRY_COLUMNS)
    .from(ledgerEntryTable)
    .where(
      and(
        sql`${ledgerEntryTable.partyId} = ${partyId}`,
        gt(ledgerEntryTable.createdAt, createdAt),
        sql`coalesce(${ledgerEntryTable.billId}, '') not in (
          select ${sourceId} union all select id from sales_draft where state = 'open' and customer_id = ${partyId})`,
      ),
    );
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
  const sourceIds = returns.map(({sourceId}) => sourceId);
  const entriesByBill = groupBy(
    await db
      .select(ENTRY_COLUMNS)
      .from(ledgerEntryTable)
      .where(isAnyOf(ledgerEntryTable.billId, sourceIds)),
    entry => entry.billId,
  );
  const openBills = await db
    .select({billId: openBillTable.billId})
    .from(openBillTable)
    .where(isAnyOf(openBillTable.billId, sourceIds));
  const openBillIds = new Set(openBills.map(bill => bill.billId));
  const advances = await getAdvances(
    context,
    returns.flatMap(({partyId}) => partyId ?? []),
  );

  const refunds: Refund[] = [];
  for (const goodsReturn of returns) {
    const {sourceId, partyId} = goodsReturn;
    const partyCredit = advances.get(partyId) ?? 0;
    const refund = deriveRefund(goodsReturn, {
      isSourceOpen: !isLedgerComplete || openBillIds.has(sourceId),
      billEntries: (entriesByBill.get(sourceId) ?? []).filter(
        entry => entry.partyId === partyId,
      ),
      partyCredit,
      laterEntries:
        partyCredit > 0 ? await listLaterEntries(context, goodsReturn) : [],
    });
    refunds.push(
      isLedgerComplete
        ? refund
        : {...refund, payoutLimit: refund.unsettledAmount},
    );
  }
  return refunds;
}

export async function getRefund(
  context: QueryContext,
  goodsReturn: GoodsReturn,
): Promise<Refund> {
  const [refund] = await listRefunds(context, [goodsReturn]);
  return refund;
}
