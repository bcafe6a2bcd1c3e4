import { decodeMetar, explainReport, FLIGHT_CATEGORIES } from '@checkride/core/weather';
import { firstValueFrom } from 'rxjs';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSampleWeatherService } from '../../../../dev/standins/createSampleWeatherService.ts';
import { sampleReports } from '../../../../dev/standins/sampleReports.ts';
import { startTestServer } from '../../../../dev/startTestServer.ts';
import { startFeed } from '../../../../server/src/weather/testing/startFeed.ts';
import { createWeatherService } from '../../backend/createWeatherService.ts';
import { readSetting } from '../settings/setting.ts';
import { openTestStore } from '../testing/openTestStore.ts';
import { recentAirportsSetting, rememberAirport } from './recentAirports.ts';
import { refreshWeather } from './refreshWeather.ts';
import { watchWeather } from './watchWeather.ts';

const PALO_ALTO = { code: 'KPAO', lat: 37.4611, lon: -122.115 };
const samples = createSampleWeatherService();
const cached = async (store, code = 'KPAO') => (await firstValueFrom(watchWeather(store, code)))[0];

const server = await startTestServer();
afterAll(() => server.close());

describe.each([
  ['the server', createWeatherService(server.url)],
  ['its stand-in', samples],
])('from %s', (_, service) => {
  async function load(airport) {
    const store = await openTestStore();
    const unavailable = async () => {
      expect(await refreshWeather(store, service, airport)).toBe('loaded');
      return (await cached(store, airport.code)).unavailable;
    };
    await expect.poll(unavailable, { timeout: 30_000 }).toEqual([]);
    return (await cached(store, airport.code)).reports;
  }

  test('a field gets its own METAR and the nearest TAF, marked as samples', async () => {
    expect(await load(PALO_ALTO)).toMatchObject([
      { icao: 'KPAO', kind: 'metar', atField: true, sample: true },
      { icao: 'KSJC', kind: 'taf', atField: false, sample: true },
    ]);
  });

  test('a field far from any station gets nothing', async () => {
    expect(await load({ code: 'EGLL', lat: 51.47, lon: -0.46 })).toEqual([]);
  });
});

test.each([
  ['server-error', (response) => response.writeHead(503).end()],
  ['unreachable', (response) => response.destroy()],
  ['unreachable', (response) => response.end('<html>Sign in to airport Wi-Fi</html>')],
  ['unreachable', (response) => response.end('{"reports":[{"raw":1}]}')],
])('a failure is %s, and leaves the cache alone (%#)', async (outcome, respond) => {
  const store = await openTestStore();
  await refreshWeather(store, samples, PALO_ALTO);
  const before = await cached(store);
  const broken = createWeatherService((await startFeed(respond)).url);
  expect(await refreshWeather(store, broken, PALO_ALTO)).toBe(outcome);
  expect(await cached(store)).toEqual(before);
});

test('gives up after ten seconds, and cancels the request', async () => {
  const store = await openTestStore();
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const fetchReports = vi.fn(() => new Promise(() => {}));
  const outcome = refreshWeather(store, { fetchReports }, PALO_ALTO);
  const [, signal] = fetchReports.mock.calls[0];

  await vi.advanceTimersByTimeAsync(9999);
  expect(signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(await outcome).toBe('timeout');
  expect(signal.aborted).toBe(true);
});

test('when two refreshes cross, the newer report stays', async () => {
  const store = await openTestStore();
  const at = (time) => createSampleWeatherService({ now: () => Date.parse(time) });
  await Promise.all(
    ['2027-03-12T13:00Z', '2027-03-12T12:00Z'].map((time) =>
      refreshWeather(store, at(time), PALO_ALTO),
    ),
  );
  expect((await cached(store)).reports[0].raw).toContain('121253Z');
});

test('recent airports are the last ten, latest first, each once', async () => {
  const store = await openTestStore();
  for (const code of 'ABCDEFGHIJKLE') await rememberAirport(store, code);
  expect((await readSetting(store, recentAirportsSetting)).join('')).toBe('ELKJIHGFDC');
});

test('the samples cover all four categories, and every group has a meaning', () => {
  const now = Date.parse('2026-12-31T23:59Z');
  const metars = sampleReports('metar', now);
  const categories = metars.map(({ raw }) => decodeMetar(raw, new Date(now)).flightCategory);
  expect(new Set(categories)).toEqual(new Set(FLIGHT_CATEGORIES));
  const groups = [...metars, ...sampleReports('taf', now)].flatMap(({ raw }) => explainReport(raw));
  expect(groups.filter((group) => !group.explanation)).toEqual([]);
});
