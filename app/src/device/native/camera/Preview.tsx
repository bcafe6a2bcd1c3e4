import { CameraView } from 'expo-camera';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PreviewProps } from '#ports/Camera.ts';

import { record } from './record.ts';

/** A megabyte a second, which keeps an hour's flight under 4 GB. */
const BITS_PER_SECOND = 8_000_000;

export function Preview({ facing, onLive, onFault }: PreviewProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const goLive = (): void => {
    const view = camera.current;
    if (view) onLive({ record: (folder, stop) => record(view, folder, stop) });
  };
  return (
    <CameraView
      ref={camera}
      accessible
      aria-label="Camera preview"
      mode="video"
      facing={facing}
      videoQuality="1080p"
      videoBitrate={BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={goLive}
      onMountError={({ message }) => onFault(new Error(message))}
      style={StyleSheet.absoluteFill}
    />
  );
}
