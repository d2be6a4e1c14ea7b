import {eq, getTableColumns} from 'drizzle-orm';
import {findRecord, getRecord} from '../../database/records';
import {openBillTable} from '../../database/schema/caches';
import {productTable} from '../../database/schema/catalogue';
import type {LedgerEntry} from '../../database/schema/ledger';
import {type SalesLine, salesLineTable} from '../../database/schema/sales';
import {batchTable} from '../../database/schema/stock';
import type {Money} from '../../domain/numbers';
import {sumBy} from '../../utils/collections';
import type {QueryContext} from '../context';
import {getDocumentNumbers} from '../documentLinks.service';
import {listBillEntries} from './billEntries';
import type {OrderSummary} from './orderList.service';

export type OrderLine = SalesLine & {
  product: {name: string; code: string};
  colour: string;
  batchNumber: string;
};

/** What a bill shows of a line. */
export type BilledLine = Pick<
  OrderLine,
  | 'product'
  | 'colour'
  | 'batchNumber'
  | 'unit'
  | 'quantity'
  | 'billedQuantity'
  | 'rolls'
  | 'rollCount'
  | 'unitPrice'
  | 'amount'
  | 'isSample'
>;

export type OrderHistoryEntry = LedgerEntry & {documentNumber: string | null};

export interface OrderDetails extends OrderSummary {
  authorName: string | undefined;
  lines: OrderLine[];
  /** The returns, receipts, payouts and write-offs that name the order, oldest first. */
  history: OrderHistoryEntry[];
  /** What the customer's other credit settled. Negative when the order was overpaid, and added to that credit. */
  amountFromAccount: Money;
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
  const openAmount = openBill?.openAmount ?? 0;
  const entries = await listBillEntries(context, order);
  const documentNumbers = await getDocumentNumbers(context, entries);
  return {
    order,
    customerName:
      order.customerId &&
      (await getRecord(context, 'customer', order.customerId)).name,
    openAmount,
    authorName: (await findRecord(context, 'member', order.createdBy))?.name,
    lines: await listOrderLines(context, orderId),
    history: entries
      .filter(entry => entry.kind !== 'sale')
      .map(entry => ({
        ...entry,
        documentNumber: documentNumbers.get(entry.documentId) ?? null,
      })),
    amountFromAccount: sumBy(entries, entry => entry.amount) - openAmount,
  };
}
