import { loadAirports, loadedAirports } from '#catalog/airports.ts';
import type { Loadable } from '#ports/Loadable.ts';
import { useLoadable } from '#ports/useLoadable.ts';
import type { AirportDirectory } from '@checkride/core/airports';
import { useState } from 'react';

/** The airport directory. Only the first screen that asks has to wait for it. */
export function useAirports(): Loadable<AirportDirectory> {
  const [atHand] = useState(loadedAirports);
  const loading = useLoadable(loadAirports);
  return atHand ? { status: 'ready', data: atHand } : loading;
}
