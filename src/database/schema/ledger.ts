import {index, integer, sqliteTable, text} from 'drizzle-orm/sqlite-core';
import {
  DOCUMENT_TYPES,
  LEDGER_KINDS,
  PARTY_TYPES,
  PAYMENT_METHODS,
} from '../../domain/enums';

export const ledgerEntryTable = sqliteTable(
  'ledger_entry',
  {
    id: text().primaryKey(),
    /** A reversal has the kind of the entry that it reverses. */
    kind: text({enum: LEDGER_KINDS}).notNull(),
    partyType: text({enum: PARTY_TYPES}),
    /** Null with partyType 'customer' is a walk-in customer. */
    partyId: text(),
    /** Change of the party's balance: what a customer owes, or what a supplier is owed. */
    amount: integer().notNull(),
    /** Change of the shop's cash. */
    cashAmount: integer().notNull().default(0),
    paymentMethod: text({enum: PAYMENT_METHODS}),
    category: text().notNull().default(''),
    documentType: text({enum: DOCUMENT_TYPES}),
    /** The document that posted the entry. */
    documentId: text(),
    /** The bill that the entry opens or applies to first. For a deposit, the draft. */
    billId: text(),
    /** Set only on the entry that opens a bill. */
    dueDate: text(),
    reversesId: text(),
    note: text().notNull().default(''),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    index('ledger_entry_by_party').on(
      table.partyId,
      table.businessDate,
      table.id,
      table.amount,
    ),
    index('ledger_entry_by_bill').on(table.billId),
    index('ledger_entry_by_document').on(table.documentId),
    index('ledger_entry_by_business_date').on(table.businessDate),
  ],
);
export type LedgerEntry = typeof ledgerEntryTable.$inferSelect;

export const ledgerTables = {ledgerEntry: ledgerEntryTable};
