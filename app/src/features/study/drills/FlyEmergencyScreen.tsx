import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { ProcedureNotFound } from '../memory/ProcedureNotFound.tsx';
import { EmergencyDrill } from './EmergencyDrill.tsx';
import { type DrillParams, useChosenDrill } from './useChosenDrill.ts';

export function FlyEmergencyScreen({ route }: StaticScreenProps<DrillParams>): ReactNode {
  const navigation = useAppNavigation();
  const { procedure, scope, runKey, again } = useChosenDrill(route.params);
  if (!procedure) return <ProcedureNotFound />;
  return (
    <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
      <Screen layout="bleed">
        <EmergencyDrill
          key={runKey}
          procedure={procedure}
          scope={scope}
          onAgain={again}
          onDone={() => navigation.goBack()}
        />
      </Screen>
    </SafeAreaView>
  );
}
