import type { Line } from '@checkride/core/worksheet';
import type { ReactNode } from 'react';

import { Card } from '../Card.tsx';
import { keepUnits } from '../keepUnits.ts';
import { Stack } from '../Stack.tsx';
import { Text } from '../Text.tsx';

/** Labelled facts or lines of working, on one card. */
export function LineList({ lines }: { lines: readonly Line[] }): ReactNode {
  return (
    <Card>
      {lines.map(({ label, text }, index) => (
        <Stack key={index} gap="none" accessible>
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="small">{keepUnits(text)}</Text>
        </Stack>
      ))}
    </Card>
  );
}
