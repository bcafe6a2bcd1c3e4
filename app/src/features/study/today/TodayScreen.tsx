import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';

import { useLoadable } from '#ports/useLoadable.ts';
import { startTodayRun, type Turn } from '#store/reviews/todayRun.ts';
import { useStore } from '#store/useStore.ts';
import { IconButton } from '#ui/IconButton.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { ProgressBar } from '#ui/ProgressBar.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useKeys } from '#ui/useKeys.ts';

import { CardTurn } from './CardTurn.tsx';
import { DrillTurn } from './DrillTurn.tsx';
import { RunSummary } from './RunSummary.tsx';
import { useTodayRun } from './useTodayRun.ts';

export function TodayScreen(): ReactNode {
  const store = useStore();
  const [round, setRound] = useState(0);
  const first = useLoadable(() => startTodayRun(store), String(round));
  return (
    <Loaded value={first}>
      {(turn) => <TodayRun first={turn} onMore={() => setRound(round + 1)} />}
    </Loaded>
  );
}

function TodayRun({ first, onMore }: { first: Turn; onMore: () => void }): ReactNode {
  const { turn, answers, mark, finishDrill, skip, undo } = useTodayRun(first);
  useKeys(undo ? { z: undo } : {});

  const secondsLeft = turn.kind === 'end' ? 0 : turn.run.secondsLeft;
  const progress = (
    <Row gap="md">
      <Text
        variant="small"
        strong
        maxFontSizeMultiplier={1.4}
      >{`${Math.ceil(secondsLeft / 60)} min left`}</Text>
      <Stack grow>
        <ProgressBar label="Today’s study" value={1 - secondsLeft / first.run.secondsLeft} />
      </Stack>
      <IconButton icon={Undo2} label="Undo last mark" disabled={!undo} onPress={() => undo?.()} />
    </Row>
  );
  const key = `${answers.length}:${turn.run.item?.id}`;

  switch (turn.kind) {
    case 'card':
      return <CardTurn key={key} progress={progress} card={turn.card} onMark={mark} />;
    case 'drill':
      return (
        <DrillTurn
          key={key}
          progress={progress}
          procedure={turn.procedure}
          onDone={finishDrill}
          onSkip={skip}
        />
      );
    case 'end':
      return <RunSummary progress={progress} answers={answers} onMore={onMore} />;
  }
}
