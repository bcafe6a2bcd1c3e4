import {
  type DrillScore,
  type DrillSummary,
  type PersonalBest,
  personalBest,
} from '@checkride/core/drills';

import type { AttemptRecord } from '../attempts/attemptSchema.ts';
import { recordAttempt } from '../attempts/recordAttempt.ts';
import { recordReviews, removeReviews } from '../reviews/recordReviews.ts';
import type { Store } from '../Store.ts';

export interface FinishedDrill extends DrillSummary {
  kind: 'find' | 'fly' | 'recite';
  startedAt: number;
  finishedAt: number;
}

const REVIEW_KINDS = { find: 'choice', fly: 'drill', recite: 'recall' } as const;

export function scoreOfDrill({
  startedAt,
  finishedAt,
  missedIds,
}: Pick<AttemptRecord, 'missedIds' | 'startedAt' | 'finishedAt'>): DrillScore {
  return { durationMs: finishedAt - startedAt, errors: missedIds.length };
}

/** Saves a drill as an attempt and in the review log, and gives the personal best as it now stands. */
export async function recordDrill(
  store: Store,
  { answers, ...drill }: FinishedDrill,
): Promise<PersonalBest> {
  const { kind, subject, total, missedIds } = drill;
  const earlier = await store.attempts.find({ selector: { kind, subject } }).exec();
  const reviewIds = await recordReviews(
    store,
    answers.map((answer) => ({ ...answer, kind: REVIEW_KINDS[kind] })),
  );
  try {
    await recordAttempt(store, { ...drill, categoryIds: [], correct: total - missedIds.length });
  } catch (error) {
    // Or saving again would count the answers twice.
    await removeReviews(store, reviewIds);
    throw error;
  }
  return personalBest(earlier.map(scoreOfDrill), scoreOfDrill(drill));
}
