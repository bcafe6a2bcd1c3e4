import { useEffect, useState } from 'react';

import { usePorts } from './usePorts.ts';

/** The time, renewed on each whole `period` of milliseconds, so that a clock never drifts. */
export function useNow(period: number): number {
  const { clock } = usePorts();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const schedule = (): void => {
      timer = setTimeout(
        () => {
          setNow(clock.now());
          schedule();
        },
        period - (clock.now() % period),
      );
    };
    schedule();
    return () => clearTimeout(timer);
  }, [clock, period]);

  return now;
}
