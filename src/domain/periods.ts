import {
  type BusinessDate,
  type DateRange,
  addDays,
  getMonthStart,
} from './dates';

export type PeriodPreset =
  'all' | 'today' | 'last7Days' | 'last30Days' | 'month' | 'lastMonth';
export type Period = PeriodPreset | DateRange;

export function resolvePeriod(period: Period, today: BusinessDate): DateRange {
  switch (period) {
    case 'all':
      return {fromDate: '1900-01-01', toDate: '9999-12-31'};
    case 'today':
      return {fromDate: today, toDate: today};
    case 'last7Days':
      return {fromDate: addDays(today, -6), toDate: today};
    case 'last30Days':
      return {fromDate: addDays(today, -29), toDate: today};
    case 'month':
      return {fromDate: getMonthStart(today), toDate: today};
    case 'lastMonth': {
      const toDate = addDays(getMonthStart(today), -1);
      return {fromDate: getMonthStart(toDate), toDate};
    }
    default:
      return period;
  }
}
