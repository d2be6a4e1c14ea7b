import {listRecordsById} from '../../database/records';
import type {Product} from '../../database/schema/catalogue';
import type {Unit} from '../../domain/enums';
import type {UnitPrice} from '../../domain/numbers';
import type {ProductStock} from '../../domain/stockAllocation';
import {convertUnitPrice} from '../../domain/units';
import {groupBy} from '../../utils/collections';
import type {QueryContext} from '../context';
import {attachStock} from '../stock/stockLevels.service';
import {type PreviousSale, listLastBatchSales} from './previousSales';

/** A product's stock, with what one customer last bought of it. */
export interface SaleableProduct extends ProductStock<Product> {
  lastSale: PreviousSale | null;
}

/** Skips the `productIds` that name no product. */
export async function listSaleableProducts(
  context: QueryContext,
  {customerId, productIds}: {customerId: string | null; productIds: string[]},
): Promise<SaleableProduct[]> {
  const stocks = await attachStock(
    context,
    await listRecordsById(context, 'product', productIds),
  );
  const salesByProduct = groupBy(
    customerId && stocks.length > 0
      ? await listLastBatchSales(context, {customerId, productIds})
      : [],
    sale => sale.productId,
  );
  return stocks.map(stock => {
    const sales = salesByProduct.get(stock.product.id) ?? [];
    return {
      ...stock,
      previousBatchIds: [...groupBy(sales, sale => sale.colour).values()].map(
        ([lastSale]) => lastSale.batchId,
      ),
      lastSale: sales.at(0) ?? null,
    };
  });
}

/** Returns the customer's last price, else the list price, per `unit`. */
export function suggestUnitPrice(
  {product, lastSale}: SaleableProduct,
  unit: Unit,
): UnitPrice | null {
  const lastPrice =
    lastSale &&
    convertUnitPrice(lastSale.unitPrice, lastSale.unit, unit, product);
  return (
    lastPrice ??
    (product.listPrice === null
      ? null
      : convertUnitPrice(product.listPrice, product.unit, unit, product))
  );
}
