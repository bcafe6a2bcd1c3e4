import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { usePorts } from './usePorts.ts';

/** The time, renewed on each whole `period` of milliseconds, so that a clock never drifts. */
export function useNow(period: number): number {
  const { clock } = usePorts();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const schedule = () => setTimeout(renew, period - (clock.now() % period));
    let timer = schedule();
    function renew(): void {
      setNow(clock.now());
      clearTimeout(timer);
      timer = schedule();
    }
    // Timers stand still while a phone sleeps, which would pass last night's METAR as current.
    const waking = AppState.addEventListener('change', (state) => {
      if (state === 'active') renew();
    });
    return () => {
      clearTimeout(timer);
      waking.remove();
    };
  }, [clock, period]);

  return now;
}
