import {eq, getTableColumns, sql} from 'drizzle-orm';
import {productTable} from '../../database/schema/catalogue';
import {
  type ReceiptLine,
  receiptLineTable,
} from '../../database/schema/purchases';
import {batchTable} from '../../database/schema/stock';
import type {Unit} from '../../domain/enums';
import type {Money, Quantity, UnitPrice} from '../../domain/numbers';
import type {QueryContext} from '../context';

export interface ReceiptLineDetails extends ReceiptLine {
  product: {name: string; code: string; unit: Unit};
  colour: string;
  batchNumber: string;
  /** The price after the latest correction. */
  currentUnitPrice: UnitPrice;
  /** `amount` plus every correction. */
  billedAmount: Money;
  returnedQuantity: Quantity;
  returnedAmount: Money;
}

/** The price of the selected `receipt_line` row after its latest correction. */
export const currentUnitPriceExpression = sql<UnitPrice>`coalesce(
  (select price_correction.unit_price from price_correction where price_correction.receipt_line_id = receipt_line.id order by price_correction.correction_number desc limit 1),
  receipt_line.unit_price)`;

/** The total of the selected `goods_receipt` row with every price correction. */
export const correctedTotalExpression = sql<Money>`goods_receipt.total + (
  select coalesce(sum(price_correction.amount), 0) from receipt_line
  join price_correction on price_correction.receipt_line_id = receipt_line.id
  where receipt_line.receipt_id = goods_receipt.id)`;

export function listReceiptLines(
  {db}: QueryContext,
  receiptId: string,
): Promise<ReceiptLineDetails[]> {
  return db
    .select({
      ...getTableColumns(receiptLineTable),
      product: {
        name: productTable.name,
        code: productTable.code,
        unit: productTable.unit,
      },
      colour: batchTable.colour,
      batchNumber: batchTable.batchNumber,
      currentUnitPrice: currentUnitPriceExpression,
      billedAmount: sql<Money>`receipt_line.amount + (select coalesce(sum(price_correction.amount), 0) from price_correction where price_correction.receipt_line_id = receipt_line.id)`,
      returnedQuantity: sql<Quantity>`(select coalesce(sum(return_line.quantity), 0) from return_line where return_line.source_line_id = receipt_line.id)`,
      returnedAmount: sql<Money>`(select coalesce(sum(return_line.amount), 0) from return_line where return_line.source_line_id = receipt_line.id)`,
    })
    .from(receiptLineTable)
    .innerJoin(productTable, eq(productTable.id, receiptLineTable.productId))
    .innerJoin(batchTable, eq(batchTable.id, receiptLineTable.batchId))
    .where(eq(receiptLineTable.receiptId, receiptId))
    .orderBy(receiptLineTable.lineNumber);
}
