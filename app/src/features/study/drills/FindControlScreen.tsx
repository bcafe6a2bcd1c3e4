import { findQuestions, type Region, summarizeRound } from '@checkride/core/drills';
import { type ReactNode, useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { panel } from '#catalog/panel.ts';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { DrillResult } from './DrillResult.tsx';
import { EndButtons } from './EndButtons.tsx';
import { FindBoard } from './FindBoard.tsx';
import { useDrillRecord } from './useDrillRecord.ts';

export function FindControlScreen(): ReactNode {
  const [round, setRound] = useState(0);
  return (
    <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
      <Round key={round} onAgain={() => setRound(round + 1)} />
    </SafeAreaView>
  );
}

function Round({ onAgain }: { onAgain: () => void }): ReactNode {
  const navigation = useAppNavigation();
  const [questions] = useState(() => findQuestions(panel, Math.random));
  const [index, setIndex] = useState(0);
  const [missed, setMissed] = useState<Region[]>([]);
  const { outcome, finish } = useDrillRecord();
  const question = questions[index];

  if (!question) {
    return (
      <Screen footer={<EndButtons onAgain={onAgain} onContinue={() => navigation.goBack()} />}>
        <Text role="heading" aria-level={2} variant="title" center>
          You found {questions.length - missed.length} of {questions.length}
        </Text>
        {outcome && (
          <DrillResult
            outcome={outcome}
            missed={missed.map(({ name, place }) => `${name}: ${place}`)}
          />
        )}
      </Screen>
    );
  }

  const advance = (found: boolean): void => {
    const allMissed = found ? missed : [...missed, question.target];
    setMissed(allMissed);
    setIndex(index + 1);
    if (index + 1 === questions.length)
      finish({ kind: 'find', ...summarizeRound(questions, allMissed) });
  };
  return (
    <Screen layout="bleed">
      <FindBoard
        question={question}
        progress={`${index + 1} of ${questions.length}`}
        onNext={advance}
      />
    </Screen>
  );
}
