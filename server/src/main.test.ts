import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { spawnInstance } from '../../dev/spawnInstance.ts';
import { eventually, follow } from '../../dev/testing/follow.ts';
import { ok } from '../../dev/testing/memoryWorld.ts';
import { serverWorld } from '../../dev/testing/serverWorld.ts';

let world, DATABASE_URL;
beforeAll(async () => {
  world = await serverWorld();
  DATABASE_URL = world.server.databaseUrl;
});
afterAll(() => world.close());

test('it refuses to start, naming every missing or weak setting and quoting none', async () => {
  const start = spawnInstance({ DATABASE_URL: '', SMTP_URL: '', AUTH_SECRET: 'hunter2' });
  const { message } = await start.catch((error) => error);
  expect(message).toMatch(
    /^Exit 1:.*DATABASE_URL is missing.*AUTH_SECRET is weak.*SMTP_URL is missing/s,
  );
  expect(message).not.toContain('hunter2');
});

test('it refuses to start without its database', async () => {
  const missing = DATABASE_URL.replace('checkride_test_', 'checkride_none_');
  await expect(spawnInstance({ DATABASE_URL: missing })).rejects.toThrow(
    /Exit 1:.*DATABASE_URL.*does not exist/s,
  );
});

test('on SIGTERM it finishes the post in flight, closes sockets and exits cleanly', async () => {
  const instance = await spawnInstance({ DATABASE_URL, SMTP_URL: world.server.inbox.url });
  onTestFinished(() => instance.stop('SIGKILL'));
  const { email } = await world.join();
  const member = await world.signIn(email, world.device(undefined, instance.url));
  const live = await follow(member);
  const { db } = world.server;

  let posting, stopping;
  await db.transaction().execute(async (trx) => {
    await trx.selectFrom('user').select('id').where('id', '=', member.id).forUpdate().execute();
    posting = member.forum.createThread({
      board: 'jobs',
      title: 'In flight',
      text: 'x',
      clientId: 'a',
    });
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await eventually(async () => expect((await waiting.execute(db)).rows).toHaveLength(1));
    stopping = instance.stop('SIGTERM');
    await eventually(() => expect(live.events).toContainEqual({ type: 'disconnected' }));
  });

  expect((await ok(posting)).thread.title).toBe('In flight');
  expect(await stopping).toBe(0);
  expect(instance.output()).not.toContain(email);
});

test('the moderator command appoints and dismisses, and says what is wrong', async () => {
  const command = (...args) =>
    promisify(execFile)(
      process.execPath,
      [path.join(import.meta.dirname, 'moderatorCommand.ts'), ...args],
      {
        env: { ...process.env, DATABASE_URL },
      },
    );
  const { email, forum } = await world.join();

  expect((await command('add', email.toUpperCase())).stdout).toContain('is now a moderator');
  await ok(forum.listReported({}));
  await command('remove', email);
  expect((await forum.listReported({})).ok).toBe(false);
  await expect(command('add', 'nobody@example.test')).rejects.toThrow('has no account');
  await expect(command(email)).rejects.toThrow('Usage');
});
