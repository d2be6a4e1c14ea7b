import * as v from 'valibot';
import {DOCUMENT_TYPES, PARTY_TYPES} from './enums.js';
import {
  currencySchema,
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
  noteSchema,
  textSchema,
} from './primitives.js';

export const MAX_SIGN_REQUEST_BYTES = 2 * 1024 * 1024;
export const MAX_ANSWER_BYTES = 300 * 1024;

/** A ledger entry. Its texts are in the statement's language, as the signer reads them. */
const statementEntrySchema = v.object({
  id: idSchema,
  businessDate: dateSchema,
  documentType: v.nullable(v.picklist(DOCUMENT_TYPES)),
  documentId: v.nullable(idSchema),
  title: textSchema,
  amount: moneySchema,
  lines: v.array(
    v.object({
      description: noteSchema,
      quantityText: textSchema,
      unitPriceText: textSchema,
      amount: moneySchema,
    }),
  ),
});

export const statementContentSchema = v.object({
  language: v.picklist(['en', 'zh']),
  shop: v.object({name: textSchema, phone: textSchema, address: noteSchema}),
  currency: currencySchema,
  partyType: v.picklist(PARTY_TYPES),
  partyName: textSchema,
  fromDate: dateSchema,
  toDate: dateSchema,
  openingBalance: moneySchema,
  closingBalance: moneySchema,
  entries: v.array(statementEntrySchema),
});
export type StatementContent = v.InferOutput<typeof statementContentSchema>;

export const signatureLinkSchema = v.object({
  shareToken: v.string(),
  url: v.string(),
  expiresAt: instantSchema,
});
export type SignatureLink = v.InferOutput<typeof signatureLinkSchema>;

/** Blank values are valid here, so that the service can refuse them with a page. */
export const answerSchema = v.object({
  decision: v.optional(v.picklist(['sign', 'dispute']), 'sign'),
  name: v.optional(v.pipe(textSchema, v.trim()), ''),
  /** A PNG as a `data:` URI. */
  signature: v.optional(v.string(), ''),
  comment: v.optional(v.pipe(noteSchema, v.trim()), ''),
});
export type Answer = v.InferOutput<typeof answerSchema>;
