import {sumBy} from '../utils/collections';
import type {LengthUnit, SalesMode, Unit} from './enums';
import {
  type Money,
  type Quantity,
  type UnitPrice,
  calculateLineAmount,
  multiplyAndDivide,
} from './numbers';
import type {StockLine, StockProduct} from './stockLine';
import {canConvertUnits} from './units';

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

/** What an order sells, and for how much. A draft stores it as one field. */
export type OrderContent = {
  mode: SalesMode;
  lines: SalesLineInput[];
  discount: Money;
  otherCharges: Money;
  note: string;
};

export type OrderAmounts = Pick<
  OrderContent,
  'lines' | 'discount' | 'otherCharges'
>;

export type OrderState = 'draft' | 'confirmed' | 'partPaid' | 'paid' | 'voided';

export function countLineRolls(line: SalesLineInput): number {
  return line.rolls.length || (line.rollCount ?? 0);
}

export function isRollCountMissing(line: SalesLineInput): boolean {
  return (line.rollDeduction ?? 0) > 0 && countLineRolls(line) === 0;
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

export function calculateOrderTotal(order: OrderAmounts): Money {
  return (
    sumBy(order.lines, calculateSalesLineAmount) -
    order.discount +
    order.otherCharges
  );
}

/**
 * Returns the discount that drops the total's fraction or, when it has none, its last digit. It stays unchanged when
 * nothing is left to drop, or when the order would become free.
 */
export function calculateRoundOffDiscount(
  order: OrderAmounts,
  moneyScale: number,
): Money {
  const total = calculateOrderTotal(order);
  const firstStep = 10 ** Math.max(1, moneyScale);
  const remainder = total % firstStep || total % (firstStep * 10);
  const isApplicable = remainder > 0 && remainder < total - order.otherCharges;
  return isApplicable ? order.discount + remainder : order.discount;
}

export function deriveOrderState(
  order: {state: 'confirmed' | 'voided'; total: Money},
  openAmount: Money,
): Exclude<OrderState, 'draft'> {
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

/**
 * Returns the unit of a new line: that of `chosenMode` when the product converts to it, else the product's own. A shop
 * whose `lengthUnit` is yards sells metre goods by the yard.
 */
export function chooseLineUnit(
  product: StockProduct,
  chosenMode: SalesMode | null,
  lengthUnit: LengthUnit,
): Unit {
  const modeUnit = chosenMode && getModeUnit(chosenMode, lengthUnit);
  if (modeUnit && canConvertUnits(product.unit, modeUnit, product)) {
    return modeUnit;
  }
  return product.unit === 'm' ? lengthUnit : product.unit;
}
