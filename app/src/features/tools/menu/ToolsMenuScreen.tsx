import type { ReactNode } from 'react';

import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';

export function ToolsMenuScreen(): ReactNode {
  return (
    <Screen>
      <Text variant="title">Tools</Text>
    </Screen>
  );
}
