import type { Certificate } from '@checkride/core/content';
import { shelveDeck, type Deck } from '@checkride/core/study';

import { aircraftDecks } from './aircraftDecks.ts';

/** The Oral Exam decks for a certificate. They are large, so they load on first use. */
export async function loadOralDecks(certificate: Certificate | null): Promise<Deck[]> {
  const { oralDecks } = await import('./oralDecks.ts');
  return oralDecks.map((deck) => shelveDeck(deck, 'oral', certificate));
}

export async function loadBuiltInDecks(certificate: Certificate | null): Promise<Deck[]> {
  return [...aircraftDecks, ...(await loadOralDecks(certificate))];
}
