import { dayOf, daysBetween } from '../calendar/index.ts';

/** Whole calendar days, 0 on the day itself. A date that has passed counts as no date. */
export function daysToExam(examDate: string | null, now: number): number | null {
  if (examDate === null) return null;
  const days = daysBetween(dayOf(now), examDate);
  return days >= 0 ? days : null;
}
