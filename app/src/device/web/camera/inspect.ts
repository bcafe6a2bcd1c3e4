import type { ClipFacts } from '#ports/Camera.ts';

import { thumbnail } from '../../thumbnail.ts';
import { findDuration, seek, unload, until } from './videoElement.ts';

export async function inspect(uri: string): Promise<ClipFacts> {
  const video = document.createElement('video');
  Object.assign(video, { muted: true, playsInline: true, preload: 'auto', src: uri });
  try {
    await until(video, 'loadedmetadata');
    const durationSec = await findDuration(video);
    await seek(video, thumbnail.timeIn(durationSec));
    return { durationSec, thumbnailUri: picture(video) };
  } finally {
    unload(video);
  }
}

function picture(video: HTMLVideoElement): string {
  const { videoWidth, videoHeight } = video;
  if (videoWidth === 0) throw new Error('The clip has no picture');
  const scale = Math.min(1, thumbnail.size / Math.max(videoWidth, videoHeight));
  const canvas = document.createElement('canvas');
  canvas.width = videoWidth * scale;
  canvas.height = videoHeight * scale;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', thumbnail.quality);
}
