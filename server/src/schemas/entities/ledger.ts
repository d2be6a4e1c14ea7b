import * as v from 'valibot';
import {
  DOCUMENT_TYPES,
  LEDGER_KINDS,
  PARTY_TYPES,
  PAYMENT_METHODS,
} from '../enums.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
  noteSchema,
  textSchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

const ledgerEntry = defineEntity({
  kind: 'appendOnly',
  fields: {
    /** A reversal has the kind of the entry that it reverses. */
    kind: v.picklist(LEDGER_KINDS),
    partyType: v.nullish(v.picklist(PARTY_TYPES), null),
    /** Null with partyType 'customer' is a walk-in customer. */
    partyId: v.nullish(idSchema, null),
    /** Change of the party's balance: what a customer owes, or what a supplier is owed. */
    amount: moneySchema,
    /** Change of the shop's cash. */
    cashAmount: v.optional(moneySchema, 0),
    paymentMethod: v.nullish(v.picklist(PAYMENT_METHODS), null),
    category: v.optional(textSchema, ''),
    documentType: v.nullish(v.picklist(DOCUMENT_TYPES), null),
    /** The document that posted the entry. */
    documentId: v.nullish(idSchema, null),
    /** The bill that the entry opens or applies to first. For a deposit, the draft. */
    billId: v.nullish(idSchema, null),
    /** Set only on the entry that opens a bill. */
    dueDate: v.nullish(dateSchema, null),
    reversesId: v.nullish(idSchema, null),
    /** The phone that recorded a receipt or a payment. */
    deviceCode: v.nullish(textSchema, null),
    note: v.optional(noteSchema, ''),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  references: {reversesId: 'ledgerEntry', createdBy: 'member'},
});

/** The owner's confirmation that two similar payments both happened. */
const paymentReview = defineEntity({
  kind: 'mutable',
  fields: {firstEntryId: idSchema, secondEntryId: idSchema},
  updatableFields: [],
  references: {firstEntryId: 'ledgerEntry', secondEntryId: 'ledgerEntry'},
});

export const ledgerEntities = {ledgerEntry, paymentReview};
