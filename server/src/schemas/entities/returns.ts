import * as v from 'valibot';
import {RETURN_KINDS, UNITS} from '../enums.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  positiveQuantitySchema,
  rollListSchema,
  unsignedMoneySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

/** A sales, purchase or processing return. */
const goodsReturn = defineEntity({
  kind: 'document',
  fields: {
    documentNumber: nameSchema,
    kind: v.picklist(RETURN_KINDS),
    /** The sales order, goods receipt or processing order. */
    sourceId: idSchema,
    partyId: v.nullish(idSchema, null),
    refundAmount: unsignedMoneySchema,
    refundMethod: v.picklist(['offset', 'payout']),
    note: v.optional(noteSchema, ''),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  updatableFields: ['refundMethod'],
  references: {createdBy: 'member'},
});

const returnLine = defineEntity({
  kind: 'appendOnly',
  fields: {
    returnId: idSchema,
    kind: v.picklist(RETURN_KINDS),
    /** The sales line, receipt line or incoming goods record. */
    sourceLineId: idSchema,
    productId: idSchema,
    batchId: idSchema,
    /** Always the unit of the source line. */
    unit: v.picklist(UNITS),
    quantity: positiveQuantitySchema,
    stockQuantity: positiveQuantitySchema,
    rolls: v.optional(rollListSchema, []),
    amount: unsignedMoneySchema,
  },
  references: {returnId: 'goodsReturn', productId: 'product', batchId: 'batch'},
});

export const returnEntities = {goodsReturn, returnLine};
