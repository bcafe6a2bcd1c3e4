import { formatDate, formatElapsed } from '@checkride/core/time';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { watchTracks } from '#store/tracks/tracks.ts';
import type { TrackRecord } from '#store/tracks/trackSchema.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { useAirports } from '#ui/airports/useAirports.ts';
import { EmptyState } from '#ui/EmptyState.tsx';
import { List } from '#ui/List.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Stack } from '#ui/Stack.tsx';
import { space } from '#ui/theme/tokens.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useNumberFormat } from '../useNumberFormat.ts';

/** The saved tracks, newest first. Its children scroll with it, above the first. */
export function TrackList({ children }: { children?: ReactNode }): ReactNode {
  // Loaded while the pilot chooses, since every track's plot needs them.
  useAirports();
  return (
    <Loaded value={useLiveQuery(watchTracks, 'saved')}>
      {(tracks) => (
        <List
          data={tracks}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <TrackRow track={item} />}
          ListHeaderComponent={children ? <Stack style={styles.header}>{children}</Stack> : null}
          ListEmptyComponent={
            <EmptyState
              icon={MapIcon}
              title="No tracks yet"
              message="Start a GPS track before you taxi. Each flight is kept here."
            />
          }
        />
      )}
    </Loaded>
  );
}

function TrackRow({ track }: { track: TrackRecord }): ReactNode {
  const navigation = useAppNavigation();
  const format = useNumberFormat();
  const { id, name, startedAt, endedAt, distanceNm } = track;
  const duration = formatElapsed((endedAt ?? startedAt) - startedAt);
  return (
    <ListGroup>
      <ListRow
        title={name}
        detail={`${formatDate(startedAt)} · ${format.distance(distanceNm)} · ${duration}`}
        onPress={() => navigation.navigate('SavedTrack', { id })}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ header: { gap: space.lg, marginBottom: space.sm } });
