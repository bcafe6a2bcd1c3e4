import type { ReactNode } from 'react';
import { Screen } from '#ui/Screen.tsx';
import { TrackList } from './TrackList.tsx';

export function SavedTracksScreen(): ReactNode {
  return (
    <Screen layout="list">
      <TrackList />
    </Screen>
  );
}
