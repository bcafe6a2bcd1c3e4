import type { ReactNode } from 'react';

import type { Glyph } from '#ui/Icon.tsx';
import { IconTile } from '#ui/IconTile.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

interface Props {
  icon?: Glyph;
  title: string;
  message: string;
}

/** Opens a form. */
export function Intro({ icon, title, message }: Props): ReactNode {
  return (
    <Stack gap="sm">
      {icon && <IconTile icon={icon} size={56} />}
      <Text role="heading" aria-level={2} variant="title">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
    </Stack>
  );
}
