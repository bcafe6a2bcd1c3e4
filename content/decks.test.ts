import { globSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { deckSchema, type BuiltInDeck } from '../core/src/content/deckSchema.ts';

function readDecks(...patterns: string[]): (BuiltInDeck & { file: string })[] {
  return globSync(patterns, { cwd: import.meta.dirname }).map((file) => ({
    ...JSON.parse(readFileSync(join(import.meta.dirname, file), 'utf8')),
    file,
  }));
}

const repeated = (values: string[]) =>
  values.filter((value, index) => values.indexOf(value) !== index);

describe('every deck', () => {
  const decks = readDecks('oral/*.json', 'aircraft/*/{cards,oral}/*.json');
  const cards = decks.flatMap((deck) => deck.cards);

  it.each(decks)('$file fits the schema', ({ file: _, ...deck }) => {
    expect(deckSchema.safeParse(deck).error?.issues).toBeUndefined();
  });

  it('has an id and a name of its own', () => {
    expect(repeated(decks.map(({ id }) => id))).toEqual([]);
    expect(repeated(decks.map(({ name }) => name.toLowerCase()))).toEqual([]);
  });

  it('shares no card id with any other', () => {
    expect(repeated(cards.map(({ id }) => id))).toEqual([]);
  });

  it('names only cards that exist as also true', () => {
    const ids = new Set(cards.map(({ id }) => id));
    expect(cards.flatMap(({ alsoTrue = [] }) => alsoTrue).filter((id) => !ids.has(id))).toEqual([]);
  });
});

describe('the Cessna 162 categories', () => {
  const decks = readDecks('aircraft/cessna-162/cards/*.json');
  const cards = decks.flatMap((deck) => deck.cards);

  it('have the specified names and sizes', () => {
    expect(Object.fromEntries(decks.map((deck) => [deck.name, deck.cards.length]))).toEqual({
      Limitations: 27,
      'Aircraft General': 12,
      Electrical: 5,
      'Landing Gear & Brakes': 3,
      'Fuel Systems': 7,
      Powerplant: 10,
      'Flight Controls': 8,
    });
  });

  it('are in files named after their ids', () => {
    expect(decks.map(({ file }) => basename(file, '.json'))).toEqual(decks.map(({ id }) => id));
  });

  it('hold for both certificates, so that their sizes never vary', () => {
    expect(cards.filter(({ appliesTo }) => appliesTo !== 'both')).toEqual([]);
  });

  it('cite an edition of the POH and a place in it on every card', () => {
    const citation = /^POH( 162PHUS-\d\d, pp?\. \d-\d+|, early edition, Section \d, sheet \d+)/;
    expect(cards.filter(({ source }) => !citation.test(source))).toEqual([]);
  });
});
