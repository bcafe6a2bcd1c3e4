import { useEffect, useEffectEvent, useState } from 'react';

/** Leaves a finished form after one more render, in which its `useDiscardGuard` can stand down. */
export function useExit(navigate: () => void): [leaving: boolean, leave: () => void] {
  const [leaving, setLeaving] = useState(false);
  const go = useEffectEvent(navigate);
  useEffect(() => {
    if (leaving) go();
  }, [leaving]);
  return [leaving, () => setLeaving(true)];
}
