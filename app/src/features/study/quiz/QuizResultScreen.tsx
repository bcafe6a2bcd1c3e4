import { percentCorrect } from '@checkride/core/quiz';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { loadQuizResult, type QuizResult } from '#store/attempts/loadQuizResult.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Section } from '#ui/Section.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { NoCards } from '../deck/NoCards.tsx';
import { CardRow } from '../flashcard/CardRow.tsx';
import { ScoreDial } from './ScoreDial.tsx';

export function QuizResultScreen({ route }: StaticScreenProps<{ attemptId: string }>): ReactNode {
  const result = useLiveQuery(loadQuizResult, route.params.attemptId);
  return (
    <Loaded value={result}>
      {(loaded) => (loaded ? <Result result={loaded} /> : <NoCards title="Quiz not found" />)}
    </Loaded>
  );
}

function Result({ result }: { result: QuizResult }): ReactNode {
  const navigation = useAppNavigation();
  const { id, correct, total, missed } = result;

  function studyFrom(index: number): void {
    const cardIds = [...missed.slice(index), ...missed.slice(0, index)].map((card) => card.id);
    navigation.navigate('Practice', { cardIds, title: 'Missed cards' });
  }

  const footer = (
    <Row wrap>
      <Button
        label="Done"
        variant={missed.length > 0 ? 'outlined' : 'filled'}
        size="answer"
        grow
        onPress={() => navigation.popToTop()}
      />
      {missed.length > 0 && (
        <Button
          label="Retry missed"
          size="answer"
          grow
          onPress={() => navigation.replace('QuizRetry', { attemptId: id })}
        />
      )}
    </Row>
  );

  return (
    <Screen footer={footer}>
      <Card>
        <ScoreDial percent={percentCorrect(result)} />
        <Stack gap="xs">
          <Text
            role="heading"
            aria-level={2}
            variant="question"
            center
          >{`${correct} of ${total} correct`}</Text>
          <Text variant="small" tone="muted" center>
            {correct === total ? 'Nothing missed.' : 'What you missed is now marked Review.'}
          </Text>
        </Stack>
      </Card>
      {missed.length > 0 && (
        <Section title="Missed">
          {missed.map((card, index) => (
            <CardRow
              key={card.id}
              card={card}
              caption={card.source}
              onPress={() => studyFrom(index)}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
