import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { FirstLine } from './FirstLine.tsx';
import { Icon } from './Icon.tsx';
import { Row } from './Stack.tsx';
import { Text } from './Text.tsx';

/** Where a fact comes from. Every fact in the app shows one. */
export function SourceNote({ source }: { source: string }): ReactNode {
  return (
    <Row>
      <FirstLine of="caption">
        <Icon icon={BookOpen} tone="muted" size={16} />
      </FirstLine>
      <Text variant="caption" tone="muted" grow>
        {source}
      </Text>
    </Row>
  );
}
