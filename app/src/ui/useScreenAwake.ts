import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { AppState } from 'react-native';

/** A browser may refuse a wake lock, for instance to save power. The work goes on without it. */
const carryOn = (): void => undefined;

export function useScreenAwake(active: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!active) return;
    let held = activateKeepAwakeAsync(tag).catch(carryOn);
    // Browsers drop the lock whenever the page is hidden.
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') held = activateKeepAwakeAsync(tag).catch(carryOn);
    });
    return () => {
      returning.remove();
      held.then(() => deactivateKeepAwake(tag)).catch(carryOn);
    };
  }, [active, tag]);
}
