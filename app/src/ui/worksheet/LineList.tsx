import type { Line } from '@checkride/core/worksheet';
import type { ReactNode } from 'react';

import { Card } from '../Card.tsx';
import { Stack } from '../Stack.tsx';
import { Text } from '../Text.tsx';

const SPACE_BEFORE_UNIT = /(\d) (?=(?:°C|lb|in|ft|kt|gal|NM|SM|min)\b)/g;

/** Labelled facts or lines of working, on one card. */
export function LineList({ lines }: { lines: readonly Line[] }): ReactNode {
  return (
    <Card>
      {lines.map(({ label, text }, index) => (
        <Stack key={index} gap="none" accessible>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="small">{text.replace(SPACE_BEFORE_UNIT, '$1\u00a0')}</Text>
        </Stack>
      ))}
    </Card>
  );
}
