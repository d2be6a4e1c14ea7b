import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {CREDIT_RATINGS, DUE_BASES} from '../../domain/enums';

export const customerTable = sqliteTable(
  'customer',
  {
    id: text().primaryKey(),
    version: text(),
    name: text().notNull(),
    phone: text().notNull().default(''),
    email: text().notNull().default(''),
    address: text().notNull().default(''),
    note: text().notNull().default(''),
    /** Null is unlimited; 0 is cash only. */
    creditLimit: integer(),
    creditRating: text({enum: CREDIT_RATINGS}).notNull().default('B'),
    dueDays: integer().notNull().default(30),
    dueBasis: text({enum: DUE_BASES}).notNull().default('orderDate'),
    remind: integer({mode: 'boolean'}).notNull().default(true),
    remindByEmail: integer({mode: 'boolean'}).notNull().default(false),
    archived: integer({mode: 'boolean'}).notNull().default(false),
  },
  table => [index('customer_by_name').on(table.name)],
);
export type Customer = typeof customerTable.$inferSelect;

export const supplierTable = sqliteTable(
  'supplier',
  {
    id: text().primaryKey(),
    version: text(),
    name: text().notNull(),
    isProcessor: integer({mode: 'boolean'}).notNull().default(false),
    phone: text().notNull().default(''),
    address: text().notNull().default(''),
    note: text().notNull().default(''),
    dueDays: integer().notNull().default(30),
    dueBasis: text({enum: DUE_BASES}).notNull().default('orderDate'),
    leadTimeDays: integer().notNull().default(7),
    archived: integer({mode: 'boolean'}).notNull().default(false),
  },
  table => [index('supplier_by_name').on(table.name)],
);
export type Supplier = typeof supplierTable.$inferSelect;

export const partyTables = {customer: customerTable, supplier: supplierTable};
