import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { ProcedureList } from './ProcedureList.tsx';

export function MemoryItemsScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen
      footer={
        <Button label="Drill them" icon={Play} onPress={() => navigation.navigate('Drills')} />
      }
    >
      <ProcedureList
        onChoose={({ id }) => navigation.navigate('MemoryItem', { procedureId: id })}
      />
    </Screen>
  );
}
