import type { DrillScope, Procedure } from '@checkride/core/drills';
import { pick } from '@checkride/core/random';
import { useState } from 'react';

import { findProcedure, procedures } from '#catalog/procedures.ts';

/** In place of a procedure's id, so that the link gives nothing away. */
export const SURPRISE = 'surprise';

export type DrillParams = { procedureId: string; scope: string };

interface ChosenDrill {
  procedure: Procedure | undefined;
  scope: DrillScope;
  /** Changes with each run. */
  runKey: string;
  /** Starts the same procedure over, or another if it was a surprise. */
  again: () => void;
}

export function useChosenDrill({ procedureId, scope }: DrillParams): ChosenDrill {
  const [surprise, setSurprise] = useState(() => pick(procedures, Math.random));
  const [run, setRun] = useState(0);
  return {
    procedure: procedureId === SURPRISE ? surprise : findProcedure(procedureId),
    scope: scope === 'full' ? 'full' : 'memory',
    runKey: [procedureId, scope, run].join(),
    again: () => {
      setSurprise(
        pick(
          procedures.filter((other) => other !== surprise),
          Math.random,
        ),
      );
      setRun(run + 1);
    },
  };
}
