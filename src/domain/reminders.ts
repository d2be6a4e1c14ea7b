import {type BusinessDate, getEndOfDay} from './dates';

const HOUR_MS = 3_600_000;
const NOTIFICATION_HOUR = 9;

/** Returns 09:00 on `dueDate` in `timeZone`. It counts back from the day's end, because clocks change before 09:00. */
export function getNotificationTime(
  dueDate: BusinessDate,
  timeZone: string,
): number {
  return (
    getEndOfDay(dueDate, timeZone) + 1 - (24 - NOTIFICATION_HOUR) * HOUR_MS
  );
}
