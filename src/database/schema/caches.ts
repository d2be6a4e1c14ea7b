// Derived tables. They are never synced; `../caches` computes them.
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
import {PARTY_TYPES} from '../../domain/enums';

/** The keys that triggers marked for recomputation. */
export const staleKeyTable = sqliteTable(
  'stale_key',
  {cacheName: text().notNull(), key: text().notNull()},
  table => [primaryKey({columns: [table.cacheName, table.key]})],
);

/** The batches whose quantity is not 0. */
export const batchStockTable = sqliteTable(
  'batch_stock',
  {
    batchId: text().primaryKey(),
    productId: text().notNull(),
    quantity: integer().notNull(),
  },
  table => [
    index('batch_stock_by_product').on(table.productId, table.quantity),
  ],
);

/** The rolls whose quantity is not 0. */
export const rollStockTable = sqliteTable(
  'roll_stock',
  {
    rollId: text().primaryKey(),
    batchId: text().notNull(),
    quantity: integer().notNull(),
  },
  table => [index('roll_stock_by_batch').on(table.batchId)],
);

/** The sum of each party's ledger entries. */
export const partyBalanceTable = sqliteTable('party_balance', {
  partyId: text().primaryKey(),
  partyType: text({enum: PARTY_TYPES}).notNull(),
  balance: integer().notNull(),
});

/** The bills that are not fully settled. */
export const openBillTable = sqliteTable(
  'open_bill',
  {
    billId: text().primaryKey(),
    partyId: text().notNull(),
    partyType: text({enum: PARTY_TYPES}).notNull(),
    /** The ledger entry that opened the bill. */
    entryId: text().notNull(),
    businessDate: text().notNull(),
    dueDate: text().notNull(),
    openAmount: integer().notNull(),
  },
  table => [
    index('open_bill_by_party').on(table.partyId, table.businessDate),
    index('open_bill_by_party_type').on(
      table.partyType,
      table.partyId,
      table.dueDate,
      table.openAmount,
    ),
  ],
);

export const searchTextTable = sqliteTable(
  'search_text',
  {
    entity: text({enum: ['product', 'customer', 'supplier']}).notNull(),
    recordId: text().notNull(),
    text: text().notNull(),
  },
  table => [primaryKey({columns: [table.entity, table.recordId]})],
);
