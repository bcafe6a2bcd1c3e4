export type { Card, Deck, Shelf } from './Card.ts';
export { createCardSearch } from './createCardSearch.ts';
export {
  DECK_START,
  moveTo,
  placeOf,
  resumeRun,
  startRun,
  type DeckOptions,
  type DeckPlace,
  type DeckRun,
} from './deckRun.ts';
export { shelveDeck } from './shelveDeck.ts';
export { tally, type CardStatus, type Mark, type Statuses, type Tally } from './tally.ts';
