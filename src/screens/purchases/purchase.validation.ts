import * as v from 'valibot';
import {
  type StockLineValues,
  parsePartialDecimal,
  stockLineSchema,
} from '../../components';
import type {BusinessDate} from '../../domain/dates';
import {PAYMENT_METHODS, type PaymentMethod} from '../../domain/enums';
import type {Money} from '../../domain/numbers';
import {calculatePurchaseTotal} from '../../domain/purchaseOrder';
import type {ValidatedForm} from '../../hooks/useValidatedForm';
import type {ReceiptInput} from '../../services/purchases/goodsReceipt.service';
import type {Scales} from '../../utils/scales';
import {createDecimalSchema, noteSchema} from '../../utils/validation';

/** The states in which a new purchase can be saved. */
export const INITIAL_STATES = ['ordered', 'received', 'draft'] as const;

export type PurchaseLineValues = StockLineValues & {
  /** The ordered line that a receipt line delivers. It is empty on an order. */
  purchaseLineId: string;
  unitPrice: string;
  /** Until the user types a price, it follows the suggestion for the supplier and the unit. */
  isPriceTyped: boolean;
};

/** The values of the purchase form and of the receipt form. */
export interface PurchaseValues {
  id: string;
  supplierId: string;
  state: (typeof INITIAL_STATES)[number];
  lines: PurchaseLineValues[];
  businessDate: BusinessDate;
  /** Null follows the supplier's lead time. */
  expectedDate: BusinessDate | null;
  paidAmount: string;
  paymentMethod: PaymentMethod;
  note: string;
}

type PurchaseOutput = Omit<
  PurchaseValues,
  'lines' | 'paidAmount' | 'expectedDate'
> & {
  lines: ReceiptInput['lines'];
  expectedDate: BusinessDate | undefined;
  paidAmount: Money;
};

export type PurchaseForm = ValidatedForm<PurchaseValues, PurchaseOutput>;

export function createPurchaseSchema(
  scales: Scales,
): v.GenericSchema<PurchaseValues, PurchaseOutput> {
  const lineSchema = v.object({
    ...stockLineSchema.entries,
    purchaseLineId: v.string(),
    unitPrice: createDecimalSchema(scales.unitPrice, 'nonNegative'),
    isPriceTyped: v.boolean(),
  });
  return v.object({
    id: v.string(),
    supplierId: v.pipe(v.string(), v.nonEmpty('supplierRequired')),
    state: v.picklist(INITIAL_STATES),
    lines: v.pipe(v.array(lineSchema), v.nonEmpty('noLines')),
    businessDate: v.string(),
    expectedDate: v.pipe(
      v.nullable(v.string()),
      v.transform(date => date ?? undefined),
    ),
    paidAmount: createDecimalSchema(scales.money, 'nonNegative', 0),
    paymentMethod: v.picklist(PAYMENT_METHODS),
    note: noteSchema,
  });
}

/** Returns the total of lines that are still being typed. */
export function calculatePartialTotal(
  lines: PurchaseLineValues[],
  scales: Scales,
): Money {
  return calculatePurchaseTotal(
    lines.map(line => ({
      quantity: parsePartialDecimal(line.quantity, scales.quantity),
      unitPrice: parsePartialDecimal(line.unitPrice, scales.unitPrice),
    })),
  );
}
