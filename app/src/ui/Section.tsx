import type { ReactNode } from 'react';

import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text role="heading" aria-level={2} variant="overline" tone="muted">
        {title}
      </Text>
      {children}
    </Stack>
  );
}
