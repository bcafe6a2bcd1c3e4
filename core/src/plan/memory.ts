import { Rating } from 'ts-fsrs';
import { FSRS7_DEFAULT_WEIGHTS, FSRS7Model, type FSRS7State } from 'ts-fsrs/models/fsrs-7';

import type { ReviewKind } from '../goal/index.ts';
import { DAY } from '../time/index.ts';

export const { algorithm: fsrs } = FSRS7Model.create({
  config: { weights: FSRS7_DEFAULT_WEIGHTS },
});

export interface Review {
  kind: ReviewKind;
  correct: boolean;
  at: number;
}

/**
 * Misses beyond those that FSRS-7's lasting trace explains, and so due to its short-lived one:
 * as many as the model expected, and as many as there were.
 */
export interface QuickMisses {
  expected: number;
  actual: number;
}

/** What the reviews of one item add up to. */
export interface Memory {
  state: FSRS7State;
  reviewedAt: number;
  quickMisses: QuickMisses;
}

/** A review in the future means that the clock was set back, so its true age is unknown. */
export function daysSince({ reviewedAt }: Memory, now: number): number {
  const days = (now - reviewedAt) / DAY;
  return days >= 0 ? days : Math.min(1, -days);
}

export function remember(before: Memory | undefined, { kind, correct, at }: Review): Memory {
  const days = before ? daysSince(before, at) : 0;
  const state = fsrs.next_state(before?.state ?? null, days, correct ? Rating.Good : Rating.Again);
  return {
    // A choice may be a guess. FSRS's Hard rating would not do: it makes the card harder for good.
    state:
      correct && kind === 'choice'
        ? halfway(before?.state ?? fsrs.next_state(null, 0, Rating.Again), state)
        : state,
    reviewedAt: at,
    quickMisses: before ? addQuickMiss(before, days, correct) : { expected: 0, actual: 0 },
  };
}

function halfway(from: FSRS7State, to: FSRS7State): FSRS7State {
  return {
    stability: Math.sqrt(from.stability * to.stability),
    stabilityFast: Math.sqrt(from.stabilityFast * to.stabilityFast),
    difficulty: (from.difficulty + to.difficulty) / 2,
  };
}

function addQuickMiss({ state, quickMisses }: Memory, days: number, correct: boolean): QuickMisses {
  const { slow, retrievability } = fsrs.curve(days, state);
  return {
    expected: quickMisses.expected + slow - retrievability,
    actual: quickMisses.actual + slow - Number(correct),
  };
}

export interface Replay {
  memory: Memory;
  /** When a review that was left out stops being in the future, and the replay must be redone. */
  staleAt: number | null;
}

/**
 * Works out an item's memory from all of its reviews, in any order. Reviews dated after `now` wait
 * for their time, or one made under a wrong clock would have the last word for months.
 */
export function replay(reviews: readonly Review[], now: number): Replay | null {
  const sorted = [...reviews].sort(
    (a, b) => a.at - b.at || Number(a.correct) - Number(b.correct) || a.kind.localeCompare(b.kind),
  );
  const past = sorted.filter(({ at }) => at <= now);
  const memory = (past.length > 0 ? past : sorted).reduce<Memory | undefined>(remember, undefined);
  return memory ? { memory, staleAt: sorted[past.length]?.at ?? null } : null;
}
