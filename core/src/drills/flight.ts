import { applyMove, restingPositions } from './cockpit.ts';
import type { Cockpit } from './panelSchema.ts';
import type { Move, Positions, Procedure, Step } from './procedureSchema.ts';
import { branchOpenedBy, type DrillScope, type Route } from './routes.ts';

/** One step that a drill asks for. */
export interface Cue {
  step: Step;
  /** The turn of events to announce first, if the step opens a branch. */
  announcement: string | null;
  /** Steps since the last cue that are read from the checklist, and so not asked in a memory drill. */
  skipped: Step[];
}

export interface Mistake {
  step: Step;
  /** What the student did instead; null if they asked to be shown. */
  move: Move | null;
}

/** An emergency being flown on the panel. */
export interface Flight {
  cues: Cue[];
  /** How many cues have been carried out. */
  done: number;
  positions: Positions;
  /** At most one for each step. */
  mistakes: Mistake[];
}

export function cuesOf(procedure: Procedure, route: Route, scope: DrillScope): Cue[] {
  const asked = route.steps.filter((step) => scope === 'full' || step.memory);
  return asked.map((step, index) => {
    const previous = asked[index - 1];
    return {
      step,
      announcement: branchOpenedBy(procedure, step)?.announcement ?? null,
      skipped: route.steps.slice(
        previous ? route.steps.indexOf(previous) + 1 : 0,
        route.steps.indexOf(step),
      ),
    };
  });
}

export function startFlight(cockpit: Cockpit, procedure: Procedure, cues: Cue[]): Flight {
  return {
    cues,
    done: 0,
    positions: { ...restingPositions(cockpit), ...procedure.start },
    mistakes: [],
  };
}

/** Undefined once the flight is over. */
export function nextCue({ cues, done }: Flight): Cue | undefined {
  return cues[done];
}

/** The mistake on the step at hand, which the student has yet to put right. */
export function openMistake(flight: Flight): Mistake | undefined {
  return flight.mistakes.find(({ step }) => step === nextCue(flight)?.step);
}

/**
 * Tries a move, or with null gives up on the step. A wrong move leaves the controls alone, and the
 * flight waits for the right one: the hand should always end on the right control.
 */
export function fly(cockpit: Cockpit, flight: Flight, move: Move | null): Flight {
  const step = nextCue(flight)?.step;
  if (!step) return flight;

  const right = step.moves.find(
    ({ control, position }) => control === move?.control && position === move.position,
  );
  if (!right) {
    return openMistake(flight)
      ? flight
      : { ...flight, mistakes: [...flight.mistakes, { step, move }] };
  }

  const done = flight.done + 1;
  const modelMove = ({ moves }: Step): Move[] => moves.slice(0, 1);
  // The model move comes first, so that one light switch finishes "all other switches".
  const moves = [
    ...modelMove(step),
    right,
    ...(flight.cues[done]?.skipped.flatMap(modelMove) ?? []),
  ];
  const positions = moves.reduce(
    (before, each) => applyMove(cockpit, before, each),
    flight.positions,
  );
  return { ...flight, done, positions };
}

/** As it is said aloud: `MIXTURE: IDLE CUTOFF`. */
export function describeStep({ control, action }: Step): string {
  return `${control}: ${action}`;
}

/** As it is referred to: `step 2, MIXTURE: IDLE CUTOFF`. */
export function nameStep(step: Step): string {
  return `step ${step.number}, ${describeStep(step)}`;
}
