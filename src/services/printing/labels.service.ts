import {listRecordsById} from '../../database/records';
import type {Product} from '../../database/schema/catalogue';
import type {BatchStock} from '../../domain/stockLine';
import type {QueryContext} from '../context';
import {listProductStocks} from '../stock/stockLevels.service';

export interface LabelledBatch {
  product: Product;
  batch: BatchStock;
}

/** Lists those of `batchIds` that are in stock, with their remaining rolls. */
export async function listLabelledBatches(
  context: QueryContext,
  batchIds: string[],
): Promise<LabelledBatch[]> {
  const records = await listRecordsById(context, 'batch', batchIds);
  const stocks = await listProductStocks(
    context,
    records.map(batch => batch.productId),
  );
  return stocks.flatMap(({product, batches}) =>
    batches
      .filter(batch => batchIds.includes(batch.id) && batch.quantity > 0)
      .map(batch => ({product, batch})),
  );
}
