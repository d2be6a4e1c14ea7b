import {sumOrZero} from '../../database/expressions';
import {
  batchCostTable,
  processingCostTable,
} from '../../database/schema/costCaches';
import type {Money} from '../../domain/numbers';
import {type QueryContext, requirePermission} from '../context';

export interface StockValue {
  inStock: Money;
  atProcessors: Money;
  total: Money;
}

export async function getStockValue(
  context: QueryContext,
): Promise<StockValue> {
  requirePermission(context, 'viewCost');
  const [{inStock}] = await context.db
    .select({inStock: sumOrZero(batchCostTable.value)})
    .from(batchCostTable);
  const [{atProcessors}] = await context.db
    .select({atProcessors: sumOrZero(processingCostTable.valueAtProcessor)})
    .from(processingCostTable);
  return {inStock, atProcessors, total: inStock + atProcessors};
}
