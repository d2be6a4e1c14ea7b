import {sumBy} from '../utils/collections';
import type {LengthUnit, SalesMode, Unit} from './enums';
import {
  type Money,
  type Quantity,
  type UnitPrice,
  calculateLineAmount,
  multiplyAndDivide,
} from './numbers';
import type {StockLine} from './stockLine';

export const FULL_BILLING_BASIS_POINTS = 10_000;

export interface SalesLineInput extends StockLine {
  unitPrice: UnitPrice;
  /** The number of rolls of a line without a roll list. */
  rollCount?: number;
  rollDeduction?: Quantity;
  billingBasisPoints?: number;
  billingAdjustment?: Quantity;
  isSample?: boolean;
}

export type OrderState = 'draft' | 'confirmed' | 'partPaid' | 'paid' | 'voided';

export function countLineRolls(line: SalesLineInput): number {
  return line.rolls.length || (line.rollCount ?? 0);
}

/** Returns (quantity − rolls × per-roll deduction) × percent + adjustment. */
export function calculateBilledQuantity(line: SalesLineInput): Quantity {
  const {
    quantity,
    rollDeduction = 0,
    billingBasisPoints = FULL_BILLING_BASIS_POINTS,
    billingAdjustment = 0,
  } = line;
  const netQuantity = quantity - countLineRolls(line) * rollDeduction;
  return (
    multiplyAndDivide(
      netQuantity,
      billingBasisPoints,
      FULL_BILLING_BASIS_POINTS,
    ) + billingAdjustment
  );
}

export function calculateSalesLineAmount(line: SalesLineInput): Money {
  return calculateLineAmount(calculateBilledQuantity(line), line.unitPrice);
}

export function calculateOrderTotal(order: {
  lines: SalesLineInput[];
  discount: Money;
  otherCharges: Money;
}): Money {
  return (
    sumBy(order.lines, calculateSalesLineAmount) -
    order.discount +
    order.otherCharges
  );
}

export function deriveOrderState(
  order: {state: 'confirmed' | 'voided'; total: Money},
  openAmount: Money,
): OrderState {
  if (order.state === 'voided') {
    return 'voided';
  }
  if (openAmount === 0) {
    return 'paid';
  }
  return openAmount < order.total ? 'partPaid' : 'confirmed';
}

export function getModeUnit(mode: SalesMode, lengthUnit: LengthUnit): Unit {
  return ({woven: lengthUnit, knit: 'kg', garment: 'pcs'} as const)[mode];
}

export function getUnitMode(unit: Unit): SalesMode {
  return ({m: 'woven', yd: 'woven', kg: 'knit', pcs: 'garment'} as const)[unit];
}
