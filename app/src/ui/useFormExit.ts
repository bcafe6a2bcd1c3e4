import { useEffect, useEffectEvent } from 'react';

import { useDiscardGuard } from './useDiscardGuard.ts';

/** Guards a form's changes until it is `done`, and then leaves its screen. */
export function useFormExit(
  { changed, done }: { changed: boolean; done: boolean },
  leave: () => void,
): void {
  useDiscardGuard(changed && !done);
  // After the guard's own effects, in which it stands down.
  const onDone = useEffectEvent(leave);
  useEffect(() => {
    if (done) onDone();
  }, [done]);
}
