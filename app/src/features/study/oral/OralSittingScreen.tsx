import type { StaticScreenProps } from '@react-navigation/native';
import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { useState, type ReactNode } from 'react';

import { KEPT_ORALS, type OralRecord } from '#store/orals/oralSettings.ts';
import { watchOrals } from '#store/orals/orals.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Loaded } from '#ui/Loaded.tsx';
import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { LineList } from '#ui/worksheet/LineList.tsx';

import { DebriefView } from './DebriefView.tsx';
import { Examiner } from './Examiner.tsx';

/** One oral, from its briefing to its debrief. Its link resumes wherever it was left. */
export function OralSittingScreen({ route }: StaticScreenProps<{ oralId: string }>): ReactNode {
  return (
    <Loaded value={useLiveQuery(watchOrals)}>
      {(orals) => {
        const oral = orals.find(({ id }) => id === route.params.oralId);
        return oral ? (
          <Sitting key={oral.id} oral={oral} />
        ) : (
          <NoDebrief
            title="This oral is not here"
            message={`Only the last ${KEPT_ORALS} are kept, on the device where they were taken.`}
          />
        );
      }}
    </Loaded>
  );
}

function Sitting({ oral }: { oral: OralRecord }): ReactNode {
  const [briefed, setBriefed] = useState(oral.answers.length > 0);
  // A computed question stays up after it is answered, while its working is read.
  const [held, setHeld] = useState<number | null>(null);
  const index = held ?? oral.answers.length;
  const question = oral.questions[index];

  if (!question || (oral.finished && held === null)) {
    return oral.answers.length > 0 ? (
      <DebriefView oral={oral} />
    ) : (
      <NoDebrief title="Nothing to debrief" message="This oral ended before its first answer." />
    );
  }
  if (briefed) return <Examiner oral={oral} index={index} question={question} onHold={setHeld} />;
  return (
    <Screen footer={<Button label="Begin" size="answer" onPress={() => setBriefed(true)} />}>
      <Text role="heading" aria-level={2} variant="question">
        {`Your trip: ${oral.route}`}
      </Text>
      <LineList lines={oral.briefing} />
    </Screen>
  );
}

function NoDebrief(props: { title: string; message: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen layout="fill">
      <EmptyState icon={MessageCircleQuestion} {...props}>
        <Button label="Take another" onPress={() => navigation.popTo('MockOral')} />
      </EmptyState>
    </Screen>
  );
}
