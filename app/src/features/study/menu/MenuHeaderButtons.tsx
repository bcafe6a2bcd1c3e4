import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { IconButton } from '#ui/IconButton.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

export function MenuHeaderButtons(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Row gap="none">
      <IconButton
        icon={Search}
        label="Search cards"
        onPress={() => navigation.navigate('CardSearch')}
      />
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
}
