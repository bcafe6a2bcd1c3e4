import type { TrackPoint } from '@checkride/core/track';
import { combineLatest, map, type Observable } from 'rxjs';
import type { Store } from '../Store.ts';
import { toRecords } from '../toRecords.ts';
import { written } from '../written.ts';
import { readPoints } from './trackPoints.ts';
import type { TrackRecord } from './trackSchema.ts';

/** Newest first. */
export function watchTracks(store: Store, state: TrackRecord['state']): Observable<TrackRecord[]> {
  const query = store.tracks.find({ selector: { state }, sort: [{ startedAt: 'desc' }] });
  return query.$.pipe(map(toRecords));
}

/** Follows a track's record. Its points are read once, since a saved track's never change. */
export function watchTrack(
  store: Store,
  id: string,
): Observable<{ track: TrackRecord | null; points: TrackPoint[] }> {
  return combineLatest({
    track: store.tracks.findOne(id).$.pipe(map((track) => track?.toJSON() ?? null)),
    points: readPoints(store, id),
  });
}

export async function updateTrack(
  store: Store,
  id: string,
  changes: Partial<Omit<TrackRecord, 'id' | 'updatedAt'>>,
): Promise<void> {
  const track = await store.tracks.findOne(id).exec(true);
  await track.incrementalPatch({ ...changes, updatedAt: store.now() });
}

/** Points go first: interrupted, this leaves a track to delete again, not positions nobody sees. */
export async function deleteTrack(store: Store, id: string): Promise<void> {
  await store.trackPoints.find({ selector: { trackId: id } }).remove();
  await written(store.tracks.bulkRemove([id]));
}
