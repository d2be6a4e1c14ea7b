import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {PARTY_TYPES} from '../../domain/enums';

export const statementTable = sqliteTable(
  'statement',
  {
    id: text().primaryKey(),
    version: text(),
    partyType: text({enum: PARTY_TYPES}).notNull(),
    partyId: text().notNull(),
    fromDate: text().notNull(),
    toDate: text().notNull(),
    openingBalance: integer().notNull(),
    closingBalance: integer().notNull(),
    signState: text({
      enum: ['none', 'requested', 'signed', 'disputed', 'expired'],
    })
      .notNull()
      .default('none'),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [index('statement_by_party').on(table.partyId, table.toDate)],
);
export type Statement = typeof statementTable.$inferSelect;

export const statementTables = {statement: statementTable};
