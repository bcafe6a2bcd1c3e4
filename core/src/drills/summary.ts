import { cuesOf } from './flight.ts';
import type { Region } from './panelSchema.ts';
import type { Procedure, Step } from './procedureSchema.ts';
import type { FindQuestion } from './regions.ts';
import type { DrillScope, Route } from './routes.ts';

export interface DrillSummary {
  /** Runs with the same subject asked for the same, so their times can be compared. */
  subject: string;
  total: number;
  missedIds: string[];
  /** What the study plan learns from the run. */
  answers: { itemId: string; correct: boolean }[];
}

/** The procedure counts as known unless a memory step was missed: the others are read in flight. */
export function summarizeRun(
  procedure: Procedure,
  route: Route,
  scope: DrillScope,
  missed: Step[],
): DrillSummary {
  return {
    subject: [procedure.id, scope, ...(route.ending ? [route.ending.id] : [])].join('/'),
    total: cuesOf(procedure, route, scope).length,
    missedIds: missed.map(({ number }) => `step-${number}`),
    answers: [{ itemId: procedure.id, correct: !missed.some((step) => step.memory) }],
  };
}

export function summarizeRound(questions: FindQuestion[], missed: Region[]): DrillSummary {
  return {
    subject: 'panel',
    total: questions.length,
    missedIds: missed.map(({ id }) => id),
    answers: questions.map(({ target }) => ({
      itemId: `panel-${target.id}`,
      correct: !missed.includes(target),
    })),
  };
}
