import type { Card } from '@checkride/core/study';

import { findCards } from '../cards/findCards.ts';
import type { Store } from '../Store.ts';
import type { AttemptRecord } from './attemptSchema.ts';

export interface QuizResult extends AttemptRecord {
  /** The missed cards that still exist. */
  missed: Card[];
}

export async function loadQuizResult(store: Store, id: string): Promise<QuizResult | undefined> {
  const attempt = (await store.attempts.findOne(id).exec())?.toMutableJSON();
  return attempt && { ...attempt, missed: await findCards(store, attempt.missedIds) };
}
