import { toQuizLength } from '@checkride/core/quiz';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { loadQuiz } from '#store/cards/loadQuiz.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Loaded } from '#ui/Loaded.tsx';

import { QuizPlayer } from './QuizPlayer.tsx';

type Props = StaticScreenProps<{ categoryIds: string[]; questions?: number }>;

export function QuizRunScreen({ route: { params } }: Props): ReactNode {
  const quiz = useLiveQuery(
    loadQuiz,
    params.categoryIds,
    toQuizLength(params.questions),
    Math.random,
  );
  return <Loaded value={quiz}>{(loaded) => <QuizPlayer quiz={loaded} />}</Loaded>;
}
