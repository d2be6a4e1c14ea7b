import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {RETURN_KINDS, UNITS} from '../../domain/enums';
import {REFUND_METHODS} from '../../domain/refund';
import type {LineRoll} from '../../domain/rolls';

/** A sales, purchase or processing return. */
export const goodsReturnTable = sqliteTable(
  'goods_return',
  {
    id: text().primaryKey(),
    version: text(),
    documentNumber: text().notNull(),
    kind: text({enum: RETURN_KINDS}).notNull(),
    /** The sales order, goods receipt or processing order. */
    sourceId: text().notNull(),
    partyId: text(),
    refundAmount: integer().notNull(),
    refundMethod: text({enum: REFUND_METHODS}).notNull(),
    note: text().notNull().default(''),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('goods_return_by_source').on(table.sourceId),
    index('goods_return_by_business_date').on(table.businessDate, table.id),
  ],
);
export type GoodsReturn = typeof goodsReturnTable.$inferSelect;

export const returnLineTable = sqliteTable(
  'return_line',
  {
    id: text().primaryKey(),
    returnId: text().notNull(),
    kind: text({enum: RETURN_KINDS}).notNull(),
    /** The sales line, receipt line or incoming goods record. */
    sourceLineId: text().notNull(),
    productId: text().notNull(),
    batchId: text().notNull(),
    /** Always the unit of the source line. */
    unit: text({enum: UNITS}).notNull(),
    quantity: integer().notNull(),
    stockQuantity: integer().notNull(),
    rolls: text({mode: 'json'}).$type<LineRoll[]>().notNull().default([]),
    amount: integer().notNull(),
  },
  table => [
    index('return_line_by_return').on(table.returnId),
    index('return_line_by_source_line').on(table.sourceLineId),
  ],
);
export type ReturnLine = typeof returnLineTable.$inferSelect;

export const returnTables = {
  goodsReturn: goodsReturnTable,
  returnLine: returnLineTable,
};
