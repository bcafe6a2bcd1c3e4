import type { Certificate } from '@checkride/core/content';
import type { Syllabus } from '@checkride/core/plan';
import { take } from 'rxjs';

import { loadBuiltInDecks } from '#catalog/builtInDecks.ts';
import { procedures } from '#catalog/procedures.ts';

import { readPages } from '../readPages.ts';
import type { Store } from '../Store.ts';

/** Reading thousands of cards takes a moment, so their ids are kept until one of them changes. */
const keptIds = new WeakMap<Store, Promise<string[]>>();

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

function loadOwnCardIds(store: Store): Promise<string[]> {
  const kept = keptIds.get(store);
  if (kept) return kept;
  const ids = readOwnCardIds(store);
  const forget = (): boolean => keptIds.delete(store);
  keptIds.set(store, ids);
  ids.catch(forget);
  store.cards.storageInstance.changeStream().pipe(take(1)).subscribe(forget);
  return ids;
}

/** Oldest first. */
async function readOwnCardIds(store: Store): Promise<string[]> {
  const created = new Map<string, number>();
  for await (const cards of readPages(store.cards)) {
    for (const { id, createdAt } of cards) created.set(id, createdAt);
  }
  return [...created].sort((a, b) => a[1] - b[1]).map(([id]) => id);
}
