import { SECOND } from '@checkride/core/time';
import { concatMap, fromEvent, lastValueFrom, merge, takeUntil } from 'rxjs';

import type { Take } from '#ports/Camera.ts';

import { openAppender } from './openAppender.ts';

/** Best first. MP4 can be indexed as it is written, and plays on more devices than WebM. */
const MP4_TYPES = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/mp4;codecs=avc1,opus', 'video/mp4'];

const OPTIONS = {
  videoBitsPerSecond: 4_000_000,
  // Chromium hands over MP4 data only at a key frame, so this bounds what a crash can lose.
  videoKeyFrameIntervalDuration: SECOND,
};

/** Writes each second of the stream to the file as it arrives, so none of it gathers in memory. */
export async function record(
  stream: MediaStream,
  folder: string,
  stop: AbortSignal,
): Promise<Take> {
  const mp4 = MP4_TYPES.find((type) => MediaRecorder.isTypeSupported(type));
  const recorder = new MediaRecorder(stream, { ...OPTIONS, mimeType: mp4 ?? 'video/webm' });
  const path = `${folder}/${crypto.randomUUID()}.${mp4 ? 'mp4' : 'webm'}`;
  const file = openAppender(path);
  // A phone mutes a page's camera and microphone for a call, and when the browser is left.
  const stopping = merge(fromEvent(stop, 'abort'), fromEvent(stream.getTracks(), 'mute')).subscribe(
    () => recorder.stop(),
  );

  const take: Take = { path: null };
  recorder.onerror = ({ error }: ErrorEvent) => (take.error = error as Error);
  const written = fromEvent<BlobEvent>(recorder, 'dataavailable').pipe(
    takeUntil(fromEvent(recorder, 'stop')),
    concatMap(async ({ data }) => {
      await file.append(data);
      take.path = path;
    }),
  );

  try {
    recorder.start(SECOND);
    await lastValueFrom(written, { defaultValue: undefined });
  } catch (error) {
    take.error = error as Error;
    recorder.stop();
  }
  stopping.unsubscribe();
  file.close();
  return take;
}
