import { createReadStream, existsSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { startTestServer } from '../../../dev/startTestServer.ts';
import { createFeedSource } from './createFeedSource.ts';
import { startFeed } from './testing/startFeed.ts';

const REAL_FEED = '../shared/data/feed';

async function start(options) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  const get = (rest) => fetch(`${server.url}/api/weather/${rest}`);
  return { ...server, get, answer: async (rest) => (await get(rest)).json() };
}

test('refuses a malformed request', async () => {
  const { get } = await start();
  for (const rest of [
    'K',
    'KPAOX',
    "K'--",
    'K%00AO',
    'KPAO?lat=91&lon=0',
    'KPAO?lat=1',
    'KPAO?lat=x&lon=y',
  ]) {
    expect((await get(rest)).status, rest).toBe(400);
  }
});

test('a server whose source has not answered says so, and still stops promptly', async () => {
  const feed = await startFeed(() => {});
  const { answer } = await start({ weatherSource: createFeedSource(feed.url) });
  await expect.poll(() => feed.requests.length, { timeout: 30_000 }).toBe(2);
  expect(await answer('KPAO')).toEqual({ reports: [], unavailable: ['metar', 'taf'] });
});

test.skipIf(!existsSync(REAL_FEED))(
  "takes in the Aviation Weather Center's real files",
  async () => {
    const feed = await startFeed((response, { url }) =>
      createReadStream(path.join(REAL_FEED, path.basename(url))).pipe(response),
    );
    const { answer, db } = await start({
      weatherSource: createFeedSource(feed.url),
      clock: { now: () => Date.parse('2026-08-22T17:56Z') },
    });
    await expect
      .poll(async () => (await answer('KSFO')).unavailable, { timeout: 50_000 })
      .toEqual([]);

    const { rows } =
      await sql`select count(*)::int from weather_reports group by kind order by kind`.execute(db);
    expect(rows[0].count).toBeGreaterThan(5000);
    expect(rows[1].count).toBeGreaterThan(2800);

    expect((await answer('ksfo')).reports).toMatchObject([
      {
        kind: 'metar',
        raw: expect.stringMatching(/^SPECI KSFO 221721Z/),
        sample: false,
        atField: true,
      },
      { kind: 'taf', raw: expect.stringMatching(/^TAF (AMD )?KSFO 22/), atField: true },
    ]);
    expect((await answer('W29?lat=38.9764&lon=-76.3297')).reports).toMatchObject([
      { kind: 'metar', icao: 'KW29', atField: true },
      { kind: 'taf', atField: false },
    ]);
  },
);
