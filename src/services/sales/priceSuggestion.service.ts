import {and, desc, eq} from 'drizzle-orm';
import type {Product} from '../../database/schema/catalogue';
import {salesLineTable, salesOrderTable} from '../../database/schema/sales';
import {batchTable} from '../../database/schema/stock';
import type {BusinessDate} from '../../domain/dates';
import type {Unit} from '../../domain/enums';
import type {UnitPrice} from '../../domain/numbers';
import type {ProductStock} from '../../domain/stockAllocation';
import {convertUnitPrice} from '../../domain/units';
import {groupBy} from '../../utils/collections';
import type {QueryContext} from '../context';
import {listProductStocks} from '../stock/stockLevels.service';

interface PreviousLine {
  unit: Unit;
  unitPrice: UnitPrice;
  businessDate: BusinessDate;
  batchId: string;
  colour: string;
}

/** A product's stock, with what one customer last bought of it. */
export interface SaleableProduct extends ProductStock<Product> {
  lastSale: PreviousLine | null;
}

const PREVIOUS_LINE_COUNT = 20;

/** Lists the customer's latest unvoided, non-sample lines of the product, newest first. */
function listPreviousLines(
  {db}: QueryContext,
  customerId: string,
  productId: string,
): Promise<PreviousLine[]> {
  return db
    .select({
      unit: salesLineTable.unit,
      unitPrice: salesLineTable.unitPrice,
      businessDate: salesOrderTable.businessDate,
      batchId: salesLineTable.batchId,
      colour: batchTable.colour,
    })
    .from(salesOrderTable)
    .innerJoin(salesLineTable, eq(salesLineTable.orderId, salesOrderTable.id))
    .innerJoin(batchTable, eq(batchTable.id, salesLineTable.batchId))
    .where(
      and(
        eq(salesOrderTable.customerId, customerId),
        eq(salesOrderTable.state, 'confirmed'),
        eq(salesLineTable.productId, productId),
        eq(salesLineTable.isSample, false),
      ),
    )
    .orderBy(
      desc(salesOrderTable.businessDate),
      desc(salesOrderTable.createdAt),
      desc(salesLineTable.lineNumber),
    )
    .limit(PREVIOUS_LINE_COUNT);
}

export async function listSaleableProducts(
  context: QueryContext,
  {customerId, productIds}: {customerId: string | null; productIds: string[]},
): Promise<SaleableProduct[]> {
  const saleableProducts: SaleableProduct[] = [];
  for (const stock of await listProductStocks(context, productIds)) {
    const previousLines = customerId
      ? await listPreviousLines(context, customerId, stock.product.id)
      : [];
    const previousBatchIds = [
      ...groupBy(previousLines, line => line.colour).values(),
    ].map(([latestLine]) => latestLine.batchId);
    saleableProducts.push({
      ...stock,
      previousBatchIds,
      lastSale: previousLines.at(0) ?? null,
    });
  }
  return saleableProducts;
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
