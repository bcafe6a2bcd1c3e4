import type { Branch, Procedure, Step } from './procedureSchema.ts';

/** How much of a procedure a drill asks for. */
export type DrillScope = 'memory' | 'full';

/** One way through a procedure, from its first step to an end. */
export interface Route {
  /** The last branch taken; null if the procedure has none. */
  ending: Branch | null;
  steps: Step[];
}

function routesAfter(procedure: Procedure, branch: Branch | null, before: Step[]): Route[] {
  const steps = [...before, ...procedure.steps.filter((step) => step.branch === branch?.id)];
  const alternatives = procedure.branches.filter(({ after }) => after === branch?.id);
  return alternatives.length === 0
    ? [{ ending: branch, steps }]
    : alternatives.flatMap((next) => routesAfter(procedure, next, steps));
}

/** The branch whose first step this is, if any. */
export function branchOpenedBy({ branches, steps }: Procedure, step: Step): Branch | undefined {
  return branches.find(({ id }) => steps.find(({ branch }) => branch === id) === step);
}

export function countMemorySteps({ steps }: { steps: readonly Step[] }): number {
  return steps.filter((step) => step.memory).length;
}

/**
 * The routes that a drill may take. A memory drill takes the one with the most memory steps, since
 * passing on a branch that has none would prove nothing.
 */
export function routesOf(procedure: Procedure, scope: DrillScope): Route[] {
  const routes = routesAfter(procedure, null, []);
  if (scope === 'full') return routes;
  const most = Math.max(...routes.map(countMemorySteps));
  return routes.filter((route) => countMemorySteps(route) === most);
}
