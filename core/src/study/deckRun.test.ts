import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DECK_START, moveTo, placeOf, resumeRun, startRun } from './deckRun.ts';
import { tally, type CardStatus } from './tally.ts';
import { makeCards } from './testing/makeCards.ts';

function markedDeck(marks: CardStatus[]) {
  const cards = makeCards(
    'deck',
    marks.map(() => ({})),
  );
  return { cards, statuses: new Map(cards.map(({ id }, index) => [id, marks[index]])) };
}

const decks = fc
  .array(fc.constantFrom<CardStatus>('new', 'known', 'review'), { minLength: 1, maxLength: 30 })
  .map(markedDeck);
const places = fc.record({
  reviewOnly: fc.boolean(),
  shuffleSeed: fc.option(fc.integer()),
  cardId: fc.constant(null),
});

describe('a pass through a deck', () => {
  it('starts on the first question, in the order written', () => {
    const { cards, statuses } = markedDeck(['known', 'new', 'review']);
    expect(startRun(cards, statuses, DECK_START)).toMatchObject({
      cards,
      index: 0,
      revealed: false,
    });
  });

  it('holds each card once, or with the filter each card marked Review', async () => {
    await fc.assert(
      fc.property(decks, places, ({ cards, statuses }, place) => {
        const run = startRun(cards, statuses, place);
        const { total, review } = tally(cards, statuses);
        expect(new Set(run.cards).size).toBe(run.cards.length);
        expect(tally(run.cards, statuses)).toMatchObject({
          total: place.reviewOnly ? review : total,
          review,
        });
      }),
    );
  });

  it('reopens on the same card in the same order', async () => {
    await fc.assert(
      fc.property(decks, places, fc.nat(), ({ cards, statuses }, place, step) => {
        const started = startRun(cards, statuses, place);
        fc.pre(started.cards.length > 0);
        const left = moveTo(started, step % started.cards.length);
        expect(resumeRun(cards, statuses, placeOf(left))).toEqual(left);
      }),
    );
  });

  it('reopens at the start once it was finished, or when its card was deleted', () => {
    const { cards, statuses } = markedDeck(['new', 'new', 'new']);
    const run = startRun(cards, statuses, DECK_START);
    expect(resumeRun(cards, statuses, placeOf(moveTo(run, 3))).index).toBe(0);
    expect(resumeRun(cards.slice(0, 2), statuses, placeOf(moveTo(run, 2))).index).toBe(0);
  });

  it('reopens on the next card to review when the one left is now known', () => {
    const { cards, statuses } = markedDeck(['review', 'known', 'new', 'review']);
    const run = resumeRun(cards, statuses, { ...DECK_START, reviewOnly: true, cardId: 'deck-1' });
    expect(placeOf(run).cardId).toBe('deck-3');
  });

  it('reopens unfiltered when nothing is left to review', () => {
    const { cards, statuses } = markedDeck(['known', 'known']);
    const run = resumeRun(cards, statuses, { ...DECK_START, reviewOnly: true, cardId: 'deck-1' });
    expect(run).toMatchObject({ reviewOnly: false, cards, index: 0 });
  });

  it('hides the answer on a move, and stays put at either end', () => {
    const { cards, statuses } = markedDeck(['new', 'new']);
    const run = { ...startRun(cards, statuses, DECK_START), revealed: true };
    expect(moveTo(run, 1)).toMatchObject({ index: 1, revealed: false });
    expect(moveTo(run, -1)).toBe(run);
    expect(moveTo(run, 3)).toBe(run);
  });
});
