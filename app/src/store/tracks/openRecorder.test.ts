import { DAY, MINUTE } from '@checkride/core/time';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { createInterface } from 'node:readline';
import { DatabaseSync } from 'node:sqlite';
import { firstValueFrom } from 'rxjs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { fixAt, TAKEOFF } from '../../../../core/src/track/testing/fixAt.ts';
import { createManualLocation } from '../../../../dev/standins/createManualLocation.ts';
import { openTestStore } from '../testing/openTestStore.ts';
import { openRecorder } from './openRecorder.ts';
import { resumeRecording } from './resumeRecording.ts';
import { readPoints } from './trackPoints.ts';
import { deleteTrack, watchTracks } from './tracks.ts';

function databaseFile() {
  const folder = mkdtempSync(`${tmpdir()}/checkride-track-`);
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return `${folder}/store.db`;
}

/** Makes SQLite itself refuse every write of points, until the returned function is called. */
function refuseWrites(path) {
  const database = new DatabaseSync(path);
  onTestFinished(() => database.close());
  const { name } = database
    .prepare(`SELECT name FROM sqlite_schema WHERE type = 'table' AND name LIKE 'trackPoints%'`)
    .get();
  for (const write of ['INSERT', 'UPDATE']) {
    database.exec(`CREATE TRIGGER no_${write} AFTER ${write} ON "${name}"
      BEGIN SELECT RAISE(ABORT, 'Full'); END`);
  }
  return () => database.exec('DROP TRIGGER no_INSERT; DROP TRIGGER no_UPDATE');
}

/** Every fifth second from `from` to `to`: at 40 m/s, each one's fix becomes a point. */
const seconds = (from, to) => Array.from({ length: (to - from) / 5 + 1 }, (_, i) => from + i * 5);

/** Does what the app does at launch. */
async function launch({ path, time = TAKEOFF, access } = {}) {
  let now = time;
  const store = await openTestStore({ path, now: () => now });
  const location = createManualLocation(access);
  await resumeRecording(store, location);
  const resumed = location.listener !== null;
  const recorder = await openRecorder(store, location);

  async function receive(fix) {
    now = Math.max(now, fix.t);
    await location.listener.onFixes([fix]);
  }

  return {
    store,
    location,
    recorder,
    resumed,
    receive,
    async fly(from, to) {
      for (const second of seconds(from, to)) await receive(fixAt(second, second * 40));
    },
    state: () => firstValueFrom(recorder.state$),
    saved: () => firstValueFrom(watchTracks(store, 'saved')),
    secondsOf: async (id) => (await readPoints(store, id)).map(({ t }) => (t - TAKEOFF) / 1000),
  };
}

test('records a flight, saves it and switches the receiver off', async () => {
  const app = await launch();
  await app.recorder.start();
  await app.fly(0, 500);
  const id = await app.recorder.stop();

  expect(await app.saved()).toMatchObject([
    { id, endedAt: TAKEOFF + 500_000, distanceNm: expect.closeTo(20_000 / 1852) },
  ]);
  expect(await app.secondsOf(id)).toEqual(seconds(0, 500));
  expect(app.location.listener).toBeNull();
});

const AT_SEA = { lat: 36, lon: -125 };

test.each([
  ['KPAO to KSQL', {}, { lat: 37.5119, lon: -122.2495 }],
  ['KPAO and back', {}, {}],
  ['From KPAO', {}, AT_SEA],
  ['To KPAO', AT_SEA, {}],
  ['Flight', AT_SEA, AT_SEA],
])('names a track "%s"', async (name, start, end) => {
  const app = await launch();
  await app.recorder.start();
  await app.receive(fixAt(0, 0, start));
  await app.receive(fixAt(600, 0, end));
  await app.recorder.stop();
  expect(await app.saved()).toMatchObject([{ name }]);
});

test('two taps on Start make one track, and a fix that trails Stop is ignored', async () => {
  const app = await launch();
  await Promise.all([app.recorder.start(), app.recorder.start()]);
  await app.fly(0, 5);
  const { onFixes } = app.location.listener;
  const [id] = await Promise.all([app.recorder.stop(), onFixes([fixAt(10, 400)])]);

  expect(await app.store.tracks.count().exec()).toBe(1);
  expect(await app.secondsOf(id)).toEqual([0, 5]);
});

test('deleting a track removes its points and no others', async () => {
  const app = await launch();
  const ids = [];
  for (const start of [0, 1000]) {
    await app.recorder.start();
    await app.fly(start, start + 200);
    ids.push(await app.recorder.stop());
  }
  await deleteTrack(app.store, ids[0]);

  expect(await app.saved()).toMatchObject([{ id: ids[1] }]);
  expect(await Promise.all(ids.map(app.secondsOf))).toEqual([[], seconds(1000, 1200)]);
});

