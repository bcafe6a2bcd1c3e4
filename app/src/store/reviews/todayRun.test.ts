import { itemsOf } from '@checkride/core/plan';
import { DAY } from '@checkride/core/time';
import { expect, test } from 'vitest';

import { addCards } from '../cards/editCards.ts';
import { createCategory } from '../cards/editCategories.ts';
import { writeSetting } from '../settings/setting.ts';
import { openTestStore } from '../testing/openTestStore.ts';
import { loadReadiness } from './loadReadiness.ts';
import { loadBuiltInSyllabus, loadSyllabus } from './loadSyllabus.ts';
import { loadWorkload } from './loadWorkload.ts';
import { recordReviews } from './recordReviews.ts';
import { studyGoalSetting } from './studyGoalSetting.ts';
import { loadTurn, startTodayRun } from './todayRun.ts';

const NOON = new Date(2027, 0, 7, 12).getTime();
const answers = (kind, count) => Array(count).fill({ itemId: 'some-card', kind, correct: true });

test('the nine memory items and 27 limitations are the vital items', async () => {
  expect(itemsOf(await loadBuiltInSyllabus('sport')).filter(({ vital }) => vital)).toHaveLength(36);
});

test('every kind of answer uses up today’s time, and a new day starts afresh', async () => {
  let now = NOON;
  const store = await openTestStore({ now: () => now });
  const minutesLeft = async () => (await startTodayRun(store)).run.secondsLeft / 60;

  await recordReviews(store, [
    ...answers('recall', 3),
    ...answers('choice', 6),
    ...answers('drill', 1),
  ]);
  expect(await minutesLeft()).toBe(12);
  await recordReviews(store, answers('choice', 200));
  expect(await minutesLeft()).toBe(5);
  now += 9 * DAY;
  expect(await minutesLeft()).toBe(15);
  now = NOON - 9 * DAY;
  expect(await minutesLeft()).toBe(15);
});

test('own cards are planned, counted, and passed over once deleted', async () => {
  const store = await openTestStore();
  const builtIn = await loadWorkload(store, null);
  await createCategory(store, 'Avionics');
  const category = await store.categories.findOne().exec();
  await addCards(
    store,
    category.id,
    Array.from({ length: 1200 }, (_, n) => ({ question: `Q${n}`, answer: `A${n}` })),
  );
  const { ownCardIds } = await loadSyllabus(store, null);
  await recordReviews(store, [{ itemId: ownCardIds[0], kind: 'recall', correct: true }]);

  expect(new Set(ownCardIds).size).toBe(1200);
  expect((await loadWorkload(store, null)).unseenItems).toBe(builtIn.unseenItems + 1199);

  const { run } = await startTodayRun(store);
  const unseen = run.unseen.filter(({ id }) => ownCardIds.includes(id));
  await store.cards.bulkRemove([unseen[0].id]);
  expect((await loadTurn(store, { ...run, unseen, item: unseen[0] })).card.id).toBe(unseen[1].id);
  expect((await loadSyllabus(store, null)).ownCardIds).toHaveLength(1199);
});

test.each(['sport', 'private', null])(
  'readiness for %s charts every item once',
  async (certificate) => {
    const store = await openTestStore();
    await writeSetting(store, studyGoalSetting, { ...studyGoalSetting.fallback, certificate });
    const { overall, groundTasks, flightAreas, memoryItems } = await loadReadiness(store);

    const charted = [...groundTasks, ...flightAreas, memoryItems];
    expect(charted.reduce((sum, { total }) => sum + total, 0)).toBe(overall.total);
  },
);
