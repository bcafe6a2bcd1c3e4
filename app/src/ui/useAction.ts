import { useRef, useState } from 'react';

import { describeError } from './describeError.ts';
import { useToast } from './toast/useToast.ts';

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  pending: boolean;
}

/** Turns async work into a handler that ignores a second tap while it runs, and shows a failure. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): Action<Args> {
  const toast = useToast();
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  async function perform(args: Args): Promise<void> {
    running.current = true;
    setPending(true);
    try {
      await work(...args);
    } catch (error) {
      toast.show({ message: `${failureMessage} (${describeError(error)})`, failure: true });
    }
    running.current = false;
    setPending(false);
  }

  return {
    pending,
    run: (...args) => {
      if (!running.current) void perform(args);
    },
  };
}
