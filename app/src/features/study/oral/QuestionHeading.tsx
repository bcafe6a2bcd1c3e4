import type { Oral, Question } from '@checkride/core/oral';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';

import { standards } from '#catalog/standards.ts';
import { Badge } from '#ui/Badge.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';

import { Position } from '../flashcard/Position.tsx';

interface Props {
  oral: Oral;
  index: number;
  question: Question;
}

export function QuestionHeading({ oral, index, question }: Props): ReactNode {
  const task = standards[oral.certificate].tasks.find(({ code }) => code === question.task);
  return (
    <>
      <Position label="Progress through the oral" index={index} total={oral.questions.length} />
      <Stack gap="sm">
        <Row wrap>
          {question.kind === 'emergency' && <Badge label="Emergency" tone="danger" icon={Siren} />}
          {question.kind === 'recall' && question.isFollowUp && (
            <Badge label="Follow-up" tone="caution" icon={CornerDownRight} />
          )}
          <Text variant="small" tone="muted">
            {`${question.task} ${task?.title ?? ''}`}
          </Text>
        </Row>
        <Text role="heading" aria-level={2} variant="question">
          {question.prompt}
        </Text>
      </Stack>
    </>
  );
}
