import {
  deckSource,
  drawQuiz,
  drawRetry,
  type CardSource,
  type Question,
} from '@checkride/core/quiz';
import type { Random } from '@checkride/core/random';
import type { Shelf } from '@checkride/core/study';

import { aircraftCards, aircraftDecks } from '#catalog/aircraftDecks.ts';

import { loadQuizResult } from '../attempts/loadQuizResult.ts';
import type { Store } from '../Store.ts';
import { loadStudentOralDecks } from './findCards.ts';
import { loadCategories } from './readCategories.ts';
import { loadCategoryCards } from './readOwnCards.ts';

export interface Quiz {
  /** A retry asks only what was missed, so its score is not comparable with a fresh quiz's. */
  subject: 'fresh' | 'retry';
  categoryIds: string[];
  questions: Question[];
}

async function loadOwnSources(store: Store): Promise<CardSource[]> {
  return (await loadCategories(store)).map(({ id, name, cardCount }) => ({
    id,
    name,
    size: cardCount,
    read: (start, count) => loadCategoryCards(store, id, start, count),
  }));
}

/** Every category that the student can pick for a quiz. */
export async function loadQuizSources(store: Store): Promise<Record<Shelf, CardSource[]>> {
  const [own, oral] = await Promise.all([loadOwnSources(store), loadStudentOralDecks(store)]);
  return { aircraft: aircraftDecks.map(deckSource), own, oral: oral.map(deckSource) };
}

async function loadMaterial(store: Store, categoryIds: string[], random: Random) {
  const all = Object.values(await loadQuizSources(store)).flat();
  return {
    sources: all.filter(({ id }) => categoryIds.includes(id)),
    reserve: aircraftCards,
    random,
  };
}

export async function loadQuiz(
  store: Store,
  categoryIds: string[],
  length: number,
  random: Random,
): Promise<Quiz> {
  const questions = await drawQuiz(length, await loadMaterial(store, categoryIds, random));
  return { subject: 'fresh', categoryIds, questions };
}

export async function loadRetry(store: Store, attemptId: string, random: Random): Promise<Quiz> {
  const { categoryIds = [], missed = [] } = (await loadQuizResult(store, attemptId)) ?? {};
  const questions = await drawRetry(missed, await loadMaterial(store, categoryIds, random));
  return { subject: 'retry', categoryIds, questions };
}
