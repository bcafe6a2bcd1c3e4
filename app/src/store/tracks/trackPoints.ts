import type { TrackPoint } from '@checkride/core/track';
import { putRecords } from '../putRecords.ts';
import { readRecords } from '../readRecords.ts';
import type { Store } from '../Store.ts';

const PAGE_SIZE = 32;

/** In the order flown. */
export async function readPoints(store: Store, trackId: string): Promise<TrackPoint[]> {
  const query = store.trackPoints.find({ selector: { trackId }, sort: [{ t: 'asc' }] });
  return (await readRecords(query)).flatMap((page) => page.points);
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
  await putRecords(store.trackPoints, pages);
  return points.slice(points.length - (points.length % PAGE_SIZE));
}
