import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { eventually, follow } from '../../testing/follow.ts';
import { memoryWorld, newId, ok, refusal } from '../../testing/memoryWorld.ts';
import { newEmail, serverWorld } from '../../testing/serverWorld.ts';

const ids = (items) => items.map(({ id }) => id);

describe.each([
  ['in memory', memoryWorld],
  ['on the server', serverWorld],
])('ForumService %s', (_name, open) => {
  let world, amelia, bessie;
  beforeAll(async () => {
    world = await open();
    [amelia, bessie] = [await world.join('Amelia'), await world.join('Bessie')];
  });
  afterAll(() => world.close());

  const draft = (changes = {}) => ({
    board: 'questions',
    title: 'A title',
    text: 'Some text',
    clientId: newId(),
    ...changes,
  });

  test('reading needs a session, but the contact address does not', async () => {
    const { forum } = world.device();
    expect((await refusal(forum.listThreads({ board: 'jobs' }))).code).toBe('signed-out');
    expect(await ok(forum.readContact({}))).toEqual({ contact: 'moderators@checkride.test' });
  });

  test('posting needs a profile and the terms', async () => {
    const { auth, forum } = await world.signIn(newEmail());
    expect((await refusal(forum.createThread(draft()))).code).toBe('profile-needed');
    await ok(auth.updateProfile({ displayName: 'Newcomer', certificate: 'other' }));
    expect((await refusal(forum.createThread(draft()))).code).toBe('terms-needed');
    await ok(auth.acceptTerms());
    await ok(forum.createThread(draft()));
  });

  test('a thread and its reply reach another member live, with markup left as text', async () => {
    const live = await follow(bessie);
    const markup = `<script>alert(1)</script> **x** '); drop table "message"; --`;
    const longest = '✈️🛩é'.repeat(1000);
    const thread = await amelia.start('<b>Tow pilot</b>', markup, 'jobs');
    expect(thread).toMatchObject({ title: '<b>Tow pilot</b>', board: 'jobs', replyCount: 0 });
    await amelia.say(thread, longest);

    await eventually(() => expect(live.texts()).toEqual([markup, longest]));
    expect((await ok(bessie.forum.listThreads({ board: 'jobs' }))).threads).toMatchObject([
      { id: thread.id, replyCount: 1, author: { displayName: 'Amelia', certificate: 'student' } },
    ]);
  });

  test('threads are paged by latest activity', async () => {
    const threads = [];
    for (let i = 0; i < 23; i++)
      threads.unshift(await amelia.start(`Fly-in ${i}`, 'x', 'networking'));
    threads.unshift(threads.pop());
    await bessie.say(threads[0]);

    const first = await ok(bessie.forum.listThreads({ board: 'networking' }));
    const second = await ok(
      bessie.forum.listThreads({ board: 'networking', before: first.earlier }),
    );
    expect(first.threads).toHaveLength(20);
    expect(ids([...first.threads, ...second.threads])).toEqual(ids(threads));
    expect(second.earlier).toBeNull();
  });

  test('replies are paged both ways, and search results newest first', async () => {
    const thread = await amelia.start();
    const replies = [];
    for (let i = 0; i < 45; i++) replies.push(await amelia.say(thread, `Tailwheel ${i}`));
    const read = (cursor) => ok(bessie.forum.readThread({ threadId: thread.id, ...cursor }));

    const last = await read({});
    const middle = await read({ before: last.earlier });
    const first = await read({ before: middle.earlier });
    expect([...first.replies, ...middle.replies, ...last.replies]).toEqual(replies);
    expect([first.earlier, last.later]).toEqual([null, null]);
    expect(await read({ from: first.later })).toEqual(middle);
    expect(await read({ from: thread.id })).toMatchObject({
      replies: replies.slice(0, 20),
      earlier: null,
      later: replies[20].id,
    });

    const found = [];
    let before;
    do {
      const page = await ok(bessie.forum.search({ query: 'tailwheel', before }));
      found.unshift(...page.posts.map((post) => post.message).reverse());
      before = page.earlier;
    } while (before);
    expect(found).toEqual(replies);
  });

  test('search wants every word, in the title or the text, and reads no operators', async () => {
    const thread = await amelia.start('Crosswind limits', 'Gusty day at Truckee');
    await amelia.start('Crosswind again', 'Calm day');
    const find = async (query) => (await ok(bessie.forum.search({ query }))).posts;
    expect(await find(' TRUCKEE  crosswind')).toMatchObject([{ thread: { id: thread.id } }]);
    expect(await find(`calm | gusty & !(:* '%`)).toEqual([]);
  });

  test('one post every 10 s, across threads and replies', async () => {
    const thread = await amelia.start();
    const reply = { threadId: thread.id, text: 'Too quick', clientId: newId() };
    const problem = await refusal(amelia.forum.reply(reply));
    expect(problem.code).toBe('too-soon');
    expect(problem.retryAfterMs).toBeLessThanOrEqual(10_000);
    world.clock.skip(problem.retryAfterMs);
    await ok(amelia.forum.reply(reply));
  });

  test('a retry returns the first post, even after it was deleted', async () => {
    const { forum } = await world.join();
    const input = draft();
    const first = await ok(forum.createThread(input));
    expect(await ok(forum.createThread(input))).toEqual(first);
    const deleted = await ok(forum.deleteMessage({ messageId: first.message.id }));
    expect(await ok(forum.createThread(input))).toEqual(deleted);
  });

  test('a refused post names its field and does not start the wait', async () => {
    const { forum } = await world.join();
    for (const bad of [
      { title: 'Four' },
      { title: 'x'.repeat(121) },
      { text: ' \n ' },
      { text: 'x'.repeat(4001) },
      { text: 'What the fuck' },
      { board: 'sales' },
    ]) {
      expect([(await refusal(forum.createThread(draft(bad)))).field]).toEqual(Object.keys(bad));
    }
    await ok(forum.createThread(draft({ title: 'Cockpit layout' })));
  });

  test('only a thread can be read or replied to', async () => {
    const reply = await amelia.say(await amelia.start());
    world.clock.skip(10_000);
    for (const threadId of [reply.id, '999999']) {
      expect((await refusal(amelia.forum.readThread({ threadId }))).code).toBe('not-found');
      expect((await refusal(amelia.forum.reply({ ...draft(), threadId }))).code).toBe('not-found');
    }
  });

  test("members delete their own messages and nobody else's", async () => {
    const thread = await amelia.start();
    const { id: messageId } = await bessie.say(thread);
    const live = await follow(amelia);
    expect((await refusal(amelia.forum.deleteMessage({ messageId }))).code).toBe('forbidden');
    await ok(bessie.forum.deleteMessage({ messageId }));
    const again = await ok(bessie.forum.deleteMessage({ messageId }));

    expect(again.thread.replyCount).toBe(0);
    expect(again.message).toEqual({
      id: messageId,
      threadId: thread.id,
      sentAt: expect.any(Number),
      status: 'deleted',
    });
    await eventually(() => expect(live.messages()).toContainEqual(again.message));
  });

  test('a blocked member vanishes from lists, threads, search and live updates', async () => {
    const [reader, pest] = [await world.join(), await world.join('Pest')];
    const theirs = await pest.start('Gyrocopter for sale');
    const shared = await amelia.start();
    const live = await follow(reader);
    await ok(reader.forum.block({ memberId: pest.id }));
    await pest.say(shared, 'Gyrocopter, anyone?');

    const listed = async () =>
      ids((await ok(reader.forum.listThreads({ board: 'questions' }))).threads);
    await eventually(() => expect(live.messages().at(-1)).toMatchObject({ status: 'blocked' }));
    expect(await listed()).not.toContain(theirs.id);
    expect((await ok(reader.forum.readThread({ threadId: shared.id }))).replies).toMatchObject([
      { status: 'blocked' },
    ]);
    expect((await ok(reader.forum.search({ query: 'gyrocopter' }))).posts).toEqual([]);
    expect((await ok(amelia.forum.search({ query: 'gyrocopter' }))).posts).toHaveLength(2);
    expect(ids((await ok(reader.forum.listBlocked({}))).members)).toEqual([pest.id]);

    await ok(reader.forum.unblock({ memberId: pest.id }));
    expect(await listed()).toContain(theirs.id);
    expect((await refusal(reader.forum.block({ memberId: reader.id }))).code).toBe('forbidden');
    expect((await refusal(reader.forum.block({ memberId: 'nobody' }))).code).toBe('not-found');
  });
});
