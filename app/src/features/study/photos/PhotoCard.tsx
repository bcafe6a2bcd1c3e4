import { formatDate } from '@checkride/core/time';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFileUri } from '#ports/useFileUri.ts';
import type { CockpitPhoto } from '#store/photos/cockpitPhotos.ts';
import { Card } from '#ui/Card.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { radius, space } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

export function PhotoCard({ photo }: { photo: CockpitPhoto }): ReactNode {
  const navigation = useAppNavigation();
  const { imageOpacity } = useTheme();
  const uri = useFileUri(photo.path);
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate('CockpitPhoto', { photoId: photo.id })}
    >
      <Image
        source={uri.data}
        recyclingKey={photo.id}
        accessibilityLabel="Cockpit photo"
        cachePolicy="memory"
        style={[styles.thumbnail, { opacity: imageOpacity }]}
      />
      <Row spread wrap style={styles.caption}>
        <Text variant="small" strong>
          Added {formatDate(photo.addedAt)}
        </Text>
        <Text variant="small" tone="muted">
          {photo.width} × {photo.height}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm },
  thumbnail: { aspectRatio: 16 / 9, borderRadius: radius.control },
  caption: { paddingHorizontal: space.xs },
});
