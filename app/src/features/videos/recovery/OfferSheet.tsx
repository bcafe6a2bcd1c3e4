import type { ReactNode } from 'react';

import type { VideoRecord } from '#store/videos/videoSchema.ts';
import { Button } from '#ui/Button.tsx';
import { Sheet } from '#ui/dialogs/Sheet.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { ClipSummary } from '../parts/ClipSummary.tsx';

interface Props {
  video: VideoRecord;
  onClose: () => void;
}

export function OfferSheet({ video, onClose }: Props): ReactNode {
  const navigation = useAppNavigation();
  const review = (): void => {
    onClose();
    navigation.navigate('Videos', {
      screen: 'SaveVideo',
      params: { videoId: video.id },
      initial: false,
    });
  };
  return (
    <Sheet title="Your recording was kept" onClose={onClose}>
      <ClipSummary video={video} title={video.title} />
      <Text tone="muted">
        The app closed before you named it. It waits in Videos until you save or discard it.
      </Text>
      <Row wrap>
        <Button label="Later" variant="outlined" grow onPress={onClose} />
        <Button label="Name it" grow onPress={review} />
      </Row>
    </Sheet>
  );
}
