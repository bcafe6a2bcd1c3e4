import type { StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useLayoutEffect, type ReactNode } from 'react';

import { useLiveQuery } from '#store/useLiveQuery.ts';
import { watchVideo } from '#store/videos/watchVideos.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { ThemeContext } from '#ui/theme/useTheme.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useTitle } from '#ui/useTitle.ts';

import { ClipPlayer } from '../parts/ClipPlayer.tsx';
import { Darkroom } from '../parts/Darkroom.tsx';
import { useDarkTheme } from '../parts/useDarkTheme.ts';
import { useVideoMenu } from '../parts/useVideoMenu.tsx';
import { VideoGone } from '../parts/VideoGone.tsx';

export function PlayerScreen({ route }: StaticScreenProps<{ videoId: string }>): ReactNode {
  const navigation = useAppNavigation();
  const theme = useDarkTheme();
  const found = useLiveQuery(watchVideo, route.params.videoId);
  const video = found.data;
  const { open, sheet } = useVideoMenu(() => navigation.popTo('VideoLibrary'));

  useTitle(video?.title);
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        video && (
          <ThemeContext value={theme}>
            <IconButton icon={Ellipsis} label="Video options" onPress={() => open(video)} />
          </ThemeContext>
        ),
    });
  }, [navigation, theme, video, open]);

  return (
    <>
      <Darkroom>
        <Loaded value={found}>
          {() => (video ? <ClipPlayer video={video} /> : <VideoGone />)}
        </Loaded>
      </Darkroom>
      {sheet}
    </>
  );
}
