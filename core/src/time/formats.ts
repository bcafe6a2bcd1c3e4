import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

import { HOUR } from './durations.ts';

dayjs.extend(utc);

/** A time in UTC with the aviator's Z, such as `14:00Z`. The pattern is dayjs's. */
export function formatZulu(time: number | Date, pattern = 'HH:mm'): string {
  return `${dayjs.utc(time).format(pattern)}Z`;
}

/** A date in the device's time zone, such as `Jan 7, 2027`. */
export function formatDate(time: number | Date | string): string {
  return dayjs(time).format('MMM D, YYYY');
}

/** A stopwatch reading: `0:07`, `12:30` or `1:02:03`. */
export function formatElapsed(milliseconds: number): string {
  const elapsed = Math.max(0, milliseconds);
  const hours = Math.floor(elapsed / HOUR);
  return hours > 0
    ? `${hours}:${dayjs.utc(elapsed).format('mm:ss')}`
    : dayjs.utc(elapsed).format('m:ss');
}
