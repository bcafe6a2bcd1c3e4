import type { StaticScreenProps } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { watchTrack } from '#store/tracks/tracks.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { TrackReview } from './TrackReview.tsx';

export function SavedTrackScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Loaded value={useLiveQuery(watchTrack, route.params.id)}>
      {({ track, points }) =>
        track?.state === 'saved' ? (
          <TrackReview track={track} points={points} />
        ) : (
          <Screen layout="bleed">
            <EmptyState
              icon={MapIcon}
              title="Track not found"
              message="It was deleted, or is saved on another device."
            >
              <Button label="See saved tracks" onPress={() => navigation.popTo('SavedTracks')} />
            </EmptyState>
          </Screen>
        )
      }
    </Loaded>
  );
}
