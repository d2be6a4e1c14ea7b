import {
  ABC_DAY_COUNT,
  type AbcClass,
  calculateTurnoverDays,
  classifySalesValues,
} from '../../domain/abc';
import type {DateRange} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {getTrailingRange} from '../../domain/salesTrend';
import {sumBy} from '../../utils/collections';
import {getProductTitle} from '../../utils/text';
import {type QueryContext, requirePermission} from '../context';

interface ProductFigures {
  id: string;
  title: string;
  netSales: Money;
  costOfSales: Money;
  stockValue: Money;
  /** The mean of the stock's value at the end of each day. */
  averageStockValue: Money;
  /** In stock, and neither sold nor sent to a processor in the period. */
  isIdle: boolean;
}

export interface AbcProduct extends ProductFigures {
  abcClass: AbcClass;
  turnoverDays: number | null;
}

type ProductTotals = Pick<
  AbcProduct,
  'netSales' | 'stockValue' | 'turnoverDays'
>;

export interface AbcReport {
  range: DateRange;
  /** The best seller first. */
  products: AbcProduct[];
}

/** `excessValue` is the current stock value less its average: each move counts for the share of the days before it. */
async function getMovementByProduct(
  {connection}: QueryContext,
  {fromDate}: DateRange,
): Promise<Map<string, {excessValue: number; hasIssue: boolean}>> {
  const rows = await connection.execute(
    `select product_id,
      total(value * min(${ABC_DAY_COUNT}, julianday(business_date) - julianday(?))) / ${ABC_DAY_COUNT},
      total(quantity) filter (where document_type in ('salesOrder', 'processingOrder')) < 0
    from move_value where business_date >= ? group by product_id`,
    [fromDate, fromDate],
  );
  return new Map(
    rows.map(([productId, excessValue, hasIssue]) => [
      String(productId),
      {excessValue: Number(excessValue), hasIssue: hasIssue === 1},
    ]),
  );
}

/** Lists every product, best seller first, except the archived ones that have neither sales nor stock. */
async function listProductFigures(
  context: QueryContext,
  range: DateRange,
): Promise<ProductFigures[]> {
  const movementByProduct = await getMovementByProduct(context, range);
  const rows = (await context.connection.execute(
    `select product.id, name, code, coalesce(sum(net_sales), 0) as total_sales, coalesce(sum(cost_of_sales), 0),
      (select coalesce(sum(value), 0) from batch_cost where batch_cost.product_id = product.id) as stock_value,
      (select total(quantity) > 0 from batch_stock where batch_stock.product_id = product.id) as has_stock
    from product left join product_sales on product_id = product.id and business_date between ? and ?
    group by product.id
    having not archived or total_sales != 0 or has_stock
    order by total_sales desc, stock_value desc, product.id`,
    [range.fromDate, range.toDate],
  )) as [string, string, string, Money, Money, Money, number][];
  return rows.map(
    ([id, name, code, netSales, costOfSales, stockValue, hasStock]) => {
      const movement = movementByProduct.get(id);
      return {
        id,
        title: getProductTitle({name, code}),
        netSales,
        costOfSales,
        stockValue,
        averageStockValue: Math.round(
          stockValue - (movement?.excessValue ?? 0),
        ),
        isIdle: hasStock === 1 && !movement?.hasIssue,
      };
    },
  );
}

export function summarizeProducts(products: AbcProduct[]): ProductTotals {
  return {
    netSales: sumBy(products, product => product.netSales),
    stockValue: sumBy(products, product => product.stockValue),
    turnoverDays: calculateTurnoverDays(
      sumBy(products, product => product.averageStockValue),
      sumBy(products, product => product.costOfSales),
    ),
  };
}

export async function getAbcReport(context: QueryContext): Promise<AbcReport> {
  requirePermission(context, 'viewCost');
  const range = getTrailingRange(context.today, ABC_DAY_COUNT);
  const figures = await listProductFigures(context, range);
  const classes = classifySalesValues(figures.map(({netSales}) => netSales));
  const products = figures.map((product, index) => ({
    ...product,
    abcClass: classes[index],
    turnoverDays: calculateTurnoverDays(
      product.averageStockValue,
      product.costOfSales,
    ),
  }));
  return {range, products};
}
