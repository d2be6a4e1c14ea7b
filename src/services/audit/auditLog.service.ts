import {and, desc, eq, gt, inArray, lte, ne, sql} from 'drizzle-orm';
import type {EntityName} from '../../database/entities';
import {
  QUEUED_STATES,
  auditEntryTable,
  outboxTable,
} from '../../database/schema/local';
import {memberTable} from '../../database/schema/shop';
import {addDays, getEndOfDay} from '../../domain/dates';
import {type Period, resolvePeriod} from '../../domain/periods';
import {type Page, type QueryContext, requirePermission} from '../context';
import {type MutationSummary, summarizeMutations} from './mutationSummary';

/** The kind of a mutation follows from its subject. */
const ENTITIES_BY_KIND = {
  sales: ['salesDraft', 'salesOrder'],
  money: ['ledgerEntry', 'paymentReview', 'statement', 'reminder'],
  stock: ['batch', 'stockMove', 'adjustment', 'stocktake', 'stocktakeLine'],
  purchases: ['purchaseOrder', 'goodsReceipt', 'priceCorrection'],
  processing: ['processingOrder', 'incomingGoods'],
  returns: ['goodsReturn'],
  products: ['product'],
  parties: ['customer', 'supplier'],
  shop: ['shop', 'member'],
} satisfies Record<string, EntityName[]>;

export type AuditKind = keyof typeof ENTITIES_BY_KIND | 'rejected';
export const AUDIT_KINDS = [
  'rejected',
  ...Object.keys(ENTITIES_BY_KIND),
] as AuditKind[];

export interface AuditFilter {
  userId: string | null;
  kind: AuditKind | null;
  period: Period;
}

/** Returns the instants just before the period and at its end. */
function getInstantRange(
  {today, shop}: QueryContext,
  period: Period,
): [number, number] {
  if (period === 'all') {
    return [-1, Number.MAX_SAFE_INTEGER];
  }
  const {fromDate, toDate} = resolvePeriod(period, today);
  return [
    getEndOfDay(addDays(fromDate, -1), shop.timeZone),
    getEndOfDay(toDate, shop.timeZone),
  ];
}

/** Lists this phone's queued mutations, and then the server's log, each newest first. */
export async function listAuditEntries(
  context: QueryContext,
  {userId, kind, period, limit, offset}: AuditFilter & Page,
): Promise<MutationSummary[]> {
  requirePermission(context, 'manageShop');
  const {db, session} = context;
  const [afterInstant, lastInstant] = getInstantRange(context, period);
  const entities: EntityName[] | undefined =
    kind && kind !== 'rejected' ? ENTITIES_BY_KIND[kind] : undefined;
  const includesOutbox =
    kind !== 'rejected' && (userId ?? session.userId) === session.userId;

  const outboxCondition = and(
    inArray(outboxTable.state, includesOutbox ? QUEUED_STATES : []),
    entities &&
      inArray(
        sql`json_extract(${outboxTable.changes}, '$[0].entity')`,
        entities,
      ),
    gt(outboxTable.timestamp, afterInstant),
    lte(outboxTable.timestamp, lastInstant),
  );
  const outboxEntries = await db
    .select()
    .from(outboxTable)
    .where(outboxCondition)
    .orderBy(desc(outboxTable.sequence))
    .limit(limit)
    .offset(offset);
  const outboxCount = await db.$count(outboxTable, outboxCondition);
  const auditEntries = await db
    .select()
    .from(auditEntryTable)
    .where(
      and(
        userId ? eq(auditEntryTable.userId, userId) : undefined,
        entities && inArray(auditEntryTable.entity, entities),
        kind === 'rejected' ? ne(auditEntryTable.status, sql`200`) : undefined,
        gt(auditEntryTable.occurredAt, afterInstant),
        lte(auditEntryTable.occurredAt, lastInstant),
      ),
    )
    .orderBy(desc(auditEntryTable.occurredAt), desc(auditEntryTable.sequence))
    .limit(limit - outboxEntries.length)
    .offset(Math.max(0, offset - outboxCount));

  return summarizeMutations(context, outboxEntries, auditEntries);
}

export function listAuditAuthors({
  db,
}: QueryContext): Promise<{id: string; name: string}[]> {
  return db
    .select({id: memberTable.id, name: memberTable.name})
    .from(memberTable)
    .orderBy(memberTable.name);
}
