import list from '@checkride/content/airports.json' with { type: 'json' };
import { createAirportDirectory } from '@checkride/core/airports';

// Reach this through `loadAirports`: importing it loads the whole list.
export const airportDirectory = createAirportDirectory(list);
