import { seededRandom, shuffle } from '../random/index.ts';
import type { Card } from './Card.ts';
import type { Statuses } from './tally.ts';

export interface DeckOptions {
  reviewOnly: boolean;
  /** The seed of the shuffle, or null for the deck's own order. */
  shuffleSeed: number | null;
}

/** Enough to reopen a deck where it was left, even after its cards have changed. */
export interface DeckPlace extends DeckOptions {
  cardId: string | null;
}

/** One pass through a deck. Its list is fixed at the start, so marking a card never shifts it. */
export interface DeckRun extends DeckOptions {
  cards: readonly Card[];
  /** One past the last card means that the pass is over. */
  index: number;
  revealed: boolean;
}

export const DECK_START: DeckPlace = { reviewOnly: false, shuffleSeed: null, cardId: null };

export function startRun(deck: readonly Card[], statuses: Statuses, place: DeckPlace): DeckRun {
  const { reviewOnly, shuffleSeed, cardId } = place;
  // Shuffling before filtering keeps the order of the cards that remain when marks change.
  const ordered = shuffleSeed === null ? deck : shuffle(deck, seededRandom(shuffleSeed));
  const isShown = ({ id }: Card) => !reviewOnly || statuses.get(id) === 'review';
  const cards = ordered.filter(isShown);

  const left = ordered.findIndex(({ id }) => id === cardId);
  const passed = ordered.slice(0, Math.max(0, left)).filter(isShown).length;
  const index = passed < cards.length ? passed : 0;
  return { reviewOnly, shuffleSeed, cards, index, revealed: false };
}

/** As `startRun`, but a Review filter with nothing left in it is dropped. */
export function resumeRun(deck: readonly Card[], statuses: Statuses, place: DeckPlace): DeckRun {
  const run = startRun(deck, statuses, place);
  return run.cards.length > 0
    ? run
    : startRun(deck, statuses, { ...DECK_START, shuffleSeed: place.shuffleSeed });
}

/** Every card comes up question first. A move past either end changes nothing. */
export function moveTo(run: DeckRun, index: number): DeckRun {
  return index < 0 || index > run.cards.length ? run : { ...run, index, revealed: false };
}

export function placeOf({ reviewOnly, shuffleSeed, cards, index }: DeckRun): DeckPlace {
  return { reviewOnly, shuffleSeed, cardId: cards[index]?.id ?? null };
}
