import type { ReactNode } from 'react';

import { Section } from '#ui/Section.tsx';
import { Stack } from '#ui/Stack.tsx';

/** A section spaced for fields, so that each label sits nearest its own box. */
export function FormSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Section title={title}>
      <Stack>{children}</Stack>
    </Section>
  );
}
