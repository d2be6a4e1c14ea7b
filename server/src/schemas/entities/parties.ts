import * as v from 'valibot';
import {CREDIT_RATINGS, DUE_BASES} from '../enums.js';
import {
  dayCountSchema,
  nameSchema,
  noteSchema,
  textSchema,
  unsignedMoneySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

const customer = defineEntity({
  kind: 'mutable',
  fields: {
    name: nameSchema,
    phone: v.optional(textSchema, ''),
    email: v.optional(textSchema, ''),
    address: v.optional(noteSchema, ''),
    note: v.optional(noteSchema, ''),
    /** Null is unlimited; 0 is cash only. */
    creditLimit: v.nullish(unsignedMoneySchema, null),
    creditRating: v.optional(v.picklist(CREDIT_RATINGS), 'B'),
    dueDays: v.optional(dayCountSchema, 30),
    dueBasis: v.optional(v.picklist(DUE_BASES), 'orderDate'),
    remind: v.optional(v.boolean(), true),
    remindByEmail: v.optional(v.boolean(), false),
    archived: v.optional(v.boolean(), false),
  },
});

const supplier = defineEntity({
  kind: 'mutable',
  fields: {
    name: nameSchema,
    isProcessor: v.optional(v.boolean(), false),
    phone: v.optional(textSchema, ''),
    address: v.optional(noteSchema, ''),
    note: v.optional(noteSchema, ''),
    dueDays: v.optional(dayCountSchema, 30),
    dueBasis: v.optional(v.picklist(DUE_BASES), 'orderDate'),
    leadTimeDays: v.optional(dayCountSchema, 7),
    archived: v.optional(v.boolean(), false),
  },
});

export const partyEntities = {customer, supplier};
