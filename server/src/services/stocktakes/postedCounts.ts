import {runPreparedQuery} from '../../database/preparedQuery.js';
import type {ShopWriter} from '../sync/shopWriter.js';
import type {Count} from './countCorrections.js';

export interface PostedCount extends Count {
  stocktakeId: string;
  stocktakeNumber: string;
  batchId: string;
  productId: string;
  countedBy: string;
  businessDate: string;
}

/** The counts of `batchId` from the instant `since` on may no longer hold. */
export interface BatchChange {
  batchId: string;
  since: number;
}

// A batch total overrides the roll counts that another phone entered in the same stocktake.
// `offset 0` and `limit 1` keep each subquery an index lookup in a shop that has no statistics yet.
const POSTED_COUNTS_SQL = `
  select line.id, line.roll_id as "rollId", line.counted_at as "countedAt",
    line.counted_quantity - line.postdated_quantity as "targetQuantity",
    line.stocktake_id as "stocktakeId", stocktake.document_number as "stocktakeNumber",
    line.batch_id as "batchId", line.counted_by as "countedBy", line.business_date as "businessDate",
    (select product_id from batch where shop_id = line.shop_id and id = line.batch_id) as "productId"
  from unnest((select ?::uuid[]), (select ?::bigint[])) as change (batch_id, since),
    lateral (select * from stocktake_line where shop_id = ? and batch_id = change.batch_id offset 0) line,
    lateral (select * from stocktake where shop_id = line.shop_id and id = line.stocktake_id limit 1) stocktake
  where line.counted_at >= change.since and line.counted_quantity is not null and not line.is_superseded
    and stocktake.state = 'posted'
    and (line.roll_id is null or not exists (
      select from stocktake_line total
      where total.shop_id = line.shop_id and total.batch_id = line.batch_id and total.stocktake_id = line.stocktake_id
        and total.roll_id is null and total.counted_quantity is not null offset 0))
  order by line.counted_at, line.id`;

/** Lists the posted counts that `changes` affect, oldest first, in one query. */
export function listPostedCounts(
  {transaction, shopId}: ShopWriter,
  changes: BatchChange[],
): Promise<PostedCount[]> {
  const sinceByBatch = new Map<string, number>();
  for (const {batchId, since} of changes) {
    sinceByBatch.set(
      batchId,
      Math.min(since, sinceByBatch.get(batchId) ?? since),
    );
  }
  return runPreparedQuery<PostedCount>(transaction, POSTED_COUNTS_SQL, [
    [...sinceByBatch.keys()],
    [...sinceByBatch.values()],
    shopId,
  ]);
}
