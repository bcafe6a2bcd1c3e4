import { formatZulu, SECOND } from '@checkride/core/time';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';

import { useNow } from '#ports/useNow.ts';
import { Icon } from '#ui/Icon.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

export function ZuluClock(): ReactNode {
  const now = useNow(SECOND);
  return (
    <Row accessible role="timer">
      <Icon icon={Globe} tone="muted" size={16} />
      <Text variant="overline" tone="muted" grow maxFontSizeMultiplier={1.4}>
        Zulu time
      </Text>
      <Text mono maxFontSizeMultiplier={1.4}>
        {formatZulu(now, 'HH:mm:ss')}
      </Text>
    </Row>
  );
}
