import { describe, expect, test } from 'vitest';
import { DAY, HOUR, MINUTE } from '../time/index.ts';
import {
  decodeMetar,
  formatAge,
  formatReportTime,
  freshnessOf,
  receiveWeather,
  runwayWinds,
  weighConditions,
  weighCrosswind,
} from './index.ts';

const NOON = Date.parse('2027-03-12T12:00Z');
const decode = (body) => decodeMetar(`KXYZ 121200Z ${body}`, new Date(NOON));

describe('freshness', () => {
  test('a METAR is stale after 90 minutes, however lately it was fetched', () => {
    const metar = { kind: 'metar', issuedAt: NOON, fetchedAt: NOON + 89 * MINUTE };
    expect(freshnessOf(metar, NOON + 90 * MINUTE)).toBe('current');
    expect(freshnessOf(metar, NOON + 91 * MINUTE)).toBe('stale');
  });

  test('a TAF ages from when it was fetched, and expires with its validity', () => {
    const raw = 'TAF KXYZ 121200Z 1212/1312 P6SM SKC';
    const taf = { kind: 'taf', raw, issuedAt: NOON, fetchedAt: NOON + 4 * HOUR };
    expect(freshnessOf(taf, NOON + 5 * HOUR)).toBe('current');
    expect(freshnessOf(taf, NOON + 6 * HOUR)).toBe('stale');
    expect(freshnessOf({ ...taf, fetchedAt: NOON + DAY }, NOON + DAY)).toBe('expired');
  });

  test.each([
    [-5, 'just now'],
    [12, '12 min ago'],
    [60, '1 h ago'],
    [95, '1 h 35 min ago'],
    [5000, '3 days ago'],
  ])('%d minutes is %s', (minutes, text) => {
    expect(formatAge(NOON, NOON + minutes * MINUTE)).toBe(text);
  });

  test('a time gains its date once the Zulu day has turned', () => {
    expect(formatReportTime(NOON, NOON + 11 * HOUR)).toBe('12:00Z');
    expect(formatReportTime(NOON, NOON + 12 * HOUR)).toBe('Mar 12, 12:00Z');
  });
});

describe('receiving weather', () => {
  const answer = (...reports) => ({
    unavailable: [],
    reports: reports.map(({ at, ...report }) => {
      const time = new Date(at).toISOString();
      return {
        icao: 'KXYZ',
        kind: 'metar',
        atField: true,
        sample: false,
        issuedAt: time,
        fetchedAt: time,
        ...report,
      };
    }),
  });
  const after = (first, second, now = NOON) =>
    receiveWeather(receiveWeather(null, first, NOON), second, now).reports.map(({ raw }) => raw);
  const older = { raw: 'older', at: NOON - HOUR };
  const newer = { raw: 'newer', at: NOON };

  test('the newer report wins, whichever comes first', () => {
    expect(after(answer(older), answer(newer))).toEqual(['newer']);
    expect(after(answer(newer), answer(older))).toEqual(['newer']);
  });

  test('a report that the server has lost is kept for a day', () => {
    expect(after(answer(newer), answer(), NOON + HOUR)).toEqual(['newer']);
    expect(after(answer(newer), answer(), NOON + DAY)).toEqual([]);
  });

  test('real weather replaces a newer sample', () => {
    expect(after(answer({ ...newer, sample: true }), answer(older))).toEqual(['older']);
  });
});

describe('would you go', () => {
  // Palo Alto, where the numbers are 13° short of the true headings.
  const ends = [
    { ident: '13', trueHeading: 142 },
    { ident: '31', trueHeading: 322 },
  ];

  test.each([
    ['35020KT', '9 kt on runway 31: within the 12 kt demonstrated.', false],
    ['35020G28KT', '9 kt, gusts 13 on runway 31: over the 12 kt demonstrated.', true],
    ['23012KT', '12 kt on runway 13: within the 12 kt demonstrated.', false],
    ['32015KT 290V030', 'Up to 14 kt on runway 31: over the 12 kt demonstrated.', true],
    ['VRB06G15KT', 'Up to 6 kt, gusts 15: over the 12 kt demonstrated.', true],
    ['00000KT', 'None: calm.', false],
    ['/////KT', 'Not known: it takes a wind and a runway heading.', true],
  ])('the crosswind of %s is %j', (wind, text, concern) => {
    expect(weighCrosswind(runwayWinds(decode(wind), ends, 12), 12)).toEqual({ text, concern });
  });

  test.each([
    ['27008KT 10SM CLR', false],
    ['27008KT 10SM VCTS SCT050CB', true],
    ['27008KT 10SM -FZRA OVC050', true],
    ['27015G22KT 10SM CLR', false],
    ['27015G23KT 10SM CLR', true],
    ['27008KT 10SM BKN025', true],
    ['27008KT 10SM', true],
  ])('is %s a concern: %s', (body, concern) => {
    expect(weighConditions(decode(body), 22).concern).toBe(concern);
  });
});
