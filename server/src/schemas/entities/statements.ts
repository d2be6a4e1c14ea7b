import * as v from 'valibot';
import {PARTY_TYPES} from '../enums.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  mediaKeySchema,
  moneySchema,
  noteSchema,
  textSchema,
} from '../primitives.js';
import {statementContentSchema} from '../statement.js';
import {defineEntity} from './defineEntity.js';

const signatureFields = {
  signState: v.optional(
    v.picklist(['none', 'requested', 'signed', 'disputed']),
    'none',
  ),
  openingBalance: v.optional(v.nullable(moneySchema), null),
  closingBalance: v.optional(v.nullable(moneySchema), null),
  frozenContent: v.optional(v.nullable(statementContentSchema), null),
  contentHash: v.optional(v.nullable(textSchema), null),
  /**
   * The entries up to `toDate` that the server held at the freeze, less those that earlier statements list here. Null
   * when a frozen statement of the party already reached `toDate`.
   */
  cutoffEntryIds: v.optional(v.nullable(v.array(idSchema)), null),
  linkExpiresAt: v.optional(v.nullable(instantSchema), null),
  /** The name of the person who signed or disputed. */
  signerName: v.optional(textSchema, ''),
  signatureKey: v.optional(v.nullable(mediaKeySchema), null),
  signedAt: v.optional(v.nullable(instantSchema), null),
  disputeComment: v.optional(noteSchema, ''),
};

/** The fields that only the signature routes write. */
export const SIGNATURE_FIELDS = v.keyof(v.object(signatureFields)).options;

const statement = defineEntity({
  kind: 'mutable',
  fields: {
    partyType: v.picklist(PARTY_TYPES),
    partyId: idSchema,
    fromDate: dateSchema,
    toDate: dateSchema,
    archived: v.optional(v.boolean(), false),
    pdfKey: v.optional(v.nullable(mediaKeySchema), null),
    ...signatureFields,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  updatableFields: ['archived', 'pdfKey', ...SIGNATURE_FIELDS],
  references: {createdBy: 'member'},
});

export const statementEntities = {statement};
