import {count, countDistinct, eq, gt, inArray, lt} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {batchStockTable} from '../../database/schema/caches';
import {
  processingOrderTable,
  processingProgressTable,
} from '../../database/schema/processing';
import {OPEN_STATES} from '../../domain/processing';
import {type QueryContext, requirePermission} from '../context';

export interface PlantSummary {
  /** The products and the batches that are in stock. */
  productCount: number;
  batchCount: number;
  openOrderCount: number;
  /** The open processing orders whose expected date has passed. */
  lateOrderCount: number;
}

export async function getPlantSummary(
  context: QueryContext,
): Promise<PlantSummary> {
  requirePermission(context, 'manageStock');
  const {db, today} = context;
  const [stockCounts] = await db
    .select({
      productCount: countDistinct(batchStockTable.productId),
      batchCount: count(),
    })
    .from(batchStockTable)
    .where(gt(batchStockTable.quantity, 0));
  const [orderCounts] = await db
    .select({
      openOrderCount: count(),
      lateOrderCount: sumOrZero(lt(processingOrderTable.expectedDate, today)),
    })
    .from(processingProgressTable)
    .innerJoin(
      processingOrderTable,
      eq(processingOrderTable.id, processingProgressTable.orderId),
    )
    .where(inArray(processingProgressTable.state, OPEN_STATES));
  return {...stockCounts, ...orderCounts};
}
