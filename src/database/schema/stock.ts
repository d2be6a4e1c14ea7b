import {sql} from 'drizzle-orm';
import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {DOCUMENT_TYPES} from '../../domain/enums';

/** One dye lot of one product and colour. */
export const batchTable = sqliteTable(
  'batch',
  {
    id: text().primaryKey(),
    version: text(),
    productId: text().notNull(),
    colour: text().notNull().default(''),
    /** Empty for stock that is not kept by dye lot. Not unique. */
    batchNumber: text().notNull().default(''),
    source: text({enum: ['purchase', 'processing', 'adjustment']}).notNull(),
    receivedDate: text().notNull(),
  },
  table => [
    index('batch_by_product').on(
      table.productId,
      table.colour,
      table.batchNumber,
      table.id,
    ),
  ],
);
export type Batch = typeof batchTable.$inferSelect;

/** One physical roll. Its remaining quantity is the sum of its stock moves. */
export const rollTable = sqliteTable(
  'roll',
  {
    id: text().primaryKey(),
    batchId: text().notNull(),
    rollNumber: integer().notNull(),
  },
  table => [index('roll_by_batch').on(table.batchId)],
);
export type Roll = typeof rollTable.$inferSelect;

/** A signed quantity, in the product's unit. */
export const stockMoveTable = sqliteTable(
  'stock_move',
  {
    id: text().primaryKey(),
    productId: text().notNull(),
    batchId: text().notNull(),
    rollId: text(),
    quantity: integer().notNull(),
    documentType: text({enum: DOCUMENT_TYPES}).notNull(),
    documentId: text().notNull(),
    /** The document line that caused the move, when the document has lines. */
    lineId: text(),
    reversesId: text(),
    businessDate: text().notNull(),
    /** Orders the moves of a batch. A backdated document uses the end of its business date. */
    occurredAt: integer().notNull(),
  },
  table => [
    index('stock_move_by_batch').on(
      table.batchId,
      table.occurredAt,
      table.quantity,
    ),
    index('stock_move_by_roll')
      .on(table.rollId)
      .where(sql`roll_id is not null`),
    index('stock_move_by_product').on(table.productId, table.occurredAt),
    index('stock_move_by_document').on(table.documentId),
  ],
);
export type StockMove = typeof stockMoveTable.$inferSelect;

/** Inbound quantity and value of a batch. A price correction has quantity 0. */
export const costEntryTable = sqliteTable(
  'cost_entry',
  {
    id: text().primaryKey(),
    batchId: text().notNull(),
    quantity: integer().notNull(),
    amount: integer().notNull(),
    documentType: text({enum: DOCUMENT_TYPES}).notNull(),
    documentId: text().notNull(),
    lineId: text(),
    businessDate: text().notNull(),
  },
  table => [
    index('cost_entry_by_batch').on(table.batchId),
    index('cost_entry_by_document').on(table.documentId),
  ],
);
export type CostEntry = typeof costEntryTable.$inferSelect;

export const stockTables = {
  batch: batchTable,
  roll: rollTable,
  stockMove: stockMoveTable,
  costEntry: costEntryTable,
};
