import { EXTRA_MINUTES } from '@checkride/core/goal';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Row } from '#ui/Stack.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import type { Answer } from './useTodayRun.ts';

interface Props {
  progress: ReactNode;
  answers: readonly Answer[];
  onMore: () => void;
}

export function RunSummary({ progress, answers, onMore }: Props): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen
      layout="fill"
      footer={
        <Row wrap>
          <Button label={`${EXTRA_MINUTES} min more`} variant="outlined" grow onPress={onMore} />
          <Button label="See readiness" grow onPress={() => navigation.replace('Readiness')} />
        </Row>
      }
    >
      {progress}
      <EmptyState icon={CircleCheck} title="Done for today" message={summarize(answers)} />
    </Screen>
  );
}

function summarize(answers: readonly Answer[]): string {
  const countItems = (some: readonly Answer[]) =>
    new Set(some.map(({ turn }) => turn.run.item)).size;
  const asked = countItems(answers);
  const missed = countItems(answers.filter(({ correct }) => !correct));
  const score = `You had ${asked - missed} of ${asked} right at the first try.`;
  return missed > 0 ? `${score} What you missed will come back.` : score;
}
