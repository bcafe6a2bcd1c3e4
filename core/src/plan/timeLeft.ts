import { daysToExam, DEFAULT_MINUTES, type StudyGoal } from '../goal/index.ts';
import type { Review } from './memory.ts';
import type { TimeLeft } from './Student.ts';

/** Time is counted in answers, so that putting the phone down costs nothing. */
export const SECONDS_PER_ANSWER: Record<Review['kind'], number> = {
  choice: 10,
  recall: 20,
  drill: 60,
};

export function totalSeconds(items: readonly { seconds: number }[]): number {
  return items.reduce((sum, { seconds }) => sum + seconds, 0);
}

export function timeLeft(goal: StudyGoal, secondsStudiedToday: number, now: number): TimeLeft {
  const secondsPerDay = 60 * (goal.minutesPerDay ?? DEFAULT_MINUTES);
  return {
    days: daysToExam(goal.examDate, now),
    secondsPerDay,
    secondsToday: Math.max(0, secondsPerDay - secondsStudiedToday),
  };
}

/** The day of the checkride is not counted on, until it comes. */
export function secondsBeforeExam({ days, secondsPerDay, secondsToday }: TimeLeft): number {
  return days === null ? Infinity : secondsToday + Math.max(0, days - 1) * secondsPerDay;
}

/** The least minutes a day, in fives, that leave time for this much study in this many days. */
export function minutesNeeded(seconds: number, days: number, secondsStudiedToday: number): number {
  const fromToday = (seconds + secondsStudiedToday) / Math.max(1, days);
  const fromTomorrow = days > 1 ? seconds / (days - 1) : Infinity;
  return 5 * Math.ceil(Math.min(fromToday, fromTomorrow) / (5 * 60));
}
