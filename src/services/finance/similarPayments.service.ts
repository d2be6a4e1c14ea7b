import {and, desc, not, sql} from 'drizzle-orm';
import {v5 as deriveId} from 'uuid';
import {buildCreation} from '../../database/changes';
import {commitMutation} from '../../database/commitMutation';
import {listRecordsById} from '../../database/records';
import {similarPaymentTable} from '../../database/schema/ledger';
import {
  type CommandContext,
  type Page,
  type QueryContext,
  requirePermission,
} from '../context';
import {isEntryReversed} from './entryConditions';
import {type EntrySummary, summarizeEntries} from './ledgerEntries.service';

export interface PaymentPairKey {
  firstEntryId: string;
  secondEntryId: string;
}

export type PaymentPair = PaymentPairKey & {entries: EntrySummary[]};

const REVIEW_NAMESPACE = '2b6d1c84-90af-4e57-8c3b-71d5e4a0f962';

const IS_UNRESOLVED = and(
  not(isEntryReversed(similarPaymentTable.firstEntryId)),
  not(isEntryReversed(similarPaymentTable.secondEntryId)),
  sql`not exists (select 1 from payment_review review where review.first_entry_id = ${similarPaymentTable.firstEntryId} and review.second_entry_id = ${similarPaymentTable.secondEntryId})`,
);

export function countSimilarPayments({db}: QueryContext): Promise<number> {
  return db.$count(similarPaymentTable, IS_UNRESOLVED);
}

/** Lists the pairs that the owner has neither dismissed nor resolved by a reversal, newest first. */
export async function listSimilarPayments(
  context: QueryContext,
  {limit, offset}: Page,
): Promise<PaymentPair[]> {
  requirePermission(context, 'manageFinance');
  const {firstEntryId, secondEntryId, laterDate} = similarPaymentTable;
  const pairs = await context.db
    .select({firstEntryId, secondEntryId})
    .from(similarPaymentTable)
    .where(IS_UNRESOLVED)
    .orderBy(desc(laterDate), firstEntryId, secondEntryId)
    .limit(limit)
    .offset(offset);
  const entries = await summarizeEntries(
    context,
    await listRecordsById(
      context,
      'ledgerEntry',
      pairs.flatMap(pair => Object.values(pair)),
    ),
  );
  return pairs.map(pair => ({
    ...pair,
    entries: entries.filter(
      ({id}) => id === pair.firstEntryId || id === pair.secondEntryId,
    ),
  }));
}

/** Records that both payments happened. Every phone derives the same id, so two dismissals merge. */
export async function dismissSimilarPayments(
  context: CommandContext,
  {firstEntryId, secondEntryId}: PaymentPairKey,
): Promise<void> {
  requirePermission(context, 'manageFinance');
  await commitMutation(context, 'dismissSimilarPayments', [
    buildCreation('paymentReview', {
      id: deriveId(firstEntryId + secondEntryId, REVIEW_NAMESPACE),
      firstEntryId,
      secondEntryId,
    }),
  ]);
}
