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

/** Lists the customer's unvoided, non-sample lines, newest first: up to `limit`, of `productIds` or of any product. */
export function listPreviousSales(
  {db}: QueryContext,
  {
    customerId,
    productIds,
    limit,
  }: {customerId: string; productIds?: string[]; limit?: number},
): Promise<PreviousSale[]> {
  const query = db
    .select({
      orderId: salesLineTable.orderId,
      businessDate: salesOrderTable.businessDate,
      productId: salesLineTable.productId,
      colour: batchTable.colour,
      batchId: salesLineTable.batchId,
      unit: salesLineTable.unit,
      unitPrice: salesLineTable.unitPrice,
    })
    .from(salesOrderTable)
    // The cross joins and the unary plus keep SQLite on the customer's orders instead of every sale of a product.
    .crossJoin(salesLineTable)
    .crossJoin(batchTable)
    .where(
      and(
        eq(salesOrderTable.customerId, customerId),
        eq(salesOrderTable.state, 'confirmed'),
        eq(salesLineTable.orderId, salesOrderTable.id),
        productIds && isAnyOf(sql`+${salesLineTable.productId}`, productIds),
        eq(salesLineTable.isSample, false),
        eq(batchTable.id, salesLineTable.batchId),
      ),
    )
    .orderBy(
      desc(salesOrderTable.businessDate),
      desc(salesOrderTable.createdAt),
      desc(salesLineTable.lineNumber),
    );
  return limit === undefined ? query : query.limit(limit);
}
