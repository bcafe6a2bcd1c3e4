import { gradeRecall } from '@checkride/core/oral';
import Speech from 'lucide-react-native/icons/speech';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '#ui/Card.tsx';
import { CheckRow } from '#ui/CheckRow.tsx';
import { IconTile } from '#ui/IconTile.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Text } from '#ui/Text.tsx';

import { SelfMark } from '../flashcard/SelfMark.tsx';
import type { StepProps } from './StepProps.ts';

export function RecallStep({ question, heading, onAnswer }: StepProps<'recall'>): ReactNode {
  const { keyPoints, answer, why, sources } = question;
  const [revealed, setRevealed] = useState(false);
  const [ticked, setTicked] = useState<string[]>([]);
  const hasParts = keyPoints.length > 1;

  const tick = (point: string, said: boolean): void =>
    setTicked(said ? [...ticked, point] : ticked.filter((other) => other !== point));

  return (
    <Screen
      // The marks wait, disabled, in their own place: a double tap must not mark an unseen answer.
      footer={
        <SelfMark
          wrong={{
            label: ticked.length === 0 ? 'Missed it' : 'Only part',
            disabled: !revealed || ticked.length === keyPoints.length,
            onPress: () => onAnswer(gradeRecall(question, ticked)),
          }}
          right={{
            label: 'Said it all',
            disabled: !revealed,
            onPress: () => onAnswer(gradeRecall(question, keyPoints)),
          }}
        />
      }
    >
      {heading}
      {!revealed && (
        <Card style={styles.cover} onPress={() => setRevealed(true)}>
          <IconTile icon={Speech} size={56} />
          <Text tone="muted" center>
            Answer aloud, as you would to the examiner.
          </Text>
          <Text strong tone="action" center>
            Show the answer
          </Text>
        </Card>
      )}
      {revealed && hasParts && (
        <Section title="Tick what was said">
          <ListGroup>
            {keyPoints.map((point) => (
              <CheckRow
                key={point}
                label={point}
                checked={ticked.includes(point)}
                onChange={(said) => tick(point, said)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {revealed && (
        <Card>
          <Text strong tone="action">
            {answer}
          </Text>
          <Text variant="small">{why}</Text>
          <SourceNote source={sources.join('; ')} />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
