import {and, eq, inArray, isNotNull} from 'drizzle-orm';
import type {Change} from '../../../models';
import {isAnyOf} from '../../database/expressions';
import {
  stocktakeLineTable,
  stocktakeTable,
} from '../../database/schema/stocktakes';
import {AppError} from '../../domain/errors';
import type {QueryContext} from '../context';

/** Refuses a correction's `changes` in a batch with an unposted count, which would correct the same error again. */
export async function requireNoUnpostedCount(
  {db}: QueryContext,
  changes: Change[],
): Promise<void> {
  const batchIds = changes
    .filter(({entity}) => entity === 'stockMove')
    .map(({fields}) => String(fields.batchId));
  const stocktake = await db
    .select({documentNumber: stocktakeTable.documentNumber})
    .from(stocktakeLineTable)
    .innerJoin(
      stocktakeTable,
      eq(stocktakeTable.id, stocktakeLineTable.stocktakeId),
    )
    .where(
      and(
        isAnyOf(stocktakeLineTable.batchId, batchIds),
        isNotNull(stocktakeLineTable.countedQuantity),
        inArray(stocktakeTable.state, ['counting', 'review']),
      ),
    )
    .get();
  if (stocktake) {
    throw new AppError('batchAwaitsStocktake', stocktake);
  }
}
