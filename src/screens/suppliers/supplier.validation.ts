import * as v from 'valibot';
import type {Supplier} from '../../database/schema/parties';
import {DUE_BASES} from '../../domain/enums';
import {
  dayCountSchema,
  noteSchema,
  requiredTextSchema,
  textSchema,
} from '../../utils/validation';

export const supplierSchema = v.object({
  name: requiredTextSchema,
  isProcessor: v.boolean(),
  phone: textSchema,
  address: noteSchema,
  note: noteSchema,
  dueDays: dayCountSchema,
  dueBasis: v.picklist(DUE_BASES),
  leadTimeDays: dayCountSchema,
});

export function createSupplierValues({
  name = '',
  isProcessor = false,
  phone = '',
  address = '',
  note = '',
  dueDays = 30,
  dueBasis = 'orderDate',
  leadTimeDays = 7,
}: Partial<Supplier>): v.InferInput<typeof supplierSchema> {
  return {
    name,
    isProcessor,
    phone,
    address,
    note,
    dueDays: String(dueDays),
    dueBasis,
    leadTimeDays: String(leadTimeDays),
  };
}
