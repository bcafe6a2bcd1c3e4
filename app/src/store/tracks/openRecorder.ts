import { canResume, lastActiveAt } from '@checkride/core/track';
import { createQueue } from '@checkride/core/work';
import { BehaviorSubject, firstValueFrom, type Observable } from 'rxjs';
import type { LocationAccess, LocationListener, LocationService } from '#ports/LocationService.ts';
import type { Store } from '../Store.ts';
import {
  beginRecording,
  finishRecording,
  loadRecording,
  recordFixes,
  type Recording,
} from './recording.ts';
import { watchTracks } from './tracks.ts';

interface RecorderState {
  recording: Recording | null;
  /** Anything but `granted` means that access was lost during the recording. */
  access: LocationAccess;
}

export interface Recorder {
  state$: Observable<RecorderState>;
  /** Asks for access and, if it is granted, begins a track or reconnects the one under way. */
  start: () => Promise<LocationAccess>;
  /** Gives the saved track's id, or null when there was nothing to save. */
  stop: () => Promise<string | null>;
  /** Finds out why fixes have stopped, and reconnects if lost access has come back. */
  diagnose: () => void;
}

const opened = new WeakMap<Store, Promise<Recorder>>();

/** The store's one recorder. Opening it resumes or saves a flight that the app's death cut off. */
export function openRecorder(store: Store, location: LocationService): Promise<Recorder> {
  const recorder =
    opened.get(store) ??
    createRecorder(store, location).catch((error: unknown) => {
      opened.delete(store);
      throw error;
    });
  opened.set(store, recorder);
  return recorder;
}

async function createRecorder(store: Store, location: LocationService): Promise<Recorder> {
  const state$ = new BehaviorSubject<RecorderState>({ recording: null, access: 'granted' });
  const publish = (recording: Recording | null) => state$.next({ recording, access: 'granted' });
  // Fixes, Start and Stop take turns, so that none sees another half done.
  const inTurn = createQueue();

  const listener: LocationListener = {
    onError: diagnose,
    onFixes: (fixes) =>
      inTurn(async () => {
        const { recording, access } = state$.value;
        if (!recording) return;
        const next = await recordFixes(store, recording, fixes);
        const gotUsableFix = next.progress.lastFix !== recording.progress.lastFix;
        state$.next({ recording: next, access: gotUsableFix ? 'granted' : access });
      }),
  };

  function diagnose(): void {
    inTurn(async () => {
      const { recording, access: before } = state$.value;
      if (!recording) return;
      const access = await location.checkAccess();
      if (access === before) return;
      if (access === 'granted') await location.start(listener);
      state$.next({ recording, access });
    }).catch(console.warn);
  }

  async function start(): Promise<void> {
    const { recording } = state$.value;
    try {
      await location.start(listener);
      publish(recording ?? (await beginRecording(store)));
    } catch (error) {
      if (!recording) await location.stop();
      throw error;
    }
  }

  async function stop(): Promise<string | null> {
    const { recording } = state$.value;
    if (!recording) return null;
    // Saved first: if that fails, the flight goes on recording.
    const trackId = await finishRecording(store, recording, store.now());
    publish(null);
    await location.stop();
    return trackId;
  }

  async function resume(recording: Recording): Promise<boolean> {
    if (!canResume(recording.progress, store.now())) return false;
    if ((await location.checkAccess()) !== 'granted') return false;
    await location.start(listener);
    publish(recording);
    return true;
  }

  async function recover(): Promise<void> {
    const [track] = await firstValueFrom(watchTracks(store, 'recording'));
    if (!track) return;
    const recording = await loadRecording(store, track);
    // Whatever keeps the flight from resuming, it is saved.
    if (await resume(recording).catch(() => false)) return;
    await finishRecording(store, recording, lastActiveAt(recording.progress));
    await location.stop();
  }

  await inTurn(recover);
  return {
    state$,
    diagnose,
    stop: () => inTurn(stop),
    async start() {
      // Out of turn, since a permission prompt can stay open for as long as it likes.
      const access = await location.requestAccess();
      if (access === 'granted') await inTurn(start);
      return access;
    },
  };
}
