import { appliesTo, type BuiltInDeck, type Certificate } from '../content/index.ts';
import type { Deck, Shelf } from './Card.ts';

/** Makes bundled content ready to study, without the cards meant for another certificate. */
export function shelveDeck(deck: BuiltInDeck, shelf: Shelf, certificate: Certificate | null): Deck {
  return {
    ...deck,
    cards: deck.cards
      .filter((card) => appliesTo(card, certificate))
      .map((card) => ({ ...card, categoryId: deck.id, shelf })),
  };
}
