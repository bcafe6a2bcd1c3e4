import { gradeRecall } from '@checkride/core/oral';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { CheckRow } from '#ui/CheckRow.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

import type { StepProps } from './StepProps.ts';

export function RecallStep({ question, heading, onAnswer }: StepProps<'recall'>): ReactNode {
  const { keyPoints, answer, why, sources } = question;
  const [revealed, setRevealed] = useState(false);
  const [ticked, setTicked] = useState<string[]>([]);

  if (!revealed) {
    return (
      <Screen
        footer={
          <Button label="Show the key points" size="answer" onPress={() => setRevealed(true)} />
        }
      >
        {heading}
        <Text tone="muted">Answer aloud, as you would to the examiner.</Text>
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <Row>
          <Button
            label={
              ticked.length === 0 ? 'Missed it' : `Said ${ticked.length} of ${keyPoints.length}`
            }
            icon={X}
            variant="outlined"
            tone="danger"
            size="answer"
            grow
            disabled={ticked.length === keyPoints.length}
            onPress={() => onAnswer(gradeRecall(question, ticked))}
          />
          <Button
            label={keyPoints.length > 1 ? 'Said it all' : 'Said it'}
            icon={Check}
            tone="success"
            size="answer"
            grow
            onPress={() => onAnswer(gradeRecall(question, keyPoints))}
          />
        </Row>
      }
    >
      {heading}
      <Section title="Tick what was said">
        <ListGroup>
          {keyPoints.map((point) => (
            <CheckRow
              key={point}
              label={point}
              checked={ticked.includes(point)}
              onChange={(said) =>
                setTicked(said ? [...ticked, point] : ticked.filter((other) => other !== point))
              }
            />
          ))}
        </ListGroup>
      </Section>
      <Card>
        {keyPoints.length > 1 && (
          <Text variant="small" strong>
            {answer}
          </Text>
        )}
        <Text variant="small">{why}</Text>
        <SourceNote source={sources.join('; ')} />
      </Card>
    </Screen>
  );
}
