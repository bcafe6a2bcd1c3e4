import type { ReactNode } from 'react';

import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';

export function StudyMenuScreen(): ReactNode {
  return (
    <Screen>
      <Text variant="title">Study</Text>
    </Screen>
  );
}
