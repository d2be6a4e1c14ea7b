import * as v from 'valibot';
import {UNITS} from '../enums.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  positiveQuantitySchema,
  rollListSchema,
  textSchema,
  unitPriceSchema,
  unsignedMoneySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

/** 'partReceived' and 'completed' are derived from its incoming goods. */
const processingOrder = defineEntity({
  kind: 'mutable',
  fields: {
    documentNumber: nameSchema,
    processorId: idSchema,
    process: nameSchema,
    /** The input lines as entered. Sending allocates them to batches. */
    draftLines: v.optional(
      v.array(
        v.strictObject({
          productId: idSchema,
          colour: textSchema,
          batchId: v.nullable(idSchema),
          batchNumber: textSchema,
          unit: v.picklist(UNITS),
          quantity: positiveQuantitySchema,
          stockQuantity: v.nullable(positiveQuantitySchema),
          rolls: rollListSchema,
        }),
      ),
      [],
    ),
    /** What was sent from each batch, in its product's unit. Empty until the order is sent. */
    inputs: v.array(
      v.strictObject({
        productId: idSchema,
        batchId: idSchema,
        quantity: positiveQuantitySchema,
        rolls: rollListSchema,
      }),
    ),
    outputProductId: idSchema,
    outputColour: v.optional(textSchema, ''),
    expectedQuantity: positiveQuantitySchema,
    expectedDate: v.nullish(dateSchema, null),
    feeBasis: v.picklist(['perOutputUnit', 'perInputUnit', 'lumpSum']),
    /** The fee per unit, for the per-unit bases. */
    feeRate: v.optional(unitPriceSchema, 0),
    lumpSumFee: v.optional(unsignedMoneySchema, 0),
    state: v.picklist(['draft', 'sent', 'inProcess', 'closed', 'cancelled']),
    startedDate: v.nullish(dateSchema, null),
    closedDate: v.nullish(dateSchema, null),
    note: v.optional(noteSchema, ''),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  references: {
    processorId: 'supplier',
    outputProductId: 'product',
    createdBy: 'member',
  },
});

/** One lot received from a processor. */
const incomingGoods = defineEntity({
  kind: 'document',
  fields: {
    documentNumber: nameSchema,
    processingOrderId: idSchema,
    batchId: idSchema,
    quantity: positiveQuantitySchema,
    rolls: v.optional(rollListSchema, []),
    fee: unsignedMoneySchema,
    note: v.optional(noteSchema, ''),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  references: {
    processingOrderId: 'processingOrder',
    batchId: 'batch',
    createdBy: 'member',
  },
});

export const processingEntities = {processingOrder, incomingGoods};
