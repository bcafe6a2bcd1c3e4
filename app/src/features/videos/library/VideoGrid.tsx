import type { VideoCategory } from '@checkride/core/videos';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BehaviorSubject } from 'rxjs';

import { useLoadable } from '#ports/useLoadable.ts';
import { useStore } from '#store/useStore.ts';
import type { Library } from '#store/videos/watchLibrary.ts';
import { watchVideos } from '#store/videos/watchVideos.ts';
import { EmptyState } from '#ui/EmptyState.tsx';
import { List } from '#ui/List.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { column, space } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';

import { useVideoMenu } from '../parts/useVideoMenu.tsx';
import { GridHeader } from './GridHeader.tsx';
import { TILE_MARGIN, VideoTile } from './VideoTile.tsx';

const FIRST_PAGE = 40;
const MIN_TILE_WIDTH = 176;

interface Props {
  library: Library;
  /** Undefined shows every category. */
  category: VideoCategory | undefined;
}

export function VideoGrid({ library, category }: Props): ReactNode {
  const store = useStore();
  const menu = useVideoMenu();
  const categoryId = category?.id ?? null;
  const [limit$] = useState(() => new BehaviorSubject(FIRST_PAGE));
  const found = useLoadable(() => watchVideos(store, categoryId, limit$), categoryId ?? '');

  const width = Math.min(useWindowDimensions().width, column.maxWidth);
  const columns = Math.max(1, Math.round(width / (MIN_TILE_WIDTH * useFontScale())));

  if (found.data?.length === 0 && library.unnamed.length === 0) {
    return category ? (
      <EmptyState
        icon={Video}
        title={`Nothing in ${category.name}`}
        message="Record a video, or move one here from its options."
      />
    ) : (
      <EmptyState
        icon={Video}
        title="No videos yet"
        message="Record a walk-around, a flight or a ground lesson. Videos stay on this device unless you share them."
      />
    );
  }
  return (
    <>
      <Loaded value={found}>
        {(videos) => (
          <List
            data={videos}
            numColumns={columns}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <VideoTile video={item} onOptions={menu.open} />}
            ListHeaderComponent={<GridHeader library={library} categoryId={categoryId} />}
            ItemSeparatorComponent={null}
            contentContainerStyle={styles.content}
            // Each read starts from the top, so doubling keeps the total work linear.
            onEndReached={() => {
              if (videos.length === limit$.value) limit$.next(2 * videos.length);
            }}
            onEndReachedThreshold={2}
          />
        )}
      </Loaded>
      {menu.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - TILE_MARGIN, paddingVertical: TILE_MARGIN },
});
