import * as v from 'valibot';
import type {Customer} from '../../database/schema/parties';
import {CREDIT_RATINGS, DUE_BASES} from '../../domain/enums';
import type {CustomerFields} from '../../services/parties/customer.service';
import type {Scales} from '../../utils/scales';
import {
  createOptionalDecimalSchema,
  dayCountSchema,
  formatFieldValue,
  noteSchema,
  requiredTextSchema,
  textSchema,
} from '../../utils/validation';

export type CustomerValues = Omit<
  Customer,
  'id' | 'version' | 'archived' | 'creditLimit' | 'dueDays'
> & {creditLimit: string; dueDays: string};

export function createCustomerSchema(
  scales: Scales,
): v.GenericSchema<CustomerValues, CustomerFields> {
  return v.pipe(
    v.object({
      name: requiredTextSchema,
      phone: textSchema,
      email: v.pipe(
        textSchema,
        v.check(
          email => email === '' || v.RFC_EMAIL_REGEX.test(email),
          'invalidEmail',
        ),
      ),
      address: noteSchema,
      note: noteSchema,
      creditLimit: createOptionalDecimalSchema(scales.money, 'nonNegative'),
      creditRating: v.picklist(CREDIT_RATINGS),
      dueDays: dayCountSchema,
      dueBasis: v.picklist(DUE_BASES),
      remind: v.boolean(),
      remindByEmail: v.boolean(),
    }),
    v.forward(
      v.check(
        ({remindByEmail, email}) => !remindByEmail || email !== '',
        'required',
      ),
      ['email'],
    ),
  );
}

export function createCustomerValues(
  customer: Partial<Customer>,
  scales: Scales,
): CustomerValues {
  const {
    name = '',
    phone = '',
    email = '',
    address = '',
    note = '',
    creditRating = 'B',
    dueDays = 30,
    dueBasis = 'orderDate',
    remind = true,
    remindByEmail = false,
  } = customer;
  return {
    name,
    phone,
    email,
    address,
    note,
    creditRating,
    dueBasis,
    remind,
    remindByEmail,
    creditLimit: formatFieldValue(customer.creditLimit, scales.money),
    dueDays: String(dueDays),
  };
}
