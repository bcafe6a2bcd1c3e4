import type { TrackPoint } from '@checkride/core/track';
import { getDefaultRevision, getDefaultRxDocumentMeta } from 'rxdb/plugins/core';
import { readRecords } from '../readRecords.ts';
import type { Store } from '../Store.ts';
import { written } from '../written.ts';
import type { TrackPointPage } from './trackPointSchema.ts';

const PAGE_SIZE = 32;

/** In the order flown. */
export async function readPoints(store: Store, trackId: string): Promise<TrackPoint[]> {
  const query = store.trackPoints.find({ selector: { trackId }, sort: [{ t: 'asc' }] });
  return (await readRecords(query)).flatMap((page) => page.points);
}

/**
 * Goes straight to the collection's storage. `bulkUpsert` is not atomic, and caches each revision
 * of each page until the garbage collector gets to it.
 */
async function putPages(store: Store, pages: TrackPointPage[]): Promise<void> {
  const { storageInstance } = store.trackPoints;
  const ids = pages.map(({ id }) => id);
  const stored = await storageInstance.findDocumentsById(ids, true);
  const previous = new Map(stored.map((page) => [page.id, page]));
  const rows = pages.map((page) => ({
    previous: previous.get(page.id),
    document: {
      ...page,
      _deleted: false,
      _attachments: {},
      _rev: getDefaultRevision(),
      _meta: getDefaultRxDocumentMeta(),
    },
  }));
  await written(storageInstance.bulkWrite(rows, 'track-points'));
}

/**
 * Stores points, and returns those of a last page that has room left. Putting
 * them at the front of the next call fills that page.
 */
export async function writePoints(
  store: Store,
  trackId: string,
  points: readonly TrackPoint[],
): Promise<TrackPoint[]> {
  const pages = points.flatMap(({ t }, index) =>
    index % PAGE_SIZE === 0
      ? { id: `${trackId}:${t}`, trackId, t, points: points.slice(index, index + PAGE_SIZE) }
      : [],
  );
  if (pages.length > 0) await putPages(store, pages);
  return points.slice(points.length - (points.length % PAGE_SIZE));
}
