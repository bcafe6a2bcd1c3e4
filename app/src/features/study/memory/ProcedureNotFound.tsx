import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

export function ProcedureNotFound(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen layout="bleed">
      <EmptyState
        icon={ListChecks}
        title="Procedure not found"
        message="This link names no procedure that the app has."
      >
        <Button label="See the memory items" onPress={() => navigation.replace('MemoryItems')} />
      </EmptyState>
    </Screen>
  );
}
