import type { Ports } from '@checkride/app/ports/Ports.ts';

import { createSampleWeatherService } from './standins/createSampleWeatherService.ts';
import { createMemoryForumServices } from './standins/forum/createMemoryForumServices.ts';
import { simulatedFlight } from './standins/simulatedFlight.ts';

/** The real ports, with stand-ins for the server and for GPS where the developer asked for them. */
export function withStandIns(ports: Ports): Ports {
  const standalone = process.env.EXPO_PUBLIC_STANDALONE === '1';
  const simulated = process.env.EXPO_PUBLIC_GPS === 'simulated';
  return {
    ...ports,
    ...(standalone && { ...createMemoryForumServices(), weather: createSampleWeatherService() }),
    ...(simulated && { location: simulatedFlight() }),
  };
}
