import { expect, it } from 'vitest';

import { aircraftCards } from '#catalog/aircraftDecks.ts';

import { openTestStore } from '../testing/openTestStore.ts';
import { markCard, recordQuizAnswer } from './markCard.ts';

const [card] = aircraftCards;

async function openTickingStore() {
  let now = 1000;
  const store = await openTestStore({ now: () => now++ });
  const state = async () => ({
    status: (await store.progress.findOne(card.id).exec())?.status,
    reviews: (await store.reviews.find({ sort: [{ at: 'asc' }] }).exec()).map(
      ({ kind, correct }) => `${kind} ${correct ? 'hit' : 'miss'}`,
    ),
  });
  return { store, state };
}

it('logs each mark as a recall, and each undo takes back one mark and its review', async () => {
  const { store, state } = await openTickingStore();
  const undoFirst = await markCard(store, card, 'review');
  const undoSecond = await markCard(store, card, 'known');
  expect(await state()).toEqual({ status: 'known', reviews: ['recall miss', 'recall hit'] });

  await undoSecond();
  expect(await state()).toEqual({ status: 'review', reviews: ['recall miss'] });
  await undoFirst();
  expect(await state()).toEqual({ status: undefined, reviews: [] });

  await markCard(store, card, 'known');
  expect(await state()).toEqual({ status: 'known', reviews: ['recall hit'] });
});

it('logs quiz answers, and only a miss changes the card’s mark', async () => {
  const { store, state } = await openTickingStore();
  await recordQuizAnswer(store, card, true);
  expect(await state()).toEqual({ status: undefined, reviews: ['choice hit'] });

  await recordQuizAnswer(store, card, false);
  expect(await state()).toEqual({ status: 'review', reviews: ['choice hit', 'choice miss'] });
});
