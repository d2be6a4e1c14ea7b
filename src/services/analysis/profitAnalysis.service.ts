import type {DateRange} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {sumBy} from '../../utils/collections';
import {getProductTitle} from '../../utils/text';
import {type QueryContext, requirePermission} from '../context';
import {getSalesTotals} from './salesSummary.service';

export const PROFIT_DIMENSIONS = [
  'product',
  'customer',
  'salesperson',
] as const;
export type ProfitDimension = (typeof PROFIT_DIMENSIONS)[number];

export interface ProfitRow {
  /** Null for the orders' other charges among products, and for walk-in sales among customers. */
  id: string | null;
  name: string;
  netSales: Money;
  grossProfit: Money;
}

export interface ProfitAnalysis {
  dimension: ProfitDimension;
  netSales: Money;
  grossProfit: Money;
  /** The most profitable first. They sum to the totals. */
  rows: ProfitRow[];
}

function buildDocumentStatement(idColumn: string, nameTable: string): string {
  return `select ${idColumn}, coalesce((select name from ${nameTable} where id = ${idColumn}), ''), '',
    sum(net_sales), sum(net_sales - cost_of_sales)
    from document_sales where business_date between ? and ? group by ${idColumn}`;
}

/** Each selects id, name, code, net sales and gross profit. Thousands of rows are too slow through the query builder. */
const STATEMENT_BY_DIMENSION: Record<ProfitDimension, string> = {
  product: `select product.id, name, code, sum(net_sales), sum(net_sales - cost_of_sales)
    from product cross join product_sales
    where product_id = product.id and business_date between ? and ? group by product.id`,
  customer: buildDocumentStatement('customer_id', 'customer'),
  salesperson: buildDocumentStatement('salesperson_id', 'member'),
};

export async function getProfitAnalysis(
  context: QueryContext,
  {range, dimension}: {range: DateRange; dimension: ProfitDimension},
): Promise<ProfitAnalysis> {
  requirePermission(context, 'viewCost');
  const rawRows = (await context.connection.execute(
    STATEMENT_BY_DIMENSION[dimension],
    [range.fromDate, range.toDate],
  )) as [string | null, string, string, Money, Money][];
  const rows = rawRows.map(([id, name, code, netSales, grossProfit]) => ({
    id,
    name: getProductTitle({name, code}),
    netSales,
    grossProfit,
  }));
  if (dimension === 'product') {
    const {netSales} = await getSalesTotals(context, range);
    const otherCharges = netSales - sumBy(rows, row => row.netSales);
    rows.push({
      id: null,
      name: '',
      netSales: otherCharges,
      grossProfit: otherCharges,
    });
  }
  return {
    dimension,
    netSales: sumBy(rows, row => row.netSales),
    grossProfit: sumBy(rows, row => row.grossProfit),
    rows: rows
      .filter(row => row.netSales !== 0 || row.grossProfit !== 0)
      .sort((first, second) => second.grossProfit - first.grossProfit),
  };
}
