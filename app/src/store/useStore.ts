import { createContext } from 'react';

import { useRequiredContext } from '#ports/useRequiredContext.ts';

import type { Store } from './Store.ts';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useRequiredContext(StoreContext);
}
