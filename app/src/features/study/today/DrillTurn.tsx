import type { Procedure } from '@checkride/core/drills';
import Siren from 'lucide-react-native/icons/siren';
import { lazy, useState, type ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

// The panel and its animation library load only if a run gets as far as flying.
const EmergencyDrill = lazy(async () => ({
  default: (await import('../drills/EmergencyDrill.tsx')).EmergencyDrill,
}));

interface Props {
  progress: ReactNode;
  procedure: Procedure;
  onDone: (passed: boolean) => void;
  onSkip: () => void;
}

/** A drill is timed, so it waits until the student is ready. */
export function DrillTurn({ progress, procedure, onDone, onSkip }: Props): ReactNode {
  const navigation = useAppNavigation();
  const [flying, setFlying] = useState(false);

  return flying ? (
    <Screen layout="bleed">
      <EmergencyDrill
        procedure={procedure}
        scope="memory"
        onDone={({ passed }) => onDone(passed)}
      />
    </Screen>
  ) : (
    <Screen layout="fill">
      {progress}
      <EmptyState
        icon={Siren}
        title={procedure.title}
        message="Emergency drill: fly it on the panel."
      >
        <Button label="Fly it" size="answer" onPress={() => setFlying(true)} />
        <Button
          label="Read it first"
          variant="outlined"
          onPress={() => navigation.navigate('MemoryItem', { procedureId: procedure.id })}
        />
        <Button label="Skip" variant="plain" onPress={onSkip} />
      </EmptyState>
    </Screen>
  );
}
