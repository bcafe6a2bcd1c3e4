import type { CameraAccess } from '#ports/Camera.ts';

import { isDomError } from '../isDomError.ts';
import { closeStream } from './closeStream.ts';

/** Not every browser will say. */
const stateOf = (name: PermissionName): Promise<PermissionState> =>
  navigator.permissions.query({ name }).then(
    ({ state }) => state,
    () => 'prompt',
  );

export async function requestAccess(): Promise<CameraAccess> {
  if (!('mediaDevices' in navigator && 'MediaRecorder' in window)) return 'unavailable';
  const states = await Promise.all([stateOf('camera'), stateOf('microphone')]);
  if (states.every((state) => state === 'granted')) return 'granted';
  try {
    closeStream(await navigator.mediaDevices.getUserMedia({ video: true, audio: true }));
    return 'granted';
  } catch (error) {
    if (!isDomError(error, 'NotAllowedError')) return 'unavailable';
    const [camera, microphone] = await Promise.all([stateOf('camera'), stateOf('microphone')]);
    const onlyMicrophone = camera === 'granted' || (camera === 'prompt' && microphone === 'denied');
    return onlyMicrophone ? 'microphoneDenied' : 'cameraDenied';
  }
}
