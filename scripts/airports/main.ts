// Writes content/airports.json from the two pinned data packages: `npm run airports`.
import { writeFileSync } from 'node:fs';
import { buildAirportList } from './buildAirportList.ts';

const { sources, countries, states, airports } = buildAirportList();

// One airport a line, so that a new data cycle reads as a diff.
writeFileSync(
  new URL('../../content/airports.json', import.meta.url),
  `{"sources":${JSON.stringify(sources)},
"countries":${JSON.stringify(countries)},
"states":${JSON.stringify(states)},
"airports":[
${airports.map((airport) => JSON.stringify(airport)).join(',\n')}
]}
`,
);
console.log(`Wrote ${airports.length} airports to content/airports.json.`);
