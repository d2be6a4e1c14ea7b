import * as v from 'valibot';
import {UNITS} from '../enums.js';
import {
  measurementSchema,
  mediaKeySchema,
  nameSchema,
  textSchema,
  unitPriceSchema,
  unsignedQuantitySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

const product = defineEntity({
  kind: 'mutable',
  fields: {
    code: nameSchema,
    name: nameSchema,
    unit: v.picklist(UNITS),
    category: v.optional(textSchema, ''),
    composition: v.optional(textSchema, ''),
    widthCm: v.nullish(measurementSchema, null),
    gsm: v.nullish(measurementSchema, null),
    yarnCount: v.optional(textSchema, ''),
    density: v.optional(textSchema, ''),
    barcode: v.optional(textSchema, ''),
    listPrice: v.nullish(unitPriceSchema, null),
    /** The default cost of a batch that has no cost entry. */
    cost: v.nullish(unitPriceSchema, null),
    colours: v.optional(v.pipe(v.array(nameSchema), v.maxLength(500)), []),
    reorderPoint: v.nullish(unsignedQuantitySchema, null),
    photoKey: v.nullish(mediaKeySchema, null),
    archived: v.optional(v.boolean(), false),
  },
});

export const catalogueEntities = {product};
