import { DAY } from '@checkride/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { eventually, follow } from '../../testing/follow.ts';
import { memoryWorld, ok, refusal } from '../../testing/memoryWorld.ts';
import { serverWorld } from '../../testing/serverWorld.ts';

describe.each([
  ['in memory', memoryWorld],
  ['on the server', serverWorld],
])('moderation %s', (_name, open) => {
  let world, author, moderator, reporters;
  beforeAll(async () => {
    world = await open();
    [author, moderator] = [await world.join('Author'), await world.joinAsModerator()];
    reporters = [await world.join(), await world.join(), await world.join()];
  });
  afterAll(() => world.close());

  const report = ({ forum }, { id }) => forum.report({ messageId: id, reason: 'spam' });
  const hide = (message) => Promise.all(reporters.map((member) => ok(report(member, message))));
  const decide = ({ id }, verdict) => moderator.forum.moderate({ messageId: id, verdict });
  const queued = async ({ id }) =>
    (await ok(moderator.forum.listReported({}))).messages.find((message) => message.id === id);

  test('reports from three different members hide a message, and its author has no say', async () => {
    const message = await author.say(await author.start(), 'Cheap ornithopters');
    const live = await follow(author);
    expect((await refusal(report(author, message))).code).toBe('forbidden');
    for (const member of [reporters[0], reporters[0], reporters[0], reporters[1]]) {
      expect((await ok(report(member, message))).message.status).toBe('visible');
    }
    expect(await queued(message)).toMatchObject({ isHidden: false, reasons: ['spam', 'spam'] });

    const hidden = await ok(report(reporters[2], message));
    expect(hidden).toMatchObject({ message: { status: 'hidden' }, thread: { replyCount: 0 } });
    expect(hidden.message).not.toHaveProperty('text');
    expect((await ok(author.forum.search({ query: 'ornithopters' }))).posts).toEqual([]);
    expect(await queued(message)).toMatchObject({ isHidden: true, text: 'Cheap ornithopters' });
    await eventually(() => expect(live.messages()).toContainEqual(hidden.message));
  });

  test('hiding a first message takes its thread off the board and closes it', async () => {
    const thread = await author.start('Rude title', 'x', 'jobs');
    await hide(thread);
    expect((await ok(author.forum.listThreads({ board: 'jobs' }))).threads).toEqual([]);
    expect((await ok(author.forum.readThread({ threadId: thread.id }))).thread.title).toBeNull();
    await expect(author.say(thread)).rejects.toThrow('closed');

    await ok(decide(thread, 'restore'));
    expect((await ok(author.forum.listThreads({ board: 'jobs' }))).threads).toEqual([thread]);
  });

  test('a restored message stays visible whoever reports it', async () => {
    const message = await author.say(await author.start());
    await ok(report(moderator, message));
    await ok(decide(message, 'restore'));
    expect((await hide(message)).map((post) => post.message)).toEqual(Array(3).fill(message));
    expect(await queued(message)).toBeUndefined();
  });

  test('removing is final', async () => {
    const message = await author.say(await author.start());
    await hide(message);
    await ok(decide(message, 'remove'));
    expect(await queued(message)).toBeUndefined();
    expect(await ok(decide(message, 'restore'))).toMatchObject({
      message: { status: 'removed' },
      thread: { replyCount: 0 },
    });
  });

  test('a banned member is told, and can read but not post or report until it is lifted', async () => {
    const [troll, thread] = [await world.join('Troll'), await author.start()];
    const message = await troll.say(thread);
    const live = await follow(troll);
    expect((await ok(decide(message, 'ban'))).message.status).toBe('removed');

    await eventually(() => expect(live.events).toContainEqual({ type: 'account' }));
    await expect(troll.say(thread)).rejects.toThrow('banned');
    expect((await refusal(report(troll, thread))).code).toBe('banned');
    const renaming = troll.auth.updateProfile({ displayName: 'Unfair', certificate: 'cfi' });
    expect((await refusal(renaming)).code).toBe('banned');
    await ok(troll.forum.readThread({ threadId: thread.id }));
    expect((await ok(moderator.forum.listBanned({}))).members).toMatchObject([{ id: troll.id }]);

    await ok(moderator.forum.unban({ memberId: troll.id }));
    await troll.say(thread);
  });

  test('a moderator cannot be banned, and a member cannot moderate', async () => {
    const thread = await moderator.start();
    const { forum } = author;
    for (const call of [
      decide(thread, 'ban'),
      forum.listReported({}),
      forum.listBanned({}),
      forum.unban({ memberId: author.id }),
      forum.moderate({ messageId: thread.id, verdict: 'remove' }),
    ]) {
      expect((await refusal(call)).code).toBe('forbidden');
    }
    await moderator.say(thread);
  });

  test('a member has 20 reports a day', async () => {
    const [zealot, thread] = [await world.join(), await author.start()];
    for (let i = 0; i < 20; i++) await ok(report(zealot, await author.say(thread)));
    expect((await refusal(report(zealot, thread))).code).toBe('too-many');
    world.clock.skip(DAY);
    await ok(report(zealot, thread));
  });
});
