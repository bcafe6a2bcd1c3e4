import { Rating } from 'ts-fsrs';
import type { FSRS7State } from 'ts-fsrs/models/fsrs-7';

import { clamp } from '../numbers/index.ts';
import { fsrs, type QuickMisses } from './memory.ts';

// These were chosen by simulation (bench/planner). Results change little around them.
const KNOWN_AT_FIRST_SIGHT = 0.3;
const POSTPONED_DAYS = 3;
const CHANCE_OF_ANOTHER_TURN = 0.5;
const REPEAT_AFTER_DAYS = 200 / 86_400;
const MAX_FADING = 1.3;

/** A far date, or none, is planned for as one this many days away. */
const FARTHEST_DAYS = 45;
const EXAM_MORNING_DAYS = 0.25;

/** What lies ahead, in days from now. */
export interface Horizon {
  exam: number;
  /** When an item can expect its turn in the last pass. Null once that pass has begun. */
  lastPass: number | null;
}

export function horizonOf(daysToExam: number | null, daysPerPass: number): Horizon {
  const exam = clamp(daysToExam ?? Infinity, EXAM_MORNING_DAYS, FARTHEST_DAYS);
  const lastPass = exam - Math.max(1, daysPerPass, exam / 3);
  return { exam, lastPass: lastPass > 0 ? lastPass : null };
}

/** Each gives the rise in an item's expected recall on exam day from asking it in this run. */
export interface LookAhead {
  gainOfNew: () => number;
  gainOfReview: (state: FSRS7State, daysAgo: number) => number;
  /** For an item that was answered a moment ago. */
  gainOfRepeat: (state: FSRS7State) => number;
}

export function lookAhead({ exam, lastPass }: Horizon, quickMisses: QuickMisses): LookAhead {
  // How much of a fresh answer fades for this student, where 1 is FSRS-7's average. One imagined
  // miss on each side keeps the first few answers from swinging it.
  const fading = clamp((quickMisses.actual + 1) / (quickMisses.expected + 1), 0, MAX_FADING);
  const later = lastPass === null ? [] : [lastPass];
  const postponed = Math.min(POSTPONED_DAYS, lastPass ?? exam - 1);
  const anotherTurn = postponed > 0 ? CHANCE_OF_ANOTHER_TURN : 0;

  function recall(state: FSRS7State | null, days: number): number {
    if (state === null) return KNOWN_AT_FIRST_SIGHT;
    const { slow, retrievability } = fsrs.curve(days, state);
    return clamp(slow - fading * (slow - retrievability), 0.01, 0.99999);
  }

  /** Recall on exam day, averaged over every way in which reviews on these days could go. */
  function expected(state: FSRS7State | null, since: number, reviews: number[], next = 0): number {
    const day = reviews[next];
    if (day === undefined) return recall(state, exam - since);
    const chance = recall(state, day - since);
    const right = fsrs.next_state(state, day - since, Rating.Good, chance);
    const wrong = fsrs.next_state(state, day - since, Rating.Again, chance);
    return (
      chance * expected(right, day, reviews, next + 1) +
      (1 - chance) * expected(wrong, day, reviews, next + 1)
    );
  }

  // An item passed over today may get another turn soon, so one that can wait yields its place.
  function gainOfReview(state: FSRS7State | null, daysAgo: number): number {
    const without = expected(state, -daysAgo, later);
    const gainOn = (day: number): number => expected(state, -daysAgo, [day, ...later]) - without;
    return anotherTurn > 0 ? gainOn(0) - anotherTurn * gainOn(postponed) : gainOn(0);
  }

  return {
    gainOfNew: () => gainOfReview(null, 0),
    gainOfReview,
    gainOfRepeat: (state) =>
      (1 - anotherTurn) *
      (expected(state, 0, [REPEAT_AFTER_DAYS, ...later]) - expected(state, 0, later)),
  };
}
