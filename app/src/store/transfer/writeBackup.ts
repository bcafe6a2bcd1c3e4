import { encodeBackup, type BackupRecord, type Batch } from '@checkride/core/backup';
import type { Pace } from '@checkride/core/work';

import { readPages } from '../readPages.ts';
import type { Store } from '../Store.ts';
import { readPoints } from '../tracks/trackPoints.ts';

/** A whole number of the store's pages, so that a restored track is stored as a recorded one is. */
const POINTS_PER_LINE = 1024;
/** For the progress bar, a track counts as this many small records. */
const TRACK_WEIGHT = 1000;

/** Whatever a record refers to comes before it, and a track comes after its points. */
async function* readBatches(store: Store): AsyncGenerator<Batch> {
  for await (const records of readPages(store.categories)) yield { kind: 'categories', records };
  for await (const records of readPages(store.cards)) yield { kind: 'cards', records };
  for await (const records of readPages(store.progress)) yield { kind: 'progress', records };
  for await (const records of readPages(store.reviews)) yield { kind: 'reviews', records };
  for await (const records of readPages(store.attempts)) yield { kind: 'attempts', records };
  for await (const records of readPages(store.routes)) yield { kind: 'routes', records };

  for await (const tracks of readPages(store.tracks)) {
    for (const track of tracks.filter(({ state }) => state === 'saved')) {
      const points = await readPoints(store, track.id);
      for (let start = 0; start < points.length; start += POINTS_PER_LINE) {
        yield {
          kind: 'trackPoints',
          trackId: track.id,
          records: points.slice(start, start + POINTS_PER_LINE),
        };
      }
      yield { kind: 'tracks', records: [track] };
    }
  }

  for await (const settings of readPages(store.settings)) {
    const records = settings
      .filter(({ backedUp }) => backedUp)
      .map(({ id, json, updatedAt }) => ({ id, value: JSON.parse(json) as unknown, updatedAt }));
    yield { kind: 'settings', records: records as BackupRecord<'settings'>[] };
  }
}

/** The backup file's text, line by line. */
export async function* writeBackup(store: Store, pace: Pace): AsyncGenerator<string> {
  const { cards, progress, reviews, tracks } = store;
  const counts = await Promise.all([
    cards.count().exec(),
    progress.count().exec(),
    reviews.count().exec(),
  ]);
  const total = counts.reduce(
    (sum, count) => sum + count,
    1 + TRACK_WEIGHT * (await tracks.count().exec()),
  );

  async function* paced(): AsyncGenerator<Batch> {
    let done = 0;
    for await (const batch of readBatches(store)) {
      await pace(Math.min(1, done / total));
      if (batch.kind !== 'trackPoints')
        done += batch.kind === 'tracks' ? TRACK_WEIGHT : batch.records.length;
      yield batch;
    }
  }
  for await (const line of encodeBackup(paced(), store.now(), store.hash)) yield `${line}\n`;
}
