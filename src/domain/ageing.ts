import {type BusinessDate, countDaysBetween} from './dates';

export const AGEING_BUCKETS = [
  'notDue',
  'upTo30',
  'upTo60',
  'upTo90',
  'over90',
] as const;
export type AgeingBucket = (typeof AGEING_BUCKETS)[number];

export const BUCKET_DAY_COUNT = 30;

/** 0 up to and including `dueDate`. */
export function countOverdueDays(
  dueDate: BusinessDate,
  today: BusinessDate,
): number {
  return Math.max(0, countDaysBetween(dueDate, today));
}

export function getAgeingBucket(
  dueDate: BusinessDate,
  today: BusinessDate,
): AgeingBucket {
  const index = Math.ceil(countOverdueDays(dueDate, today) / BUCKET_DAY_COUNT);
  return AGEING_BUCKETS[index] ?? 'over90';
}
