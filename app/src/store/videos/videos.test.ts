import { readFileSync } from 'node:fs';
import { BehaviorSubject, firstValueFrom, of } from 'rxjs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { createManualCamera } from '../../testing/createManualCamera.ts';
import { createMemoryFiles } from '../../testing/createMemoryFiles.ts';
import { openTestStore } from '../testing/openTestStore.ts';
import { toRecords } from '../toRecords.ts';
import { deleteVideo, moveVideo, renameVideo, saveVideo } from './editVideos.ts';
import { reconcileVideos } from './reconcileVideos.ts';
import { recordVideo } from './recordVideo.ts';
import { seedVideos } from './testing/seedVideos.ts';
import { deleteCategory, findOrCreateCategory, renameCategory } from './videoCategories.ts';
import { CLIPS, THUMBNAILS } from './videoFiles.ts';
import { watchCountedCategories, watchLibrary } from './watchLibrary.ts';
import { watchVideos } from './watchVideos.ts';

async function setUp(videos = []) {
  const store = await openTestStore();
  const files = createMemoryFiles();
  const camera = createManualCamera(files);
  await seedVideos(store, files, videos);
  return {
    store,
    files,
    camera,
    all: async () => toRecords(await store.videos.find().exec()),
    library: () => firstValueFrom(watchLibrary(store)),
    counts: async () =>
      (await firstValueFrom(watchCountedCategories(store))).map(({ name, count }) => [name, count]),
    reconcile: () => reconcileVideos(store, { camera, files }),
    /** Records, does `meanwhile`, and waits for the thumbnail too. */
    async record(meanwhile = (stop) => stop()) {
      const stopper = new AbortController();
      const live = {
        record(...args) {
          const take = camera.record(...args);
          meanwhile(() => stopper.abort());
          return take;
        },
      };
      const outcome = await recordVideo(store, { camera, files }, live, stopper.signal);
      await new Promise((resolve) => setTimeout(resolve, 20));
      return outcome;
    },
  };
}

function muteWarnings() {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => warn.mockRestore());
}

describe('recording', () => {
  test('keeps the clip unnamed, with its thumbnail, length and size', async () => {
    const { record, all, library } = await setUp();

    expect(await record()).toMatchObject({ status: 'kept', ending: 'stopped' });
    await expect
      .poll(all)
      .toMatchObject([
        { state: 'unnamed', durationSec: 10, sizeBytes: 8e6, thumbnailPath: expect.any(String) },
      ]);
    expect((await library()).spaceUsedBytes).toBe(8e6);
  });

  test('does not start with under 100 MB free', async () => {
    const { record, files } = await setUp();
    files.free = 99e6;

    expect(await record()).toEqual({ status: 'noRoom' });
    expect(files.stored.size).toBe(0);
  });

  test('stops by itself when under 100 MB is left', async () => {
    const { record, files } = await setUp();

    expect(await record(() => (files.free = 99e6))).toMatchObject({
      status: 'kept',
      ending: 'lowStorage',
    });
  });

  test('keeps what a failing camera had written', async () => {
    const { record, camera } = await setUp();

    expect(await record(() => camera.interrupt(new Error('A call')))).toMatchObject({
      status: 'kept',
      ending: 'interrupted',
    });
  });

  test('leaves no file or record when there was no picture yet, and reports a fault', async () => {
    const { record, camera, files, all } = await setUp();
    camera.clipBytes = 0;

    expect(await record()).toEqual({ status: 'tooShort' });
    await expect(record(() => camera.interrupt(new Error('Busy')))).rejects.toThrow('Busy');
    expect([...files.stored.keys(), ...(await all())]).toEqual([]);
  });

  test('keeps a clip that cannot be decoded, and pictures it at a later start', async () => {
    muteWarnings();
    const { record, camera, all, reconcile } = await setUp();
    vi.spyOn(camera, 'inspect').mockRejectedValueOnce(new Error('In the background'));

    await record();
    expect(await all()).toMatchObject([{ thumbnailPath: null, durationSec: null }]);
    await reconcile();
    expect(await all()).toMatchObject([{ thumbnailPath: expect.any(String), durationSec: 10 }]);
  });

  test('is not mistaken for a lost file while it runs', async () => {
    const { record, reconcile, all } = await setUp();
    let reconciled;

    await record((stop) => {
      reconciled = reconcile();
      setTimeout(stop, 20);
    });
    await reconciled;
    expect(await all()).toHaveLength(1);
  });
});

