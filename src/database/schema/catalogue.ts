import {sql} from 'drizzle-orm';
import {index, integer, real, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {UNITS} from '../../domain/enums';

export const productTable = sqliteTable(
  'product',
  {
    id: text().primaryKey(),
    version: text(),
    code: text().notNull(),
    name: text().notNull(),
    unit: text({enum: UNITS}).notNull(),
    category: text().notNull().default(''),
    composition: text().notNull().default(''),
    widthCm: real(),
    gsm: real(),
    yarnCount: text().notNull().default(''),
    density: text().notNull().default(''),
    barcode: text().notNull().default(''),
    listPrice: integer(),
    /** The default cost of a batch that has no cost entry. */
    cost: integer(),
    colours: text({mode: 'json'}).$type<string[]>().notNull().default([]),
    reorderPoint: integer(),
    photoKey: text(),
    archived: integer({mode: 'boolean'}).notNull().default(false),
  },
  table => [
    index('product_by_code').on(sql`code collate nocase`),
    index('product_by_name').on(table.name),
    index('product_by_barcode').on(table.barcode),
  ],
);
export type Product = typeof productTable.$inferSelect;

export const catalogueTables = {product: productTable};
