import {
  type Control,
  cuesOf,
  type DrillScope,
  type DrillScore,
  fly,
  type Move,
  nameStep,
  nextCue,
  openMistake,
  type Procedure,
  routesOf,
  startFlight,
  summarizeRun,
} from '@checkride/core/drills';
import { pick } from '@checkride/core/random';
import { type ReactNode, useState } from 'react';

import { cockpit } from '#catalog/panel.ts';
import { SourceNote } from '#ui/SourceNote.tsx';

import { ControlDock } from './ControlDock.tsx';
import { DrillLayout } from './DrillLayout.tsx';
import { DrillResult } from './DrillResult.tsx';
import { EndButtons } from './EndButtons.tsx';
import { LivePanel } from './LivePanel.tsx';
import { promptFor } from './promptFor.ts';
import { useDrillRecord } from './useDrillRecord.ts';

interface Props {
  procedure: Procedure;
  scope: DrillScope;
  onDone: (result: DrillScore & { passed: boolean }) => void;
  /** Adds an Again button to the result. */
  onAgain?: () => void;
}

/** One emergency, flown on the panel and recorded. It fills its parent. Give each run a new `key`. */
export function EmergencyDrill({ procedure, scope, onDone, onAgain }: Props): ReactNode {
  const [route] = useState(() => pick(routesOf(procedure, scope), Math.random));
  const [flight, setFlight] = useState(() =>
    startFlight(cockpit, procedure, cuesOf(procedure, route, scope)),
  );
  const [held, setHeld] = useState<Control>();
  const [closeUp, setCloseUp] = useState(cockpit.closeUps[0]);
  const { outcome, finish } = useDrillRecord();

  function reach(control: Control | undefined): void {
    setHeld(control);
    setCloseUp(cockpit.closeUps.find(({ id }) => id === control?.closeUp) ?? closeUp);
  }

  function move(tried: Move | null): void {
    const next = fly(cockpit, flight, tried);
    setFlight(next);
    // After a mistake the hand is led to the right control; otherwise it lets go.
    reach(cockpit.controls.find(({ id }) => id === openMistake(next)?.step.moves[0]?.control));
    if (!nextCue(next)) {
      finish({
        kind: 'fly',
        ...summarizeRun(
          procedure,
          route,
          scope,
          next.mistakes.map(({ step }) => step),
        ),
      });
    }
  }

  const dock = outcome ? (
    <>
      <DrillResult outcome={outcome} missed={flight.mistakes.map(({ step }) => nameStep(step))} />
      <SourceNote source={procedure.source} />
      <EndButtons
        onAgain={onAgain}
        onContinue={() =>
          onDone({
            errors: outcome.errors,
            durationMs: outcome.durationMs,
            passed: outcome.errors === 0,
          })
        }
      />
    </>
  ) : (
    <ControlDock
      held={held}
      positions={flight.positions}
      shown={openMistake(flight)?.step.moves[0]}
      onReach={reach}
      onMove={move}
    />
  );

  return (
    <DrillLayout
      prompt={promptFor(procedure, flight)}
      panel={
        <LivePanel positions={flight.positions} held={held} closeUp={closeUp} onReach={reach} />
      }
      dock={dock}
    />
  );
}
