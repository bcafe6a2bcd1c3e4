import loading from '@checkride/content/aircraft/cessna-162/loading.json' with { type: 'json' };
import performance from '@checkride/content/aircraft/cessna-162/performance.json' with { type: 'json' };
import type { TripAircraft } from '@checkride/core/trip';

import { aircraft } from './aircraft.ts';

export const tripAircraft: TripAircraft = {
  name: aircraft.shortName,
  demonstratedCrosswindKt: aircraft.demonstratedCrosswindKt,
  // JSON has no tuples; the content tests check that the envelope has its corners.
  loading: loading as TripAircraft['loading'],
  performance,
};
