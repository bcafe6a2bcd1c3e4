import dayjs from 'dayjs';

import { DAY } from './durations.ts';

// Days are `YYYY-MM-DD` and times of day `HH:mm`. Both mean the same wherever the pilot travels.

/** The calendar day at an instant, in the device's time zone. */
export function dayOf(time: number | Date): string {
  return dayjs(time).format('YYYY-MM-DD');
}

export function timeOfDay(time: number | Date): string {
  return dayjs(time).format('HH:mm');
}

/** The instant at which the device's clock shows this day and time. */
export function instantOf(day: string, time = '00:00'): number {
  return dayjs(`${day}T${time}`).valueOf();
}

export function addDays(day: string, days: number): string {
  return dayOf(dayjs(day).add(days, 'day').valueOf());
}

/** Counted in UTC, where no day is cut short by daylight saving time. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}
