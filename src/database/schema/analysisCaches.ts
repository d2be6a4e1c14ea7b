// Derived tables for the reports. They are never synced.
import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {RFM_SEGMENTS} from '../../domain/rfm';

/** What a sales order or a sales return adds to one day. A void has a negative row on its own date. */
export const documentSalesTable = sqliteTable(
  'document_sales',
  {
    documentId: text().notNull(),
    businessDate: text().notNull(),
    /** Null is a walk-in customer. */
    customerId: text(),
    /** The author of the order, also for its returns. Null while a return's order has not arrived. */
    salespersonId: text(),
    /** 1 for an order that is not voided, otherwise 0. */
    orderCount: integer().notNull(),
    netSales: integer().notNull(),
    costOfSales: integer().notNull(),
  },
  table => [
    index('document_sales_by_document').on(table.documentId),
    index('document_sales_by_customer').on(
      table.customerId,
      table.businessDate,
      table.netSales,
    ),
    index('document_sales_by_business_date').on(
      table.businessDate,
      table.orderCount,
      table.netSales,
      table.costOfSales,
      table.customerId,
      table.salespersonId,
    ),
  ],
);

/** The sums of `document_sales` per day and salesperson. */
export const dailySalesTable = sqliteTable(
  'daily_sales',
  {
    businessDate: text().notNull(),
    salespersonId: text(),
    orderCount: integer().notNull(),
    netSales: integer().notNull(),
    /** What returns, and voids of earlier days' orders, took off `netSales`. */
    reversedSales: integer().notNull(),
    costOfSales: integer().notNull(),
  },
  table => [index('daily_sales_by_business_date').on(table.businessDate)],
);

/** `document_sales` per batch, after the order's discount and without its other charges. */
export const productSalesTable = sqliteTable(
  'product_sales',
  {
    documentId: text().notNull(),
    businessDate: text().notNull(),
    /** Set only on an order's own date, and null for a walk-in customer. */
    customerId: text(),
    productId: text().notNull(),
    batchId: text().notNull(),
    /** In the product's unit. */
    quantity: integer().notNull(),
    netSales: integer().notNull(),
    costOfSales: integer().notNull(),
  },
  table => [
    index('product_sales_by_document').on(table.documentId),
    index('product_sales_by_customer').on(
      table.customerId,
      table.batchId,
      table.businessDate,
    ),
    index('product_sales_by_product').on(
      table.productId,
      table.businessDate,
      table.netSales,
      table.costOfSales,
    ),
  ],
);

/** Each product's latest receipt line that is not voided. */
export const lastPurchaseTable = sqliteTable('last_purchase', {
  productId: text().primaryKey(),
  receiptLineId: text().notNull(),
  supplierId: text().notNull(),
  businessDate: text().notNull(),
});

/** The ranked customers, as they stood when they were scored on `scoredDate`. */
export const customerSegmentTable = sqliteTable('customer_segment', {
  customerId: text().primaryKey(),
  scoredDate: text().notNull(),
  segment: text({enum: RFM_SEGMENTS}).notNull(),
  recencyScore: integer().notNull(),
  frequencyScore: integer().notNull(),
  monetaryScore: integer().notNull(),
  lastOrderDate: text().notNull(),
  orderCount: integer().notNull(),
  netSales: integer().notNull(),
});
export type CustomerSegment = typeof customerSegmentTable.$inferSelect;
