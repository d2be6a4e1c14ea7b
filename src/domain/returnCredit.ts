import {sumBy} from '../utils/collections';
import {type Money, type Quantity, multiplyAndDivide} from './numbers';

interface ValuedQuantity {
  quantity: Quantity;
  amount: Money;
}

/** What a sales line did not bill of each roll. */
export interface RollDeduction {
  quantityPerRoll: Quantity;
  rollQuantities: Quantity[];
}

export interface CreditedLine {
  /** The whole line. Its `amount` is net of deductions, the order discount and price corrections. */
  total: ValuedQuantity;
  /** The part that is not returned yet. */
  remaining: ValuedQuantity;
  rollDeduction: RollDeduction | null;
}

/** Returns the value of the `remainingQuantity` of a line. It rounds the running total of what was returned. */
export function calculateRemainingAmount(
  total: ValuedQuantity,
  remainingQuantity: Quantity,
): Money {
  return (
    total.amount -
    multiplyAndDivide(
      total.amount,
      total.quantity - remainingQuantity,
      total.quantity,
    )
  );
}

/** Values those of `pieces` that are whole rolls of the line by their quantity after the deduction. */
function valueWholeRolls(
  total: ValuedQuantity,
  {quantityPerRoll, rollQuantities}: RollDeduction,
  pieces: Quantity[],
): ValuedQuantity {
  const sumNetQuantities = (quantities: Quantity[]): Quantity =>
    sumBy(quantities, quantity => Math.max(1, quantity - quantityPerRoll));
  const wholeRolls = pieces.filter(piece => rollQuantities.includes(piece));
  return {
    quantity: sumBy(wholeRolls, quantity => quantity),
    amount: multiplyAndDivide(
      total.amount,
      sumNetQuantities(wholeRolls),
      sumNetQuantities(rollQuantities),
    ),
  };
}

/**
 * Returns the credit for `pieces`: the returned rolls, or one plain quantity. A whole roll with a deduction is credited
 * what it was billed, anything else by quantity, and the last return takes exactly what is left.
 */
export function calculateCredit(
  {total, remaining, rollDeduction}: CreditedLine,
  pieces: Quantity[],
): Money {
  const keptQuantity = remaining.quantity - sumBy(pieces, quantity => quantity);
  if (!rollDeduction || keptQuantity === 0) {
    return Math.max(
      0,
      remaining.amount - calculateRemainingAmount(total, keptQuantity),
    );
  }
  const wholeRolls = valueWholeRolls(total, rollDeduction, pieces);
  const otherGoods = {
    quantity: remaining.quantity - wholeRolls.quantity,
    amount: Math.max(0, remaining.amount - wholeRolls.amount),
  };
  return remaining.amount - calculateRemainingAmount(otherGoods, keptQuantity);
}
