import { type Cue, describeStep, nameStep, type Step } from '@checkride/core/drills';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '#ui/Badge.tsx';
import { Card } from '#ui/Card.tsx';
import { Text } from '#ui/Text.tsx';
import { useAnnouncement } from '#ui/useAnnouncement.ts';

interface Props {
  cue: Cue;
  previous: Step | undefined;
  revealed: boolean;
}

export function ReciteCard({
  cue: { step, announcement, skipped },
  previous,
  revealed,
}: Props): ReactNode {
  const before = skipped.at(-1) ?? previous;
  const request = `Say step ${step.number} aloud`;
  useAnnouncement(revealed ? describeStep(step) : [announcement, request].join(' '));

  return (
    <Card aria-live="polite" style={styles.card}>
      {revealed ? (
        <>
          <Badge label={step.memory ? `Step ${step.number}, from memory` : `Step ${step.number}`} />
          <Text variant="question" tone="muted" center>
            {step.control}
          </Text>
          <Text variant="title" center>
            {step.action}
          </Text>
          {step.detail && (
            <Text tone="muted" center>
              {step.detail}
            </Text>
          )}
          {step.note && <Text center>Note: {step.note}</Text>}
        </>
      ) : (
        <>
          {before && (
            <Text variant="small" tone="muted" center>
              After {nameStep(before)}
            </Text>
          )}
          {announcement && (
            <Text variant="question" tone="caution" center>
              {announcement}
            </Text>
          )}
          <Text variant="title" center>
            {request}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
