import { formatDate } from '@checkride/core/time';
import { formatBytes } from '@checkride/core/videos';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoRecord } from '#store/videos/videoSchema.ts';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { radius } from '#ui/theme/tokens.ts';

import { lengthOf } from './lengthOf.ts';
import { Thumbnail } from './Thumbnail.tsx';

export function ClipSummary({ video, title }: { video: VideoRecord; title: string }): ReactNode {
  const facts = [formatDate(video.createdAt), lengthOf(video), formatBytes(video.sizeBytes)];
  return (
    <Row gap="md">
      <Thumbnail path={video.thumbnailPath} style={styles.thumbnail} />
      <Stack gap="none" grow>
        <Text strong>{title}</Text>
        <Text variant="small" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 72, borderRadius: radius.control } });
