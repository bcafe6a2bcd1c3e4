import { createElement, useState, type ComponentType } from 'react';

import { useLoadable } from '#ports/useLoadable.ts';
import { useStoreIfOpen } from '#store/useStore.ts';
import { ErrorState } from '#ui/ErrorState.tsx';
import { Spinner } from '#ui/Spinner.tsx';

/**
 * Loads a screen's code when it is first opened, and shows it once the store is open. React's own
 * `lazy` would hold its fallback for 300 ms, and never try a failed load again.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const loadOnce = async (): Promise<ComponentType<Props>> => (loaded ??= await load());

  return function LazyScreen(props) {
    const [known] = useState(() => loaded);
    const loading = useLoadable(loadOnce);
    const screen = known ?? loading.data;
    const store = useStoreIfOpen();

    if (screen && store) return createElement(screen, props);
    return loading.status === 'error'
      ? createElement(ErrorState, { error: loading.error, onRetry: loading.retry })
      : createElement(Spinner);
  };
}
