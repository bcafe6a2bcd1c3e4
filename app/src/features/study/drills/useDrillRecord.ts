import type { DrillScore, PersonalBest } from '@checkride/core/drills';
import { useState } from 'react';

import { type FinishedDrill, recordDrill, scoreOfDrill } from '#store/drills/recordDrill.ts';
import { useStore } from '#store/useStore.ts';
import { useAction } from '#ui/useAction.ts';

export interface DrillOutcome extends DrillScore {
  /** Undefined until the result is saved. */
  best: PersonalBest | undefined;
  /** Present if saving failed. */
  saveAgain: (() => void) | undefined;
}

interface DrillRecord {
  outcome: DrillOutcome | undefined;
  finish: (drill: Omit<FinishedDrill, 'startedAt' | 'finishedAt'>) => void;
}

/** Times a drill from when it is first shown, and saves it when it finishes. */
export function useDrillRecord(): DrillRecord {
  const store = useStore();
  const [startedAt] = useState(store.now);
  const [finished, setFinished] = useState<FinishedDrill>();
  const [best, setBest] = useState<PersonalBest>();
  const save = useAction(
    async (drill: FinishedDrill) => setBest(await recordDrill(store, drill)),
    'The result could not be saved.',
  );

  return {
    outcome: finished && {
      ...scoreOfDrill(finished),
      best,
      saveAgain: best || save.pending ? undefined : () => save.run(finished),
    },
    finish: (drill) => {
      const timed = { ...drill, startedAt, finishedAt: store.now() };
      setFinished(timed);
      save.run(timed);
    },
  };
}
