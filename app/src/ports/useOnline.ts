import { useSyncExternalStore } from 'react';

import { usePorts } from './usePorts.ts';

export function useOnline(): boolean {
  const { network } = usePorts();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
