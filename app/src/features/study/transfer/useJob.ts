import { InputError, type Pace } from '@checkride/core/work';
import { useEffect, useRef, useState } from 'react';

import { describeError } from '#ui/describeError.ts';

/** How long work may hold the thread before the screen gets a turn. */
const SLICE_MS = 30;

interface Task {
  /** What the progress bar says. */
  label: string;
  /** What is true of the pilot's data if the task is cancelled or fails. */
  ifStopped: string;
}

export interface Job {
  /** Ignored while another task runs. */
  start: (task: Task, work: (pace: Pace) => Promise<void>) => void;
  cancel: () => void;
  progress?: { label: string; done: number };
  outcome?: { tone: 'caution' | 'danger'; message: string };
}

/** Runs one long task at a time, with progress. Leaving the screen cancels it. */
export function useJob(): Job {
  const [state, setState] = useState<Pick<Job, 'progress' | 'outcome'>>({});
  const running = useRef<AbortController>(undefined);
  useEffect(() => () => running.current?.abort(), []);

  function start({ label, ifStopped }: Task, work: (pace: Pace) => Promise<void>): void {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (done: number): void => setState({ progress: { label, done } });

    show(0);
    void work(createPace(show, signal))
      .then(
        () => setState({}),
        (error: unknown) => {
          const cause =
            error instanceof InputError ? error.message : `That failed (${describeError(error)}).`;
          setState({
            outcome: signal.aborted
              ? { tone: 'caution', message: `Canceled. ${ifStopped}` }
              : { tone: 'danger', message: `${cause} ${ifStopped}` },
          });
        },
      )
      .finally(() => (running.current = undefined));
  }

  return { ...state, start, cancel: () => running.current?.abort() };
}

function createPace(show: (done: number) => void, signal: AbortSignal): Pace {
  let sliceStart = performance.now();
  return async (done) => {
    if (performance.now() - sliceStart > SLICE_MS) {
      show(done);
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = performance.now();
    }
    if (signal.aborted) throw new Error('Canceled');
  };
}
