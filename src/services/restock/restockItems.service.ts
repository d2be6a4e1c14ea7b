import {eq} from 'drizzle-orm';
import {sumOrZero} from '../../database/expressions';
import {lastPurchaseTable} from '../../database/schema/analysisCaches';
import {batchStockTable} from '../../database/schema/caches';
import {type Product, productTable} from '../../database/schema/catalogue';
import {type Supplier, supplierTable} from '../../database/schema/parties';
import {batchTable} from '../../database/schema/stock';
import type {BusinessDate} from '../../domain/dates';
import type {Quantity} from '../../domain/numbers';
import {
  DEFAULT_LEAD_TIME_DAYS,
  RESTOCK_DAY_COUNT,
  type RestockPosition,
} from '../../domain/restock';
import {getTrailingRange} from '../../domain/salesTrend';
import {type QueryContext, requirePermission} from '../context';
import {listExpectedOutput} from '../processing/atProcessor.service';
import {listQuantitiesOnOrder} from '../purchases/onOrder.service';

interface ProductSource {
  product: Pick<Product, 'id' | 'name' | 'code' | 'unit' | 'category'>;
  /** Null for a product that was never purchased. */
  supplier: Pick<Supplier, 'id' | 'name' | 'leadTimeDays'> | null;
}

/** One product and colour. */
export interface RestockItem extends RestockPosition, ProductSource {
  id: string;
  colour: string;
  leadTimeDays: number;
}

export interface RestockInputs {
  today: BusinessDate;
  items: RestockItem[];
}

interface ColourQuantity {
  productId: string;
  colour: string;
  quantity: Quantity;
}

type SaleRow = [
  productId: string,
  colour: string,
  dayIndex: number,
  quantity: Quantity,
];

function getItemId(productId: string, colour: string): string {
  return `${productId}/${colour}`;
}

function sumByItemId(rows: ColourQuantity[]): Map<string, Quantity> {
  const totals = new Map<string, Quantity>();
  for (const {productId, colour, quantity} of rows) {
    const id = getItemId(productId, colour);
    totals.set(id, (totals.get(id) ?? 0) + quantity);
  }
  return totals;
}

function listColourStocks({db}: QueryContext): Promise<ColourQuantity[]> {
  const {productId, colour} = batchTable;
  return db
    .select({productId, colour, quantity: sumOrZero(batchStockTable.quantity)})
    .from(batchStockTable)
    .crossJoin(batchTable)
    .where(eq(batchTable.id, batchStockTable.batchId))
    .groupBy(productId, colour);
}

async function getActiveProductSources({
  db,
}: QueryContext): Promise<Map<string, ProductSource>> {
  const {id, name, code, unit, category} = productTable;
  const sources = await db
    .select({
      product: {id, name, code, unit, category},
      supplier: {
        id: supplierTable.id,
        name: supplierTable.name,
        leadTimeDays: supplierTable.leadTimeDays,
      },
    })
    .from(productTable)
    .leftJoin(lastPurchaseTable, eq(lastPurchaseTable.productId, id))
    .leftJoin(supplierTable, eq(supplierTable.id, lastPurchaseTable.supplierId))
    .where(eq(productTable.archived, false));
  return new Map(sources.map(source => [source.product.id, source]));
}

async function listRecentSales({
  connection,
  today,
}: QueryContext): Promise<SaleRow[]> {
  const {fromDate, toDate} = getTrailingRange(today, RESTOCK_DAY_COUNT);
  return (await connection.execute(
    `select product.id, colour, cast(julianday(business_date) - julianday(?) as integer), quantity
    from product cross join product_sales cross join batch
    where product_sales.product_id = product.id and business_date between ? and ? and batch.id = batch_id`,
    [fromDate, fromDate, toDate],
  )) as SaleRow[];
}

/** Returns each colour of an active product that was sold in the last 90 days. */
export async function getRestockInputs(
  context: QueryContext,
): Promise<RestockInputs> {
  requirePermission(context, 'managePurchases');
  const sourceByProduct = await getActiveProductSources(context);
  const stockByItem = sumByItemId(await listColourStocks(context));
  const onOrderByItem = sumByItemId([
    ...(await listQuantitiesOnOrder(context)),
    ...(await listExpectedOutput(context)),
  ]);
  const items = new Map<string, RestockItem>();
  for (const [productId, colour, dayIndex, quantity] of await listRecentSales(
    context,
  )) {
    const source = sourceByProduct.get(productId);
    if (source) {
      const id = getItemId(productId, colour);
      const item = items.get(id) ?? {
        id,
        colour,
        product: source.product,
        supplier: source.supplier,
        leadTimeDays: source.supplier?.leadTimeDays ?? DEFAULT_LEAD_TIME_DAYS,
        stock: stockByItem.get(id) ?? 0,
        onOrder: onOrderByItem.get(id) ?? 0,
        dailySales: new Array<Quantity>(RESTOCK_DAY_COUNT).fill(0),
      };
      item.dailySales[dayIndex] += quantity;
      items.set(id, item);
    }
  }
  return {today: context.today, items: [...items.values()]};
}
