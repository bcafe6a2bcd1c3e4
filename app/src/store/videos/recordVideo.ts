import { SECOND } from '@checkride/core/time';
import { MIN_STORAGE_BYTES } from '@checkride/core/videos';
import { exhaustMap, filter, interval } from 'rxjs';

import type { LiveCamera, Take } from '#ports/Camera.ts';
import type { Files } from '#ports/Files.ts';

import type { Store } from '../Store.ts';
import { adoptClip } from './adoptClip.ts';
import { pictureClip } from './pictureClip.ts';
import { CLIPS, inTurn, type VideoPorts } from './videoFiles.ts';

export type Ending = 'stopped' | 'lowStorage' | 'interrupted';

export type RecordingOutcome =
  | { status: 'kept'; videoId: string; ending: Ending }
  | { status: 'noRoom' }
  | { status: 'tooShort' };

const STORAGE_CHECK_PERIOD = 2 * SECOND;

/** Records until `stop` fires, storage runs low or the system interrupts, and keeps the clip. */
export function recordVideo(
  store: Store,
  ports: VideoPorts,
  camera: LiveCamera,
  stop: AbortSignal,
): Promise<RecordingOutcome> {
  const { files } = ports;
  return inTurn(store, async () => {
    if (!(await files.hasRoomFor(MIN_STORAGE_BYTES))) return { status: 'noRoom' };
    if (stop.aborted) return { status: 'tooShort' };

    const { path, error, ending } = await recordWhileRoom(files, camera, stop);
    const video = path === null ? null : await adoptClip(store, files, path);
    if (!video) {
      if (error && ending !== 'stopped') throw error;
      return { status: ending === 'lowStorage' ? 'noRoom' : 'tooShort' };
    }
    // The pilot can be naming the clip meanwhile.
    void pictureClip(store, ports, video);
    return { status: 'kept', videoId: video.id, ending };
  });
}

async function recordWhileRoom(
  files: Files,
  camera: LiveCamera,
  stop: AbortSignal,
): Promise<Take & { ending: Ending }> {
  const isFull = async (): Promise<boolean> =>
    !(await files.hasRoomFor(MIN_STORAGE_BYTES).catch(() => true));
  const halt = new AbortController();
  let ending: Ending | undefined;
  const end = (why: Ending): void => {
    ending ??= why;
    halt.abort();
  };

  stop.addEventListener('abort', () => end('stopped'));
  const watching = interval(STORAGE_CHECK_PERIOD)
    .pipe(exhaustMap(isFull), filter(Boolean))
    .subscribe(() => end('lowStorage'));
  const take = await camera.record(CLIPS, halt.signal).finally(() => watching.unsubscribe());
  // Another app can fill the disk between two checks, and the camera then gives up by itself.
  return { ...take, ending: ending ?? ((await isFull()) ? 'lowStorage' : 'interrupted') };
}
