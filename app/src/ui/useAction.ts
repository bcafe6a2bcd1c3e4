import { useRef, useState } from 'react';

import { useFailureToast } from './toast/useFailureToast.ts';

interface Action<Args extends unknown[]> {
  run: (...args: Args) => void;
  pending: boolean;
}

/** Turns async work into a handler that ignores a second tap while it runs, and shows a failure. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  failureMessage: string,
): Action<Args> {
  const showFailure = useFailureToast(failureMessage);
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  async function perform(args: Args): Promise<void> {
    running.current = true;
    setPending(true);
    try {
      await work(...args);
    } catch (error) {
      showFailure(error);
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
