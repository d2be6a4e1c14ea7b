import * as v from 'valibot';
import {
  type RollEntry,
  type StockLineValues,
  parsePartialDecimal,
  parsePartialLine,
  stockLineSchema,
} from '../../components';
import type {DoubtfulLineField} from '../../domain/orderPrefill';
import {
  FULL_BILLING_BASIS_POINTS,
  type SalesLineInput,
  calculateBilledQuantity,
  isRollCountMissing,
} from '../../domain/salesOrder';
import {parseDecimal} from '../../utils/decimal';
import {PERCENT_SCALE, type Scales} from '../../utils/scales';
import {createDecimalSchema} from '../../utils/validation';

const MAX_ROLL_COUNT = 100_000;

export type OrderLineValues = StockLineValues & {
  unitPrice: string;
  /** Until the user types a price, it follows the suggestion for the customer and the unit. */
  isPriceTyped: boolean;
  rollCount: string;
  rollDeduction: string;
  /** Typed as a percentage. */
  billingBasisPoints: string;
  billingAdjustment: string;
  isSample: boolean;
  doubtfulFields: DoubtfulLineField[];
  /** What is typed in the roll sheet while it is open. */
  rollEntry?: RollEntry;
};

export function createOrderLineSchema(
  scales: Scales,
): v.GenericSchema<OrderLineValues, SalesLineInput> {
  return v.pipe(
    v.object({
      ...stockLineSchema.entries,
      unitPrice: createDecimalSchema(scales.unitPrice, 'nonNegative'),
      isPriceTyped: v.boolean(),
      rollCount: v.pipe(
        createDecimalSchema(0, 'nonNegative', 0),
        v.maxValue(MAX_ROLL_COUNT, 'numberTooLarge'),
      ),
      rollDeduction: createDecimalSchema(scales.quantity, 'nonNegative', 0),
      billingBasisPoints: v.pipe(
        createDecimalSchema(
          PERCENT_SCALE,
          'positive',
          FULL_BILLING_BASIS_POINTS,
        ),
        v.maxValue(2 * FULL_BILLING_BASIS_POINTS, 'numberTooLarge'),
      ),
      billingAdjustment: createDecimalSchema(scales.quantity, 'signed', 0),
      isSample: v.boolean(),
      doubtfulFields: v.custom<DoubtfulLineField[]>(Array.isArray),
    }),
    v.forward(
      v.check(line => !isRollCountMissing(line), 'rollCountRequired'),
      ['rollCount'],
    ),
    v.forward(
      v.check(
        line => line.quantity <= 0 || calculateBilledQuantity(line) >= 0,
        'deductionExceedsQuantity',
      ),
      ['rollDeduction'],
    ),
  );
}

/** Reads a line that is still being typed, for live totals. */
export function parsePartialOrderLine(
  line: OrderLineValues,
  scales: Scales,
): SalesLineInput {
  return {
    ...parsePartialLine(line),
    unitPrice: parsePartialDecimal(line.unitPrice, scales.unitPrice),
    rollCount: parsePartialDecimal(line.rollCount, 0),
    rollDeduction: parsePartialDecimal(line.rollDeduction, scales.quantity),
    billingBasisPoints:
      parsePartialDecimal(line.billingBasisPoints, PERCENT_SCALE) ||
      FULL_BILLING_BASIS_POINTS,
    billingAdjustment:
      parseDecimal(line.billingAdjustment, scales.quantity) ?? 0,
  };
}
