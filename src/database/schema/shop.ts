import {integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {ACCENTS, LENGTH_UNITS, ROLES} from '../../domain/enums';

/** The shop's settings. Its id is the shop id. */
export const shopTable = sqliteTable('shop', {
  id: text().primaryKey(),
  version: text(),
  name: text().notNull(),
  currency: text().notNull(),
  timeZone: text().notNull(),
  allowNegativeStock: integer({mode: 'boolean'}).notNull().default(false),
  /** The unit that woven orders and new products start with. */
  lengthUnit: text({enum: LENGTH_UNITS}).notNull().default('m'),
  accent: text({enum: ACCENTS}).notNull().default('indigo'),
  logoKey: text(),
  paymentQrKey: text(),
  phone: text().notNull().default(''),
  address: text().notNull().default(''),
  billTerms: text().notNull().default(''),
  /** The largest amount a salesperson may write off in one entry. */
  writeOffCap: integer().notNull().default(0),
  /** Whether the shop contributes its selling prices to the price index. */
  sharesPrices: integer({mode: 'boolean'}).notNull().default(false),
  createdAt: integer().notNull(),
});
export type Shop = typeof shopTable.$inferSelect;

/** A user's membership of the shop. Its id is the user id. Only the server writes it. */
export const memberTable = sqliteTable('member', {
  id: text().primaryKey(),
  version: text(),
  name: text().notNull(),
  login: text(),
  role: text({enum: ROLES}).notNull(),
  active: integer({mode: 'boolean'}).notNull().default(true),
});
export type Member = typeof memberTable.$inferSelect;

export const shopTables = {shop: shopTable, member: memberTable};
