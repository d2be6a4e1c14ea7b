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
    state: v.picklist(['counting', 'review', 'posted']),
    businessDate: dateSchema,
    createdBy: idSchema,
    createdAt: instantSchema,
  },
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
    /** Null is not counted. */
    countedQuantity: v.nullish(unsignedQuantitySchema, null),
    countedAt: instantSchema,
  },
  references: {stocktakeId: 'stocktake', batchId: 'batch', rollId: 'roll'},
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
