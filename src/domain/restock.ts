import {sumBy} from '../utils/collections';
import {type Quantity, multiplyAndDivide} from './numbers';

export const RESTOCK_DAY_COUNT = 90;
/** For a product that was never purchased. */
export const DEFAULT_LEAD_TIME_DAYS = 7;

const MIN_COVER_DAYS = 14;
const TARGET_COVER_DAYS = 30;
const WHOLE_UNIT: Quantity = 1000;

export interface RestockPosition {
  /** Net sales on each of the last 90 days, oldest first. */
  dailySales: Quantity[];
  stock: Quantity;
  onOrder: Quantity;
}

export interface RestockNeed {
  quantity: Quantity;
  /** The sum of the daily sales. */
  soldQuantity: Quantity;
  /** How long the stock and the open orders last. */
  daysOfCover: number;
}

/** The offline formula: below 14 days of mean sales, order up to 30 days. Open orders count as stock. */
export function calculateRestockNeed({
  dailySales,
  stock,
  onOrder,
}: RestockPosition): RestockNeed | null {
  const soldQuantity = sumBy(dailySales, quantity => quantity);
  if (soldQuantity <= 0) {
    return null;
  }
  const availableQuantity = stock + onOrder;
  const daysOfCover =
    (Math.max(0, availableQuantity) * dailySales.length) / soldQuantity;
  const quantity =
    multiplyAndDivide(soldQuantity, TARGET_COVER_DAYS, dailySales.length) -
    availableQuantity;
  return daysOfCover < MIN_COVER_DAYS && quantity > 0
    ? {quantity, soldQuantity, daysOfCover}
    : null;
}

export function roundUpToWholeUnits(quantity: Quantity): Quantity {
  return Math.ceil(quantity / WHOLE_UNIT) * WHOLE_UNIT;
}
