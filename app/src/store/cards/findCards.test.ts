import { seededRandom } from '@checkride/core/random';
import { describe, expect, it } from 'vitest';

import { aircraftCards } from '#catalog/aircraftDecks.ts';
import { oralDecks } from '#catalog/oralDecks.ts';

import { studyGoalSetting } from '../reviews/studyGoalSetting.ts';
import { writeSetting } from '../settings/setting.ts';
import { openTestStore } from '../testing/openTestStore.ts';
import { findCards, findDeck } from './findCards.ts';
import { loadCardSearch } from './loadCardSearch.ts';
import { loadQuiz } from './loadQuiz.ts';
import { seedCategory } from './testing/seedCategory.ts';

const oralCards = oralDecks.flatMap(({ cards }) => cards);
const idsOf = (cards) => cards.map(({ id }) => id);

it('finds cards from every shelf in the order asked, and skips unknown ids', async () => {
  const store = await openTestStore();
  const { cards } = await seedCategory(store, 'Avionics', ['7700']);
  const oral = oralCards.find(({ appliesTo }) => appliesTo === 'both');

  expect(await findCards(store, [oral.id, 'gone', cards[0].id, 'c162-vne', oral.id])).toMatchObject(
    [
      { id: oral.id, shelf: 'oral' },
      { answer: '7700', shelf: 'own' },
      { answer: '148 KIAS', shelf: 'aircraft' },
    ],
  );
});

describe.each(['sport', 'private', null])('a student whose certificate is %s', (certificate) => {
  const hidden = oralCards.filter(({ appliesTo }) => !['both', certificate].includes(appliesTo));
  const shown = oralCards.filter((card) => !hidden.includes(card));

  async function openStudentStore() {
    const store = await openTestStore();
    await writeSetting(store, studyGoalSetting, { ...studyGoalSetting.fallback, certificate });
    return store;
  }

  it('meets no other certificate’s card in a deck, a link or a search', async () => {
    const store = await openStudentStore();
    const decks = await Promise.all(oralDecks.map(({ id }) => findDeck(store, id)));
    const search = await loadCardSearch(store);

    expect(hidden).not.toEqual([]);
    expect(idsOf(decks.flatMap(({ cards }) => cards))).toEqual(idsOf(shown));
    expect(await findCards(store, idsOf(hidden))).toEqual([]);
    for (const card of hidden) expect(idsOf(search.find(card.question))).not.toContain(card.id);
  });

  it('is offered no other certificate’s answer in a quiz', async () => {
    const store = await openStudentStore();
    const allowed = new Set([...shown, ...aircraftCards].map(({ answer }) => answer));
    for (const deck of oralDecks) {
      const { questions } = await loadQuiz(store, [deck.id], 20, seededRandom(1));
      const choices = questions.flatMap((question) => question.choices);
      expect(choices).not.toEqual([]);
      expect(choices.filter((choice) => !allowed.has(choice))).toEqual([]);
    }
  });
});
