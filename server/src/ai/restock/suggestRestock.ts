import type {RestockItem, RestockSuggestion} from '../../schemas/restock.js';
import {estimateDemand} from './demand.js';

const HORIZON_DAYS = 14;
const DAY_MS = 86_400_000;

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Returns null when `item` needs no order within `HORIZON_DAYS`. */
export function suggestRestock(
  item: RestockItem,
  today: string,
): RestockSuggestion | null {
  const demand = estimateDemand(item.dailySales);
  if (!demand) {
    return null;
  }
  const {dailyRate, trend} = demand;
  const reorderLevel = dailyRate * (item.leadTimeDays + 10);
  const targetLevel = reorderLevel + dailyRate * 20;
  const position = item.stock + item.onOrder;
  const daysUntilOrder = Math.max(
    0,
    Math.ceil((position - reorderLevel) / dailyRate),
  );
  if (daysUntilOrder > HORIZON_DAYS) {
    return null;
  }
  const positionAtOrder = position - daysUntilOrder * dailyRate;
  return {
    id: item.id,
    quantity: Math.ceil(targetLevel - positionAtOrder),
    orderDate: addDays(today, daysUntilOrder),
    expectedDailyDemand: Math.max(1, Math.round(dailyRate)),
    daysOfCover: Math.max(0, Math.round(position / dailyRate)),
    reorderLevel: Math.round(reorderLevel),
    trend,
  };
}
