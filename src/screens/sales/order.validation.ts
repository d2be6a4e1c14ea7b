import {v7 as createId} from 'uuid';
import * as v from 'valibot';
import {parsePartialDecimal} from '../../components';
import type {BusinessDate} from '../../domain/dates';
import {
  PAYMENT_METHODS,
  type PaymentMethod,
  SALES_MODES,
  type SalesMode,
} from '../../domain/enums';
import type {Money} from '../../domain/numbers';
import type {DoubtfulOrderField} from '../../domain/orderPrefill';
import {type OrderAmounts, calculateOrderTotal} from '../../domain/salesOrder';
import type {SalesOrderInput} from '../../services/sales/orderInput';
import type {Scales} from '../../utils/scales';
import {createDecimalSchema, noteSchema} from '../../utils/validation';
import {
  type OrderLineValues,
  createOrderLineSchema,
  parsePartialOrderLine,
} from './orderLine.validation';

export interface OrderValues {
  id: string;
  /** An empty string until one is chosen. Null is a walk-in customer. */
  customerId: string | null;
  mode: SalesMode;
  /** Until the user chooses a mode, it follows the first line. */
  isModeChosen: boolean;
  /** Null is the day on which the order is saved, which can be later than the day on which it was typed. */
  businessDate: BusinessDate | null;
  lines: OrderLineValues[];
  discount: string;
  otherCharges: string;
  paidAmount: string;
  /** The draft's deposit when the form opened. */
  depositAmount: Money;
  paymentMethod: PaymentMethod;
  note: string;
  doubtfulFields: DoubtfulOrderField[];
}

export function createOrderSchema(
  scales: Scales,
): v.GenericSchema<OrderValues, SalesOrderInput> {
  const amountSchema = createDecimalSchema(scales.money, 'nonNegative', 0);
  return v.object({
    id: v.string(),
    customerId: v.nullable(v.pipe(v.string(), v.nonEmpty('customerRequired'))),
    mode: v.picklist(SALES_MODES),
    isModeChosen: v.boolean(),
    businessDate: v.pipe(
      v.nullable(v.string()),
      v.transform(date => date ?? undefined),
    ),
    lines: v.pipe(
      v.array(createOrderLineSchema(scales)),
      v.nonEmpty('noLines'),
    ),
    discount: amountSchema,
    otherCharges: amountSchema,
    paidAmount: amountSchema,
    depositAmount: v.number(),
    paymentMethod: v.picklist(PAYMENT_METHODS),
    note: noteSchema,
    doubtfulFields: v.custom<DoubtfulOrderField[]>(Array.isArray),
  });
}

export function createOrderValues(id: string = createId()): OrderValues {
  return {
    id,
    customerId: '',
    mode: 'woven',
    isModeChosen: false,
    businessDate: null,
    lines: [],
    discount: '',
    otherCharges: '',
    paidAmount: '',
    depositAmount: 0,
    paymentMethod: 'cash',
    note: '',
    doubtfulFields: [],
  };
}

/** Whether `values` hold more than choices that take one tap to make again. */
export function hasTypedInput({
  lines,
  discount,
  otherCharges,
  paidAmount,
  note,
}: OrderValues): boolean {
  return (
    lines.length > 0 ||
    [discount, otherCharges, paidAmount, note].some(text => text !== '')
  );
}

/** Reads the amounts of an order that is still being typed. */
export function parsePartialAmounts(
  {lines, discount, otherCharges}: OrderValues,
  scales: Scales,
): OrderAmounts {
  return {
    lines: lines.map(line => parsePartialOrderLine(line, scales)),
    discount: parsePartialDecimal(discount, scales.money),
    otherCharges: parsePartialDecimal(otherCharges, scales.money),
  };
}

export function calculatePartialTotal(
  values: OrderValues,
  scales: Scales,
): Money {
  return calculateOrderTotal(parsePartialAmounts(values, scales));
}
