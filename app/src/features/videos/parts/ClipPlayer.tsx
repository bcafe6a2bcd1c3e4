import { useIsFocused } from '@react-navigation/native';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileUri } from '#ports/useFileUri.ts';
import { useLoadable } from '#ports/useLoadable.ts';
import { usePorts } from '#ports/usePorts.ts';
import type { VideoRecord } from '#store/videos/videoSchema.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { radius } from '#ui/theme/tokens.ts';

import { useDarkTheme } from './useDarkTheme.ts';

interface Props {
  video: VideoRecord;
  /** A small, paused player within a page, instead of one that fills the screen and plays. */
  inline?: boolean;
}

export function ClipPlayer({ video, inline = false }: Props): ReactNode {
  const player = useLoadable(usePorts().camera.loadPlayer);
  const { colors, imageOpacity } = useDarkTheme();
  const file = useFileUri(video.path);
  const focused = useIsFocused();
  const [failed, setFailed] = useState(false);

  if (failed || file.status === 'error') {
    return (
      <EmptyState
        icon={VideoOff}
        title="This video cannot be played"
        message="Its file is damaged or missing. Another player may still open it, if you share it."
      >
        <Button
          label="Retry"
          variant="outlined"
          onPress={file.status === 'error' ? file.retry : () => setFailed(false)}
        />
      </EmptyState>
    );
  }
  return (
    <View
      style={[
        inline ? styles.inline : styles.full,
        { backgroundColor: colors.background, opacity: imageOpacity },
      ]}
    >
      <Loaded value={player}>
        {(Player) =>
          file.status === 'ready' && (
            <Player
              uri={file.data}
              label={video.title}
              autoPlay={!inline}
              inView={focused}
              onFault={() => setFailed(true)}
            />
          )
        }
      </Loaded>
    </View>
  );
}

const styles = StyleSheet.create({
  full: { flex: 1 },
  inline: { height: 200, borderRadius: radius.card, overflow: 'hidden' },
});
