import type { DrillScope } from '@checkride/core/drills';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Dices from 'lucide-react-native/icons/dices';
import { type ReactNode, useState } from 'react';

import { Button } from '#ui/Button.tsx';
import { ChoiceGroup } from '#ui/ChoiceGroup.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { ProcedureList } from '../memory/ProcedureList.tsx';
import { SURPRISE } from './useChosenDrill.ts';

const DRILLS = [
  { value: 'FlyEmergency', label: 'Fly the emergency' },
  { value: 'Recite', label: 'Recite' },
] as const;
const HOW = {
  FlyEmergency: 'Work each control on the panel against the clock.',
  Recite: 'Say each step aloud, then check it.',
};
const SCOPES = [
  { value: 'memory', label: 'Memory steps only' },
  { value: 'full', label: 'In full' },
] as const;

export function DrillsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [drill, setDrill] = useState<(typeof DRILLS)[number]['value']>('FlyEmergency');
  const [scope, setScope] = useState<DrillScope>('memory');
  const start = (procedureId: string): void => navigation.navigate(drill, { procedureId, scope });

  return (
    <Screen footer={<Button label="Surprise me" icon={Dices} onPress={() => start(SURPRISE)} />}>
      <ListGroup>
        <ListRow
          icon={Crosshair}
          title="Find the control"
          detail="On a panel without labels"
          onPress={() => navigation.navigate('FindControl')}
        />
      </ListGroup>
      <Section title="Emergencies">
        <ChoiceGroup label="Drill" choices={DRILLS} value={drill} onChange={setDrill} />
        <ChoiceGroup label="Steps" choices={SCOPES} value={scope} onChange={setScope} />
        <Text variant="caption" tone="muted">
          {HOW[drill]}
        </Text>
        <ProcedureList onChoose={({ id }) => start(id)} />
      </Section>
    </Screen>
  );
}
