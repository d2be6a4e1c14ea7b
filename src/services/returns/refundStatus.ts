import {type SQL, and, eq, gt, sql} from 'drizzle-orm';
import {isAnyOf, sumOrZero} from '../../database/expressions';
import {openBillTable} from '../../database/schema/caches';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import type {GoodsReturn} from '../../database/schema/returns';
import {hasPermission} from '../../domain/permissions';
import {
  type Refund,
  type RefundLedger,
  deriveRefund,
} from '../../domain/refund';
import type {QueryContext} from '../context';
import {getPartyBalance} from '../parties/party.service';

/** Holds for every selected `goods_return` row whose refund is unsettled, and for few others. */
export const mayBeUnsettledCondition: SQL = sql`(
  goods_return.party_id in (select party_id from party_balance where balance < 0)
  or exists (
    select 1 from ledger_entry credit where credit.document_id = goods_return.id and credit.kind = 'return' and (
      exists (select 1 from open_bill where open_bill.bill_id = credit.bill_id)
      or goods_return.refund_method = 'payout' and (select sum(named.amount) from ledger_entry named where named.bill_id = credit.bill_id) < 0)))`;

/** Lists the credit and the payouts of a return, oldest first. */
export function listReturnEntries(
  {db}: QueryContext,
  returnId: string,
): Promise<LedgerEntry[]> {
  return db
    .select()
    .from(ledgerEntryTable)
    .where(eq(ledgerEntryTable.documentId, returnId))
    .orderBy(ledgerEntryTable.createdAt, ledgerEntryTable.id);
}

/** A deposit that waits for its draft is not credit, so it is left out. */
async function readPartyCredit(
  context: QueryContext,
  {partyId, createdAt}: GoodsReturn,
  billIds: (string | null)[],
): Promise<Pick<RefundLedger, 'partyCredit' | 'laterEntries'>> {
  if (partyId === null || (await getPartyBalance(context, partyId)) >= 0) {
    return {partyCredit: 0, laterEntries: []};
  }
  const partyCondition = and(
    eq(ledgerEntryTable.partyId, partyId),
    sql`coalesce(ledger_entry.bill_id, '') not in (select id from sales_draft where state = 'open' and customer_id = ${partyId})`,
  );
  const [{balance}] = await context.db
    .select({balance: sumOrZero(ledgerEntryTable.amount)})
    .from(ledgerEntryTable)
    .where(partyCondition);
  const entries = await context.db
    .select()
    .from(ledgerEntryTable)
    .where(and(partyCondition, gt(ledgerEntryTable.createdAt, createdAt)));
  return {
    partyCredit: Math.max(0, -balance),
    laterEntries: entries.filter(entry => !billIds.includes(entry.billId)),
  };
}

/** Whether this phone holds the payments on which the state of a refund depends. A plant manager's does not. */
export function canSeePayments({
  session,
}: Pick<QueryContext, 'session'>): boolean {
  return hasPermission(session.role, 'sell');
}

export async function getRefund(
  context: QueryContext,
  goodsReturn: GoodsReturn,
): Promise<Refund> {
  const {db} = context;
  const billIds = (await listReturnEntries(context, goodsReturn.id)).flatMap(
    entry => entry.billId ?? [],
  );
  const billEntries = await db
    .select()
    .from(ledgerEntryTable)
    .where(isAnyOf(ledgerEntryTable.billId, billIds));
  const refund = deriveRefund(goodsReturn, {
    isSourceOpen:
      !canSeePayments(context) ||
      (await db.$count(openBillTable, isAnyOf(openBillTable.billId, billIds))) >
        0,
    billEntries: billEntries.filter(
      entry => entry.partyId === goodsReturn.partyId,
    ),
    ...(await readPartyCredit(context, goodsReturn, billIds)),
  });
  return canSeePayments(context)
    ? refund
    : {...refund, payoutLimit: refund.unsettledAmount};
}
