import type { ReactNode } from 'react';

import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';

export function LibraryScreen(): ReactNode {
  return (
    <Screen>
      <Text>No videos yet</Text>
    </Screen>
  );
}
