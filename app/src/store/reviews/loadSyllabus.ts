import type { Certificate } from '@checkride/core/content';
import type { Syllabus } from '@checkride/core/plan';

import { loadBuiltInDecks } from '#catalog/builtInDecks.ts';
import { procedures } from '#catalog/procedures.ts';

import { readRecords } from '../readRecords.ts';
import type { Store } from '../Store.ts';

const CARDS_PER_STEP = 1000;

export async function loadBuiltInSyllabus(certificate: Certificate | null): Promise<Syllabus> {
  const decks = await loadBuiltInDecks(certificate);
  return { decks, procedureIds: procedures.map(({ id }) => id), ownCardIds: [] };
}

export async function loadSyllabus(
  store: Store,
  certificate: Certificate | null,
): Promise<Syllabus> {
  const [builtIn, ownCardIds] = await Promise.all([
    loadBuiltInSyllabus(certificate),
    loadOwnCardIds(store),
  ]);
  return { ...builtIn, ownCardIds };
}

/** Oldest first. */
async function loadOwnCardIds(store: Store): Promise<string[]> {
  const cards: { id: string; createdAt: number }[] = [];
  for (let more = true; more;) {
    const selector = { id: { $gt: cards.at(-1)?.id ?? '' } };
    const page = await readRecords(
      store.cards.find({ selector, sort: [{ id: 'asc' }], limit: CARDS_PER_STEP }),
    );
    for (const { id, createdAt } of page) cards.push({ id, createdAt });
    more = page.length === CARDS_PER_STEP;
  }
  return cards.sort((a, b) => a.createdAt - b.createdAt).map(({ id }) => id);
}
