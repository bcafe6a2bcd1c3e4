import { addDays, dayOf, instantOf } from '../time/index.ts';
import type { TimeLeft } from './timeLeft.ts';

/** Reminders are renewed whenever the app is opened, so they end a month after it last was. */
const DAYS_AHEAD = 30;

/** One a day at this `HH:mm` up to the eve of the checkride, less today's once its study is done. */
export function reminderTimes(
  timeOfDay: string,
  { days, secondsToday }: TimeLeft,
  now: number,
): { at: number; daysToExam: number | null }[] {
  return Array.from({ length: Math.min(DAYS_AHEAD, days ?? Infinity) }, (_, ahead) => ({
    at: instantOf(addDays(dayOf(now), ahead), timeOfDay),
    daysToExam: days === null ? null : days - ahead,
  })).filter(({ at }, ahead) => at > now && (ahead > 0 || secondsToday > 0));
}
