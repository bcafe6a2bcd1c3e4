import type { Tally } from '@checkride/core/study';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { aircraft } from '#catalog/aircraft.ts';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';

import { TrainerDrawing } from './TrainerDrawing.tsx';

/** The drawing takes what the words and margins leave, and gives way to large text. */
const WIDTH = { words: 205, leastDrawing: 100, mostDrawing: 190 };

export function AircraftHeading({ progress }: { progress?: Tally }): ReactNode {
  const room = useWindowDimensions().width - WIDTH.words * useFontScale();
  return (
    <Row>
      <Stack gap="none" grow>
        <Text role="heading" aria-level={2} variant="title">
          {aircraft.shortName}
        </Text>
        <Text variant="small" tone="muted">
          {progress ? `${progress.known} of ${progress.total} cards known` : ' '}
        </Text>
      </Stack>
      {room >= WIDTH.leastDrawing && <TrainerDrawing width={Math.min(room, WIDTH.mostDrawing)} />}
    </Row>
  );
}
