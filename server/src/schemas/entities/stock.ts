import * as v from 'valibot';
import {DOCUMENT_TYPES} from '../enums.js';
import {
  countSchema,
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
  quantitySchema,
  textSchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

/** One dye lot of one product and colour. */
const batch = defineEntity({
  kind: 'mutable',
  fields: {
    productId: idSchema,
    colour: v.optional(textSchema, ''),
    /** Empty for stock that is not kept by dye lot. Not unique. */
    batchNumber: v.optional(textSchema, ''),
    source: v.picklist(['purchase', 'processing', 'adjustment']),
    receivedDate: dateSchema,
  },
  updatableFields: ['batchNumber'],
  references: {productId: 'product'},
});

/** One physical roll. Its remaining quantity is the sum of its stock moves. */
const roll = defineEntity({
  kind: 'appendOnly',
  fields: {
    batchId: idSchema,
    rollNumber: countSchema,
  },
  references: {batchId: 'batch'},
});

/** A signed quantity, in the product's unit. */
const stockMove = defineEntity({
  kind: 'appendOnly',
  fields: {
    productId: idSchema,
    batchId: idSchema,
    rollId: v.nullish(idSchema, null),
    quantity: quantitySchema,
    documentType: v.picklist(DOCUMENT_TYPES),
    documentId: idSchema,
    /** The document line that caused the move, when the document has lines. */
    lineId: v.nullish(idSchema, null),
    reversesId: v.nullish(idSchema, null),
    businessDate: dateSchema,
    /** Orders the moves of a batch. A backdated document uses the end of its business date. */
    occurredAt: instantSchema,
  },
  references: {
    productId: 'product',
    batchId: 'batch',
    rollId: 'roll',
    reversesId: 'stockMove',
  },
});

/** Inbound quantity and value of a batch. A price correction has quantity 0. */
const costEntry = defineEntity({
  kind: 'appendOnly',
  fields: {
    batchId: idSchema,
    quantity: quantitySchema,
    amount: moneySchema,
    documentType: v.picklist(DOCUMENT_TYPES),
    documentId: idSchema,
    lineId: v.nullish(idSchema, null),
    businessDate: dateSchema,
  },
  references: {batchId: 'batch'},
});

export const stockEntities = {batch, roll, stockMove, costEntry};
