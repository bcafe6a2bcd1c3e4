import { HOUR } from '@checkride/core/time';
import { expect, test } from 'vitest';

import { chooseReports } from './chooseReports.ts';

const NOW = Date.parse('2027-03-12T12:00Z');

const station = (icao, milesAway, hoursOld = 0) => ({
  icao,
  kind: 'metar',
  issuedAt: new Date(NOW - hoursOld * HOUR).toISOString(),
  position: { lat: 40 + milesAway / 60, lon: -100 },
});

test.each([
  ['its own station', 'KXYZ', [station('KNEA', 1), station('KXYZ', 2)], ['KXYZ own']],
  ['the nearest', 'S50', [station('KFAR', 20), station('KNEA', 8)], ['KNEA nearby']],
  ['K and its FAA code at the field', 'W29', [station('KW29', 0.5)], ['KW29 own']],
  ['no namesake elsewhere', 'W29', [station('KW29', 900)], []],
  ['nothing too far to matter', 'S50', [station('KFAR', 101)], []],
  [
    'a current report over a nearer one',
    'S50',
    [station('KOLD', 2, 5), station('KFAR', 20)],
    ['KFAR nearby'],
  ],
  [
    'a current one beside its own stale one',
    'KXYZ',
    [station('KXYZ', 0, 5), station('KNEA', 8)],
    ['KXYZ own', 'KNEA nearby'],
  ],
  [
    'only its own when all are stale',
    'KXYZ',
    [station('KXYZ', 0, 5), station('KNEA', 8, 5)],
    ['KXYZ own'],
  ],
])('an airport gets %s', (_, code, stations, expected) => {
  const chosen = chooseReports(stations, { code, position: { lat: 40, lon: -100 } }, NOW);
  expect(chosen.map(({ icao, atField }) => `${icao} ${atField ? 'own' : 'nearby'}`)).toEqual(
    expected,
  );
});
