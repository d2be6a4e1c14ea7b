import {listRecordsById} from '../../database/records';
import {groupBy} from '../../utils/collections';
import {getProductTitle} from '../../utils/text';
import type {QueryContext} from '../context';
import {type PreviousSale, listPreviousSales} from '../sales/previousSales';

export type LastPrice = PreviousSale & {productTitle: string};

const RECENT_LINE_COUNT = 200;
const MAX_PRODUCT_COUNT = 10;

/** Lists the last price of the products that the customer bought most recently. */
export async function listLastPrices(
  context: QueryContext,
  customerId: string,
): Promise<LastPrice[]> {
  const sales = await listPreviousSales(context, {
    customerId,
    limit: RECENT_LINE_COUNT,
  });
  const lastSales = [...groupBy(sales, sale => sale.productId).values()]
    .slice(0, MAX_PRODUCT_COUNT)
    .map(([lastSale]) => lastSale);
  const products = await listRecordsById(
    context,
    'product',
    lastSales.map(sale => sale.productId),
  );
  const titlesById = Object.fromEntries(
    products.map(product => [product.id, getProductTitle(product)]),
  );
  return lastSales.map(sale => ({
    ...sale,
    productTitle: titlesById[sale.productId],
  }));
}
