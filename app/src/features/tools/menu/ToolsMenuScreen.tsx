import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MapIcon from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { watchTracks } from '#store/tracks/tracks.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Icon } from '#ui/Icon.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

export function ToolsMenuScreen(): ReactNode {
  const navigation = useAppNavigation();
  const isRecording = Boolean(useLiveQuery(watchTracks, 'recording').data?.length);
  return (
    <Screen>
      <Section title="On the ground">
        <ListGroup>
          <ListRow
            icon={ArrowLeftRight}
            title="Converter"
            detail="Pressure, fuel, weight and more"
            onPress={() => navigation.navigate('Converter')}
          />
          <ListRow
            icon={Route}
            title="Route distance"
            detail="Legs, courses and cross-country credit"
            onPress={() => navigation.navigate('Route')}
          />
          <ListRow
            icon={ClipboardList}
            title="Prepare the trip"
            detail="Weight and balance, runway distances, navigation log"
            onPress={() => navigation.navigate('Trip')}
          />
        </ListGroup>
      </Section>
      <Section title="In the air">
        <ListGroup>
          <ListRow
            icon={Navigation}
            title="GPS track"
            detail={isRecording ? 'Recording now' : 'Record a flight as you fly it'}
            trailing={isRecording && <Icon icon={CircleDot} tone="danger" />}
            onPress={() => navigation.navigate('Track')}
          />
          <ListRow
            icon={MapIcon}
            title="Saved tracks"
            detail="Review a flight, or share it"
            onPress={() => navigation.navigate('SavedTracks')}
          />
        </ListGroup>
      </Section>
      <Text variant="caption" tone="muted" center>
        These tools work offline. They are not for navigation.
      </Text>
    </Screen>
  );
}
