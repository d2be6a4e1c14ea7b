import type {DueBasis} from './enums';

/** A `YYYY-MM-DD` date in the shop's time zone. */
export type BusinessDate = string;

/** Both dates are inclusive. */
export interface DateRange {
  fromDate: BusinessDate;
  toDate: BusinessDate;
}

const DAY_MS = 86_400_000;
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function getBusinessDate(
  instant: number,
  timeZone: string,
): BusinessDate {
  let dateFormat = dateFormats.get(timeZone);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dateFormats.set(timeZone, dateFormat);
  }
  const [month, day, year] = dateFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** Returns the last millisecond of `date` in `timeZone`, by binary search over the quarter hours that can end it. */
export function getEndOfDay(date: BusinessDate, timeZone: string): number {
  const quarterHourMs = 900_000;
  let lowerIndex = Date.parse(date) / quarterHourMs;
  let upperIndex = lowerIndex + (2 * DAY_MS) / quarterHourMs;
  while (upperIndex - lowerIndex > 1) {
    const middleIndex = Math.floor((lowerIndex + upperIndex) / 2);
    if (getBusinessDate(middleIndex * quarterHourMs, timeZone) > date) {
      upperIndex = middleIndex;
    } else {
      lowerIndex = middleIndex;
    }
  }
  return upperIndex * quarterHourMs - 1;
}

export function addDays(date: BusinessDate, dayCount: number): BusinessDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(
  fromDate: BusinessDate,
  toDate: BusinessDate,
): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

export function getMonthStart(date: BusinessDate): BusinessDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEnd(date: BusinessDate): BusinessDate {
  return addDays(getMonthStart(addDays(getMonthStart(date), 31)), -1);
}

export function calculateDueDate(
  businessDate: BusinessDate,
  terms: {dueDays: number; dueBasis: DueBasis},
): BusinessDate {
  return addDays(
    terms.dueBasis === 'monthEnd' ? getMonthEnd(businessDate) : businessDate,
    terms.dueDays,
  );
}
