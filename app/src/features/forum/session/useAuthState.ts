import { useSyncExternalStore } from 'react';

import type { AuthState } from '#ports/AuthService.ts';
import { usePorts } from '#ports/usePorts.ts';

export function useAuthState(): AuthState {
  const { auth } = usePorts();
  return useSyncExternalStore(auth.subscribe, auth.getState);
}
