import {and, desc, eq, isNull} from 'drizzle-orm';
import {findRecord, listRecordsById} from '../../database/records';
import {customerTable} from '../../database/schema/parties';
import {type SalesDraft, salesDraftTable} from '../../database/schema/sales';
import type {Money} from '../../domain/numbers';
import type {OrderContent} from '../../domain/salesOrder';
import type {Page, QueryContext} from '../context';
import {
  type CustomerWithBalance,
  getCustomer,
} from '../parties/customer.service';
import {getDepositAmount} from './billEntries';

export interface DraftSummary {
  draft: SalesDraft;
  /** Null for a walk-in customer. */
  customerName: string | null;
  depositAmount: Money;
}

export interface DraftDetails {
  draft: SalesDraft;
  content: OrderContent;
  /** Null for a walk-in customer. */
  customer: CustomerWithBalance | null;
  authorName: string | undefined;
  depositAmount: Money;
  products: {id: string; name: string; code: string}[];
}

const IS_OPEN = eq(salesDraftTable.state, 'open');

export function countOpenDrafts({db}: QueryContext): Promise<number> {
  return db.$count(salesDraftTable, IS_OPEN);
}

export function countPendingApprovals({db}: QueryContext): Promise<number> {
  return db.$count(
    salesDraftTable,
    and(
      IS_OPEN,
      eq(salesDraftTable.needsApproval, true),
      isNull(salesDraftTable.approvedBy),
    ),
  );
}

/** Lists the open drafts, those that involve an approval first. */
export async function listSalesDrafts(
  context: QueryContext,
  {limit, offset}: Page,
): Promise<DraftSummary[]> {
  const rows = await context.db
    .select({draft: salesDraftTable, customerName: customerTable.name})
    .from(salesDraftTable)
    .leftJoin(customerTable, eq(customerTable.id, salesDraftTable.customerId))
    .where(IS_OPEN)
    .orderBy(
      desc(salesDraftTable.needsApproval),
      desc(salesDraftTable.createdAt),
    )
    .limit(limit)
    .offset(offset);
  const summaries: DraftSummary[] = [];
  for (const row of rows) {
    summaries.push({
      ...row,
      depositAmount: await getDepositAmount(context, row.draft),
    });
  }
  return summaries;
}

/** Returns null unless `draftId` names an open draft. */
export async function findDraftDetails(
  context: QueryContext,
  draftId: string,
): Promise<DraftDetails | null> {
  const draft = await findRecord(context, 'salesDraft', draftId);
  if (draft?.state !== 'open') {
    return null;
  }
  const content = draft.content as OrderContent;
  const products = await listRecordsById(
    context,
    'product',
    content.lines.map(line => line.productId),
  );
  return {
    draft,
    content,
    customer:
      draft.customerId === null
        ? null
        : await getCustomer(context, draft.customerId),
    authorName: (await findRecord(context, 'member', draft.createdBy))?.name,
    depositAmount: await getDepositAmount(context, draft),
    products: products.map(({id, name, code}) => ({id, name, code})),
  };
}
