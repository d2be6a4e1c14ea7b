import {sumBy} from '../utils/collections';
import type {Unit} from './enums';
import {
  type Money,
  type Quantity,
  type UnitPrice,
  calculateLineAmount,
  multiplyAndDivide,
} from './numbers';
import type {StockLine} from './stockLine';

export const PURCHASE_STATES = [
  'draft',
  'ordered',
  'partReceived',
  'received',
  'cancelled',
] as const;
export type PurchaseState = (typeof PURCHASE_STATES)[number];

export interface PricedLine extends StockLine {
  unitPrice: UnitPrice;
}

/** One physical quantity, in the line's `unit` and in the product's unit. */
export interface LineQuantities {
  unit: Unit;
  quantity: Quantity;
  stockQuantity: Quantity;
}

const STATES_BY_ACTION = {
  edit: ['draft', 'ordered'],
  place: ['draft'],
  receive: ['ordered', 'partReceived'],
  close: ['partReceived'],
  cancel: ['draft', 'ordered'],
} satisfies Record<string, PurchaseState[]>;
export type PurchaseAction = keyof typeof STATES_BY_ACTION;

export function isPurchaseActionAllowed(
  state: PurchaseState,
  action: PurchaseAction,
): boolean {
  const states: PurchaseState[] = STATES_BY_ACTION[action];
  return states.includes(state);
}

export function calculatePurchaseTotal(
  lines: readonly {quantity: Quantity; unitPrice: UnitPrice}[],
): Money {
  return sumBy(lines, line =>
    calculateLineAmount(line.quantity, line.unitPrice),
  );
}

/** Sums `receiptLines` in the unit of `orderedLine`. A line in another unit counts by its stock quantity. */
export function sumReceivedQuantity(
  orderedLine: LineQuantities,
  receiptLines: readonly LineQuantities[],
): Quantity {
  return sumBy(receiptLines, ({unit, quantity, stockQuantity}) =>
    unit === orderedLine.unit
      ? quantity
      : multiplyAndDivide(
          stockQuantity,
          orderedLine.quantity,
          orderedLine.stockQuantity,
        ),
  );
}

/** Returns what is still to come of `orderedLine`, which is 0 after an over-delivery. */
export function calculateOutstanding(
  orderedLine: LineQuantities,
  receiptLines: readonly LineQuantities[],
): LineQuantities {
  const quantity = Math.max(
    0,
    orderedLine.quantity - sumReceivedQuantity(orderedLine, receiptLines),
  );
  return {
    unit: orderedLine.unit,
    quantity,
    stockQuantity: multiplyAndDivide(
      orderedLine.stockQuantity,
      quantity,
      orderedLine.quantity,
    ),
  };
}
