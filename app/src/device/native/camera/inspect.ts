import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import { firstValueFrom, Observable, timeout } from 'rxjs';

import type { ClipFacts } from '#ports/Camera.ts';

import { thumbnail } from '../../thumbnail.ts';

export async function inspect(uri: string): Promise<ClipFacts> {
  const player = createVideoPlayer(null);
  try {
    const durationSec = await firstValueFrom(load(player, uri).pipe(timeout(thumbnail.patience)));
    const [frame] = await player.generateThumbnailsAsync([thumbnail.timeIn(durationSec)], {
      maxWidth: thumbnail.size,
      maxHeight: thumbnail.size,
    });
    if (!frame) throw new Error('The clip has no picture');
    const image = await ImageManipulator.manipulate(frame).renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: thumbnail.quality });
    return { durationSec, thumbnailUri: saved.uri };
  } finally {
    player.release();
  }
}

/** Gives the clip's length in seconds once the player has read it. */
function load(player: VideoPlayer, uri: string): Observable<number> {
  return new Observable((subscriber) => {
    const listeners = [
      player.addListener('sourceLoad', ({ duration }) => {
        if (duration > 0) subscriber.next(duration);
      }),
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'readyToPlay') subscriber.next(player.duration);
        if (status === 'error') subscriber.error(new Error(error?.message));
      }),
    ];
    player.replaceAsync(uri).catch((error: unknown) => subscriber.error(error));
    return () => listeners.forEach((listener) => listener.remove());
  });
}
