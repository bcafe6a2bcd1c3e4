import dayjs from 'dayjs';

// Days here are `YYYY-MM-DD`, which belongs to no time zone and compares as text.
const DAY_FORMAT = 'YYYY-MM-DD';

/** The same day of another month, or that month's last if it is shorter. */
export function addMonths(day: string, months: number): string {
  return dayjs(day).add(months, 'month').format(DAY_FORMAT);
}

/** The last day of a period of calendar months: the month that it began in does not count. */
export function lastValidDay(day: string, months: number): string {
  return dayjs(day).add(months, 'month').endOf('month').format(DAY_FORMAT);
}
