import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {ADJUSTMENT_TYPES} from '../../domain/enums';
import {STOCKTAKE_MODES, STOCKTAKE_STATES} from '../../domain/stocktake';

export const stocktakeTable = sqliteTable('stocktake', {
  id: text().primaryKey(),
  version: text(),
  documentNumber: text().notNull(),
  mode: text({enum: STOCKTAKE_MODES}).notNull(),
  /** Limits the scope to one category. */
  category: text(),
  /** Limits the scope to these products. */
  productIds: text({mode: 'json'}).$type<string[]>(),
  state: text({enum: STOCKTAKE_STATES}).notNull(),
  businessDate: text().notNull(),
  createdBy: text().notNull(),
  createdAt: integer().notNull(),
});
export type Stocktake = typeof stocktakeTable.$inferSelect;

/** The count of one batch or roll. */
export const stocktakeLineTable = sqliteTable(
  'stocktake_line',
  {
    id: text().primaryKey(),
    version: text(),
    stocktakeId: text().notNull(),
    batchId: text().notNull(),
    rollId: text(),
    systemQuantity: integer().notNull(),
    /** The part of `systemQuantity` that a phone with a fast clock dated after `countedAt`. */
    postdatedQuantity: integer().notNull().default(0),
    /** Null is not counted. */
    countedQuantity: integer(),
    countedAt: integer().notNull(),
    countedBy: text().notNull(),
    businessDate: text().notNull(),
    /** A later count of the same goods was posted first, so this one corrects nothing. */
    isSuperseded: integer({mode: 'boolean'}).notNull().default(false),
  },
  table => [
    index('stocktake_line_by_stocktake').on(table.stocktakeId, table.batchId),
    index('stocktake_line_by_batch').on(table.batchId, table.countedAt),
  ],
);
export type StocktakeLine = typeof stocktakeLineTable.$inferSelect;

/** Its lines are its stock moves. */
export const adjustmentTable = sqliteTable(
  'adjustment',
  {
    id: text().primaryKey(),
    version: text(),
    documentNumber: text().notNull(),
    type: text({enum: ADJUSTMENT_TYPES}).notNull(),
    stocktakeId: text(),
    note: text().notNull().default(''),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('adjustment_by_business_date').on(table.businessDate, table.id),
    index('adjustment_by_stocktake').on(table.stocktakeId),
  ],
);
export type Adjustment = typeof adjustmentTable.$inferSelect;

export const stocktakeTables = {
  stocktake: stocktakeTable,
  stocktakeLine: stocktakeLineTable,
  adjustment: adjustmentTable,
};
