import type { Standard } from '@checkride/core/content';
import { timeLeft, type StudyGoal } from '@checkride/core/goal';
import { assessReadiness, type Readiness } from '@checkride/core/plan';
import type { Card } from '@checkride/core/study';

import { standards } from '#catalog/standards.ts';

import { findCards } from '../cards/findCards.ts';
import { readSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { loadMemories } from './loadMemories.ts';
import { loadSyllabus } from './loadSyllabus.ts';
import { studyGoalSetting } from './studyGoalSetting.ts';

export interface ReadinessReport extends Omit<Readiness, 'weakest'> {
  goal: StudyGoal;
  daysToExam: number | null;
  standard: Standard;
  weakest: { card: Card; recall: number }[];
}

export async function loadReadiness(store: Store): Promise<ReadinessReport> {
  const goal = await readSetting(store, studyGoalSetting);
  const [syllabus, memories] = await Promise.all([
    loadSyllabus(store, goal.certificate),
    loadMemories(store),
  ]);
  const now = store.now();
  const daysToExam = timeLeft(goal, 0, now).days;
  const certificate = goal.certificate ?? 'sport';
  const standard = standards[certificate];
  const readiness = assessReadiness({ syllabus, certificate, standard, memories, daysToExam, now });

  const recalls = new Map(readiness.weakest.map(({ id, recall }) => [id, recall]));
  const cards = await findCards(store, [...recalls.keys()]);
  const weakest = cards.map((card) => ({ card, recall: recalls.get(card.id) ?? 0 }));
  return { ...readiness, goal, daysToExam, standard, weakest };
}
