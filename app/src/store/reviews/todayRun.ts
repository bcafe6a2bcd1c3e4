import type { Procedure } from '@checkride/core/drills';
import { EXTRA_MINUTES, timeLeft } from '@checkride/core/goal';
import { itemsOf, planRun, skipItem, type Run } from '@checkride/core/plan';
import type { Card } from '@checkride/core/study';
import { dayOf } from '@checkride/core/time';
import { firstValueFrom } from 'rxjs';

import { findProcedure } from '#catalog/procedures.ts';

import { findCards } from '../cards/findCards.ts';
import type { Store } from '../Store.ts';
import { loadMemories } from './loadMemories.ts';
import { loadSyllabus } from './loadSyllabus.ts';
import { watchStudyDay } from './studyDay.ts';

/** A run, with the content of what it asks next. */
export type Turn = { run: Run } & (
  { kind: 'card'; card: Card } | { kind: 'drill'; procedure: Procedure } | { kind: 'end' }
);

/** Plans what is left of today's time, or a little extra once that has been used. */
export async function startTodayRun(store: Store): Promise<Turn> {
  const now = store.now();
  const { goal, secondsStudied } = await firstValueFrom(watchStudyDay(store, dayOf(now)));
  const [syllabus, memories] = await Promise.all([
    loadSyllabus(store, goal.certificate),
    loadMemories(store),
  ]);
  const left = timeLeft(goal, secondsStudied, now);
  const time = { ...left, secondsToday: left.secondsToday || 60 * EXTRA_MINUTES };
  return loadTurn(store, planRun({ items: itemsOf(syllabus), memories, time, now }));
}

export async function loadTurn(store: Store, run: Run): Promise<Turn> {
  if (run.item === null) return { kind: 'end', run };
  const procedure = findProcedure(run.item.id);
  if (procedure) return { kind: 'drill', procedure, run };
  const [card] = await findCards(store, [run.item.id]);
  return card ? { kind: 'card', card, run } : loadTurn(store, skipItem(run));
}
