import { minutesNeeded, type StudyGoal } from '@checkride/core/goal';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Store } from '#store/Store.ts';
import { useStoreIfOpen } from '#store/useStore.ts';

import { onceSettled } from './onceSettled.ts';

async function loadMinutesNeeded(store: Store, goal: StudyGoal): Promise<number | null> {
  const { loadWorkload } = await import('#store/reviews/loadWorkload.ts');
  return minutesNeeded(goal, await loadWorkload(store, goal.certificate), store.now());
}

/** The minutes a day that the date calls for, if more than the goal's. Null until that is known. */
export function useMinutesNeeded(
  goal: StudyGoal | undefined,
  daysToExam: number | null,
): number | null {
  const store = useStoreIfOpen();
  const focused = useIsFocused();
  const [found, setFound] = useState<{ goal: StudyGoal; minutes: number | null }>();

  useEffect(() => {
    if (!store || !focused || !goal || daysToExam === null) return;
    return onceSettled(async (signal) => {
      const minutes = await loadMinutesNeeded(store, goal);
      if (!signal.aborted) setFound({ goal, minutes });
    });
  }, [store, focused, goal, daysToExam]);

  return found && found.goal === goal ? found.minutes : null;
}
