import {
  type BusinessDate,
  type DateRange,
  addDays,
  countDaysBetween,
  getMonthEnd,
  getMonthStart,
} from './dates';
import {type Period, resolvePeriod} from './periods';

export type TrendInterval = 'day' | 'month';

const MIN_DAILY_BAR_COUNT = 7;
const MAX_DAILY_BAR_COUNT = 62;

function countDays({fromDate, toDate}: DateRange): number {
  return countDaysBetween(fromDate, toDate) + 1;
}

/** Returns the `dayCount` days that end on `toDate`. */
export function getTrailingRange(
  toDate: BusinessDate,
  dayCount: number,
): DateRange {
  return {fromDate: addDays(toDate, 1 - dayCount), toDate};
}

/** The month so far is compared with the same days of the last month, and any other period with as many days before it. */
export function getPriorRange(period: Period, today: BusinessDate): DateRange {
  const range = resolvePeriod(period, today);
  if (period === 'month') {
    const lastMonth = resolvePeriod('lastMonth', today);
    const dayCount = Math.min(countDays(range), countDays(lastMonth));
    return {...lastMonth, toDate: addDays(lastMonth.fromDate, dayCount - 1)};
  }
  return getTrailingRange(addDays(range.fromDate, -1), countDays(range));
}

/** Returns `part` ÷ `whole`, or null unless `whole` is positive. */
export function calculateRatio(part: number, whole: number): number | null {
  return whole > 0 ? part / whole : null;
}

/** Returns 0.12 for a rise of 12%, or null unless `priorValue` is positive. */
export function calculateChange(
  value: number,
  priorValue: number,
): number | null {
  return calculateRatio(value - priorValue, priorValue);
}

export function canChartByDay(range: DateRange): boolean {
  return countDays(range) <= MAX_DAILY_BAR_COUNT;
}

/** Extends a `range` that is too short to show a trend back to 7 days, or to 12 months. */
export function getChartRange(
  range: DateRange,
  interval: TrendInterval,
): DateRange {
  const {toDate} = range;
  if (interval === 'day') {
    return getTrailingRange(
      toDate,
      Math.max(MIN_DAILY_BAR_COUNT, countDays(range)),
    );
  }
  // 320 days before the first of a month is always inside the eleventh month before it.
  return canChartByDay(range)
    ? {fromDate: getMonthStart(addDays(getMonthStart(toDate), -320)), toDate}
    : range;
}

/** Splits `range` into days or calendar months. The first and the last month can be partial. */
export function splitDateRange(
  range: DateRange,
  interval: TrendInterval,
): DateRange[] {
  const parts: DateRange[] = [];
  let {fromDate} = range;
  while (fromDate <= range.toDate) {
    const endDate = interval === 'day' ? fromDate : getMonthEnd(fromDate);
    parts.push({
      fromDate,
      toDate: endDate < range.toDate ? endDate : range.toDate,
    });
    fromDate = addDays(endDate, 1);
  }
  return parts;
}
