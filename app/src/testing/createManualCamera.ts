import { createElement, useEffect } from 'react';

/**
 * A `Camera` port that records into `createMemoryFiles`. Tests may set `access` and `clipBytes`,
 * read `recording`, and call `interrupt` as a phone call would.
 */
export function createManualCamera(files) {
  let clips = 0;
  const camera = {
    access: 'granted',
    clipBytes: 8e6,
    recording: false,
    interrupt: (_error) => {},
    record: (folder, stop) =>
      new Promise((resolve) => {
        const path = `${folder}/clip-${++clips}.mp4`;
        files.stored.set(path, {
          path,
          sizeBytes: camera.clipBytes,
          modifiedAt: Date.now() + clips,
        });
        camera.recording = true;
        camera.interrupt = (error) => {
          camera.recording = false;
          resolve({ path, error });
        };
        stop.addEventListener('abort', () => camera.interrupt());
      }),
    requestAccess: async () => camera.access,
    loadPreview: async () =>
      function Preview({ facing, onLive }) {
        useEffect(() => onLive(camera), [onLive]);
        return createElement('View', { accessibilityLabel: `${facing} camera` });
      },
    loadPlayer: async () =>
      function Player(props) {
        return createElement('View', { ...props, testID: 'player' });
      },
    salvage: async () => {},
    inspect: async () => ({ durationSec: 10, thumbnailUri: 'file:///cache/thumbnail.jpg' }),
  };
  return camera;
}
