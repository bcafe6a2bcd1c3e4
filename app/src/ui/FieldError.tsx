import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Icon } from './Icon.tsx';
import { Row } from './Stack.tsx';
import { Text } from './Text.tsx';

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon icon={CircleAlert} tone="danger" size={16} />
      <Text role="alert" aria-live="polite" variant="caption" tone="danger" grow>
        {message}
      </Text>
    </Row>
  );
}
