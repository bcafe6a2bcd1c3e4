import { SECONDS_PER_ANSWER } from '../goal/index.ts';
import type { Deck } from '../study/index.ts';
import type { Item } from './Student.ts';

/** Every aircraft's content gives its limitations deck this id. */
const LIMITATIONS = 'limitations';

/** All that a student has to learn. */
export interface Syllabus {
  decks: readonly Deck[];
  procedureIds: readonly string[];
  ownCardIds: readonly string[];
}

/** Takes one from each deck in turn, so that a few days of study touch every subject. */
export function itemsOf({ decks, procedureIds, ownCardIds }: Syllabus): Item[] {
  const { drill, recall } = SECONDS_PER_ANSWER;
  const piles: Item[][] = [
    ...decks.map((deck) =>
      deck.cards.map(({ id }) => ({ id, seconds: recall, vital: deck.id === LIMITATIONS })),
    ),
    procedureIds.map((id) => ({ id, seconds: drill, vital: true })),
    ownCardIds.map((id) => ({ id, seconds: recall, vital: false })),
  ];
  // Each pile gets equal time, which puts three cards between one drill and the next.
  return piles
    .flatMap((pile) => pile.map((item, index) => ({ item, turn: (index + 1) * item.seconds })))
    .sort((a, b) => a.turn - b.turn)
    .map(({ item }) => item);
}
