import type { LocationService } from '#ports/LocationService.ts';
import type { Store } from '../Store.ts';

/** Runs at launch. With no flight under way it is one indexed query, and loads no more code. */
export async function resumeRecording(store: Store, location: LocationService): Promise<void> {
  if ((await store.tracks.count({ selector: { state: 'recording' } }).exec()) === 0) return;
  const { openRecorder } = await import('./openRecorder.ts');
  await openRecorder(store, location);
}
