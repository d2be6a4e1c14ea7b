import {sumBy} from '../utils/collections';
import type {Money} from './numbers';

export const ABC_CLASSES = ['A', 'B', 'C'] as const;
export type AbcClass = (typeof ABC_CLASSES)[number];

export const ABC_DAY_COUNT = 90;

/**
 * Classifies `salesValues`, in input order, by the cumulative share that includes each: up to 80% is A, and up to 95% is
 * B. The top seller is always A, and a value of 0 or less is C. Of equal values, the earlier ranks first.
 */
export function classifySalesValues(salesValues: Money[]): AbcClass[] {
  const rankedSellers = salesValues
    .map((value, index) => ({value, index}))
    .filter(({value}) => value > 0)
    .sort(
      (first, second) =>
        second.value - first.value || first.index - second.index,
    );
  const total = sumBy(rankedSellers, seller => seller.value);
  const classes = salesValues.map((): AbcClass => 'C');
  let remainingValue = total;
  rankedSellers.forEach(({value, index}, rank) => {
    // Integer comparisons: a fifth of the total remains at 80%, and a twentieth at 95%.
    remainingValue -= value;
    if (rank === 0 || remainingValue * 5 >= total) {
      classes[index] = 'A';
    } else if (remainingValue * 20 >= total) {
      classes[index] = 'B';
    }
  });
  return classes;
}

/** Returns `averageStockValue` ÷ the daily `costOfSales` of 90 days, in whole days, or null without a cost of sales. */
export function calculateTurnoverDays(
  averageStockValue: Money,
  costOfSales: Money,
): number | null {
  return costOfSales > 0
    ? Math.round((Math.max(0, averageStockValue) * ABC_DAY_COUNT) / costOfSales)
    : null;
}
