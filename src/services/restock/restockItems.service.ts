import type {Product} from '../../database/schema/catalogue';
import type {Supplier} from '../../database/schema/parties';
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

type SourceRow = [
  id: string,
  name: string,
  code: string,
  unit: Product['unit'],
  category: string,
  supplierId: string | null,
  supplierName: string,
  leadTimeDays: number,
];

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

async function listColourStocks({
  connection,
}: QueryContext): Promise<ColourQuantity[]> {
  const rows = (await connection.execute(
    `select batch.product_id, colour, sum(quantity) from batch_stock cross join batch
     where batch.id = batch_id group by batch.product_id, colour`,
  )) as [string, string, Quantity][];
  return rows.map(([productId, colour, quantity]) => ({
    productId,
    colour,
    quantity,
  }));
}

/** Thousands of rows are too slow through the query builder. */
async function getActiveProductSources({
  connection,
}: QueryContext): Promise<Map<string, ProductSource>> {
  const rows = (await connection.execute(
    `select product.id, product.name, code, unit, category, supplier.id, supplier.name, lead_time_days
     from product left join last_purchase on product_id = product.id left join supplier on supplier.id = supplier_id
     where not product.archived`,
  )) as SourceRow[];
  return new Map(
    rows.map(
      ([
        id,
        name,
        code,
        unit,
        category,
        supplierId,
        supplierName,
        leadTimeDays,
      ]) => [
        id,
        {
          product: {id, name, code, unit, category},
          supplier: supplierId
            ? {id: supplierId, name: supplierName, leadTimeDays}
            : null,
        },
      ],
    ),
  );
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
