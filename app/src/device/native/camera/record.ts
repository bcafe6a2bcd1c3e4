import { SECOND } from '@checkride/core/time';
import type { CameraView } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import type { Take } from '#ports/Camera.ts';

import { files } from '../files.ts';
import { salvage } from './salvage.ts';

export async function record(view: CameraView, folder: string, stop: AbortSignal): Promise<Take> {
  let insisting: ReturnType<typeof setInterval> | undefined;
  const end = (): void => {
    view.stopRecording();
    // A stop that reaches the camera before it has begun is ignored.
    insisting ??= setInterval(() => view.stopRecording(), SECOND);
  };
  stop.addEventListener('abort', end);
  // The system takes the camera from an app in the background. Stopping first closes the file well.
  const leaving = AppState.addEventListener('change', (state) => {
    if (state === 'background') end();
  });

  try {
    // H.264 plays wherever a clip is shared, and iOS applies a bit rate only to a named codec.
    const clip = await view.recordAsync({ codec: 'avc1' });
    if (!clip) throw new Error('The camera has closed');
    const path = `${folder}/${Paths.basename(clip.uri)}`;
    await files.keep(clip.uri, path);
    return { path };
  } catch (error) {
    return { path: (await salvage(folder)).at(-1) ?? null, error: error as Error };
  } finally {
    stop.removeEventListener('abort', end);
    leaving.remove();
    clearInterval(insisting);
  }
}
