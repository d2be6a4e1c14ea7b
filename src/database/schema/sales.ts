import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {POSTED_STATES, SALES_MODES, UNITS} from '../../domain/enums';
import type {LineRoll} from '../../domain/rolls';

/** An unposted order. The posted order takes its id. */
export const salesDraftTable = sqliteTable(
  'sales_draft',
  {
    id: text().primaryKey(),
    version: text(),
    customerId: text(),
    /** The mode, lines, discount, other charges and note. */
    content: text({mode: 'json'}).$type<Record<string, unknown>>().notNull(),
    total: integer().notNull(),
    businessDate: text().notNull(),
    needsApproval: integer({mode: 'boolean'}).notNull().default(false),
    approvedBy: text(),
    state: text({enum: ['open', 'posted', 'discarded']})
      .notNull()
      .default('open'),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [index('sales_draft_by_state').on(table.state, table.customerId)],
);
export type SalesDraft = typeof salesDraftTable.$inferSelect;

export const salesOrderTable = sqliteTable(
  'sales_order',
  {
    id: text().primaryKey(),
    version: text(),
    documentNumber: text().notNull(),
    /** Null is a walk-in customer. */
    customerId: text(),
    mode: text({enum: SALES_MODES}).notNull(),
    discount: integer().notNull(),
    otherCharges: integer().notNull(),
    total: integer().notNull(),
    note: text().notNull().default(''),
    state: text({enum: POSTED_STATES}).notNull().default('confirmed'),
    voidReason: text().notNull().default(''),
    voidDate: text(),
    businessDate: text().notNull(),
    dueDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    // The last three columns let the list's search and state filter scan the index alone.
    index('sales_order_by_business_date').on(
      table.businessDate,
      table.id,
      table.state,
      table.documentNumber,
      table.customerId,
    ),
    index('sales_order_by_customer').on(
      table.customerId,
      table.businessDate,
      table.id,
    ),
  ],
);
export type SalesOrder = typeof salesOrderTable.$inferSelect;

export const salesLineTable = sqliteTable(
  'sales_line',
  {
    id: text().primaryKey(),
    orderId: text().notNull(),
    lineNumber: integer().notNull(),
    productId: text().notNull(),
    batchId: text().notNull(),
    unit: text({enum: UNITS}).notNull(),
    /** Physical quantity, in the line's unit. */
    quantity: integer().notNull(),
    /** Physical quantity, in the product's unit. */
    stockQuantity: integer().notNull(),
    /** Quantity after deductions, in the line's unit. */
    billedQuantity: integer().notNull(),
    rollCount: integer().notNull().default(0),
    rolls: text({mode: 'json'}).$type<LineRoll[]>().notNull().default([]),
    rollDeduction: integer().notNull().default(0),
    billingBasisPoints: integer().notNull().default(10000),
    billingAdjustment: integer().notNull().default(0),
    unitPrice: integer().notNull(),
    amount: integer().notNull(),
    /** `amount` less the line's share of the order discount. */
    netAmount: integer().notNull(),
    isSample: integer({mode: 'boolean'}).notNull().default(false),
  },
  table => [index('sales_line_by_order').on(table.orderId)],
);
export type SalesLine = typeof salesLineTable.$inferSelect;

export const salesTables = {
  salesDraft: salesDraftTable,
  salesOrder: salesOrderTable,
  salesLine: salesLineTable,
};
