import {type SQL, and, desc, eq, inArray, not, sql} from 'drizzle-orm';
import {isAnyOf} from '../../database/expressions';
import {customerTable, supplierTable} from '../../database/schema/parties';
import {
  type GoodsReturn,
  goodsReturnTable,
} from '../../database/schema/returns';
import {PARTY_TYPES, type ReturnKind} from '../../domain/enums';
import {listPermittedKinds} from '../../domain/goodsReturn';
import type {Refund, RefundState} from '../../domain/refund';
import type {Page, QueryContext} from '../context';
import {matchesPartyOrNumber} from '../documentSearch';
import {
  canSeePayments,
  listRefunds,
  mayBeUnsettledCondition,
} from './refundStatus';

export interface ReturnSummary {
  goodsReturn: GoodsReturn;
  /** Null for a walk-in customer. */
  partyName: string | null;
  refund: Refund;
}

/** A null field matches every return that the role may see. */
export interface ReturnFilter {
  search: string;
  kind: ReturnKind | null;
  state: RefundState | null;
}

/** Derives the state of the few returns that can be unsettled. All others are refunded. */
async function buildStateCondition(
  context: QueryContext,
  state: RefundState,
  condition: SQL | undefined,
): Promise<SQL> {
  const candidates = await context.db
    .select()
    .from(goodsReturnTable)
    .where(
      and(
        condition,
        canSeePayments(context.session) ? mayBeUnsettledCondition : undefined,
      ),
    );
  const refunds = await listRefunds(context, candidates);
  const hasState = (...states: RefundState[]): SQL =>
    isAnyOf(
      goodsReturnTable.id,
      candidates
        .filter((_, index) => states.includes(refunds[index].state))
        .map(({id}) => id),
    );
  return state === 'refunded'
    ? not(hasState('pending', 'partRefunded'))
    : hasState(state);
}

export async function listReturns(
  context: QueryContext,
  {search, kind, state, limit, offset}: ReturnFilter & Page,
): Promise<ReturnSummary[]> {
  const condition = and(
    inArray(goodsReturnTable.kind, listPermittedKinds(context.session.role)),
    kind ? eq(goodsReturnTable.kind, kind) : undefined,
    matchesPartyOrNumber(PARTY_TYPES, goodsReturnTable, search),
  );
  const stateCondition = state
    ? await buildStateCondition(context, state, condition)
    : undefined;
  const rows = await context.db
    .select({
      goodsReturn: goodsReturnTable,
      partyName: sql<
        string | null
      >`coalesce(${customerTable.name}, ${supplierTable.name})`,
    })
    .from(goodsReturnTable)
    .leftJoin(customerTable, eq(customerTable.id, goodsReturnTable.partyId))
    .leftJoin(supplierTable, eq(supplierTable.id, goodsReturnTable.partyId))
    .where(and(condition, stateCondition))
    .orderBy(desc(goodsReturnTable.businessDate), desc(goodsReturnTable.id))
    .limit(limit)
    .offset(offset);
  const refunds = await listRefunds(
    context,
    rows.map(row => row.goodsReturn),
  );
  return rows.map((row, index) => ({...row, refund: refunds[index]}));
}
