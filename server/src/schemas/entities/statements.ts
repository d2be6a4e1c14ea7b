import * as v from 'valibot';
import {PARTY_TYPES} from '../enums.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  moneySchema,
} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

const statement = defineEntity({
  kind: 'mutable',
  fields: {
    partyType: v.picklist(PARTY_TYPES),
    partyId: idSchema,
    fromDate: dateSchema,
    toDate: dateSchema,
    openingBalance: moneySchema,
    closingBalance: moneySchema,
    signState: v.optional(
      v.picklist(['none', 'requested', 'signed', 'disputed', 'expired']),
      'none',
    ),
    createdBy: idSchema,
    createdAt: instantSchema,
  },
  references: {createdBy: 'member'},
});

export const statementEntities = {statement};
