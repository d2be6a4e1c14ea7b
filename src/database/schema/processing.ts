import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import type {Quantity} from '../../domain/numbers';
import type {LineRoll} from '../../domain/rolls';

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
    inputs: text({mode: 'json'}).$type<ProcessingInput[]>().notNull(),
    outputProductId: text().notNull(),
    outputColour: text().notNull().default(''),
    expectedQuantity: integer().notNull(),
    expectedDate: text(),
    feeBasis: text({
      enum: ['perOutputUnit', 'perInputUnit', 'lumpSum'],
    }).notNull(),
    /** The fee per unit, for the per-unit bases. */
    feeRate: integer().notNull().default(0),
    lumpSumFee: integer().notNull().default(0),
    state: text({
      enum: ['draft', 'sent', 'inProcess', 'closed', 'cancelled'],
    }).notNull(),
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

export const processingTables = {
  processingOrder: processingOrderTable,
  incomingGoods: incomingGoodsTable,
};
