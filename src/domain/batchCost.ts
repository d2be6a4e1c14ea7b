import {groupBy, sumBy} from '../utils/collections';
import {
  type Money,
  type Quantity,
  type UnitPrice,
  calculateLineAmount,
  calculateUnitPrice,
  multiplyAndDivide,
  splitProportionally,
} from './numbers';
import {sumQuantities} from './stockAllocation';

/**
 * - `actual`: from cost entries and completed processing orders.
 * - `provisional`: from a processing order that is open, or whose input has no actual cost.
 * - `default`: the product's cost, because the batch has no inbound value.
 * - `unknown`: 0, because the product has no cost either.
 */
export const COST_BASES = [
  'actual',
  'provisional',
  'default',
  'unknown',
] as const;
export type CostBasis = (typeof COST_BASES)[number];

export interface CostMove {
  id: string;
  quantity: Quantity;
  /** The key of the inbound value that the move carries, if the batch has one with this key. */
  inboundKey: string;
  /** Shared by an issue and by the returns and reversals that undo it. */
  issueKey: string;
}

export interface BatchValuation {
  /** The signed value of each move, by its id. */
  moveValues: Map<string, Money>;
  inboundQuantity: Quantity;
  unitCost: UnitPrice;
  value: Money;
  /** The inbound value that remains after every inbound unit went back to its supplier. */
  lostValue: Money;
}

interface Outstanding {
  quantity: Quantity;
  value: Money;
}

/**
 * Values the moves that carry no inbound value, rounding the running total, which `getValue` prices. Goods that come
 * back take the value with which they left.
 */
function valueIssues(
  issues: CostMove[],
  getValue: (quantity: Quantity) => Money,
  isBatchEmpty: boolean,
): Money[] {
  const outstandingByKey = new Map<string, Outstanding>();
  const total: Outstanding = {quantity: 0, value: 0};
  const values = issues.map(({issueKey, quantity}) => {
    const outstanding = outstandingByKey.get(issueKey) ?? {
      quantity: 0,
      value: 0,
    };
    const isUndoing =
      quantity * outstanding.quantity < 0 &&
      Math.abs(quantity) <= Math.abs(outstanding.quantity);
    const value = isUndoing
      ? multiplyAndDivide(outstanding.value, quantity, outstanding.quantity)
      : getValue(total.quantity + quantity) - total.value;
    for (const sum of [outstanding, total]) {
      sum.quantity += quantity;
      sum.value += value;
    }
    outstandingByKey.set(issueKey, outstanding);
    return value;
  });

  // The next issue absorbs the rounding of a return. When a return empties the batch, the last standing issue does.
  if (isBatchEmpty && total.value !== getValue(total.quantity)) {
    const lastStandingIndex = issues
      .map(issue => outstandingByKey.get(issue.issueKey)?.quantity !== 0)
      .lastIndexOf(true);
    values[Math.max(0, lastStandingIndex)] +=
      getValue(total.quantity) - total.value;
  }
  return values;
}

/** Values `moves`, which are in the order that they occurred, at the batch's inbound value ÷ inbound quantity. */
export function valueBatch(
  moves: CostMove[],
  inboundValues: Map<string, Money>,
  defaultUnitCost: UnitPrice,
): BatchValuation {
  const moveValues = new Map<string, Money>();
  const inboundMoves = moves.filter(move => inboundValues.has(move.inboundKey));
  for (const [key, keyMoves] of groupBy(
    inboundMoves,
    move => move.inboundKey,
  )) {
    splitProportionally(
      inboundValues.get(key) ?? 0,
      keyMoves.map(move => move.quantity),
    ).forEach((value, index) => moveValues.set(keyMoves[index].id, value));
  }

  const inboundQuantity = sumQuantities(inboundMoves);
  const inboundValue = sumBy([...inboundValues.values()], value => value);
  const hasOwnCost = inboundQuantity > 0;
  const issues = moves.filter(move => !inboundValues.has(move.inboundKey));
  const issueValues = valueIssues(
    issues,
    quantity =>
      hasOwnCost
        ? multiplyAndDivide(inboundValue, quantity, inboundQuantity)
        : calculateLineAmount(quantity, defaultUnitCost),
    sumQuantities(moves) === 0,
  );
  issueValues.forEach((value, index) =>
    moveValues.set(issues[index].id, value),
  );

  const lostValue = hasOwnCost ? 0 : inboundValue;
  return {
    moveValues,
    inboundQuantity,
    unitCost: hasOwnCost
      ? calculateUnitPrice(inboundValue, inboundQuantity)
      : defaultUnitCost,
    value: inboundValue - lostValue + sumBy(issueValues, value => value),
    lostValue,
  };
}
