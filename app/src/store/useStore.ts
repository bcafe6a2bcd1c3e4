import { createContext, use } from 'react';

import { useRequiredContext } from '#ports/useRequiredContext.ts';

import type { Store } from './Store.ts';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext);
}

/** For the Study menu, which is drawn while the store opens. Every other screen waits for it. */
export function useStoreIfOpen(): Store | null {
  return use(StoreContext);
}
