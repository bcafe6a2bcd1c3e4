import type { Procedure } from '@checkride/core/drills';
import Siren from 'lucide-react-native/icons/siren';
import { useState, type ReactNode } from 'react';

import { useLoadable } from '#ports/useLoadable.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

const loadDrill = () => import('../drills/EmergencyDrill.tsx');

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
  // The panel and its animation library are heavy, so a run of cards alone never loads them.
  const drill = useLoadable(loadDrill);

  return flying ? (
    <Screen layout="bleed">
      <Loaded value={drill}>
        {({ EmergencyDrill }) => (
          <EmergencyDrill
            procedure={procedure}
            scope="memory"
            onDone={({ passed }) => onDone(passed)}
          />
        )}
      </Loaded>
    </Screen>
  ) : (
    <Screen
      layout="fill"
      footer={
        <Row wrap>
          <Button
            label="Read it first"
            variant="outlined"
            size="answer"
            grow
            onPress={() => navigation.navigate('MemoryItem', { procedureId: procedure.id })}
          />
          <Button label="Fly it" size="answer" grow onPress={() => setFlying(true)} />
        </Row>
      }
    >
      {progress}
      <EmptyState
        icon={Siren}
        title={procedure.title}
        message="Emergency drill: fly it on the panel."
      >
        <Button label="Skip" variant="plain" onPress={onSkip} />
      </EmptyState>
    </Screen>
  );
}
