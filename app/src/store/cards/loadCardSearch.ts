import { createCardSearch, type Card } from '@checkride/core/study';

import { aircraftDecks } from '#catalog/aircraftDecks.ts';

import type { Store } from '../Store.ts';
import { loadStudentOralDecks } from './findCards.ts';
import { loadCategories } from './readCategories.ts';
import { loadOwnCards } from './readOwnCards.ts';

export interface CardSearch {
  size: number;
  find: (query: string) => Card[];
  categoryNames: ReadonlyMap<string, string>;
}

/** A search over every card that the student can study. */
export async function loadCardSearch(store: Store): Promise<CardSearch> {
  const [oralDecks, categories, ownCards] = await Promise.all([
    loadStudentOralDecks(store),
    loadCategories(store),
    loadOwnCards(store),
  ]);
  const decks = [...aircraftDecks, ...oralDecks];
  const cards = [...decks.flatMap((deck) => deck.cards), ...ownCards];
  return {
    size: cards.length,
    find: createCardSearch(cards),
    categoryNames: new Map([...decks, ...categories].map(({ id, name }) => [id, name])),
  };
}
