import {sql} from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';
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
    /** The phone that recorded a receipt or a payment. */
    deviceCode: text(),
    note: text().notNull().default(''),
    businessDate: text().notNull(),
    createdBy: text().notNull(),
    createdAt: integer().notNull(),
  },
  table => [
    // With these two, a balance and its open bills are computed without reading the table.
    index('ledger_entry_by_party').on(
      table.partyId,
      table.businessDate,
      table.id,
      table.amount,
      table.kind,
      table.createdAt,
      table.dueDate,
      table.billId,
    ),
    index('ledger_entry_by_bill').on(table.billId, table.partyId, table.amount),
    index('ledger_entry_by_document').on(table.documentId),
    index('ledger_entry_by_business_date').on(table.businessDate),
    index('ledger_entry_by_reversed_entry')
      .on(table.reversesId)
      .where(sql`reverses_id is not null`),
  ],
);
export type LedgerEntry = typeof ledgerEntryTable.$inferSelect;

/** The owner's confirmation that two similar payments both happened. */
export const paymentReviewTable = sqliteTable(
  'payment_review',
  {
    id: text().primaryKey(),
    version: text(),
    firstEntryId: text().notNull(),
    secondEntryId: text().notNull(),
  },
  table => [
    index('payment_review_by_entries').on(
      table.firstEntryId,
      table.secondEntryId,
    ),
  ],
);

/** Derived: the cash that moved on each day by each method. A reversal reduces the column of its original. */
export const dailyCashTable = sqliteTable(
  'daily_cash',
  {
    businessDate: text().notNull(),
    paymentMethod: text({enum: PAYMENT_METHODS}).notNull(),
    openingCash: integer().notNull(),
    inflow: integer().notNull(),
    outflow: integer().notNull(),
  },
  table => [primaryKey({columns: [table.businessDate, table.paymentMethod]})],
);

/** Derived: the pairs of payments that two phones may have recorded for the same money. */
export const similarPaymentTable = sqliteTable(
  'similar_payment',
  {
    firstEntryId: text().notNull(),
    secondEntryId: text().notNull(),
    earlierDate: text().notNull(),
    laterDate: text().notNull(),
  },
  table => [primaryKey({columns: [table.firstEntryId, table.secondEntryId]})],
);

export const ledgerTables = {
  ledgerEntry: ledgerEntryTable,
  paymentReview: paymentReviewTable,
};
