import { useEffect, useEffectEvent, useState } from 'react';
import { defer, type ObservableInput } from 'rxjs';

import type { Loadable } from './Loadable.ts';

const LOADING = { status: 'loading' } as const;

/** Follows a promise or an observable, and starts over when `key` changes. */
export function useLoadable<T>(load: () => ObservableInput<T>, key = ''): Loadable<T> {
  const [attempt, setAttempt] = useState(0);
  const [latest, setLatest] = useState<{ run: string; result: Loadable<T> }>();
  const start = useEffectEvent(load);
  const run = `${attempt}:${key}`;

  useEffect(() => {
    const retry = (): void => setAttempt((count) => count + 1);
    const subscription = defer(() => start()).subscribe({
      next: (data) => setLatest({ run, result: { status: 'ready', data } }),
      error: (error: unknown) => setLatest({ run, result: { status: 'error', error, retry } }),
    });
    return () => subscription.unsubscribe();
  }, [run]);

  return latest?.run === run ? latest.result : LOADING;
}
