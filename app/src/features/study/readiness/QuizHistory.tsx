import { formatDate } from '@checkride/core/time';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';

import { watchAttempts } from '#store/attempts/watchAttempts.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Button } from '#ui/Button.tsx';
import { ListGroup } from '#ui/ListGroup.tsx';
import { ListRow } from '#ui/ListRow.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Section } from '#ui/Section.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { percent } from './percent.ts';

const AT_FIRST = 5;
const AT_MOST = 50;

export function QuizHistory(): ReactNode {
  const navigation = useAppNavigation();
  const history = useLiveQuery(watchAttempts, { kind: 'quiz', limit: AT_MOST });
  const [shown, setShown] = useState(AT_FIRST);

  return (
    <Section title="Quiz history">
      <Loaded value={history}>
        {(quizzes) => (
          <ListGroup>
            {quizzes.length === 0 && (
              <ListRow
                icon={ListChecks}
                title="Take a quiz"
                detail="Your scores will be listed here."
                onPress={() => navigation.navigate('QuizSetup')}
              />
            )}
            {quizzes.slice(0, shown).map(({ id, correct, total, finishedAt }) => (
              <ListRow
                key={id}
                title={`${correct} of ${total} right`}
                detail={formatDate(finishedAt)}
                trailing={<Text mono>{percent(correct / total)}</Text>}
                onPress={() => navigation.navigate('QuizResult', { attemptId: id })}
              />
            ))}
            {quizzes.length > shown && (
              <Button label="Show more" variant="plain" onPress={() => setShown(AT_MOST)} />
            )}
          </ListGroup>
        )}
      </Loaded>
    </Section>
  );
}
