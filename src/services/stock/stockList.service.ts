import {type SQL, and, eq, or, sql} from 'drizzle-orm';
import {isAnyOf, matchesSearch} from '../../database/expressions';
import {type Product, productTable} from '../../database/schema/catalogue';
import type {Quantity} from '../../domain/numbers';
import {buildSearchText, parseSearchTerms} from '../../domain/search';
import type {ProductStock} from '../../domain/stockAllocation';
import type {BatchStock} from '../../domain/stockLine';
import type {Page, QueryContext} from '../context';
import {
  type StockAtProcessor,
  listStockAtProcessors,
} from '../processing/atProcessor.service';
import {attachStock} from './stockLevels.service';

export type StockCondition = 'low' | 'negative' | 'atProcessor';

export interface StockFilter {
  search: string;
  condition?: StockCondition;
  category?: string;
}

export interface StockListItem extends ProductStock<Product> {
  isLow: boolean;
  /** Empty unless the condition is `atProcessor`. */
  atProcessors: StockAtProcessor[];
}

export interface LowStock {
  product: Product;
  quantity: Quantity;
}

const productQuantity = sql<Quantity>`(select coalesce(sum(quantity), 0) from batch_stock where product_id = product.id)`;
const hasStock = sql`exists (select 1 from batch_stock where product_id = product.id)`;
const hasNegativeBatch = sql`product.id in (select product_id from batch_stock where quantity < 0)`;
const isLow =
  sql`(product.reorder_point is not null and not product.archived and ${productQuantity} <= product.reorder_point)`.mapWith(
    Boolean,
  );

/** Puts the batches that match the most search terms first, and among them those below zero. */
function sortBatches(
  batches: BatchStock[],
  searchTerms: string[],
): BatchStock[] {
  const countMatches = ({colour, batchNumber}: BatchStock): number => {
    const text =
      searchTerms.length > 0 ? buildSearchText([colour, batchNumber]) : '';
    return searchTerms.filter(term => text.includes(term)).length;
  };
  return batches
    .map(batch => ({batch, matchCount: countMatches(batch)}))
    .sort(
      (first, second) =>
        second.matchCount - first.matchCount ||
        Math.sign(first.batch.quantity) - Math.sign(second.batch.quantity),
    )
    .map(({batch}) => batch);
}

/** Lists the products by name. An archived product is listed while it has stock. */
export async function listStock(
  context: QueryContext,
  {search, condition, category, limit, offset}: StockFilter & Page,
): Promise<StockListItem[]> {
  const atProcessors =
    condition === 'atProcessor' ? await listStockAtProcessors(context) : [];
  const conditions: Record<StockCondition, SQL> = {
    low: isLow,
    negative: hasNegativeBatch,
    atProcessor: isAnyOf(
      productTable.id,
      atProcessors.map(({product}) => product.id),
    ),
  };
  const rows = await context.db
    .select({product: productTable, isLow})
    .from(productTable)
    .where(
      and(
        condition
          ? conditions[condition]
          : or(eq(productTable.archived, false), hasStock),
        category === undefined
          ? undefined
          : eq(productTable.category, category),
        matchesSearch('product', productTable.id, search),
      ),
    )
    .orderBy(productTable.name)
    .limit(limit)
    .offset(offset);
  const stocks = await attachStock(
    context,
    rows.map(row => row.product),
  );
  const searchTerms = parseSearchTerms(search);
  return stocks.map(({product, batches}, index) => ({
    ...rows[index],
    batches: sortBatches(batches, searchTerms),
    atProcessors: atProcessors.filter(stock => stock.product.id === product.id),
  }));
}

/** Lists the products at or below their reorder point, the furthest below it first. */
export function listLowStock(
  {db}: QueryContext,
  {limit}: Pick<Page, 'limit'>,
): Promise<LowStock[]> {
  return db
    .select({product: productTable, quantity: productQuantity})
    .from(productTable)
    .where(isLow)
    .orderBy(
      sql`1.0 * ${productQuantity} / max(product.reorder_point, 1)`,
      productTable.name,
    )
    .limit(limit);
}
