import type { Answer, Question } from '@checkride/core/oral';
import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';

import { examinerCards } from '#catalog/oralMaterial.ts';
import type { OralRecord } from '#store/orals/oralSettings.ts';
import { answerOral } from '#store/orals/orals.ts';
import { useStore } from '#store/useStore.ts';
import { useAction } from '#ui/useAction.ts';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useScreenAwake } from '#ui/useScreenAwake.ts';

import { ComputedStep } from './ComputedStep.tsx';
import { EmergencyStep } from './EmergencyStep.tsx';
import { OralActions } from './OralActions.tsx';
import { QuestionHeading } from './QuestionHeading.tsx';
import { RecallStep } from './RecallStep.tsx';
import { useReadAloud } from './useReadAloud.ts';
import { useSpeaking } from './useSpeaking.ts';

interface Props {
  oral: OralRecord;
  index: number;
  question: Question;
  /** Keeps the question at this index up, though it is answered, until called with null. */
  onHold: (index: number | null) => void;
}

/** Puts the current question, aloud if that is wanted. */
export function Examiner(props: Props): ReactNode {
  const { oral, index, question, onHold } = props;
  const navigation = useAppNavigation();
  const [readAloud] = useReadAloud();

  // Working a problem on paper takes longer than a phone waits to lock, and locking silences it.
  const focused = useIsFocused();
  useScreenAwake(focused);
  useSpeaking(readAloud && focused && !oral.answers[index] ? question.prompt : null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => <OralActions oral={oral} onEnded={() => onHold(null)} />,
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation, oral, onHold]);

  return <Step key={index} {...props} />;
}

/** Each question has its own action, so that the last one's writes never swallow a quick answer. */
function Step({ oral, index, question, onHold }: Props): ReactNode {
  const store = useStore();
  const answer = useAction((reply: Answer) => {
    if (question.kind === 'computed') onHold(index);
    return answerOral(store, index, reply, examinerCards);
  }, 'Your answer could not be saved.');

  const step = {
    heading: <QuestionHeading oral={oral} index={index} question={question} />,
    onAnswer: answer.run,
  };
  switch (question.kind) {
    case 'recall':
      return <RecallStep {...step} question={question} />;
    case 'emergency':
      return <EmergencyStep {...step} question={question} />;
    case 'computed':
      return (
        <ComputedStep
          {...step}
          question={question}
          answer={oral.answers[index]}
          onNext={() => onHold(null)}
        />
      );
  }
}
