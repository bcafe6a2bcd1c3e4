import { once } from 'node:events';

import { listenToServer } from '@checkride/app/backend/listenToServer.ts';
import { LIVE } from '@checkride/core/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { spawnInstance } from '../../../dev/spawnInstance.ts';
import { eventually, follow } from '../../../dev/testing/follow.ts';
import { newId, ok } from '../../../dev/testing/memoryWorld.ts';
import { serverWorld, tokenOf } from '../../../dev/testing/serverWorld.ts';
import { CATCH_UP_LIMIT, readLastSeq, recordEvents } from './live/eventLog.ts';

let world, second, db, reader, writers;
beforeAll(async () => {
  world = await serverWorld();
  db = world.server.db;
  second = (await serverWorld({ databaseUrl: world.server.databaseUrl, clock: world.clock }))
    .server;
  [reader, ...writers] = await Promise.all(Array.from({ length: 9 }, () => world.join()));
});
afterAll(async () => {
  await second.close();
  await world.close();
});

const via = (member, { url }) => world.device(member.secrets, url);
const either = (i) => (i % 2 ? world.server : second);
const socketTo = ({ url }) => new WebSocket(url.replace('http', 'ws') + LIVE.path);

async function storedIn({ id }) {
  const replies = db.selectFrom('message').where('threadId', '=', id).where('id', '>', id);
  return (await replies.select('text').orderBy('id').execute()).map(({ text }) => text);
}

/** Sends as the app does: the same draft again until the server confirms it. */
async function sendUntilConfirmed(member, thread, instanceFor) {
  const draft = { threadId: thread.id, text: newId(), clientId: newId() };
  let attempt = 0;
  await eventually(() => ok(via(member, instanceFor(attempt++)).forum.reply(draft)));
  return draft.text;
}

async function framesAfter(after) {
  const socket = socketTo(second);
  const frames = [];
  socket.onmessage = ({ data }) => frames.push(JSON.parse(data));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: await tokenOf(reader), after }));
  await eventually(() => expect(frames.map(({ type }) => type)).toContain('ready'));
  onTestFinished(() => socket.close());
  return frames;
}

test.each([
  ['different posts', () => newId(), 1],
  ['retries of one post', () => 'the-same', 50],
])('50 %s at once on two instances store one message', async (_name, clientId, accepted) => {
  const thread = await reader.start();
  const frozen = world.clock.now();
  const { now } = world.clock;
  world.clock.now = () => frozen;
  onTestFinished(() => void (world.clock.now = now));

  const results = await Promise.all(
    Array.from({ length: 50 }, (_, i) =>
      via(writers[0], either(i)).forum.reply({
        threadId: thread.id,
        text: 'Me',
        clientId: clientId(),
      }),
    ),
  );
  expect(results.filter((result) => result.ok)).toHaveLength(accepted);
  expect(results.filter(({ problem }) => problem?.code === 'too-soon')).toHaveLength(50 - accepted);
  expect(await storedIn(thread)).toEqual(['Me']);
});

