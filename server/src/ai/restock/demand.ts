import {HISTORY_DAYS, type RestockSuggestion} from '../../schemas/restock.js';

/** A day of this age counts half as much as yesterday. */
const HALF_WEIGHT_AGE_DAYS = 30;
/** Sales above this quantile of the days with a sale are large orders. */
const LARGE_ORDER_QUANTILE = 0.9;
/** Bounds the effect of one exceptional order. */
const MAX_LARGE_ORDER_FACTOR = 2.2;
const TREND_THRESHOLD = 0.25;

/** Oldest first. Nearly equal over the last two weeks, so that yesterday's sale does not dominate. */
const DAY_WEIGHTS = Array.from({length: HISTORY_DAYS}, (_, index) => {
  const ageDays = HISTORY_DAYS - 1 - index;
  return 1 / (1 + (ageDays / HALF_WEIGHT_AGE_DAYS) ** 4);
});
const TOTAL_WEIGHT = sumValues(DAY_WEIGHTS);

export interface Demand {
  /** Sales less returns over the whole history. */
  soldQuantity: number;
  smallestDailySale: number;
  /** Recent daily sales, with each large order capped. */
  regularRate: number;
  /** `regularRate` with the share that large orders had over the whole history. */
  expectedRate: number;
  trend: RestockSuggestion['trend'];
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function calculateRecentMean(dailySales: number[]): number {
  const weightedSum = DAY_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (dailySales[index] ?? 0),
    0,
  );
  return weightedSum / TOTAL_WEIGHT;
}

function classifyTrend(relativeChange: number): Demand['trend'] {
  if (Math.abs(relativeChange) <= TREND_THRESHOLD) {
    return 'steady';
  }
  return relativeChange > 0 ? 'rising' : 'falling';
}

/** Returns null when `dailySales` has no sale that was not returned. */
export function estimateDemand(dailySales: number[]): Demand | null {
  const soldQuantity = sumValues(dailySales);
  const sortedSales = new Float64Array(
    dailySales.filter(quantity => quantity > 0),
  ).sort();
  const smallestDailySale = sortedSales[0];
  const maxRegularSale =
    sortedSales[Math.floor(LARGE_ORDER_QUANTILE * (sortedSales.length - 1))];
  if (soldQuantity <= 0 || !smallestDailySale || !maxRegularSale) {
    return null;
  }
  const cappedSales = dailySales.map(quantity =>
    Math.max(0, Math.min(quantity, maxRegularSale)),
  );
  const cappedQuantity = sumValues(cappedSales);
  const recentRate = calculateRecentMean(cappedSales);
  // Large orders raise this ratio above 1, and returns lower it.
  const soldToCappedRatio = soldQuantity / cappedQuantity;
  return {
    soldQuantity,
    smallestDailySale,
    regularRate: recentRate * Math.min(soldToCappedRatio, 1),
    expectedRate:
      recentRate * Math.min(soldToCappedRatio, MAX_LARGE_ORDER_FACTOR),
    trend: classifyTrend((recentRate * HISTORY_DAYS) / cappedQuantity - 1),
  };
}
