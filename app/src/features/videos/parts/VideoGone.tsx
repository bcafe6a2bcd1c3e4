import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

export function VideoGone(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={VideoOff}
      title="Video not found"
      message="It was deleted, or it was recorded on another device."
    >
      <Button label="Back to videos" onPress={() => navigation.popTo('VideoLibrary')} />
    </EmptyState>
  );
}