describe('filing', () => {
  test('saving creates the category once, however its name is typed', async () => {
    const unnamed = ['a', 'b', 'c'].map((title) => ({ title, state: 'unnamed' }));
    const { store, counts } = await setUp(unnamed);

    await saveVideo(store, 'a', { title: 'Preflight', category: 'Walk-arounds' });
    await saveVideo(store, 'b', { title: 'Postflight', category: ' WALK-AROUNDS ' });
    await saveVideo(store, 'c', { title: 'Taxi', category: 'uncategorized' });
    expect(await counts()).toEqual([
      ['Walk-arounds', 2],
      ['Uncategorized', 1],
    ]);
  });

  test('a bad name changes nothing', async () => {
    const { store, all, counts } = await setUp([{ title: 'a', category: 'Flights' }]);
    const before = [await all(), await counts()];
    const flights = await findOrCreateCategory(store, 'Flights');

    await expect(renameVideo(store, 'a', ' ')).rejects.toThrow('Enter a name');
    await expect(moveVideo(store, 'a', 'x'.repeat(41))).rejects.toThrow('40 characters');
    await expect(renameCategory(store, flights, 'uncategorized')).rejects.toThrow('already exists');
    expect([await all(), await counts()]).toEqual(before);
  });

  test('deleting a category moves its videos to Uncategorized', async () => {
    const { store, counts, files } = await setUp([
      { title: 'a', category: 'Flights' },
      { title: 'b', category: 'Flights' },
      { title: 'c', category: 'Solo' },
    ]);

    await deleteCategory(store, await findOrCreateCategory(store, 'Flights'));
    expect(await counts()).toEqual([
      ['Solo', 1],
      ['Uncategorized', 2],
    ]);
    expect(await files.list(CLIPS)).toHaveLength(3);
  });

  test('deleting a video removes its file and thumbnail, and frees its space', async () => {
    const { store, files, library } = await setUp([{ title: 'a' }, { title: 'b' }]);

    await deleteVideo(store, files, 'a');
    expect([...files.stored.keys()]).toEqual(['videos/b.mp4', 'video-thumbnails/b.jpg']);
    expect((await library()).spaceUsedBytes).toBe(8e6);
  });

  test('the grid reads the newest saved videos, as far as it is asked to', async () => {
    const { store } = await setUp([
      { title: 'a', category: 'Flights' },
      { title: 'b' },
      { title: 'c', category: 'Flights' },
      { title: 'd', state: 'unnamed' },
    ]);
    const titles = (videos) => videos.map(({ title }) => title).join('');
    const limit$ = new BehaviorSubject(2);
    let shown;
    watchVideos(store, null, limit$).subscribe((videos) => (shown = titles(videos)));

    await expect.poll(() => shown).toBe('cb');
    limit$.next(4);
    await expect.poll(() => shown).toBe('cba');
    const flights = await findOrCreateCategory(store, 'Flights');
    expect(titles(await firstValueFrom(watchVideos(store, flights, of(9))))).toBe('ca');
  });
});

// A video's life takes a dozen writes, so the last cases run to the end.
test.each(Array.from({ length: 14 }, (_, writes) => writes))(
  'a crash after %d writes leaves neither a lost file nor a dead tile',
  async (writes) => {
    muteWarnings();
    const { store, files, record, reconcile, all, library } = await setUp([{ title: 'older' }]);
    let left = writes;
    const spies = [
      [files, 'keep'],
      [files, 'remove'],
      ...['videos', 'videoCategories', 'settings'].map((name) => [
        store[name].storageInstance,
        'bulkWrite',
      ]),
    ].map(([owner, method]) => {
      const write = owner[method].bind(owner);
      return vi
        .spyOn(owner, method)
        .mockImplementation((...args) =>
          left-- > 0 ? write(...args) : Promise.reject(new Error('Killed')),
        );
    });

    let reached = 'recording';
    await (async () => {
      const { videoId } = await record();
      await saveVideo(store, videoId, { title: 'Preflight', category: 'Walk-arounds' });
      reached = 'deleting';
      await deleteVideo(store, files, videoId);
      reached = 'end';
    })().catch((error) => expect(error.message).toBe('Killed'));
    for (const spy of spies) spy.mockRestore();
    await reconcile();

    const videos = await all();
    expect(videos.flatMap(({ path, thumbnailPath }) => [path, thumbnailPath]).sort()).toEqual(
      [...files.stored.keys()].sort(),
    );
    expect({ recording: [2], deleting: [1, 2], end: [1] }[reached]).toContain(videos.length);
    expect((await library()).spaceUsedBytes).toBe(videos.length * 8e6);
    if (writes === 13) expect(reached).toBe('end');
  },
);

test('a start with many videos drops only those whose file is gone', async () => {
  const many = Array.from({ length: 250 }, (_, index) => ({ title: `v${index}` }));
  const { files, reconcile, all } = await setUp(many);
  await files.remove('videos/v99.mp4');

  await reconcile();
  expect((await all()).filter(({ state }) => state === 'saved')).toHaveLength(249);
  expect(files.stored.size).toBe(2 * 249);
});

test('the iOS backup rules name the folders that hold videos', () => {
  const rules = readFileSync(
    'app/modules/video-backup-rules/ios/VideoBackupRulesSubscriber.swift',
    'utf8',
  );
  for (const folder of [CLIPS, THUMBNAILS]) expect(rules).toContain(`"${folder}"`);
});
