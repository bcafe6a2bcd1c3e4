import { firstValueFrom, fromEvent, merge, timeout } from 'rxjs';

import { thumbnail } from '../../thumbnail.ts';

export async function until(video: HTMLVideoElement, event: string): Promise<void> {
  await firstValueFrom(
    merge(fromEvent(video, event), fromEvent(video, 'error')).pipe(timeout(thumbnail.patience)),
  );
  if (video.error) throw new Error(video.error.message);
}

/** Gives back the decoder, and stops reading the file. */
export function unload(video: HTMLVideoElement): void {
  video.removeAttribute('src');
  video.load();
}

export async function seek(video: HTMLVideoElement, seconds: number): Promise<void> {
  video.currentTime = seconds;
  await until(video, 'seeked');
}

/** MediaRecorder's WebM states no length, so it has no seek bar until the browser has seen its end. */
export async function findDuration(video: HTMLVideoElement): Promise<number> {
  if (video.duration === Infinity) {
    await seek(video, Number.MAX_SAFE_INTEGER);
    await seek(video, 0);
  }
  if (!Number.isFinite(video.duration)) throw new Error('The clip has no end');
  return video.duration;
}
