import { gzipSync } from 'node:zlib';

import { DAY, HOUR, MINUTE } from '@checkride/core/time';
import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';

import { createThrowawayDatabase } from '../../../dev/postgres.ts';
import { migrate } from '../db/migrate.ts';
import { openDatabase } from '../db/openDatabase.ts';
import { createFeedSource } from './createFeedSource.ts';
import { createWeatherStore } from './createWeatherStore.ts';
import { pollIfDue } from './pollIfDue.ts';
import { metarXml, startFeed } from './testing/startFeed.ts';

const NOON = Date.parse('2027-03-12T12:00Z');
const database = await createThrowawayDatabase();
const db = openDatabase(database.url);
await migrate(db);

beforeEach(() => sql`truncate weather_reports, weather_polls`.execute(db));
afterAll(() => db.destroy().then(database.drop));

const sending = (xml) => (response) => response.end(gzipSync(xml));
const reporting = (...reports) => sending(metarXml(...reports));

async function setUp(limits = {}) {
  const feed = await startFeed(reporting({ raw: 'first', at: NOON }));
  const store = createWeatherStore(db, false);
  const signal = new AbortController().signal;
  const pollAt = (now, source = createFeedSource(feed.url, limits)) =>
    pollIfDue('metar', { store, source, signal, clock: { now: () => now } });
  const stored = async (code = 'KXYZ', position = null) =>
    (await store.candidates({ code, position })).map((report) => report.raw);
  await pollAt(NOON, createFeedSource(feed.url));
  return { feed, pollAt, stored };
}

test('of many instances, one fetches in each period, under our own name', async () => {
  const { feed, pollAt } = await setUp();
  await pollAt(NOON + MINUTE);
  expect(feed.requests).toHaveLength(1);

  await Promise.all(Array.from({ length: 8 }, () => pollAt(NOON + 2 * MINUTE)));
  expect(feed.requests).toHaveLength(2);
  expect(feed.requests[1].url).toBe('/cache/metars.cache.xml.gz');
  expect(feed.requests[1].headers['user-agent']).toMatch(/^checkride/);
});

test.each([
  ['a newer report replaces it', [{ raw: 'newer', at: NOON + MINUTE }], 'newer'],
  ['an older one does not', [{ raw: 'older', at: NOON - HOUR }], 'first'],
  ['nor does one dated in the future', [{ raw: 'misdated', at: NOON + DAY }], 'first'],
  ['it outlasts leaving the feed', [{ icao: 'KABC', raw: 'other', at: NOON }], 'first'],
  [
    'the newest of repeats wins',
    [
      { raw: 'newest', at: NOON + 2 * MINUTE },
      { raw: 'newer', at: NOON + MINUTE },
    ],
    'newest',
  ],
  [
    'a correction wins a tie',
    [
      { raw: 'METAR COR KXYZ', at: NOON },
      { raw: 'first', at: NOON },
    ],
    'METAR COR KXYZ',
  ],
  [
    'faulty neighbours are skipped',
    [
      { raw: 'undated', at: 'soon' },
      { raw: 'x'.repeat(5000), at: NOON + 2 * MINUTE },
      { raw: 'two\n  lines', at: NOON + MINUTE, lat: -99.99 },
    ],
    'two lines',
  ],
])('with a report stored, %s', async (_, reports, expected) => {
  const { feed, pollAt, stored } = await setUp();
  feed.respond = reporting(...reports);
  await pollAt(NOON + 5 * MINUTE);
  expect(await stored()).toEqual([expected]);
});

const newer = metarXml({ raw: 'newer', at: NOON + MINUTE });
test.each([
  ['is empty', (response) => response.end(), /./],
  ['holds no reports', reporting(), /no reports/],
  ['is cut off in its XML', sending(newer.slice(0, -12)), /unclosed/i],
  [
    'is cut off in its packing',
    (response) => response.end(gzipSync(newer).subarray(0, -6)),
    /end of file/,
  ],
  [
    'loses its connection',
    (response) => response.write(gzipSync(newer).subarray(0, 40), () => response.destroy()),
    /terminated|failed/,
  ],
  ['is a web page', (response) => response.end('<html>Down for maintenance</html>'), /header/],
  ['unpacks to too much', sending(newer + ' '.repeat(2_000_000)), /larger than/],
  ['never answers', () => {}, /timeout|abort/i],
  [
    'stalls halfway',
    (response) => response.write(gzipSync(newer).subarray(0, 40)),
    /timeout|abort/i,
  ],
  ['fails', (response) => response.writeHead(500).end(), /500/],
])('a feed that %s changes nothing, and is tried again', async (fault, respond, message) => {
  const timeoutMs = /never|stalls/.test(fault) ? 300 : undefined;
  const { feed, pollAt, stored } = await setUp({ timeoutMs, maxBytes: 1_000_000 });
  feed.respond = respond;
  await expect(pollAt(NOON + 5 * MINUTE)).rejects.toThrow(message);
  expect(await stored()).toEqual(['first']);

  feed.respond = sending(newer);
  await pollAt(NOON + 7 * MINUTE, createFeedSource(feed.url));
  expect(await stored()).toEqual(['newer']);
});

test('a 429 keeps every instance away for as long as it asks', async () => {
  const { feed, pollAt, stored } = await setUp();
  feed.respond = (response) => response.writeHead(429, { 'retry-after': '1200' }).end();
  await expect(pollAt(NOON + 5 * MINUTE)).rejects.toThrow(/429/);

  feed.respond = sending(newer);
  await pollAt(NOON + 24 * MINUTE);
  expect(await stored()).toEqual(['first']);
  await pollAt(NOON + 25 * MINUTE);
  expect(await stored()).toEqual(['newer']);
});

test('reads a file that its web server labels as gzip-encoded', async () => {
  const { feed, pollAt, stored } = await setUp();
  feed.respond = (response) => sending(newer)(response.setHeader('content-encoding', 'gzip'));
  await pollAt(NOON + 5 * MINUTE);
  expect(await stored()).toEqual(['newer']);
});

test('a station that a working feed has not listed for days is forgotten', async () => {
  const { feed, pollAt, stored } = await setUp();
  feed.respond = reporting({ icao: 'KABC', raw: 'other', at: NOON });
  await pollAt(NOON + 4 * DAY);
  expect(await stored()).toEqual([]);
});

test('neighbours are found across the date line', async () => {
  const { feed, pollAt, stored } = await setUp();
  feed.respond = reporting({ icao: 'NFNM', raw: 'across', at: NOON, lat: -16.7, lon: -179.9 });
  await pollAt(NOON + 5 * MINUTE);
  expect(await stored('NFNS', { lat: -16.8, lon: 179.3 })).toEqual(['across']);
});

test('samples in the same database never mix with real reports', async () => {
  const { stored } = await setUp();
  const issuedAt = new Date(NOON + MINUTE).toISOString();
  const sample = { icao: 'KXYZ', kind: 'metar', raw: 'sample', issuedAt, position: null };
  await createWeatherStore(db, true).merge('metar', [sample], NOON + MINUTE);
  expect(await stored()).toEqual(['first']);
});
