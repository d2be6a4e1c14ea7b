// The constants were fitted on the tuning products of `npm run bench:restock`.
import type {RestockItem, RestockSuggestion} from '../../schemas/restock.js';
import {type Demand, estimateDemand} from './demand.js';

const HORIZON_DAYS = 14;
const SAFETY_DAYS = 7.5;
/** The order interval of an item that sells its smallest daily sale per day and has no lead time. */
const BASE_ORDER_INTERVAL_DAYS = 14;
const INTERVAL_DAYS_PER_LEAD_DAY = 2.5;
const SALES_VOLUME_EXPONENT = -0.42;
const MIN_ORDER_INTERVAL_DAYS = 6;
const MAX_ORDER_INTERVAL_DAYS = 60;
const DAY_MS = 86_400_000;
/** Keeps a floating-point error from rounding a whole number of days up. */
const EPSILON = 1e-9;

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/**
 * Returns the days of regular sales that one order covers. It is shorter for an item with a high sales volume, and
 * longer for a long lead time. Volume is measured in the item's own smallest sale, so its unit does not matter.
 */
function calculateOrderInterval(demand: Demand, leadTimeDays: number): number {
  const salesVolume = demand.regularRate / demand.smallestDailySale;
  const baseDayCount =
    BASE_ORDER_INTERVAL_DAYS + INTERVAL_DAYS_PER_LEAD_DAY * leadTimeDays;
  const dayCount = baseDayCount * salesVolume ** SALES_VOLUME_EXPONENT;
  return Math.min(
    MAX_ORDER_INTERVAL_DAYS,
    Math.max(MIN_ORDER_INTERVAL_DAYS, dayCount),
  );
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
  const {expectedRate, regularRate} = demand;
  const reorderLevel = Math.round(
    expectedRate * (item.leadTimeDays + SAFETY_DAYS),
  );
  const targetLevel =
    reorderLevel +
    regularRate * calculateOrderInterval(demand, item.leadTimeDays);
  const hasStoppedSelling = targetLevel < demand.smallestDailySale / 2;

  const position = item.stock + item.onOrder;
  const daysUntilOrder = Math.max(
    0,
    Math.ceil((position - reorderLevel) / expectedRate - EPSILON),
  );
  if (hasStoppedSelling || daysUntilOrder > HORIZON_DAYS) {
    return null;
  }
  const positionAtOrder = position - daysUntilOrder * expectedRate;
  return {
    id: item.id,
    quantity: Math.max(1, Math.round(targetLevel - positionAtOrder)),
    orderDate: addDays(today, daysUntilOrder),
    soldQuantity: demand.soldQuantity,
    expectedDailyDemand: Math.max(1, Math.round(expectedRate)),
    trend: demand.trend,
    daysOfCover: Math.max(0, Math.round(position / expectedRate)),
    safetyDays: SAFETY_DAYS,
    reorderLevel,
  };
}
