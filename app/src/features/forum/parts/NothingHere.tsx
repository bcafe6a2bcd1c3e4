import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

export function NothingHere(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Unlink}
      title="Nothing here"
      message="This link leads to something that does not exist, or that your account cannot open."
    >
      <Button label="Go to the boards" onPress={() => navigation.popTo('ForumHome')} />
    </EmptyState>
  );
}
