import type { BackupRecord, Batch } from '@checkride/core/backup';
import { duplicateKey } from '@checkride/core/ownCards';
import type { TrackPoint } from '@checkride/core/track';
import type { Pace } from '@checkride/core/work';

import { recountCards } from '../cards/editCards.ts';
import { loadCategories } from '../cards/readCategories.ts';
import { putRecords } from '../putRecords.ts';
import { readPages } from '../readPages.ts';
import type { Store } from '../Store.ts';
import { writePoints } from '../tracks/trackPoints.ts';
import { mergeSettings } from './mergeSettings.ts';

interface Merge {
  add: (batch: Batch) => Promise<void>;
  finish: () => Promise<void>;
}

const never = (): boolean => false;
const ifNewer = (record: { updatedAt: number }, stored: { updatedAt: number }): boolean =>
  record.updatedAt > stored.updatedAt;

const textKey = ({ categoryId, question, answer }: BackupRecord<'cards'>): string =>
  [categoryId, duplicateKey(question), duplicateKey(answer)].join('\n');

/**
 * Adds what the store lacks, and replaces only what is older. A category of the same name, or the
 * same card in it, made separately on two devices, is taken to be one and keeps this device's id.
 */
export async function startMerge(store: Store, pace: Pace): Promise<Merge> {
  const categories = new Map(
    (await loadCategories(store)).map((category) => [category.id, category]),
  );
  const categoryByName = new Map(
    [...categories.values()].map(({ id, name }) => [duplicateKey(name), id]),
  );
  const cardIds = new Set<string>();
  const cardByText = new Map<string, string>();
  for await (const cards of readPages(store.cards)) {
    for (const card of cards) {
      cardIds.add(card.id);
      cardByText.set(textKey(card), card.id);
    }
    await pace(0);
  }

  const aliases = new Map<string, string>();
  const localId = (id: string): string => aliases.get(id) ?? id;

  function mergeCategory(record: BackupRecord<'categories'>) {
    const stored = categories.get(record.id);
    const namesake = categoryByName.get(duplicateKey(record.name)) ?? record.id;
    if (namesake !== record.id && !stored) aliases.set(record.id, namesake);
    if (namesake !== record.id || (stored && !ifNewer(record, stored))) return [];

    const merged = { ...record, cardCount: stored?.cardCount ?? 0 };
    if (stored) categoryByName.delete(duplicateKey(stored.name));
    categoryByName.set(duplicateKey(merged.name), merged.id);
    categories.set(merged.id, merged);
    return merged;
  }

  function mergeCard(record: BackupRecord<'cards'>) {
    const card = { ...record, categoryId: localId(record.categoryId) };
    const twin = cardIds.has(card.id) ? undefined : cardByText.get(textKey(card));
    if (twin) aliases.set(card.id, twin);
    return twin ? [] : card;
  }

  async function add(batch: Batch): Promise<void> {
    if (batch.kind === 'trackPoints')
      return mergePoints(store, batch.trackId, batch.records as TrackPoint[]);
    const { kind, records } = batch;
    switch (kind) {
      case 'categories':
        return putRecords(store.categories, records.flatMap(mergeCategory));
      case 'cards':
        return putRecords(store.cards, records.flatMap(mergeCard), ifNewer);
      case 'progress':
        return putRecords(
          store.progress,
          records.map((mark) => ({
            ...mark,
            id: localId(mark.id),
            categoryId: localId(mark.categoryId),
          })),
          (mark, stored) => mark.lastSeenAt > stored.lastSeenAt,
        );
      case 'reviews':
        return putRecords(
          store.reviews,
          records.map((review) => ({ ...review, itemId: localId(review.itemId) })),
          never,
        );
      case 'attempts':
        return putRecords(
          store.attempts,
          records.map((attempt) => ({
            ...attempt,
            categoryIds: attempt.categoryIds.map(localId),
            missedIds: attempt.missedIds.map(localId),
          })),
          never,
        );
      case 'routes':
        return putRecords(store.routes, records, never);
      case 'tracks':
        return putRecords(
          store.tracks,
          records.map((track) => ({ ...track, state: 'saved' as const })),
          ifNewer,
        );
      case 'settings':
        return mergeSettings(store, records);
    }
  }

  async function finish(): Promise<void> {
    for (const id of categories.keys()) await recountCards(store, id);
  }

  return { add, finish };
}

/** A saved track's points never change, so a track that is here already needs none. */
async function mergePoints(store: Store, trackId: string, points: TrackPoint[]): Promise<void> {
  if (!(await store.tracks.findOne(trackId).exec())) await writePoints(store, trackId, points);
}
