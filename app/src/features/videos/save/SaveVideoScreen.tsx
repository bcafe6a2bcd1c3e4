import { formatBytes, MIN_STORAGE_BYTES } from '@checkride/core/videos';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { take } from 'rxjs';

import { useLoadable } from '#ports/useLoadable.ts';
import { useStore } from '#store/useStore.ts';
import type { Ending } from '#store/videos/recordVideo.ts';
import { watchVideo } from '#store/videos/watchVideos.ts';
import { Banner } from '#ui/Banner.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { VideoGone } from '../parts/VideoGone.tsx';
import { SaveForm } from './SaveForm.tsx';

type Props = StaticScreenProps<{ videoId: string; ending?: Ending; category?: string }>;

export function SaveVideoScreen({ route }: Props): ReactNode {
  const { videoId, ending, category } = route.params;
  const navigation = useAppNavigation();
  const store = useStore();
  // Read once, so that the form stays in place while it saves or discards the video.
  const found = useLoadable(() => watchVideo(store, videoId).pipe(take(1)), videoId);
  const video = found.data;

  // A browser's history can lead back here after the video was saved.
  useEffect(() => {
    if (video?.state === 'saved') navigation.replace('VideoPlayer', { videoId: video.id });
  }, [navigation, video]);

  if (video?.state !== 'unnamed') {
    return (
      <Screen layout="fill">
        <Loaded value={found}>{() => !video && <VideoGone />}</Loaded>
      </Screen>
    );
  }
  return (
    <SaveForm video={video} category={category}>
      {ending === 'lowStorage' && (
        <Banner
          tone="caution"
          title="Stopped for lack of storage"
          message={`Less than ${formatBytes(MIN_STORAGE_BYTES)} was left. What you recorded until then is kept.`}
        />
      )}
      {ending === 'interrupted' && (
        <Banner
          tone="caution"
          title="The recording was interrupted"
          message="A call, leaving the app or a device fault can stop the camera. What you recorded until then is kept."
        />
      )}
    </SaveForm>
  );
}
