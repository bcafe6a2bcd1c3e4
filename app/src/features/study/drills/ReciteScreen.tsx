import {
  cuesOf,
  type DrillScope,
  nameStep,
  type Procedure,
  routesOf,
  summarizeRun,
} from '@checkride/core/drills';
import { pick } from '@checkride/core/random';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Banner } from '#ui/Banner.tsx';
import { Button } from '#ui/Button.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { SelfMark } from '../flashcard/SelfMark.tsx';
import { ChecklistText } from '../memory/ChecklistText.tsx';
import { ProcedureNotFound } from '../memory/ProcedureNotFound.tsx';
import { DrillResult } from './DrillResult.tsx';
import { EndButtons } from './EndButtons.tsx';
import { ReciteCard } from './ReciteCard.tsx';
import { type DrillParams, useChosenDrill } from './useChosenDrill.ts';
import { useDrillRecord } from './useDrillRecord.ts';

export function ReciteScreen({ route }: StaticScreenProps<DrillParams>): ReactNode {
  const { procedure, scope, runKey, again } = useChosenDrill(route.params);
  if (!procedure) return <ProcedureNotFound />;
  return <Recital key={runKey} procedure={procedure} scope={scope} onAgain={again} />;
}

interface RecitalProps {
  procedure: Procedure;
  scope: DrillScope;
  onAgain: () => void;
}

function Recital({ procedure, scope, onAgain }: RecitalProps): ReactNode {
  const navigation = useAppNavigation();
  const [route] = useState(() => pick(routesOf(procedure, scope), Math.random));
  const [marks, setMarks] = useState<boolean[]>([]);
  const [revealed, setRevealed] = useState(false);
  const { outcome, finish } = useDrillRecord();
  // In large text the situation would push the revealed step out of sight.
  const hasRoom = useFontScale() < 1.5;

  const cues = cuesOf(procedure, route, scope);
  const cue = cues[marks.length];
  const missedIn = (all: boolean[]) =>
    cues.filter((_, index) => !all[index]).map(({ step }) => step);

  function mark(hadIt: boolean): void {
    const all = [...marks, hadIt];
    setMarks(all);
    setRevealed(false);
    if (all.length === cues.length)
      finish({ kind: 'recite', ...summarizeRun(procedure, route, scope, missedIn(all)) });
  }

  if (!cue) {
    return (
      <Screen
        key="result"
        footer={<EndButtons onAgain={onAgain} onContinue={() => navigation.goBack()} />}
      >
        {outcome && <DrillResult outcome={outcome} missed={missedIn(marks).map(nameStep)} />}
        <ChecklistText procedure={procedure} />
      </Screen>
    );
  }

  const footer = revealed ? (
    <SelfMark
      wrong={{ label: 'Missed it', onPress: () => mark(false) }}
      right={{ label: 'Had it', onPress: () => mark(true) }}
    />
  ) : (
    <Button label="Reveal" size="answer" onPress={() => setRevealed(true)} />
  );
  return (
    <Screen footer={footer}>
      {(hasRoom || !revealed) && (
        <Banner tone="caution" title="Emergency" message={procedure.situation} />
      )}
      <ReciteCard cue={cue} previous={cues[marks.length - 1]?.step} revealed={revealed} />
    </Screen>
  );
}
