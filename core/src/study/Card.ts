import type { BuiltInCard } from '../content/index.ts';

/** Where a card comes from: the aircraft's categories, the oral exam's decks or the student. */
export type Shelf = 'aircraft' | 'oral' | 'own';

/** Any card that can be studied. The student's own have only the required fields. */
export interface Card extends Partial<BuiltInCard> {
  id: string;
  categoryId: string;
  shelf: Shelf;
  question: string;
  answer: string;
}

/** A category with its cards. */
export interface Deck {
  id: string;
  name: string;
  cards: readonly Card[];
}
