import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {PARTY_TYPES} from '../../domain/enums';
import {
  STORED_SIGN_STATES,
  type StatementContent,
} from '../../domain/statement';

/**
 * A party and a period, from which its id derives. Its figures are derived from the ledger until the server freezes
 * them, so the balances and `frozenContent` are null before that.
 */
export const statementTable = sqliteTable(
  'statement',
  {
    id: text().primaryKey(),
    version: text(),
    partyType: text({enum: PARTY_TYPES}).notNull(),
    partyId: text().notNull(),
    fromDate: text().notNull(),
    toDate: text().notNull(),
    openingBalance: integer(),
    closingBalance: integer(),
    /** 'expired' is derived from `linkExpiresAt`. */
    signState: text({enum: STORED_SIGN_STATES}).notNull().default('none'),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
    archived: integer({mode: 'boolean'}).notNull().default(false),
    pdfKey: text(),
    linkExpiresAt: integer(),
    /** The name of the person who signed or disputed. */
    signerName: text().notNull().default(''),
    signatureKey: text(),
    signedAt: integer(),
    disputeComment: text().notNull().default(''),
    contentHash: text(),
    /**
     * The entries up to `toDate` that the server held at the freeze, less those that earlier statements list here. Null
     * when a frozen statement of the party already reached `toDate`.
     */
    cutoffEntryIds: text({mode: 'json'}).$type<string[]>(),
    frozenContent: text({mode: 'json'}).$type<StatementContent>(),
  },
  table => [
    index('statement_by_party').on(table.partyId, table.toDate),
    index('statement_by_date').on(table.toDate, table.archived, table.partyId),
    index('statement_by_sign_state').on(table.signState, table.toDate),
  ],
);
export type Statement = typeof statementTable.$inferSelect;

export const statementTables = {statement: statementTable};
