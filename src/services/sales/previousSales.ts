import {and, desc, eq, sql} from 'drizzle-orm';
import {isAnyOf} from '../../database/expressions';
import {salesLineTable, salesOrderTable} from '../../database/schema/sales';
import {batchTable} from '../../database/schema/stock';
import type {BusinessDate} from '../../domain/dates';
import type {Unit} from '../../domain/enums';
import type {UnitPrice} from '../../domain/numbers';
import type {QueryContext} from '../context';

export interface PreviousSale {
  orderId: string;
  businessDate: BusinessDate;
  productId: string;
  colour: string;
  batchId: string;
  unit: Unit;
  unitPrice: UnitPrice;
}

const SALE_COLUMNS = {
  orderId: salesLineTable.orderId,
  businessDate: salesOrderTable.businessDate,
  productId: salesLineTable.productId,
  colour: batchTable.colour,
  batchId: salesLineTable.batchId,
  unit: salesLineTable.unit,
  unitPrice: salesLineTable.unitPrice,
};

const NEWEST_FIRST = [
  desc(salesOrderTable.businessDate),
  desc(salesOrderTable.createdAt),
  desc(salesLineTable.lineNumber),
];

/** Voided orders and samples set no price. */
const IS_PRICED_SALE = sql`sales_order.state = 'confirmed' and sales_line.order_id = sales_order.id and not sales_line.is_sample`;

/** Lists the customer's latest `limit` lines, newest first. */
export function listPreviousSales(
  {db}: QueryContext,
  {customerId, limit}: {customerId: string; limit: number},
): Promise<PreviousSale[]> {
  return db
    .select(SALE_COLUMNS)
    .from(salesOrderTable)
    .crossJoin(salesLineTable)
    .crossJoin(batchTable)
    .where(
      and(
        eq(salesOrderTable.customerId, customerId),
        IS_PRICED_SALE,
        eq(batchTable.id, salesLineTable.batchId),
      ),
    )
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

/** Lists the customer's last line of each batch of `productIds`, newest first. */
export function listLastBatchSales(
  {db}: QueryContext,
  {customerId, productIds}: {customerId: string; productIds: string[]},
): Promise<PreviousSale[]> {
  const isLastLine = sql`sales_line.rowid = (
    select sales_line.rowid from product_sales sale cross join sales_order cross join sales_line
    where sale.customer_id = ${customerId} and sale.batch_id = batch.id
      and sales_order.id = sale.document_id and ${IS_PRICED_SALE} and sales_line.batch_id = batch.id
    order by sale.business_date desc, sales_order.created_at desc, sales_line.line_number desc limit 1)`;
  return db
    .select(SALE_COLUMNS)
    .from(batchTable)
    .crossJoin(salesLineTable)
    .crossJoin(salesOrderTable)
    .where(
      and(
        isAnyOf(batchTable.productId, productIds),
        isLastLine,
        eq(salesOrderTable.id, salesLineTable.orderId),
      ),
    )
    .orderBy(...NEWEST_FIRST);
}
