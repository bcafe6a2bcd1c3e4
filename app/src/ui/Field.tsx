import type { ReactNode } from 'react';

import { FieldError } from './FieldError.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';

interface Props {
  /** For the eye only: the control carries the label that a screen reader says. */
  label: string | undefined;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string;
  children: ReactNode;
}

/** A control with its label above, and its hint or error below. */
export function Field({ label, hint, error, children }: Props): ReactNode {
  return (
    <Stack gap="xs">
      {label ? (
        <Text variant="small" strong aria-hidden>
          {label}
        </Text>
      ) : null}
      {children}
      {error ? (
        <FieldError message={error} />
      ) : hint ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
