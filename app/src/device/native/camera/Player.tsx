import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PlayerProps } from '#ports/Camera.ts';

export function Player({ uri, label, autoPlay, inView, onFault }: PlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (created) => {
    if (autoPlay) created.play();
  });
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onFault();
  });
  useEffect(() => {
    if (!inView) player.pause();
  }, [inView, player]);

  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={StyleSheet.absoluteFill}
    />
  );
}
