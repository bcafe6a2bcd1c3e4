import { readFileSync } from 'node:fs';
import { usBundledAirports } from '@squawk/airport-data';
import { expect, test } from 'vitest';
import { buildAirportList } from './buildAirportList.ts';
import { titleCase } from './titleCase.ts';

const list = JSON.parse(readFileSync('content/airports.json', 'utf8'));
const codes = list.airports.flatMap(({ code, faa }) => (faa ? [code, faa] : code));

test('content/airports.json is what `npm run airports` writes', () => {
  expect(JSON.stringify(buildAirportList()) === JSON.stringify(list)).toBe(true);
});

test('every US public-use airport is listed', () => {
  const listed = new Set(codes);
  const open = usBundledAirports.records.filter(
    (one) => one.country === 'US' && one.facilityType === 'AIRPORT' && one.useType === 'PUBLIC',
  );
  expect(open.length).toBeGreaterThan(4500);
  expect(open.map(({ faaId }) => faaId).filter((id) => !listed.has(id))).toEqual([]);
});

test('no code names two airports', () => {
  expect(new Set(codes).size).toBe(codes.length);
});

test('every record is usable', () => {
  const faulty = list.airports.filter(
    ({ code, name, country, lat, lon, elevationFt, runways }) =>
      !(
        /^[A-Z0-9]{3,4}$/.test(code) &&
        name &&
        list.countries[country] &&
        Math.abs(lat) <= 90 &&
        Math.abs(lon) <= 180 &&
        Number.isInteger(elevationFt) &&
        runways.every(({ lengthFt, ident }) => lengthFt > 0 && !ident?.startsWith('H'))
      ),
  );
  expect(faulty).toEqual([]);
});

test.each([
  ["CHICAGO O'HARE INTL", "Chicago O'Hare International"],
  ["MARTHA'S VINEYARD", "Martha's Vineyard"],
  ['MC CALL MUNI', 'McCall Municipal'],
  ['SPIRIT OF ST LOUIS', 'Spirit of St Louis'],
  ['MIRAMAR MCAS', 'Miramar MCAS'],
])('%s is written %s', (capitals, name) => {
  expect(titleCase(capitals)).toBe(name);
});