describe('no track is kept', () => {
  test.each(['denied', 'switchedOff', 'approximate'])('when location is %s', async (access) => {
    const app = await launch({ access });
    expect(await app.recorder.start()).toBe(access);
    expect(await app.store.tracks.count().exec()).toBe(0);
    expect(app.location.listener).toBeNull();
  });

  test('when the receiver will not start', async () => {
    const app = await launch();
    vi.spyOn(app.location, 'start').mockRejectedValue(new Error('No receiver'));
    await expect(app.recorder.start()).rejects.toThrow('No receiver');
    expect(await app.store.tracks.count().exec()).toBe(0);
  });

  test('when no fix ever came', async () => {
    const app = await launch();
    await app.recorder.start();
    expect(await app.recorder.stop()).toBeNull();
    expect(await app.store.tracks.count().exec()).toBe(0);
  });
});

describe('in flight', () => {
  test('losing permission keeps the track, which carries on when it is back', async () => {
    const app = await launch();
    await app.recorder.start();
    await app.fly(0, 50);

    app.location.access = 'denied';
    app.location.listener.onError();
    app.location.listener = null;
    await expect.poll(app.state).toMatchObject({ access: 'denied' });

    app.location.access = 'granted';
    app.recorder.diagnose();
    await expect.poll(app.state).toMatchObject({ access: 'granted' });
    await app.fly(200, 250);

    const id = await app.recorder.stop();
    expect(await app.secondsOf(id)).toEqual([...seconds(0, 50), ...seconds(200, 250)]);
  });

  test('a full disk is reported, refuses Stop, and loses nothing once there is room', async () => {
    const path = databaseFile();
    const app = await launch({ path });
    await app.recorder.start();
    await app.fly(0, 50);

    const makeRoom = refuseWrites(path);
    await app.fly(55, 400);
    await expect(app.recorder.stop()).rejects.toThrow('Full');
    expect(await app.state()).toMatchObject({ recording: { writeFailed: true } });

    makeRoom();
    await app.fly(405, 410);
    expect(await app.state()).toMatchObject({ recording: { writeFailed: false } });
    expect(await app.secondsOf(await app.recorder.stop())).toEqual(seconds(0, 410));
  });
});

describe('after the app dies', () => {
  async function dieInFlight() {
    const path = databaseFile();
    const app = await launch({ path });
    await app.recorder.start();
    await app.fly(0, 200);
    await app.store.close();
    return path;
  }

  test('the next launch resumes the same track', async () => {
    const app = await launch({ path: await dieInFlight(), time: TAKEOFF + 5 * MINUTE });
    expect(app.resumed).toBe(true);
    await app.receive(fixAt(100, 4000));
    await app.fly(300, 400);
    const id = await app.recorder.stop();

    expect(await app.secondsOf(id)).toEqual([...seconds(0, 200), ...seconds(300, 400)]);
    expect(await app.saved()).toMatchObject([{ distanceNm: expect.closeTo(16_000 / 1852) }]);
  });

  test.each([
    ['an hour later', { time: TAKEOFF + 60 * MINUTE }],
    ['without permission', { time: TAKEOFF + 5 * MINUTE, access: 'denied' }],
  ])('a launch %s saves the track as it ended', async (_when, conditions) => {
    const app = await launch({ path: await dieInFlight(), ...conditions });
    expect(app.resumed).toBe(false);
    expect(await app.saved()).toMatchObject([
      { endedAt: TAKEOFF + 200_000, distanceNm: expect.closeTo(8000 / 1852) },
    ]);
  });

  test('a process killed while writing has lost no point', async () => {
    const path = databaseFile();
    const script = `${import.meta.dirname}/testing/recordUntilKilled.ts`;
    const child = spawn(process.execPath, [script, path], { stdio: ['ignore', 'pipe', 'inherit'] });
    const exited = once(child, 'exit');
    let handled = 0;
    for await (const line of createInterface(child.stdout)) {
      handled = Number(line);
      if (handled === 500) child.kill('SIGKILL');
    }
    expect(await exited).toEqual([null, 'SIGKILL']);

    const app = await launch({ path, time: TAKEOFF + DAY });
    const [track] = await app.saved();
    const kept = await app.secondsOf(track.id);
    expect(kept.at(-1)).toBeGreaterThanOrEqual(handled);
    expect(kept).toEqual(seconds(0, kept.at(-1)));
    expect(track.distanceNm).toBeCloseTo((kept.at(-1) * 40) / 1852);
  });
});
