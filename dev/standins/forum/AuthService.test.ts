import { MINUTE } from '@checkride/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { eventually, follow } from '../../testing/follow.ts';
import { memoryWorld, ok, refusal } from '../../testing/memoryWorld.ts';
import { newEmail, serverWorld } from '../../testing/serverWorld.ts';

describe.each([
  ['in memory', memoryWorld],
  ['on the server', serverWorld],
])('AuthService %s', (_name, open) => {
  let world;
  beforeAll(async () => void (world = await open()));
  afterAll(() => world.close());

  const password = 'correct horse ✈';
  const wrongFor = (code) => (code === '00000000' ? '11111111' : '00000000');

  async function mailCode(email = newEmail(), purpose = 'sign-in') {
    const { auth } = world.device();
    await ok(auth.sendCode({ email, purpose }));
    return { auth, email, code: world.codeFor(email) };
  }

  test('a code signs up, however the address and code are typed', async () => {
    const { auth } = world.device();
    await ok(auth.sendCode({ email: ' Bessie@Example.test ', purpose: 'sign-in' }));
    const code = world.codeFor('bessie@example.test').replace(/\d{4}/, '$& ');
    await ok(auth.signInWithCode({ email: 'BESSIE@example.test', code }));

    expect(auth.getState().session).toEqual({
      email: 'bessie@example.test',
      account: {
        id: expect.any(String),
        profile: null,
        hasPassword: false,
        hasAcceptedTerms: false,
        isModerator: false,
        isBanned: false,
      },
    });
    expect((await world.signIn('bessie@example.test')).id).toBe(auth.getState().session.account.id);
  });

  test('a code works once', async () => {
    const { auth, ...input } = await mailCode();
    await ok(auth.signInWithCode(input));
    expect(await refusal(world.device().auth.signInWithCode(input))).toMatchObject({
      code: 'wrong-code',
      field: 'code',
    });
  });

  test('three wrong guesses end a code', async () => {
    const { auth, email, code } = await mailCode();
    for (let i = 0; i < 3; i++) await refusal(auth.signInWithCode({ email, code: wrongFor(code) }));
    expect((await refusal(auth.signInWithCode({ email, code }))).code).toBe('wrong-code');
  });

  test('the session survives a restart of the app', async () => {
    const member = await world.join('Amelia');
    const { auth } = world.device(member.secrets);
    await ok(auth.refresh());
    expect(auth.getState()).toEqual(member.auth.getState());
  });

  test('signing out ends that session, with its socket, and no other', async () => {
    const phone = await world.join();
    const tablet = await world.signIn(phone.email);
    const copy = world.device(phone.secrets);
    await follow(copy);

    await phone.auth.signOut();
    expect(phone.auth.getState()).toEqual({ status: 'signed-out' });
    expect(await phone.secrets.get('forum-session')).toBeNull();
    await eventually(() =>
      expect(copy.auth.getState()).toEqual({ status: 'signed-out', expired: phone.email }),
    );
    await ok(tablet.auth.refresh());
  });

  test('a password can be set after signing up, and then signs in', async () => {
    const { auth, email, id } = await world.join();
    await ok(auth.setPassword({ password }));
    const other = world.device().auth;
    await ok(other.signInWithPassword({ email, password }));
    expect(other.getState().session.account).toMatchObject({ id, hasPassword: true });
    expect((await refusal(auth.setPassword({ password: 'another one' }))).code).toBe(
      'stale-session',
    );
  });

  test('a wrong password, no password and no account get the same answer', async () => {
    const [withOne, without] = [await world.join(), await world.join()];
    await ok(withOne.auth.setPassword({ password }));
    const answers = [];
    for (const email of [withOne.email, without.email, newEmail()]) {
      answers.push(
        await refusal(world.device().auth.signInWithPassword({ email, password: 'not the one' })),
      );
    }
    expect(answers).toEqual(Array(3).fill({ ...answers[0], code: 'wrong-password' }));
  });

  test('a reset replaces the password and ends every other session', async () => {
    const old = await world.join();
    await ok(old.auth.setPassword({ password }));
    const { auth, email, code } = await mailCode(old.email, 'reset-password');
    await ok(auth.resetPassword({ email, code, password: 'a new password' }));

    await ok(auth.refresh());
    expect((await refusal(old.auth.refresh())).code).toBe('signed-out');
    await refusal(old.auth.signInWithPassword({ email, password }));
    await ok(old.auth.signInWithPassword({ email, password: 'a new password' }));
  });

  test('changing the password keeps this device signed in and live throughout', async () => {
    const member = await world.join();
    const { events } = await follow(member);
    const seen = new Set();
    member.auth.subscribe(() => seen.add(member.auth.getState().status));
    const { email, code } = await mailCode(member.email, 'reset-password');
    await ok(member.auth.resetPassword({ email, code, password }));

    await eventually(() =>
      expect(events.filter(({ type }) => type === 'connected')).toHaveLength(2),
    );
    expect([...seen]).toEqual(['signed-in']);
  });

  test('a sign-in code does not reset a password', async () => {
    const { auth, ...input } = await mailCode((await world.join()).email);
    expect((await refusal(auth.resetPassword({ ...input, password }))).code).toBe('wrong-code');
  });

  test('a profile is tidied, limited and filtered', async () => {
    const { auth } = await world.join();
    const name = (displayName) => auth.updateProfile({ displayName, certificate: 'cfi' });
    await ok(name('  José \n  Núñez '));
    for (const bad of ['Al', 'x'.repeat(31), '\u200B\u200B\u200B', 'shithead']) {
      expect((await refusal(name(bad))).field).toBe('displayName');
    }
    expect(auth.getState().session.account.profile).toEqual({
      displayName: 'José Núñez',
      certificate: 'cfi',
    });
  });

  test('an old session can neither set a password nor delete the account', async () => {
    const member = await world.join();
    world.clock.skip(11 * MINUTE);
    expect((await refusal(member.auth.setPassword({ password }))).code).toBe('stale-session');
    expect((await refusal(member.auth.deleteAccount())).code).toBe('stale-session');
    await world.signIn(member.email, member);
    await ok(member.auth.deleteAccount());
  });

  test("deleting the account erases its posts and keeps others' replies", async () => {
    const [leaver, other] = [await world.join('Leaver'), await world.join()];
    const answered = await leaver.start('Zeppelin one', 'Zeppelin text');
    await leaver.start('Zeppelin two');
    await other.say(answered, 'Still here');
    await leaver.say(answered, 'Zeppelin reply');
    await ok(leaver.auth.deleteAccount());

    expect(leaver.auth.getState()).toEqual({ status: 'signed-out' });
    const page = await ok(other.forum.readThread({ threadId: answered.id }));
    expect(page).toMatchObject({
      opener: { status: 'deleted' },
      replies: [{ text: 'Still here' }, { status: 'deleted' }],
    });
    expect(JSON.stringify(page)).not.toMatch(/Zeppelin|Leaver/);
    expect((await ok(other.forum.listThreads({ board: 'questions' }))).threads).toMatchObject([
      { id: answered.id, title: null, author: null, replyCount: 1 },
    ]);
    expect((await ok(other.forum.search({ query: 'zeppelin' }))).posts).toEqual([]);
    expect((await world.signIn(leaver.email)).id).not.toBe(leaver.id);
  });
});
