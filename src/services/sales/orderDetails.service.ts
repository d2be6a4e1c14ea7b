import {and, eq, getTableColumns} from 'drizzle-orm';
import {findRecord, getRecord} from '../../database/records';
import {openBillTable} from '../../database/schema/caches';
import {productTable} from '../../database/schema/catalogue';
import {type LedgerEntry, ledgerEntryTable} from '../../database/schema/ledger';
import {type SalesLine, salesLineTable} from '../../database/schema/sales';
import {batchTable} from '../../database/schema/stock';
import type {QueryContext} from '../context';
import type {OrderSummary} from './orderList.service';

export type OrderLine = SalesLine & {
  product: {name: string; code: string};
  colour: string;
  batchNumber: string;
};

export interface OrderDetails extends OrderSummary {
  authorName: string | undefined;
  lines: OrderLine[];
  receipts: LedgerEntry[];
}

export function listOrderLines(
  {db}: QueryContext,
  orderId: string,
): Promise<OrderLine[]> {
  return db
    .select({
      ...getTableColumns(salesLineTable),
      product: {name: productTable.name, code: productTable.code},
      colour: batchTable.colour,
      batchNumber: batchTable.batchNumber,
    })
    .from(salesLineTable)
    .innerJoin(productTable, eq(productTable.id, salesLineTable.productId))
    .innerJoin(batchTable, eq(batchTable.id, salesLineTable.batchId))
    .where(eq(salesLineTable.orderId, orderId))
    .orderBy(salesLineTable.lineNumber);
}

export async function getOrderDetails(
  context: QueryContext,
  orderId: string,
): Promise<OrderDetails> {
  const {db} = context;
  const order = await getRecord(context, 'salesOrder', orderId);
  const openBill = await db
    .select()
    .from(openBillTable)
    .where(eq(openBillTable.billId, orderId))
    .get();
  return {
    order,
    customerName:
      order.customerId &&
      (await getRecord(context, 'customer', order.customerId)).name,
    openAmount: openBill?.openAmount ?? 0,
    authorName: (await findRecord(context, 'member', order.createdBy))?.name,
    lines: await listOrderLines(context, orderId),
    receipts: await db
      .select()
      .from(ledgerEntryTable)
      .where(
        and(
          eq(ledgerEntryTable.billId, orderId),
          eq(ledgerEntryTable.kind, 'receipt'),
        ),
      )
      .orderBy(ledgerEntryTable.createdAt),
  };
}
