import {and, desc, eq, isNull, ne} from 'drizzle-orm';
import {findRecord, listRecordsById} from '../../database/records';
import {customerTable} from '../../database/schema/parties';
import {type SalesDraft, salesDraftTable} from '../../database/schema/sales';
import type {Money} from '../../domain/numbers';
import {
  type OrderContent,
  type SalesLineInput,
  calculateBilledQuantity,
  calculateSalesLineAmount,
  countLineRolls,
} from '../../domain/salesOrder';
import type {Page, QueryContext} from '../context';
import {
  type CustomerWithBalance,
  getCustomer,
} from '../parties/customer.service';
import {getDepositAmount} from './billEntries';
import type {BilledLine} from './orderDetails.service';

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
  lines: BilledLine[];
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

/** Counts the user's open drafts that someone else has approved. */
export function countApprovedDrafts({
  db,
  session,
}: QueryContext): Promise<number> {
  return db.$count(
    salesDraftTable,
    and(
      IS_OPEN,
      eq(salesDraftTable.createdBy, session.userId),
      ne(salesDraftTable.approvedBy, session.userId),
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

async function describeLines(
  context: QueryContext,
  lines: SalesLineInput[],
): Promise<BilledLine[]> {
  const products = await listRecordsById(
    context,
    'product',
    lines.map(line => line.productId),
  );
  const batches = await listRecordsById(
    context,
    'batch',
    lines.flatMap(line => line.batchId ?? []),
  );
  return lines.map(line => {
    const {name = '', code = ''} =
      products.find(({id}) => id === line.productId) ?? {};
    return {
      ...line,
      product: {name, code},
      batchNumber:
        batches.find(({id}) => id === line.batchId)?.batchNumber ?? '',
      billedQuantity: calculateBilledQuantity(line),
      rollCount: countLineRolls(line),
      amount: calculateSalesLineAmount(line),
      isSample: line.isSample ?? false,
    };
  });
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
  return {
    draft,
    content,
    customer:
      draft.customerId === null
        ? null
        : await getCustomer(context, draft.customerId),
    authorName: (await findRecord(context, 'member', draft.createdBy))?.name,
    depositAmount: await getDepositAmount(context, draft),
    lines: await describeLines(context, content.lines),
  };
}
