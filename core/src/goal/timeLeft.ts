import { dayOf, daysBetween } from '../time/index.ts';
import { DEFAULT_MINUTES, type StudyGoal } from './StudyGoal.ts';

/** Study time is counted in answers, so that putting the phone down costs nothing. */
export const SECONDS_PER_ANSWER = { choice: 10, recall: 20, drill: 60 };

export type ReviewKind = keyof typeof SECONDS_PER_ANSWER;

export interface TimeLeft {
  /** Calendar days to the checkride: 0 on the day itself, and null with no date or a past one. */
  days: number | null;
  secondsPerDay: number;
  /** What remains of today's time. */
  secondsToday: number;
}

export function timeLeft(goal: StudyGoal, secondsStudiedToday: number, now: number): TimeLeft {
  const days = goal.examDate === null ? null : daysBetween(dayOf(now), goal.examDate);
  const secondsPerDay = 60 * (goal.minutesPerDay ?? DEFAULT_MINUTES);
  return {
    days: days !== null && days >= 0 ? days : null,
    secondsPerDay,
    secondsToday: Math.max(0, secondsPerDay - secondsStudiedToday),
  };
}

/** The day of the checkride is not counted on, until it comes. */
export function secondsBeforeExam({ days, secondsPerDay, secondsToday }: TimeLeft): number {
  return days === null ? Infinity : secondsToday + Math.max(0, days - 1) * secondsPerDay;
}

export interface Workload {
  unseenItems: number;
  unseenSeconds: number;
  secondsStudiedToday: number;
}

/**
 * The least minutes a day, in fives, that would show everything unseen before the checkride.
 * Null when the goal already does.
 */
export function minutesNeeded(goal: StudyGoal, workload: Workload, now: number): number | null {
  const { unseenSeconds, secondsStudiedToday } = workload;
  const time = timeLeft(goal, secondsStudiedToday, now);
  if (time.days === null || unseenSeconds <= secondsBeforeExam(time)) return null;
  const fromToday = (unseenSeconds + secondsStudiedToday) / Math.max(1, time.days);
  const fromTomorrow = time.days > 1 ? unseenSeconds / (time.days - 1) : Infinity;
  return 5 * Math.ceil(Math.min(fromToday, fromTomorrow) / (5 * 60));
}
