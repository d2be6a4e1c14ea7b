import * as v from 'valibot';
import {ACCENTS, LENGTH_UNITS, ROLES} from '../enums.js';
import {
  currencySchema,
  instantSchema,
  mediaKeySchema,
  nameSchema,
  noteSchema,
  textSchema,
  timeZoneSchema,
  unsignedMoneySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

/** The shop's settings. Its id is the shop id. */
const shop = defineEntity({
  kind: 'mutable',
  fields: {
    name: nameSchema,
    currency: currencySchema,
    timeZone: timeZoneSchema,
    allowNegativeStock: v.optional(v.boolean(), false),
    /** The unit that woven orders and new products start with. */
    lengthUnit: v.optional(v.picklist(LENGTH_UNITS), 'm'),
    accent: v.optional(v.picklist(ACCENTS), 'indigo'),
    logoKey: v.nullish(mediaKeySchema, null),
    paymentQrKey: v.nullish(mediaKeySchema, null),
    phone: v.optional(textSchema, ''),
    address: v.optional(noteSchema, ''),
    billTerms: v.optional(noteSchema, ''),
    /** The largest amount a salesperson may write off in one entry. */
    writeOffCap: v.optional(unsignedMoneySchema, 0),
    /** Whether the shop contributes its selling prices to the price index. */
    sharesPrices: v.optional(v.boolean(), false),
    createdAt: instantSchema,
  },
});

/** A user's membership of the shop. Its id is the user id. Only the server writes it. */
const member = defineEntity({
  kind: 'mutable',
  fields: {
    name: nameSchema,
    login: v.nullish(textSchema, null),
    role: v.picklist(ROLES),
    active: v.optional(v.boolean(), true),
  },
});

export const shopEntities = {shop, member};
