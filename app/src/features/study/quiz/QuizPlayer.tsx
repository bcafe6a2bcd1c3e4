import { choose, nextQuestion, scoreOf, startQuiz } from '@checkride/core/quiz';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { recordAttempt } from '#store/attempts/recordAttempt.ts';
import type { Quiz } from '#store/cards/loadQuiz.ts';
import { recordQuizAnswer } from '#store/progress/markCard.ts';
import { useStore } from '#store/useStore.ts';
import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useFailureToast } from '#ui/toast/useFailureToast.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useKeys } from '#ui/useKeys.ts';
import { useReducedMotion } from '#ui/useReducedMotion.ts';

import { NoCards } from '../deck/NoCards.tsx';
import { KeyHints } from '../flashcard/KeyHints.tsx';
import { Position } from '../flashcard/Position.tsx';
import { AnswerChoice, type ChoiceState } from './AnswerChoice.tsx';
import { Feedback } from './Feedback.tsx';

const LETTERS = 'abcd';
const KEY_HINTS = ['A to D answer', 'Enter goes on'];

export function QuizPlayer({ quiz: { questions, ...quiz } }: { quiz: Quiz }): ReactNode {
  const navigation = useAppNavigation();
  const store = useStore();
  const showFailure = useFailureToast('That answer could not be saved to your progress.');
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const animated = !useReducedMotion();
  const [startedAt] = useState(store.now);
  const [run, setRun] = useState(() => startQuiz(questions));
  // The screen still takes taps while it slides away.
  const [saved, setSaved] = useState(false);

  const question = questions[run.index];
  const chosen = run.chosen[run.index];
  const isLast = run.index === questions.length - 1;

  function answer(choice: string): void {
    const answered = choose(run, choice);
    if (!question || answered === run) return;
    setRun(answered);
    recordQuizAnswer(store, question.card, choice === question.card.answer).catch(showFailure);
  }

  const finish = useAction(async () => {
    const { id } = await recordAttempt(store, {
      kind: 'quiz',
      ...quiz,
      ...scoreOf(run),
      startedAt,
    });
    setSaved(true);
    navigation.replace('QuizResult', { attemptId: id });
  }, 'The result could not be saved. Try again.');

  function goOn(): void {
    if (chosen === undefined || saved) return;
    if (isLast) return finish.run();
    setRun(nextQuestion);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const choices = question?.choices ?? [];
  useKeys({
    ...Object.fromEntries(
      choices.map((choice, index) => [LETTERS.charAt(index), () => answer(choice)]),
    ),
    Enter: goOn,
    ' ': goOn,
    ArrowRight: goOn,
  });

  function stateOf(choice: string): ChoiceState {
    if (chosen === undefined) return 'open';
    if (choice === question?.card.answer) return 'right';
    return choice === chosen ? 'wrong' : 'passedOver';
  }

  if (!question) return <NoCards />;

  const footer = (
    <>
      <Button
        label={isLast ? 'See result' : 'Next question'}
        size="answer"
        disabled={chosen === undefined}
        onPress={goOn}
      />
      <KeyHints hints={KEY_HINTS} />
    </>
  );

  return (
    <Screen footer={footer} scrollProps={{ ref: scroller }}>
      <Position label="Position in the quiz" index={run.index} total={questions.length} />
      <Text
        role="heading"
        aria-level={2}
        aria-live="polite"
        variant="question"
        maxFontSizeMultiplier={1.6}
      >
        {question.card.question}
      </Text>
      <Stack gap="sm">
        {choices.map((choice, index) => (
          <AnswerChoice
            key={choice}
            letter={LETTERS.charAt(index).toUpperCase()}
            text={choice}
            state={stateOf(choice)}
            onPress={() => answer(choice)}
          />
        ))}
      </Stack>
      {chosen !== undefined && (
        <Feedback
          card={question.card}
          correct={chosen === question.card.answer}
          onLayout={({ nativeEvent }) =>
            scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated })
          }
        />
      )}
    </Screen>
  );
}
