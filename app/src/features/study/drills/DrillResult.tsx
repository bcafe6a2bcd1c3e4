import { formatElapsed, MINUTE, SECOND } from '@checkride/core/time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import type { Tone } from '#ui/theme/themes.ts';

import type { DrillOutcome } from './useDrillRecord.ts';

/** Memory steps take seconds, so tenths decide a personal best. */
function formatTime(ms: number | null): string {
  if (ms === null) return 'None';
  return ms < MINUTE ? `${(ms / SECOND).toFixed(1)}s` : formatElapsed(ms);
}

interface Props {
  outcome: DrillOutcome;
  /** A line for each thing that was missed. */
  missed: string[];
}

export function DrillResult({
  outcome: { durationMs, errors, best, saveAgain },
  missed,
}: Props): ReactNode {
  return (
    <Card role="region" aria-label="Result">
      <Row wrap>
        <Figure name="Time" value={formatTime(durationMs)} />
        <Figure name="Errors" value={String(errors)} tone={errors > 0 ? 'danger' : 'text'} />
        <Figure
          name={best?.isNew ? 'New best' : 'Personal best'}
          value={best ? formatTime(best.durationMs) : '–'}
          tone={best?.isNew ? 'success' : 'text'}
        />
      </Row>
      {missed.length > 0 && (
        <Stack gap="xs">
          {missed.map((line, index) => (
            <Text key={index} variant="small">
              Missed {line}
            </Text>
          ))}
          <Text variant="caption" tone="muted">
            Only a run without errors can set a best.
          </Text>
        </Stack>
      )}
      {saveAgain && (
        <Banner tone="danger" message="This result is not saved.">
          <Button label="Save again" variant="outlined" onPress={saveAgain} />
        </Banner>
      )}
    </Card>
  );
}

function Figure({ name, value, tone }: { name: string; value: string; tone?: Tone }): ReactNode {
  return (
    <Stack accessible gap="none" style={styles.figure}>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
      <Text variant="title" mono tone={tone}>
        {value}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, alignItems: 'center' } });
