import type { Fix } from '@checkride/core/track';
import Flag from 'lucide-react-native/icons/flag';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { writeSetting } from '#store/settings/setting.ts';
import { useSetting } from '#store/settings/useSetting.ts';
import { destinationSetting } from '#store/tracks/destinationSetting.ts';
import { useStore } from '#store/useStore.ts';
import { useAirports } from '#ui/airports/useAirports.ts';
import { Button } from '#ui/Button.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import { AirportSheet } from '../AirportSheet.tsx';
import { AirportPanel } from './AirportPanel.tsx';
import { CourseReadouts } from './CourseReadouts.tsx';

interface Props {
  /** Left out before the flight, when there is nothing to measure from. */
  fix?: Fix | null;
}

export function Destination({ fix }: Props): ReactNode {
  const store = useStore();
  const toast = useToast();
  const airports = useAirports().data;
  const code = useSetting(destinationSetting).data ?? null;
  const airport = code ? airports?.find(code) : undefined;
  const inFlight = fix !== undefined;
  const [searching, setSearching] = useState(false);

  const choose = useAction(async (next: string | null) => {
    await writeSetting(store, destinationSetting, next);
    if (next) return;
    toast.show({
      message: 'Destination cleared',
      undo: () => writeSetting(store, destinationSetting, code),
    });
  }, 'The destination could not be changed.');

  return (
    <>
      {airport ? (
        <AirportPanel
          title="Destination"
          airport={airport}
          actions={
            <>
              <IconButton
                icon={Search}
                label="Change destination"
                onPress={() => setSearching(true)}
              />
              <IconButton
                icon={X}
                label="Clear destination"
                tone="muted"
                onPress={() => choose.run(null)}
              />
            </>
          }
        >
          {inFlight && <CourseReadouts fix={fix} to={airport} name="the destination" />}
        </AirportPanel>
      ) : (
        <Button
          label="Choose a destination"
          icon={Flag}
          variant="outlined"
          size={inFlight ? 'flight' : 'minimum'}
          onPress={() => setSearching(true)}
        />
      )}
      {searching && (
        <AirportSheet
          title="Destination"
          onChoose={(chosen) => choose.run(chosen.code)}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
