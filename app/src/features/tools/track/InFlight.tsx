import { SECOND } from '@checkride/core/time';
import { currentFix } from '@checkride/core/track';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState, type ReactNode } from 'react';
import type { LocationAccess } from '#ports/LocationService.ts';
import { useNow } from '#ports/useNow.ts';
import { usePorts } from '#ports/usePorts.ts';
import type { Recorder } from '#store/tracks/openRecorder.ts';
import type { Recording } from '#store/tracks/recording.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useScreenAwake } from '#ui/useScreenAwake.ts';
import { AccessLost } from './AccessLost.tsx';
import { Instruments } from './Instruments.tsx';
import { StopSheet } from './StopSheet.tsx';

const DIAGNOSE_EVERY = 3 * SECOND;

interface Props {
  recorder: Recorder;
  recording: Recording;
  access: LocationAccess;
}

export function InFlight({ recorder, recording, access }: Props): ReactNode {
  const { location } = usePorts();
  const navigation = useAppNavigation();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const now = useNow(SECOND);
  const fix = access === 'granted' ? currentFix(recording.progress, now) : null;
  const hasFix = fix !== null;
  useScreenAwake(true);

  // Android reports nothing when location is switched off: the fixes just stop.
  useEffect(() => {
    if (hasFix) return;
    const timer = setInterval(recorder.diagnose, DIAGNOSE_EVERY);
    return () => clearInterval(timer);
  }, [hasFix, recorder]);

  const stop = useAction(async () => {
    setAsking(false);
    const id = await recorder.stop();
    if (id) navigation.navigate('SavedTrack', { id });
    else toast.show({ message: 'No position was received, so there is no track to save.' });
  }, 'Recording could not be stopped. Nothing is lost.');

  return (
    <Screen
      footer={
        <Button
          label="Stop"
          icon={Square}
          size="flight"
          variant="outlined"
          tone="danger"
          onPress={() => setAsking(true)}
        />
      }
    >
      {access !== 'granted' && <AccessLost access={access} recorder={recorder} />}
      {recording.writeFailed && (
        <Banner
          tone="danger"
          title="New points are not being saved"
          message="Free some storage without closing the app, and they will be."
        />
      )}
      <Instruments fix={fix} progress={recording.progress} now={now} />
      <Text variant="caption" tone="muted" center>
        {location.advice} Not for navigation.
      </Text>
      {asking && <StopSheet onStop={stop.run} onClose={() => setAsking(false)} />}
    </Screen>
  );
}
