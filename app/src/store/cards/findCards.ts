import type { Card, Deck } from '@checkride/core/study';

import { aircraftCards, aircraftDecks } from '#catalog/aircraftDecks.ts';
import { loadOralDecks } from '#catalog/builtInDecks.ts';

import { studyGoalSetting } from '../reviews/studyGoalSetting.ts';
import { readSetting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';
import { findOwnCards, loadCategoryCards } from './readOwnCards.ts';

/** The Oral Exam decks for the certificate that the student has chosen. */
export async function loadStudentOralDecks(store: Store): Promise<Deck[]> {
  return loadOralDecks((await readSetting(store, studyGoalSetting)).certificate);
}

/** Cards from any shelf in the order asked, less those deleted or meant for another certificate. */
export async function findCards(store: Store, ids: readonly string[]): Promise<Card[]> {
  const wanted = [...new Set(ids)];
  const found = new Map<string, Card>();
  const add = (cards: readonly Card[]) => cards.forEach((card) => found.set(card.id, card));
  const missing = () => wanted.filter((id) => !found.has(id));

  add(aircraftCards);
  if (missing().length > 0) add(await findOwnCards(store, missing()));
  if (missing().length > 0) add((await loadStudentOralDecks(store)).flatMap(({ cards }) => cards));
  return wanted.flatMap((id) => found.get(id) ?? []);
}

export async function findOwnDeck(store: Store, id: string): Promise<Deck | undefined> {
  const category = await store.categories.findOne(id).exec();
  if (!category) return undefined;
  return { id, name: category.name, cards: await loadCategoryCards(store, id) };
}

export async function findDeck(store: Store, id: string): Promise<Deck | undefined> {
  const hasId = (deck: Deck) => deck.id === id;
  return (
    aircraftDecks.find(hasId) ??
    (await findOwnDeck(store, id)) ??
    (await loadStudentOralDecks(store)).find(hasId)
  );
}
