import { createContext } from 'react';

import type { Ports } from './Ports.ts';
import { useRequiredContext } from './useRequiredContext.ts';

export const PortsContext = createContext<Ports | null>(null);

export function usePorts(): Ports {
  return useRequiredContext(PortsContext);
}
