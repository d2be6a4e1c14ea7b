import {eq, sql} from 'drizzle-orm';
import {
  processingOrderTable,
  processingProgressTable,
} from '../../database/schema/processing';
import {purchaseOrderTable} from '../../database/schema/purchases';
import type {BusinessDate} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import type {ProcessingState} from '../../domain/processing';
import type {PurchaseState} from '../../domain/purchaseOrder';
import type {Page, QueryContext} from '../context';
import {purchaseAmountExpression} from '../purchases/purchaseList.service';
import {purchaseStateExpression} from '../purchases/purchaseState';

export type SupplierOrder = {
  id: string;
  documentNumber: string;
  businessDate: BusinessDate;
} & (
  | {state: PurchaseState; amount: Money; process: null}
  | {state: ProcessingState; amount: null; process: string}
);

/** Lists a supplier's purchase orders and processing orders together, newest first. */
export async function listSupplierOrders(
  {db}: QueryContext,
  {supplierId, limit, offset}: {supplierId: string} & Page,
): Promise<SupplierOrder[]> {
  const purchases = db
    .select({
      id: purchaseOrderTable.id,
      documentNumber: purchaseOrderTable.documentNumber,
      businessDate: purchaseOrderTable.businessDate,
      state: sql<string>`${purchaseStateExpression}`,
      amount: sql<Money | null>`${purchaseAmountExpression}`,
      process: sql<string | null>`null`,
    })
    .from(purchaseOrderTable)
    .where(eq(purchaseOrderTable.supplierId, supplierId));
  const processingOrders = db
    .select({
      id: processingOrderTable.id,
      documentNumber: processingOrderTable.documentNumber,
      businessDate: processingOrderTable.businessDate,
      state: processingProgressTable.state,
      amount: sql<null>`null`,
      process: processingOrderTable.process,
    })
    .from(processingOrderTable)
    .innerJoin(
      processingProgressTable,
      eq(processingProgressTable.orderId, processingOrderTable.id),
    )
    .where(eq(processingOrderTable.processorId, supplierId));
  const orders = await purchases
    .unionAll(processingOrders)
    .orderBy(sql`business_date desc, id desc`)
    .limit(limit)
    .offset(offset);
  return orders as SupplierOrder[];
}
