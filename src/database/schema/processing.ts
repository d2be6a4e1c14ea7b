import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {Quantity} from '../../domain/numbers';
import {FEE_BASES, PROCESSING_STATES} from '../../domain/processing';
import type {LineRoll} from '../../domain/rolls';
import type {StockLine} from '../../domain/stockLine';

/** What was sent from one batch, in its product's unit. */
export interface ProcessingInput {
  productId: string;
  batchId: string;
  quantity: Quantity;
  rolls: LineRoll[];
}

/** 'partReceived' and 'completed' are derived from its incoming goods. */
export const processingOrderTable = sqliteTable(
  'processing_order',
  {
    id: text().primaryKey(),
    version: text(),
    documentNumber: text().notNull(),
    processorId: text().notNull(),
    process: text().notNull(),
    /** The input lines as entered. Sending allocates them to batches. */
    draftLines: text({mode: 'json'}).$type<StockLine[]>().notNull().default([]),
    /** Empty until the order is sent. */
    inputs: text({mode: 'json'}).$type<ProcessingInput[]>().notNull(),
    outputProductId: text().notNull(),
    outputColour: text().notNull().default(''),
    expectedQuantity: integer().notNull(),
    expectedDate: text(),
    feeBasis: text({enum: FEE_BASES}).notNull(),
    /** The fee per unit, for the per-unit bases. */
    feeRate: integer().notNull().default(0),
    lumpSumFee: integer().notNull().default(0),
    state: text({
      enum: ['draft', 'sent', 'inProcess', 'closed', 'cancelled'],
    }).notNull(),
    startedDate: text(),
    closedDate: text(),
    note: text().notNull().default(''),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('processing_order_by_business_date').on(table.businessDate, table.id),
  ],
);
export type ProcessingOrder = typeof processingOrderTable.$inferSelect;

/** One lot received from a processor. */
export const incomingGoodsTable = sqliteTable(
  'incoming_goods',
  {
    id: text().primaryKey(),
    version: text(),
    documentNumber: text().notNull(),
    processingOrderId: text().notNull(),
    batchId: text().notNull(),
    quantity: integer().notNull(),
    rolls: text({mode: 'json'}).$type<LineRoll[]>().notNull().default([]),
    fee: integer().notNull(),
    note: text().notNull().default(''),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('incoming_goods_by_processing_order').on(table.processingOrderId),
    index('incoming_goods_by_batch').on(table.batchId),
  ],
);
export type IncomingGoods = typeof incomingGoodsTable.$inferSelect;

/** A derived table: each order's state, and its incoming goods less its returns. */
export const processingProgressTable = sqliteTable(
  'processing_progress',
  {
    orderId: text().primaryKey(),
    state: text({enum: PROCESSING_STATES}).notNull(),
    receivedQuantity: integer().notNull(),
  },
  table => [index('processing_progress_by_state').on(table.state)],
);

export const processingTables = {
  processingOrder: processingOrderTable,
  incomingGoods: incomingGoodsTable,
};
