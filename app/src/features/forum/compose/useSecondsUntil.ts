import { SECOND } from '@checkride/core/time';
import { useSyncExternalStore } from 'react';

import { usePorts } from '#ports/usePorts.ts';

const TICK_MS = 100;

/** Counts down to a time, and rests at zero. */
export function useSecondsUntil(time: number): number {
  const { clock } = usePorts();
  const secondsLeft = (): number => Math.max(0, Math.ceil((time - clock.now()) / SECOND));

  function subscribe(onTick: () => void): () => void {
    const timer = setInterval(() => {
      if (secondsLeft() === 0) clearInterval(timer);
      onTick();
    }, TICK_MS);
    return () => clearInterval(timer);
  }

  return useSyncExternalStore(subscribe, secondsLeft);
}
