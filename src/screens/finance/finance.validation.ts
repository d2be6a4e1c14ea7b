import * as v from 'valibot';
import type {BusinessDate} from '../../domain/dates';
import {PAYMENT_METHODS, type PaymentMethod} from '../../domain/enums';
import type {Money} from '../../domain/numbers';
import type {Scales} from '../../utils/scales';
import {createDecimalSchema, noteSchema} from '../../utils/validation';

/** The fields of every form that moves money. */
export interface MoneyValues {
  amount: string;
  paymentMethod: PaymentMethod;
  businessDate: BusinessDate;
  note: string;
}

type MoneyFieldSchemas = {
  [Field in keyof MoneyValues]: v.GenericSchema<
    MoneyValues[Field],
    Field extends 'amount' ? Money : MoneyValues[Field]
  >;
};

export function createMoneyFieldSchemas(scales: Scales): MoneyFieldSchemas {
  return {
    amount: createDecimalSchema(scales.money, 'positive'),
    paymentMethod: v.picklist(PAYMENT_METHODS),
    businessDate: v.string(),
    note: noteSchema,
  };
}

export function createMoneyValues(today: BusinessDate): MoneyValues {
  return {amount: '', paymentMethod: 'cash', businessDate: today, note: ''};
}
