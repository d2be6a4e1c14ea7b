import type {RestockSuggestion} from '../../schemas/restock.js';

const HALF_LIFE_DAYS = 14;

export interface Demand {
  dailyRate: number;
  trend: RestockSuggestion['trend'];
}

function calculateWeightedMean(values: number[], halfLifeDays: number): number {
  const decay = 0.5 ** (1 / halfLifeDays);
  let sum = 0;
  let weightSum = 0;
  for (const value of values) {
    sum = sum * decay + value;
    weightSum = weightSum * decay + 1;
  }
  return sum / weightSum;
}

function classifyTrend(ratio: number): Demand['trend'] {
  if (ratio > 1.25) {
    return 'rising';
  }
  return ratio < 0.75 ? 'falling' : 'steady';
}

/** Returns null when `dailySales` has no sale. */
export function estimateDemand(dailySales: number[]): Demand | null {
  const sales = dailySales
    .filter(quantity => quantity > 0)
    .sort((a, b) => a - b);
  const cap = sales[Math.floor(0.9 * (sales.length - 1))];
  if (cap === undefined) {
    return null;
  }
  const cappedSales = dailySales.map(quantity =>
    Math.max(0, Math.min(quantity, cap)),
  );
  const dailyRate = calculateWeightedMean(cappedSales, HALF_LIFE_DAYS);
  return {
    dailyRate,
    trend: classifyTrend(
      dailyRate / calculateWeightedMean(cappedSales, Infinity),
    ),
  };
}
