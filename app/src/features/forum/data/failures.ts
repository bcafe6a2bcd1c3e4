import { Refusal, type Problem } from '@checkride/core/contract';

/** Whether the same request may well succeed if it is simply sent again. */
export function isTemporary({ code }: Problem): boolean {
  return code === 'unreachable' || code === 'server-error' || code === 'mail-failed';
}

/** Whether a query failed because its link leads nowhere, which no retry will mend. */
export function isGone(error: Error | null): boolean {
  return (
    error instanceof Refusal && ['not-found', 'invalid', 'forbidden'].includes(error.problem.code)
  );
}
