import * as v from 'valibot';
import {ADJUSTMENT_TYPES} from '../enums.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  noteSchema,
  quantitySchema,
  textSchema,
  unsignedQuantitySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

const stocktake = defineEntity({
  kind: 'mutable',
  fields: {
    documentNumber: nameSchema,
    mode: v.picklist(['blind', 'open']),
    /** Limits the scope to one category. */
    category: v.nullish(textSchema, null),
    /** Limits the scope to these products. */
    productIds: v.nullish(v.array(idSchema), null),
    state: v.picklist(['counting', 'review', 'posted', 'cancelled']),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  updatableFields: ['state'],
  references: {createdBy: 'member'},
});

/** The count of one batch or roll. */
const stocktakeLine = defineEntity({
  kind: 'mutable',
  fields: {
    stocktakeId: idSchema,
    batchId: idSchema,
    rollId: v.nullish(idSchema, null),
    systemQuantity: quantitySchema,
    /** The part of `systemQuantity` that a phone with a fast clock dated after `countedAt`. */
    postdatedQuantity: v.optional(quantitySchema, 0),
    /** Null is not counted. */
    countedQuantity: v.nullish(unsignedQuantitySchema, null),
    countedAt: instantSchema,
    countedBy: idSchema,
    businessDate: dateSchema,
    /** A later count of the same goods was posted first, so this one corrects nothing. */
    isSuperseded: v.optional(v.boolean(), false),
  },
  updatableFields: [
    'systemQuantity',
    'postdatedQuantity',
    'countedQuantity',
    'countedAt',
    'countedBy',
    'businessDate',
    'isSuperseded',
  ],
  references: {
    stocktakeId: 'stocktake',
    batchId: 'batch',
    rollId: 'roll',
    countedBy: 'member',
  },
});

/** Its lines are its stock moves. */
const adjustment = defineEntity({
  kind: 'document',
  fields: {
    documentNumber: nameSchema,
    type: v.picklist(ADJUSTMENT_TYPES),
    stocktakeId: v.nullish(idSchema, null),
    note: v.optional(noteSchema, ''),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  references: {stocktakeId: 'stocktake', createdBy: 'member'},
});

export const stocktakeEntities = {stocktake, stocktakeLine, adjustment};
