import * as v from 'valibot';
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
