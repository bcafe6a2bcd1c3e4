import { formatDirection } from '@checkride/core/geo';
import { formatElapsed } from '@checkride/core/time';
import { groundTrack, type Fix, type Progress } from '@checkride/core/track';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '#ui/Card.tsx';
import { Icon } from '#ui/Icon.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';
import { useNumberFormat } from '../useNumberFormat.ts';
import { Destination } from './Destination.tsx';
import { NearestAirport } from './NearestAirport.tsx';
import { Readout } from './Readout.tsx';

interface Props {
  /** Null when there is no recent one, which blanks every readout that depends on it. */
  fix: Fix | null;
  progress: Progress;
  now: number;
}

export function Instruments({ fix, progress, now }: Props): ReactNode {
  const format = useNumberFormat();
  const whole = (value: number | null = null) => (value === null ? null : format.plain(value, 0));
  const track = fix && groundTrack(fix);
  const elapsed = formatElapsed(now - progress.startedAt);
  const tone = fix ? 'success' : 'caution';
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <Row role="status" aria-live="polite">
          <Icon icon={fix ? CircleDot : TriangleAlert} tone={tone} />
          <Text variant="question" tone={tone}>
            {fix ? 'Recording' : 'No GPS'}
          </Text>
        </Row>
        <Text role="timer" aria-label={`Time elapsed: ${elapsed}`} variant="title" mono>
          {elapsed}
        </Text>
      </Row>
      {!progress.lastPoint && (
        <Text variant="small" tone="muted">
          Waiting for an accurate position. Give the device a view of the sky.
        </Text>
      )}
      <Card>
        <Row wrap style={styles.grid}>
          <Readout label="Ground speed" value={whole(fix?.gsKt)} unit="kt" />
          <Readout
            label="Magnetic track"
            value={track && formatDirection(track.magnetic)}
            unit={`${track ? formatDirection(track.true) : '–'} true`}
          />
          <Readout label="GPS altitude" value={whole(fix?.altFt)} unit="ft above sea level" />
          <Readout label="Distance flown" value={format.plain(progress.distanceNm, 1)} unit="NM" />
        </Row>
      </Card>
      <Destination fix={fix} />
      <NearestAirport fix={fix} />
    </Stack>
  );
}

const styles = StyleSheet.create({ grid: { alignItems: 'flex-start', rowGap: space.lg } });
