import { gradeEmergency, UNANSWERED } from '@checkride/core/oral';
import { useState, type ReactNode } from 'react';

import { findProcedure } from '#catalog/procedures.ts';
import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';

import { EmergencyDrill } from '../drills/EmergencyDrill.tsx';
import type { StepProps } from './StepProps.ts';

export function EmergencyStep({ question, heading, onAnswer }: StepProps<'emergency'>): ReactNode {
  const [flying, setFlying] = useState(false);
  const procedure = findProcedure(question.id);

  if (flying && procedure) {
    return (
      <Screen layout="bleed">
        <EmergencyDrill
          procedure={procedure}
          scope="memory"
          onDone={(result) => onAnswer(gradeEmergency(result))}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label="Fly it" size="answer" onPress={() => setFlying(true)} />}>
      {heading}
      <Text tone="muted">Show the examiner on the panel what you would do.</Text>
      <Button label="I don’t know" variant="plain" onPress={() => onAnswer(UNANSWERED)} />
    </Screen>
  );
}
