import { formatDate } from '@checkride/core/time';
import { formatBytes } from '@checkride/core/videos';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VideoRecord } from '#store/videos/videoSchema.ts';
import { Badge } from '#ui/Badge.tsx';
import { Card } from '#ui/Card.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { lengthOf } from '../parts/lengthOf.ts';
import { Thumbnail } from '../parts/Thumbnail.tsx';

export const TILE_MARGIN = space.md / 2;

interface Props {
  video: VideoRecord;
  onOptions: (video: VideoRecord) => void;
}

export function VideoTile({ video, onOptions }: Props): ReactNode {
  const navigation = useAppNavigation();
  const length = lengthOf(video);
  const date = formatDate(video.createdAt);
  const size = formatBytes(video.sizeBytes);
  return (
    <View style={styles.cell}>
      <Card
        aria-label={[`Play ${video.title}`, date, size, length].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('VideoPlayer', { videoId: video.id })}
        style={styles.card}
      >
        <View style={styles.caption}>
          <Text variant="small" strong numberOfLines={2} style={styles.title}>
            {video.title}
          </Text>
          <Text variant="caption" tone="muted" style={styles.facts}>
            {`${date}\n${size}`}
          </Text>
        </View>
        <View>
          <Thumbnail path={video.thumbnailPath} />
          <View style={styles.length}>{length && <Badge label={length} tone="text" />}</View>
        </View>
      </Card>
      <View style={styles.options}>
        <IconButton
          icon={Ellipsis}
          label={`Options for ${video.title}`}
          tone="muted"
          onPress={() => onOptions(video)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, padding: TILE_MARGIN },
  // The caption is drawn second, but comes first so that the label reads as the tile does.
  card: { flexGrow: 1, flexDirection: 'column-reverse', gap: 0, padding: 0, overflow: 'hidden' },
  length: { position: 'absolute', right: space.sm, bottom: space.sm },
  caption: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.sm },
  title: { flexGrow: 1 },
  facts: { marginRight: space.xl },
  options: { position: 'absolute', right: TILE_MARGIN, bottom: TILE_MARGIN + 2 },
});
