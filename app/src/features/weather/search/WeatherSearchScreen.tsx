import type { ReactNode } from 'react';

import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';

export function WeatherSearchScreen(): ReactNode {
  return (
    <Screen>
      <Text variant="title">Weather</Text>
    </Screen>
  );
}
