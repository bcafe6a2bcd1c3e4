import {
  gradeComputed,
  readReply,
  rightAnswer,
  UNANSWERED,
  type Answer,
} from '@checkride/core/oral';
import { useState, type ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Chip } from '#ui/Chip.tsx';
import { NumberField } from '#ui/NumberField.tsx';
import { Screen } from '#ui/Screen.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { FindingRow } from '#ui/worksheet/FindingRow.tsx';

import { Givens, Solution } from './Solution.tsx';
import type { StepProps } from './StepProps.ts';

interface Props extends StepProps<'computed'> {
  /** Once there is one, the working shows. */
  answer: Answer | undefined;
  onNext: () => void;
}

export function ComputedStep({ answer, onNext, ...step }: Props): ReactNode {
  if (!answer) return <Problem {...step} />;

  const { question, heading } = step;
  return (
    <Screen
      footer={
        <>
          <Stack role="alert" aria-live="polite">
            <FindingRow
              standing={answer.correct ? 'good' : 'bad'}
              text={answer.correct ? 'Right' : 'Not right'}
              variant="question"
            />
          </Stack>
          <Button label="Next" size="answer" onPress={onNext} />
        </>
      }
    >
      {heading}
      <Card>
        <Stack gap="xs">
          <Text strong tone="action">{`The answer: ${rightAnswer(question.expected)}`}</Text>
          <Text variant="small" tone="muted">
            {answer.note}
          </Text>
        </Stack>
      </Card>
      <Solution question={question} />
      <SourceNote source={question.sources.join('; ')} />
    </Screen>
  );
}

function Problem({ question, heading, onAnswer }: StepProps<'computed'>): ReactNode {
  const { expected } = question;
  const { locale } = usePorts().system;
  const [choice, setChoice] = useState<number | null>(null);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();

  function submit(): void {
    if (expected.kind === 'choice') {
      if (choice !== null) onAnswer(gradeComputed(expected, choice));
      return;
    }
    const reply = readReply(typed, expected.scale, locale);
    setError(reply.error);
    if (reply.error === undefined) onAnswer(gradeComputed(expected, reply.value));
  }

  return (
    <Screen
      footer={
        <>
          {expected.kind === 'number' && (
            <NumberField
              label="Your answer"
              unit={expected.scale.unit}
              signed={expected.scale.min < 0}
              value={typed}
              error={error}
              onChangeText={(text) => {
                setTyped(text);
                setError(undefined);
              }}
              onSubmitEditing={submit}
            />
          )}
          <Button
            label="Answer"
            size="answer"
            disabled={expected.kind === 'choice' && choice === null}
            onPress={submit}
          />
        </>
      }
    >
      {heading}
      <Givens question={question} />
      {expected.kind === 'choice' && (
        <Stack gap="sm" role="radiogroup" aria-label="Your answer">
          {expected.choices.map((label, index) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              selected={choice === index}
              onPress={() => setChoice(index)}
            />
          ))}
        </Stack>
      )}
      <Button label="I don’t know" variant="plain" onPress={() => onAnswer(UNANSWERED)} />
    </Screen>
  );
}
