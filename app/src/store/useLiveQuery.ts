import { NEVER, type ObservableInput } from 'rxjs';

import type { Loadable } from '#ports/Loadable.ts';
import { useLoadable } from '#ports/useLoadable.ts';

import type { Store } from './Store.ts';
import { useStoreIfOpen } from './useStore.ts';

/** Follows one of the store's queries, and starts over when its plain-data arguments change. */
export function useLiveQuery<Args extends unknown[], T>(
  query: (store: Store, ...args: Args) => ObservableInput<T>,
  ...args: Args
): Loadable<T> {
  const store = useStoreIfOpen();
  return useLoadable(
    () => (store ? query(store, ...args) : NEVER),
    store ? JSON.stringify(args) : '',
  );
}
