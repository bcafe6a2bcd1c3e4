import {
  DEFAULT_TRACK_NAME,
  nameTrack,
  progressOf,
  sampleFixes,
  type Fix,
  type Progress,
  type TrackPoint,
} from '@checkride/core/track';
import { loadAirports } from '#catalog/airports.ts';
import type { Store } from '../Store.ts';
import { readPoints, writePoints } from './trackPoints.ts';
import { deleteTrack, updateTrack } from './tracks.ts';
import type { TrackRecord } from './trackSchema.ts';

/** A track that is being written. */
export interface Recording {
  trackId: string;
  progress: Progress;
  /** The page being filled, and whatever the store has refused since. */
  tail: TrackPoint[];
  writeFailed: boolean;
}

export async function beginRecording(store: Store): Promise<Recording> {
  const now = store.now();
  const track = await store.tracks.insert({
    id: store.newId(),
    name: DEFAULT_TRACK_NAME,
    state: 'recording',
    startedAt: now,
    endedAt: null,
    distanceNm: 0,
    updatedAt: now,
  });
  return loadRecording(store, track);
}

export async function loadRecording(store: Store, track: TrackRecord): Promise<Recording> {
  const progress = progressOf(track.startedAt, await readPoints(store, track.id));
  return { trackId: track.id, progress, tail: [], writeFailed: false };
}

/** Stores the points among these fixes at once. Refused points go with the next write. */
export async function recordFixes(
  store: Store,
  recording: Recording,
  fixes: readonly Fix[],
): Promise<Recording> {
  const { progress, points } = sampleFixes(recording.progress, fixes, store.now());
  if (points.length === 0) return { ...recording, progress };

  const { trackId } = recording;
  const tail = [...recording.tail, ...points];
  try {
    return { trackId, progress, tail: await writePoints(store, trackId, tail), writeFailed: false };
  } catch {
    return { trackId, progress, tail, writeFailed: true };
  }
}

/** Gives the saved track's id, or null for a track with no point, which is not kept. */
export async function finishRecording(
  store: Store,
  { trackId, progress, tail }: Recording,
  endedAt: number,
): Promise<string | null> {
  const { firstPoint, lastPoint, distanceNm } = progress;
  if (!firstPoint || !lastPoint) {
    await deleteTrack(store, trackId);
    return null;
  }
  await writePoints(store, trackId, tail);
  const name = await loadAirports().then(
    (airports) => nameTrack(firstPoint, lastPoint, airports),
    () => DEFAULT_TRACK_NAME,
  );
  await updateTrack(store, trackId, { state: 'saved', name, endedAt, distanceNm });
  return trackId;
}
