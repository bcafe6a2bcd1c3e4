import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { loadRetry } from '#store/cards/loadQuiz.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Loaded } from '#ui/Loaded.tsx';

import { QuizPlayer } from './QuizPlayer.tsx';

export function QuizRetryScreen({ route }: StaticScreenProps<{ attemptId: string }>): ReactNode {
  const quiz = useLiveQuery(loadRetry, route.params.attemptId, Math.random);
  return <Loaded value={quiz}>{(loaded) => <QuizPlayer quiz={loaded} />}</Loaded>;
}
