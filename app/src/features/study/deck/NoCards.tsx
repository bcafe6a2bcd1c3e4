import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

/** The screen for a link to cards, or to a quiz, that this device does not have. */
export function NoCards({ title = 'No cards here' }: { title?: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen layout="list">
      <EmptyState
        icon={Layers}
        title={title}
        message="What this link points to is empty, was deleted or is on another device."
      >
        <Button label="Back to Study" onPress={() => navigation.popToTop()} />
      </EmptyState>
    </Screen>
  );
}
