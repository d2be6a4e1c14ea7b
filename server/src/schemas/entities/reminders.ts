import * as v from 'valibot';
import {dateSchema, idSchema, unsignedMoneySchema} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

const reminder = defineEntity({
  kind: 'mutable',
  fields: {
    customerId: idSchema,
    dueDate: dateSchema,
    amount: unsignedMoneySchema,
    state: v.optional(
      v.picklist(['scheduled', 'sent', 'dismissed']),
      'scheduled',
    ),
  },
  references: {customerId: 'customer'},
});

export const reminderEntities = {reminder};
