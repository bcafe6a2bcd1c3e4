import { readFileSync } from 'node:fs';
import { assert, double, property, record, string } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceNm } from '../geo/index.ts';
import { createAirportDirectory, isPaved, runwayEnds } from './index.ts';

const directory = createAirportDirectory(JSON.parse(readFileSync('content/airports.json', 'utf8')));
const codesFor = (query) => directory.search(query).map((airport) => airport.code);

test.each([
  ['KPAO', 'KPAO'],
  [' pao ', 'KPAO'],
  ['s50', 'S50'],
  ['KS50', 'S50'],
  ['1c5', '1C5'],
  ['SPJC', 'SPJC'],
  ['ZZZZ', undefined],
  ['constructor', undefined],
  ['', undefined],
])('the code %j finds %s', (typed, code) => {
  expect(directory.find(typed)?.code).toBe(code);
});

describe('search', () => {
  test.each([
    ['palo alto', 'KPAO'],
    ['Palo Alto Airport', 'KPAO'],
    ['lhr', 'EGLL'],
    ['london', 'EGLL'],
    ['paris', 'LFPG'],
    ['san f', 'KSFO'],
    ['sao paulo', 'SBGR'],
    ['ZÜRICH', 'LSZH'],
    ['tromso', 'ENTC'],
    ['o’hare', 'KORD'],
    ['mc call', 'KMYL'],
    ['hillview reid', 'KRHV'],
    ['Portland, ME', 'KPWM'],
    ['auburn washington', 'S50'],
  ])('%j puts %s first', (query, code) => {
    expect(codesFor(query)[0]).toBe(code);
  });

  test('an FAA code comes before the same IATA code', () => {
    expect(codesFor('hnd').slice(0, 2)).toEqual(['KHND', 'RJTT']);
  });

  test.each([
    ['Saint Louis', 'st. louis'],
    ['Fort Worth', 'ft worth'],
    ['auburn municipal', 'auburn muni'],
  ])('%j and %j find the same', (long, short) => {
    expect(codesFor(short)).toEqual(codesFor(long));
  });

  test.each(['', '  ', '.*', '\t\n', 'qqqqq', 'a'.repeat(10_000)])(
    'finds nothing (%#)',
    (query) => {
      expect(codesFor(query)).toEqual([]);
    },
  );

  test('any text gives at most 20 different airports', async () => {
    await assert(
      property(string({ unit: 'binary-ascii', maxLength: 4 }), (query) => {
        const codes = codesFor(query);
        return codes.length <= 20 && new Set(codes).size === codes.length;
      }),
    );
  });

  test('airports are found by their own name and city', () => {
    const sample = directory.all.filter((_, index) => index % 20 === 0);
    const lost = sample.filter(
      ({ code, name, city }) => !codesFor(`${name} ${city}`.slice(0, 80)).includes(code),
    );
    expect(lost).toEqual([]);
  });
});

test('the nearest airports are those that measuring every one finds', async () => {
  const anywhere = record({
    lat: double({ min: -90, max: 90, noNaN: true }),
    lon: double({ min: -180, max: 180, noNaN: true }),
  });
  const accepts = (airport) => !airport.privateUse;
  await assert(
    property(anywhere, (position) => {
      const all = directory.all.filter(accepts).map((airport) => distanceNm(position, airport));
      const found = directory.nearest(position, { count: 3, accepts });
      expect(found.map((one) => one.distanceNm)).toEqual(all.sort((a, b) => a - b).slice(0, 3));
    }),
    { numRuns: 15, examples: [[{ lat: 37.4, lon: -122.1 }], [{ lat: -16.8, lon: 179.99 }]] },
  );
});

describe('runway ends', () => {
  const headings = (runway) =>
    runwayEnds({ runways: [runway] }, 13).map((end) => [end.ident, end.trueHeading, end.estimated]);

  test('a surveyed heading is already true', () => {
    expect(headings({ ident: '13/31', trueHeading: 142 })).toEqual([
      ['13', 142, false],
      ['31', 322, false],
    ]);
  });

  test.each([
    ['18/36', 193],
    ['05T/23T', 50],
    ['071/251', 84],
    ['NE/SW', 58],
  ])('without one, %s is estimated at %d° true', (ident, heading) => {
    expect(headings({ ident })[0].slice(1)).toEqual([heading, true]);
  });

  test.each([{}, { ident: 'ALL/WAY' }, { ident: '02W/20W', surface: ['water'] }])(
    '%j has none',
    (runway) => {
      expect(headings(runway)).toEqual([]);
    },
  );

  test('only all asphalt or concrete is paved', () => {
    const surfaces = [['asphalt', 'concrete'], ['asphalt', 'turf'], undefined];
    expect(surfaces.map((surface) => isPaved({ surface }))).toEqual([true, false, null]);
  });
});