test('an event cannot commit ahead of an earlier one, which readers would then skip', async () => {
  const thread = await reader.start('Slow commit', 'Slow');
  const live = await follow(via(reader, second));
  let overtaking;
  await db.transaction().execute(async (trx) => {
    await recordEvents(trx, { messageIds: [thread.id] });
    overtaking = writers[0].start('Quick commit', 'Quick');
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event = 'advisory'`;
    await eventually(async () => expect((await waiting.execute(db)).rows).toHaveLength(1));
  });
  await overtaking;
  await eventually(() => expect(live.texts().slice(-2)).toEqual(['Slow', 'Quick']));
});

test('killed database connections lose no accepted message and repeat none', async () => {
  const thread = await reader.start();
  const lives = [await follow(reader), await follow(via(reader, second))];
  const sent = [];
  for (let round = 0; round < 6; round++) {
    world.clock.skip(10_000);
    const sending = writers.map((writer, i) => sendUntilConfirmed(writer, thread, () => either(i)));
    await Promise.race(sending);
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
    `.execute(db);
    sent.push(...(await Promise.all(sending)));
  }

  const stored = await eventually(() => storedIn(thread));
  expect(stored.toSorted()).toEqual(sent.toSorted());
  for (const live of lives) {
    await eventually(() =>
      expect(live.texts().filter((text) => sent.includes(text))).toEqual(stored),
    );
  }
  const listening = sql`select from pg_stat_activity where datname = current_database() and query like 'listen%'`;
  await eventually(async () => expect((await listening.execute(db)).rows).toHaveLength(2));
});

test("a killed instance's members catch up on another, with each message once", async () => {
  const doomed = await spawnInstance({ DATABASE_URL: world.server.databaseUrl });
  onTestFinished(() => doomed.stop('SIGKILL'));
  const thread = await reader.start();
  await db.updateTable('user').set({ lastPostedAt: null }).execute();
  const events = [];
  const instances = [doomed];
  const open = () => socketTo(instances.shift() ?? second);
  onTestFinished(listenToServer(open, await tokenOf(reader), (event) => events.push(event)));
  await eventually(() => expect(events).toContainEqual({ type: 'connected', resumed: false }));

  const sending = writers.map((writer) =>
    sendUntilConfirmed(writer, thread, (attempt) => (attempt === 0 ? doomed : second)),
  );
  await Promise.race(sending);
  await doomed.stop('SIGKILL');
  const sent = await Promise.all(sending);

  const stored = await storedIn(thread);
  expect(stored.toSorted()).toEqual(sent.toSorted());
  await eventually(() => {
    expect(events).toContainEqual({ type: 'connected', resumed: true });
    const texts = events.map((event) => event.post?.message.text);
    expect(texts.filter((text) => sent.includes(text))).toEqual(stored);
  });
});

test('catching up never replays text that has been erased since', async () => {
  const after = await readLastSeq(db);
  const thread = await writers[0].start('Regrettable', 'Regrettable');
  await ok(writers[0].forum.deleteMessage({ messageId: thread.id }));

  const frames = await framesAfter(after);
  await eventually(() => expect(frames.filter(({ type }) => type === 'post')).toHaveLength(2));
  expect(JSON.stringify(frames)).not.toContain('Regrettable');
});

test('a subscriber that is far behind, or ahead of a restored database, is told to reload', async () => {
  const live = await follow(via(reader, second));
  const after = await readLastSeq(db);
  await sql`insert into event ("memberId") select 'x' from generate_series(0, ${CATCH_UP_LIMIT})`.execute(
    db,
  );
  await reader.start('Marker', 'Marker');
  await eventually(() => expect(live.texts()).toContain('Marker'));

  for (const seq of [after, after + 1_000_000]) {
    expect((await framesAfter(seq))[0]).toMatchObject({ type: 'ready', resumed: false });
  }
});

test('nothing posted after a sign-out reaches that socket, on any instance', async () => {
  const leaver = await world.join();
  const copy = via(leaver, second);
  const live = await follow(copy);
  await leaver.auth.signOut();
  await reader.start('Members only', 'Members only');

  await eventually(() => expect(copy.auth.getState().status).toBe('signed-out'));
  expect(live.texts()).not.toContain('Members only');
});

test.each([
  ['an unknown token', JSON.stringify({ token: 'a.b' }), LIVE.signedOutCode],
  ['a malformed frame', '{"token":', 1008],
  ['a token with NUL', JSON.stringify({ token: 'a\0b' }), 1008],
  ['an oversized frame', 'x'.repeat(2000), 1009],
])('a socket that sends %s is closed', async (_name, frame, code) => {
  const socket = socketTo(world.server);
  await once(socket, 'open');
  socket.send(frame);
  expect((await once(socket, 'close'))[0].code).toBe(code);
});
