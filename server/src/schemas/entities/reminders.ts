import * as v from 'valibot';
import {dateSchema, idSchema, unsignedMoneySchema} from '../primitives.js';
import {defineEntity} from './defineEntity.js';

/** What a customer has open for one due date. It exists only for an e-mail or after a dismissal. */
const reminder = defineEntity({
  kind: 'mutable',
  fields: {
    customerId: idSchema,
    dueDate: dateSchema,
    amount: unsignedMoneySchema,
    /** The language of the e-mail. */
    language: v.optional(v.picklist(['en', 'zh']), 'en'),
    state: v.optional(
      v.picklist(['scheduled', 'sent', 'dismissed']),
      'scheduled',
    ),
  },
  updatableFields: ['amount', 'state'],
  references: {customerId: 'customer'},
});

export const reminderEntities = {reminder};
