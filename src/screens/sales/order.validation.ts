import {v7 as createId} from 'uuid';
import * as v from 'valibot';
import {
  type StockLineValues,
  parsePartialDecimal,
  parsePartialLine,
  stockLineSchema,
} from '../../components';
import {
  PAYMENT_METHODS,
  type PaymentMethod,
  SALES_MODES,
  type SalesMode,
} from '../../domain/enums';
import type {Money} from '../../domain/numbers';
import {
  type SalesLineInput,
  calculateOrderTotal,
} from '../../domain/salesOrder';
import type {SalesOrderInput} from '../../services/sales/orderInput';
import type {Scales} from '../../utils/scales';
import {createDecimalSchema, noteSchema} from '../../utils/validation';

export type OrderLineValues = StockLineValues & {
  unitPrice: string;
  /** Until the user types a price, it follows the suggestion for the customer and the unit. */
  isPriceTyped: boolean;
};

export interface OrderValues {
  id: string;
  /** An empty string until one is chosen. Null is a walk-in customer. */
  customerId: string | null;
  mode: SalesMode;
  lines: OrderLineValues[];
  discount: string;
  otherCharges: string;
  paidAmount: string;
  paymentMethod: PaymentMethod;
  note: string;
}

export function createOrderSchema(
  scales: Scales,
): v.GenericSchema<OrderValues, SalesOrderInput> {
  const amountSchema = createDecimalSchema(scales.money, 'nonNegative', 0);
  const lineSchema = v.object({
    ...stockLineSchema.entries,
    unitPrice: createDecimalSchema(scales.unitPrice, 'nonNegative'),
    isPriceTyped: v.boolean(),
  });
  return v.object({
    id: v.string(),
    customerId: v.nullable(v.pipe(v.string(), v.nonEmpty('customerRequired'))),
    mode: v.picklist(SALES_MODES),
    lines: v.pipe(v.array(lineSchema), v.nonEmpty('noLines')),
    discount: amountSchema,
    otherCharges: amountSchema,
    paidAmount: amountSchema,
    paymentMethod: v.picklist(PAYMENT_METHODS),
    note: noteSchema,
  });
}

export function createOrderValues(): OrderValues {
  return {
    id: createId(),
    customerId: '',
    mode: 'woven',
    lines: [],
    discount: '',
    otherCharges: '',
    paidAmount: '',
    paymentMethod: 'cash',
    note: '',
  };
}

export function parsePartialOrderLine(
  line: OrderLineValues,
  scales: Scales,
): SalesLineInput {
  return {
    ...parsePartialLine(line),
    unitPrice: parsePartialDecimal(line.unitPrice, scales.unitPrice),
  };
}

/** Returns the total of an order that is still being typed. */
export function calculatePartialTotal(
  {lines, discount, otherCharges}: OrderValues,
  scales: Scales,
): Money {
  return calculateOrderTotal({
    lines: lines.map(line => parsePartialOrderLine(line, scales)),
    discount: parsePartialDecimal(discount, scales.money),
    otherCharges: parsePartialDecimal(otherCharges, scales.money),
  });
}
