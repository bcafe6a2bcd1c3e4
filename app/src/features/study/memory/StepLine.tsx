import { describeStep, type Step } from '@checkride/core/drills';
import type { ReactNode } from 'react';

import { Badge } from '#ui/Badge.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

/** One step as text, which grows with the system's text size and reads aloud as a whole. */
export function StepLine({ step }: { step: Step }): ReactNode {
  return (
    <Stack accessible gap="xs">
      <Text strong={step.memory}>
        {step.number}. {describeStep(step)}
      </Text>
      {(step.memory || step.detail) && (
        <Row wrap>
          {step.memory && <Badge label="From memory" />}
          {step.detail && (
            <Text variant="small" tone="muted">
              {step.detail}
            </Text>
          )}
        </Row>
      )}
      {step.note && <Text variant="small">Note: {step.note}</Text>}
    </Stack>
  );
}
