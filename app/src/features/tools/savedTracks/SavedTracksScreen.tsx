import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { TrackList } from './TrackList.tsx';

export function SavedTracksScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen
      layout="list"
      footer={
        <Button
          label="Record a flight"
          icon={Navigation}
          onPress={() => navigation.navigate('Track')}
        />
      }
    >
      <TrackList />
    </Screen>
  );
}
