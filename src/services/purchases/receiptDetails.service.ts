import {eq} from 'drizzle-orm';
import {getRecord} from '../../database/records';
import {openBillTable} from '../../database/schema/caches';
import type {LedgerEntry} from '../../database/schema/ledger';
import type {GoodsReceipt} from '../../database/schema/purchases';
import type {BusinessDate} from '../../domain/dates';
import type {Money} from '../../domain/numbers';
import {type OrderState, deriveOrderState} from '../../domain/salesOrder';
import {sumBy} from '../../utils/collections';
import type {QueryContext} from '../context';
import {listBillEntries} from '../sales/billEntries';
import {type ReceiptLineDetails, listReceiptLines} from './receiptLines';

export interface ReceiptDetails {
  receipt: GoodsReceipt;
  supplierName: string;
  paymentState: Exclude<OrderState, 'draft'>;
  lines: ReceiptLineDetails[];
  /** The receipt's total with every price correction. */
  billedAmount: Money;
  openAmount: Money;
  /** Null once nothing is open. */
  dueDate: BusinessDate | null;
  /** The payable, then the payments, corrections, returns and reversals that name it. */
  history: LedgerEntry[];
}

export async function getReceiptDetails(
  context: QueryContext,
  receiptId: string,
): Promise<ReceiptDetails> {
  const receipt = await getRecord(context, 'goodsReceipt', receiptId);
  const lines = await listReceiptLines(context, receiptId);
  const {openAmount = 0, dueDate = null} =
    (await context.db
      .select()
      .from(openBillTable)
      .where(eq(openBillTable.billId, receiptId))
      .get()) ?? {};
  const entries = await listBillEntries(context, {
    id: receiptId,
    customerId: receipt.supplierId,
  });
  const billedAmount = sumBy(lines, line => line.billedAmount);
  return {
    receipt,
    supplierName: (await getRecord(context, 'supplier', receipt.supplierId))
      .name,
    paymentState: deriveOrderState(
      {state: receipt.state, total: billedAmount},
      openAmount,
    ),
    lines,
    billedAmount,
    openAmount,
    dueDate,
    history: entries,
  };
}
