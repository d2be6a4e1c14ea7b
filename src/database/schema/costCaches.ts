// Derived cost. Only the owner's phone holds the records that give these values.
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {COST_BASES} from '../../domain/batchCost';
import {DOCUMENT_TYPES} from '../../domain/enums';

/** One row for every stock move. */
export const moveValueTable = sqliteTable(
  'move_value',
  {
    moveId: text().notNull(),
    batchId: text().notNull(),
    productId: text().notNull(),
    documentType: text({enum: DOCUMENT_TYPES}).notNull(),
    documentId: text().notNull(),
    lineId: text(),
    businessDate: text().notNull(),
    quantity: integer().notNull(),
    /** The change of the stock's value at cost: negative for a sale. */
    value: integer().notNull(),
  },
  table => [
    // A batch is valued as a whole, so its keys are adjacent.
    primaryKey({columns: [table.batchId, table.moveId]}),
    index('move_value_by_business_date').on(
      table.businessDate,
      table.documentType,
      table.value,
      table.productId,
      table.quantity,
    ),
  ],
);

/** One row for every batch. */
export const batchCostTable = sqliteTable(
  'batch_cost',
  {
    batchId: text().primaryKey(),
    productId: text().notNull(),
    basis: text({enum: COST_BASES}).notNull(),
    unitCost: integer().notNull(),
    /** The value of the quantity on hand. */
    value: integer().notNull(),
  },
  table => [index('batch_cost_by_product').on(table.productId, table.value)],
);

/** One row for every processing order. */
export const processingCostTable = sqliteTable('processing_cost', {
  orderId: text().primaryKey(),
  inputValue: integer().notNull(),
  /** Net of what processing returns credited. */
  fee: integer().notNull(),
  extras: integer().notNull(),
  valueAtProcessor: integer().notNull(),
});
export type ProcessingCost = typeof processingCostTable.$inferSelect;

/** The quantity and value that a processing order has passed to one of its output batches. */
export const outputCostTable = sqliteTable(
  'output_cost',
  {
    orderId: text().notNull(),
    batchId: text().notNull(),
    quantity: integer().notNull(),
    value: integer().notNull(),
    isProvisional: integer({mode: 'boolean'}).notNull(),
  },
  table => [
    primaryKey({columns: [table.orderId, table.batchId]}),
    index('output_cost_by_batch').on(table.batchId),
  ],
);
export type OutputCost = typeof outputCostTable.$inferSelect;

/** Value that was lost without a stock move, such as cloth written off at a processor. */
export const stockLossTable = sqliteTable('stock_loss', {
  /** A processing order or a batch. */
  sourceId: text().primaryKey(),
  businessDate: text().notNull(),
  lostValue: integer().notNull(),
});
export type StockLoss = typeof stockLossTable.$inferSelect;
