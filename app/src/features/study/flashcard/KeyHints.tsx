import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Text } from '#ui/Text.tsx';

/** A browser cannot tell whether there is a keyboard, but where there is a mouse there usually is. */
const hasKeyboard = Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

export function KeyHints({ hints }: { hints: readonly string[] }): ReactNode {
  return (
    hasKeyboard && (
      <Text variant="caption" tone="muted" center>
        {hints.join('  ·  ')}
      </Text>
    )
  );
}
