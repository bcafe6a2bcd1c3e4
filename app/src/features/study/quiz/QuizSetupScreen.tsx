import {
  checkSelection,
  CHOICES_PER_QUESTION,
  QUIZ_LENGTHS,
  USUAL_QUIZ_LENGTH,
  type CardSource,
  type SelectionCheck,
} from '@checkride/core/quiz';
import { useState, type ReactNode } from 'react';

import { useLoadable } from '#ports/useLoadable.ts';
import { loadQuizSources } from '#store/cards/loadQuiz.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Button } from '#ui/Button.tsx';
import { ChoiceGroup } from '#ui/ChoiceGroup.tsx';
import { FieldError } from '#ui/FieldError.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { countCards } from '../flashcard/countCards.ts';
import { CategoryPicker } from './CategoryPicker.tsx';

const LENGTHS = QUIZ_LENGTHS.map((value) => ({ value, label: String(value) }));

export function QuizSetupScreen(): ReactNode {
  const navigation = useAppNavigation();
  const sources = useLiveQuery(loadQuizSources);
  const [selected, setSelected] = useState<CardSource[]>([]);
  const [length, setLength] = useState(USUAL_QUIZ_LENGTH);

  const categoryIds = selected.map(({ id }) => id);
  const available = selected.reduce((sum, { size }) => sum + size, 0);
  const check = useLoadable(() => checkSelection(selected), categoryIds.join());

  const footer = (
    <>
      {check.status === 'error' ? (
        <FieldError message="These cards could not be read. Select them again to retry." />
      ) : (
        <Text
          role="status"
          aria-live="polite"
          variant="small"
          tone={check.data?.kind === 'too-few-answers' ? 'caution' : 'muted'}
          maxFontSizeMultiplier={1.4}
        >
          {describeSelection(check.data, available, length)}
        </Text>
      )}
      <Row wrap gap="md">
        <ChoiceGroup
          label="Number of questions"
          choices={LENGTHS}
          value={length}
          onChange={setLength}
        />
        <Button
          label="Start"
          grow
          disabled={check.data?.kind !== 'ready'}
          onPress={() => navigation.navigate('QuizRun', { categoryIds, questions: length })}
        />
      </Row>
    </>
  );

  return (
    <Screen layout="list" footer={footer}>
      <Loaded value={sources}>
        {(loaded) => <CategoryPicker sources={loaded} selected={selected} onChange={setSelected} />}
      </Loaded>
    </Screen>
  );
}

function describeSelection(check: SelectionCheck | undefined, available: number, length: number) {
  switch (check?.kind) {
    case undefined:
      return 'Checking the cards…';
    case 'nothing-selected':
      return `Choose categories for ${length} questions`;
    case 'too-few-answers':
      return `A quiz needs at least ${CHOICES_PER_QUESTION} different answers, and this selection has ${check.distinctAnswers}. Select another category too.`;
    case 'ready':
      return `${Math.min(length, available)} questions from ${countCards(available)}`;
  }
}
