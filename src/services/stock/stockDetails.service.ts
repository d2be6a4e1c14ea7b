import {getRecord} from '../../database/records';
import type {Product} from '../../database/schema/catalogue';
import type {Batch} from '../../database/schema/stock';
import type {Quantity} from '../../domain/numbers';
import {type ProductStock, sumQuantities} from '../../domain/stockAllocation';
import type {RollStock} from '../../domain/stockLine';
import type {QueryContext} from '../context';
import type {StockHistoryFilter} from './stockHistory.service';
import {getProductStock} from './stockLevels.service';

export interface StockDetails extends ProductStock<Product> {
  /** The requested batch, or else the product's only batch in stock. */
  batch: Batch | null;
  /** Of `batch`, or of the product without one. */
  quantity: Quantity;
  /** Empty without a `batch`. */
  rolls: RollStock[];
}

export async function getStockDetails(
  context: QueryContext,
  filter: StockHistoryFilter,
): Promise<StockDetails> {
  const stock = await getProductStock(context, filter.productId);
  const {batches} = stock;
  const batchId =
    filter.batchId ?? (batches.length === 1 ? batches[0].id : null);
  if (!batchId) {
    return {...stock, batch: null, quantity: sumQuantities(batches), rolls: []};
  }
  const {quantity = 0, rolls = []} =
    batches.find(({id}) => id === batchId) ?? {};
  return {
    ...stock,
    batch: await getRecord(context, 'batch', batchId),
    quantity,
    rolls,
  };
}
