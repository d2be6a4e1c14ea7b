import * as v from 'valibot';
import {UNITS} from './enums.js';
import {
  countSchema,
  idSchema,
  positiveQuantitySchema,
  unitPriceSchema,
  unsignedMoneySchema,
} from './primitives.js';

export const AUDIO_CONTENT_TYPES = ['audio/mp4', 'audio/wav'];
export const MAX_AUDIO_BYTES = 10 * 1024 * 1024;
export const MAX_AUDIO_SECONDS = 30;
export const MAX_TRANSCRIPT_LENGTH = 2000;
export const MAX_CANDIDATE_COUNT = 10;

export const voiceOrderRequestSchema = v.object({
  transcript: v.pipe(
    v.string(),
    v.maxLength(MAX_TRANSCRIPT_LENGTH),
    v.regex(/\S/, 'must not be blank'),
  ),
});

const draftLineSchema = v.object({
  productId: v.nullable(idSchema),
  /** The products that the user should choose from. Empty when the match is unique. */
  productCandidates: v.array(
    v.object({id: idSchema, code: v.string(), name: v.string()}),
  ),
  colour: v.nullable(v.string()),
  quantity: v.nullable(positiveQuantitySchema),
  unit: v.nullable(v.picklist(UNITS)),
  /** The price of one `unit`. */
  unitPrice: v.nullable(unitPriceSchema),
  /** The stated number of rolls, or else the length of a non-empty `rolls`. */
  rollCount: v.nullable(countSchema),
  /** The quantity of each listed roll. A non-empty list sums to `quantity`. */
  rolls: v.array(positiveQuantitySchema),
  doubtfulFields: v.array(
    v.picklist(['productId', 'colour', 'quantity', 'unit', 'unitPrice']),
  ),
});

const draftSchema = v.object({
  customerId: v.nullable(idSchema),
  /** The customers that the user should choose from. Empty when the match is unique. */
  customerCandidates: v.array(v.object({id: idSchema, name: v.string()})),
  paidAmount: v.nullable(unsignedMoneySchema),
  lines: v.array(draftLineSchema),
  doubtfulFields: v.array(v.picklist(['customerId', 'paidAmount'])),
});

export const voiceOrderResponseSchema = v.object({
  transcript: v.string(),
  /** Null when the sentence is not an order. */
  draft: v.nullable(draftSchema),
});

export type DraftLine = v.InferOutput<typeof draftLineSchema>;
export type OrderDraft = v.InferOutput<typeof draftSchema>;
export type VoiceOrderResponse = v.InferOutput<typeof voiceOrderResponseSchema>;
