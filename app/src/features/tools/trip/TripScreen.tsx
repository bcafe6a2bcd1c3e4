import { TRANSCRIPTION_NOTICE, tripPage, type Trip } from '@checkride/core/trip';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { writeSetting } from '#store/settings/setting.ts';
import { tripSetting } from '#store/trip/tripSetting.ts';
import { useStore } from '#store/useStore.ts';
import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Icon } from '#ui/Icon.tsx';
import { IconTile } from '#ui/IconTile.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { useToast } from '#ui/toast/useToast.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { FindingRow } from '#ui/worksheet/FindingRow.tsx';

import { TRIP_PARTS } from './tripParts.ts';
import { useTrip } from './useTrip.ts';

export function TripScreen(): ReactNode {
  return <Loaded value={useTrip()}>{({ trip }) => <Overview trip={trip} />}</Loaded>;
}

function Overview({ trip }: { trip: Trip }): ReactNode {
  const navigation = useAppNavigation();
  const { documents } = usePorts();
  const store = useStore();
  const toast = useToast();
  const hasRoomForIcons = useFontScale() < 1.5;
  const parts = TRIP_PARTS.map((part) => ({ ...part, sheet: part.work(trip).value?.sheet }));
  const started = parts.some(({ sheet }) => sheet);

  const print = useAction(
    () => documents.print(tripPage(trip, store.now())),
    'The page could not be printed.',
  );
  const clear = useAction(async () => {
    await writeSetting(store, tripSetting, {
      ...tripSetting.fallback,
      airplane: trip.draft.airplane,
    });
    toast.show({
      message: 'Cleared all but your airplane',
      undo: () => writeSetting(store, tripSetting, trip.draft),
    });
  }, 'The trip could not be cleared.');

  return (
    <Screen
      footer={
        <Button
          label="Print or save as PDF"
          icon={Printer}
          disabled={!started}
          busy={print.pending}
          onPress={print.run}
        />
      }
    >
      <Text tone="muted">
        Work the examiner’s trip in four parts, then print it to bring along.
      </Text>
      <Stack gap="sm">
        {parts.map(({ screen, icon, title, purpose, sheet }) => (
          <Card key={screen} onPress={() => navigation.navigate(screen)}>
            <Row gap="md">
              {hasRoomForIcons && <IconTile icon={icon} />}
              <Stack gap="none" grow>
                <Text strong>{title}</Text>
                {sheet ? (
                  <FindingRow {...sheet.verdict} />
                ) : (
                  <Text variant="small" tone="muted">
                    {purpose}
                  </Text>
                )}
              </Stack>
              <Icon icon={ChevronRight} tone="muted" size={20} />
            </Row>
          </Card>
        ))}
      </Stack>
      <Banner message={TRANSCRIPTION_NOTICE} />
      {started && <Button label="Start a new trip" variant="plain" onPress={clear.run} />}
    </Screen>
  );
}
