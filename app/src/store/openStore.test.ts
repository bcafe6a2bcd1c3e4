import { seededRandom } from '@checkride/core/random';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { checkSchema } from 'rxdb/plugins/dev-mode';
import { expect, onTestFinished, test } from 'vitest';

import { createNodeStorage } from '../../../dev/standins/createNodeStorage.ts';
import { collections } from './collections.ts';
import { openStore } from './openStore.ts';
import { readSetting, writeSetting } from './settings/setting.ts';
import { themeSetting } from './settings/themeSetting.ts';
import { openTestStore } from './testing/openTestStore.ts';
import { temporaryFile } from './testing/temporaryFile.ts';

/** A storage whose statements fail while `fault.on` is set. */
function faultyStorage(file, fault) {
  const storage = createNodeStorage(file);
  return {
    ...storage,
    async open() {
      const database = await storage.open();
      return {
        ...database,
        all: (...args) =>
          fault.on?.test(args[0]) ? Promise.reject(new Error('disk full')) : database.all(...args),
      };
    },
  };
}

test.each(Object.entries(collections))('RxDB accepts the schema of %s', (_name, { schema }) => {
  expect(() => checkSchema(schema)).not.toThrow();
});

test('a killed writer leaves every confirmed batch, and no part of one', async () => {
  const BATCH = 600;
  const file = await temporaryFile();
  const random = seededRandom(162);
  let before = 0;

  for (let kill = 0; kill < 6; kill++) {
    const writer = spawn(process.execPath, [
      path.join(import.meta.dirname, 'testing/writeForever.ts'),
      file,
      String(BATCH),
    ]);
    let output = '';
    writer.stdout.on('data', (chunk) => (output += chunk));
    await once(writer.stdout, 'data');
    await setTimeout(random() * 120);
    writer.kill('SIGKILL');
    await once(writer, 'close');

    const store = await openTestStore({ path: file });
    const count = await store.settings.count().exec();
    await store.close();
    const confirmed = output.trim().split('\n').length;
    expect([confirmed, confirmed + 1]).toContain((count - before) / BATCH);
    before = count;
  }
}, 180_000);

test('a store that fails to open keeps its data, and opens on a later try', async () => {
  const fault = {};
  const ports = { storage: faultyStorage(await temporaryFile(), fault), clock: Date };
  const first = await openStore(ports);
  await writeSetting(first, themeSetting, 'night');
  await first.close();

  fault.on = /./;
  await expect(openStore(ports)).rejects.toThrow('disk full');

  fault.on = undefined;
  const store = await openStore(ports);
  expect(await readSetting(store, themeSetting)).toBe('night');
  await store.close();
});

test('a failed write rejects, and the next one succeeds', async () => {
  const fault = {};
  const store = await openStore({ storage: faultyStorage(':memory:', fault), clock: Date });
  onTestFinished(store.close);
  await writeSetting(store, themeSetting, 'dark');

  fault.on = /^INSERT/;
  await expect(writeSetting(store, themeSetting, 'night')).rejects.toThrow('disk full');
  expect(await readSetting(store, themeSetting)).toBe('dark');

  fault.on = undefined;
  await writeSetting(store, themeSetting, 'light');
  expect(await readSetting(store, themeSetting)).toBe('light');
});

test('of several writes at once, the last one stands', async () => {
  const store = await openTestStore();
  await Promise.all(
    ['dark', 'light', 'night'].map((theme) => writeSetting(store, themeSetting, theme)),
  );
  expect(await readSetting(store, themeSetting)).toBe('night');
});
