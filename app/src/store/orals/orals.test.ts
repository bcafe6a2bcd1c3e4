import { UNANSWERED } from '@checkride/core/oral';
import { seededRandom } from '@checkride/core/random';
import { firstValueFrom } from 'rxjs';
import { expect, test } from 'vitest';

import { loadOralMaterial } from '#catalog/oralMaterial.ts';

import { openTestStore } from '../testing/openTestStore.ts';
import { toRecords } from '../toRecords.ts';
import { KEPT_ORALS } from './oralSettings.ts';
import { answerOral, endOral, startOral, watchOrals } from './orals.ts';

const material = await loadOralMaterial();
const random = seededRandom(9);

const start = (store) =>
  startOral(store, material, { certificate: 'private', length: 'short' }, random);
const answer = (store, index: number, correct: boolean) =>
  answerOral(store, index, { correct, note: '' }, material.cards);
const orals = (store) => firstValueFrom(watchOrals(store));
const all = async (collection) => toRecords(await collection.find().exec());

test('spoken answers reach the review log, and the last answer records the attempt', async () => {
  const store = await openTestStore();
  await start(store);
  await answer(store, 0, false);
  const [{ questions }] = await orals(store);
  for (let index = 1; index < questions.length; index++) await answer(store, index, true);

  const reviews = await all(store.reviews);
  expect(reviews).toHaveLength(questions.filter(({ kind }) => kind === 'recall').length);
  expect(reviews.filter(({ correct }) => !correct)).toMatchObject([
    { itemId: questions[0].id, kind: 'recall' },
  ]);
  expect(await all(store.attempts)).toMatchObject([
    { kind: 'oral', total: questions.length, missedIds: [questions[0].id] },
  ]);
});

test('giving up on the emergency reaches the review log too', async () => {
  const store = await openTestStore();
  await start(store);
  const [{ questions }] = await orals(store);
  const at = questions.findIndex(({ kind }) => kind === 'emergency');
  for (let index = 0; index < at; index++) await answer(store, index, true);
  await answerOral(store, at, UNANSWERED, material.cards);

  const missed = (await all(store.reviews)).filter(({ correct }) => !correct);
  expect(missed).toMatchObject([{ itemId: questions[at].id, kind: 'drill' }]);
});

test('a question is answered once, and not after the oral has ended', async () => {
  const store = await openTestStore();
  await start(store);
  await answer(store, 0, true);
  await answer(store, 0, false);
  await endOral(store);
  await endOral(store);
  await answer(store, 1, true);

  expect(await orals(store)).toMatchObject([{ finished: true, answers: [{ correct: true }] }]);
  expect(await all(store.attempts)).toHaveLength(1);
});

test('a new oral ends the last, drops one never begun, and keeps only the newest', async () => {
  const store = await openTestStore();
  const ids = [];
  for (let count = 0; count < KEPT_ORALS + 2; count++) {
    await start(store);
    ids.unshift(await start(store));
    await answer(store, 0, true);
  }

  const kept = await orals(store);
  expect(kept.map(({ id }) => id)).toEqual(ids.slice(0, KEPT_ORALS));
  expect(kept.filter(({ finished }) => !finished)).toEqual([kept[0]]);
});
