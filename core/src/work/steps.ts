/** Long work in steps. Each step yields the share done so far, from 0 to 1. */
export type Work<Result> = Generator<number, Result, void>;

/** Awaited between steps: it shows progress, lets the screen draw, and throws once cancelled. */
export type Pace = (done: number) => Promise<void>;

export function finish<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

export async function finishPaced<Result>(work: Work<Result>, pace: Pace): Promise<Result> {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
    await pace(step.value);
  }
}

/** Fits a stage's progress into its part of the whole. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (done) => pace(from + done * (to - from));
}
