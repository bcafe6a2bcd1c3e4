import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import type { LocationAccess } from '#ports/LocationService.ts';
import { usePorts } from '#ports/usePorts.ts';
import type { Recorder } from '#store/tracks/openRecorder.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { PermissionExplainer } from '#ui/PermissionExplainer.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { useAction } from '#ui/useAction.ts';
import { TrackList } from '../savedTracks/TrackList.tsx';
import { ACCESS_PROBLEMS } from './accessProblems.ts';
import { Destination } from './Destination.tsx';

export function BeforeFlight({ recorder }: { recorder: Recorder }): ReactNode {
  const { location } = usePorts();
  const [access, setAccess] = useState<LocationAccess>();
  const start = useAction(
    async () => setAccess(await recorder.start()),
    'Recording could not start.',
  );

  if (access && access !== 'granted') {
    return (
      <Screen
        layout="bleed"
        footer={<Button label="Not now" variant="plain" onPress={() => setAccess(undefined)} />}
      >
        <PermissionExplainer {...ACCESS_PROBLEMS[access]} onRetry={start.run} />
      </Screen>
    );
  }

  return (
    <Screen
      layout="list"
      footer={
        <Button label="Start" icon={Play} size="flight" busy={start.pending} onPress={start.run} />
      }
    >
      <TrackList>
        <Banner icon={Navigation} title="Ready to record" message={location.advice} />
        <Destination />
        <Text role="heading" aria-level={2} variant="overline" tone="muted">
          Saved tracks
        </Text>
      </TrackList>
    </Screen>
  );
}
