import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {POSTED_STATES, UNITS} from '../../domain/enums';
import type {Unit} from '../../domain/enums';
import type {Money, Quantity, UnitPrice} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';

export interface PurchaseLine {
  id: string;
  productId: string;
  colour: string;
  unit: Unit;
  quantity: Quantity;
  stockQuantity: Quantity;
  unitPrice: UnitPrice;
  amount: Money;
}

/** 'partReceived' and 'received' are derived from its goods receipts. */
export const purchaseOrderTable = sqliteTable(
  'purchase_order',
  {
    id: text().primaryKey(),
    version: text(),
    documentNumber: text().notNull(),
    supplierId: text().notNull(),
    lines: text({mode: 'json'}).$type<PurchaseLine[]>().notNull(),
    total: integer().notNull(),
    state: text({enum: ['draft', 'ordered', 'closed', 'cancelled']}).notNull(),
    expectedDate: text(),
    note: text().notNull().default(''),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('purchase_order_by_business_date').on(
      table.businessDate,
      table.id,
      table.state,
      table.documentNumber,
      table.supplierId,
    ),
    index('purchase_order_by_supplier').on(
      table.supplierId,
      table.businessDate,
      table.id,
    ),
  ],
);
export type PurchaseOrder = typeof purchaseOrderTable.$inferSelect;

export const goodsReceiptTable = sqliteTable(
  'goods_receipt',
  {
    id: text().primaryKey(),
    version: text(),
    documentNumber: text().notNull(),
    purchaseOrderId: text().notNull(),
    supplierId: text().notNull(),
    total: integer().notNull(),
    state: text({enum: POSTED_STATES}).notNull().default('confirmed'),
    voidReason: text().notNull().default(''),
    voidDate: text(),
    note: text().notNull().default(''),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('goods_receipt_by_purchase_order').on(table.purchaseOrderId),
    index('goods_receipt_by_business_date').on(
      table.businessDate,
      table.id,
      table.state,
      table.documentNumber,
      table.supplierId,
    ),
  ],
);
export type GoodsReceipt = typeof goodsReceiptTable.$inferSelect;

export const receiptLineTable = sqliteTable(
  'receipt_line',
  {
    id: text().primaryKey(),
    receiptId: text().notNull(),
    purchaseLineId: text().notNull(),
    lineNumber: integer().notNull(),
    productId: text().notNull(),
    batchId: text().notNull(),
    unit: text({enum: UNITS}).notNull(),
    quantity: integer().notNull(),
    stockQuantity: integer().notNull(),
    rolls: text({mode: 'json'}).$type<LineRoll[]>().notNull().default([]),
    unitPrice: integer().notNull(),
    amount: integer().notNull(),
  },
  table => [
    index('receipt_line_by_receipt').on(table.receiptId),
    index('receipt_line_by_product').on(table.productId),
  ],
);
export type ReceiptLine = typeof receiptLineTable.$inferSelect;

/** A later price of a receipt line. */
export const priceCorrectionTable = sqliteTable(
  'price_correction',
  {
    id: text().primaryKey(),
    receiptLineId: text().notNull(),
    /** Counts from 1 within the line. The highest holds the current price. */
    correctionNumber: integer().notNull(),
    unitPrice: integer().notNull(),
    /** The change of the payable and of the batch's value. */
    amount: integer().notNull(),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('price_correction_by_receipt_line').on(
      table.receiptLineId,
      table.correctionNumber,
    ),
  ],
);

/** A cache of the lines that placed orders have yet to deliver. `quantity` is in the product's unit. */
export const onOrderLineTable = sqliteTable(
  'on_order_line',
  {
    purchaseOrderId: text().notNull(),
    lineId: text().notNull(),
    productId: text().notNull(),
    colour: text().notNull(),
    quantity: integer().notNull(),
  },
  table => [primaryKey({columns: [table.purchaseOrderId, table.lineId]})],
);

export const purchaseTables = {
  purchaseOrder: purchaseOrderTable,
  goodsReceipt: goodsReceiptTable,
  receiptLine: receiptLineTable,
  priceCorrection: priceCorrectionTable,
};
