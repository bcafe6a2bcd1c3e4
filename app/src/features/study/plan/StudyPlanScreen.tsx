import type { ReactNode } from 'react';

import { loadStudyPlan } from '#store/reviews/studyPlan.ts';
import { useLiveQuery } from '#store/useLiveQuery.ts';
import { Loaded } from '#ui/Loaded.tsx';

import { StudyPlanForm } from './StudyPlanForm.tsx';

export function StudyPlanScreen(): ReactNode {
  const plan = useLiveQuery(loadStudyPlan);
  return <Loaded value={plan}>{(saved) => <StudyPlanForm saved={saved} />}</Loaded>;
}
