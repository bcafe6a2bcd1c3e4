import type { ComputedQuestion, TaskResult } from '@checkride/core/oral';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Divider } from '#ui/Divider.tsx';
import { SourceNote } from '#ui/SourceNote.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

interface Props {
  task: TaskResult;
  onShowWorking: (question: ComputedQuestion) => void;
}

/** A task with misses: what was asked, the right answers and what to reread. */
export function TaskResultCard({ task, onShowWorking }: Props): ReactNode {
  const { code, title, asked, misses, reread } = task;
  return (
    <Card>
      <Stack gap="none">
        <Text role="heading" aria-level={3} strong>{`${code} ${title}`}</Text>
        <Text variant="small" tone="danger">{`Missed ${misses.length} of ${asked}`}</Text>
      </Stack>
      {misses.map(({ question, note, rightAnswer }) => (
        <Stack key={question.id} gap="sm">
          <Divider />
          <Text variant="small">{question.prompt}</Text>
          <Text strong tone="action">
            {rightAnswer}
          </Text>
          {note !== '' && (
            <Text variant="caption" tone="muted">
              {note}
            </Text>
          )}
          {question.kind === 'computed' && (
            <Button
              label="Show the working"
              variant="outlined"
              onPress={() => onShowWorking(question)}
            />
          )}
        </Stack>
      ))}
      <Divider />
      <SourceNote source={`Reread: ${reread.join('; ')}`} />
    </Card>
  );
}
