import { createHash } from 'node:crypto';

import { api } from '@checkride/core/contract';
import { DAY, HOUR } from '@checkride/core/time';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { eventually, follow } from '../../../dev/testing/follow.ts';
import { ok, refusal } from '../../../dev/testing/memoryWorld.ts';
import { newEmail, request, serverWorld, tokenOf } from '../../../dev/testing/serverWorld.ts';

// Each test stands for a default of better-auth's that would let an account be taken or found.

let world, server;
beforeAll(async () => {
  world = await serverWorld();
  server = world.server;
});
afterAll(() => world.close());

async function secondInstance(options = {}) {
  const second = await serverWorld({
    databaseUrl: server.databaseUrl,
    clock: world.clock,
    ...options,
  });
  onTestFinished(second.close);
  return second;
}

const rows = async (query) => (await query.execute(server.db)).rows;
const askForCode = (to, email, { purpose = 'sign-in', headers } = {}) =>
  request(to, 'POST', '/api/auth/codes', { body: { email, purpose }, headers });

test("none of the library's own routes answers, so a stranger cannot plant a password", async () => {
  const body = { email: newEmail(), password: 'planted-early', name: 'Stranger', type: 'sign-in' };
  for (const path of [
    'sign-up/email',
    'sign-in/email',
    'email-otp/send-verification-otp',
    'email-otp/verify-email',
    'update-user',
    'change-email',
  ]) {
    expect((await request(server, 'POST', `/api/auth/${path}`, { body })).status).toBe(404);
  }
  await world.signIn(body.email);
  expect((await refusal(world.device().auth.signInWithPassword(body))).code).toBe('wrong-password');
});

test('every call for members checks the session', async () => {
  const member = await world.join();
  const token = await tokenOf(member);
  await member.auth.signOut();
  const body = {
    displayName: 'Name',
    certificate: 'cfi',
    password: 'long enough',
    title: 'A title',
    text: 'x',
    clientId: 'x',
    reason: 'spam',
    verdict: 'ban',
  };
  for (const { method, path } of Object.values(api).filter(({ access }) => access !== 'anyone')) {
    const address = `${path.replace(':board', 'jobs').replace(/:\w+/, '1')}?query=stall`;
    const sent = { token, body: ['POST', 'PUT'].includes(method) ? body : undefined };
    expect((await request(server, method, address, sent)).status, path).toBe(401);
  }
});

test('a stored code is neither plain nor a hash that can be tried offline', async () => {
  const email = newEmail();
  await askForCode(server, email);
  const code = world.codeFor(email);
  const [{ value }] = await rows(
    sql`select value from verification where identifier like ${`%${email}`}`,
  );
  expect(code).toMatch(/^\d{8}$/);
  expect(value).not.toContain(code);
  expect(value).not.toContain(createHash('sha256').update(code).digest('base64url'));

  const otherKey = await secondInstance({ authSecret: 'another-secret-0123456789-abcdefghij' });
  await refusal(otherKey.device().auth.signInWithCode({ email, code }));
  await ok(world.device().auth.signInWithCode({ email, code }));
});

test('an expired code is refused', async () => {
  const email = newEmail();
  await askForCode(server, email);
  await rows(sql`update verification set "expiresAt" = "expiresAt" - interval '601 seconds'`);
  const attempt = world.device().auth.signInWithCode({ email, code: world.codeFor(email) });
  expect((await refusal(attempt)).code).toBe('wrong-code');
});

test('a token from the database does not sign in, and neither does a cookie', async () => {
  const member = await world.join();
  const [{ token }] = await rows(sql`select token from session where "userId" = ${member.id}`);
  const signed = await tokenOf(member);
  const read = (options) => request(server, 'GET', '/api/account', options);

  expect((await read({ token })).status).toBe(401);
  expect((await read({ token: `${token}.forged` })).status).toBe(401);
  const cookie = `better-auth.session_token=${encodeURIComponent(signed)}`;
  expect((await read({ headers: { cookie } })).status).toBe(401);
  const genuine = await read({ token: signed, headers: { cookie: 'other=1' } });
  expect([genuine.status, genuine.headers.get('set-cookie')]).toEqual([200, null]);
});

test('an address gets 5 codes and 10 tries an hour, over all instances', async () => {
  const [second, email] = [await secondInstance(), newEmail()];
  const onBoth = (count, send) =>
    Promise.all(Array.from({ length: count }, (_, i) => send(i % 2 ? server : second.server)));
  const refused = (answers) => answers.filter(({ status }) => status === 429).length;

  expect(refused(await onBoth(8, (to) => askForCode(to, email)))).toBe(3);
  const body = { email, code: '00000000' };
  const guess = (to) => request(to, 'POST', '/api/auth/sign-in/code', { body });
  expect(refused(await onBoth(14, guess))).toBe(4);

  world.clock.skip(HOUR);
  await world.signIn(email);
});

test("a network is limited, and only a named proxy's X-Forwarded-For is believed", async () => {
  const statuses = async ({ server: to }, addresses) => {
    const answers = [];
    for (const address of addresses) {
      answers.push(await askForCode(to, newEmail(), { headers: { 'x-forwarded-for': address } }));
    }
    return answers.map(({ status }) => status);
  };
  world.clock.skip(HOUR);
  const direct = await secondInstance({ signInsPerIp: 1 });
  expect(await statuses(direct, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);

  const proxied = await secondInstance({ signInsPerIp: 1, trustProxy: '127.0.0.1' });
  expect(await statuses(proxied, ['192.0.2.1', '192.0.2.2', '192.0.2.9, 192.0.2.1'])).toEqual([
    200, 200, 429,
  ]);
  expect(await statuses(proxied, ['2001:db8::1', '2001:db8::2'])).toEqual([200, 429]);
});

test.each(['sign-in', 'reset-password'])(
  'a %s code does not reveal who is registered',
  async (purpose) => {
    const broken = await secondInstance({
      mailer: { send: () => Promise.reject(new Error('Down')) },
    });
    const observe = async (email) => {
      const mailed = server.inbox.mails.length;
      const answers = [
        await askForCode(broken.server, email, { purpose }),
        await askForCode(server, email, { purpose }),
      ];
      const body = { email, code: '00000000', password: 'long enough' };
      for (let i = 0; i < 4; i++) {
        answers.push(await request(server, 'POST', '/api/auth/reset-password', { body }));
      }
      return [
        server.inbox.mails.length - mailed,
        answers.map(({ status, body }) => [status, body]),
      ];
    };
    expect(await observe(newEmail())).toEqual(await observe((await world.join()).email));
  },
);

test('no reply and no log line holds an address, a code, a password or a token', async () => {
  const [member, moderator] = [await world.join(), await world.joinAsModerator()];
  const { email } = member;
  const password = 'a very secret phrase';
  const thread = await member.start('Logbook');
  const replies = [
    await member.auth.setPassword({ password }),
    await member.auth.signInWithPassword({ email, password }),
    await member.auth.refresh(),
    await moderator.forum.report({ messageId: thread.id, reason: 'other' }),
    await moderator.forum.listReported({}),
    await moderator.forum.search({ query: 'logbook' }),
  ];
  expect(replies.every((reply) => reply.ok)).toBe(true);
  expect(JSON.stringify(replies)).not.toContain('@');

  const log = world.logs.join('');
  expect(log).toContain('/api/forum/search');
  for (const secret of [email, world.codeFor(email), password, await tokenOf(member), 'logbook']) {
    expect(log).not.toContain(secret);
  }
});

test('a member cannot set fields of their own choosing', async () => {
  const member = await world.join();
  const body = { displayName: 'Climber', certificate: 'cfi', isModerator: true, id: 'other' };
  const answer = await request(server, 'PUT', '/api/account/profile', {
    token: await tokenOf(member),
    body,
  });
  expect(answer.body).toMatchObject({ id: member.id, isModerator: false });
});

test('a session lasts 60 days from its last use, and its socket ends with it', async () => {
  const member = await world.join();
  const session = sql`session where "userId" = ${member.id}`;
  const daysLeft = async () =>
    ((await rows(sql`select * from ${session}`))[0].expiresAt - Date.now()) / DAY;
  const expireIn = (days) =>
    server.db
      .updateTable('session')
      .set({ expiresAt: new Date(Date.now() + days * DAY) })
      .where('userId', '=', member.id)
      .execute();

  expect(await daysLeft()).toBeCloseTo(60, 1);
  await expireIn(5);
  await ok(member.auth.refresh());
  expect(await daysLeft()).toBeCloseTo(60, 1);

  await follow(member);
  await expireIn(-1);
  await eventually(() => expect(member.auth.getState().status).toBe('signed-out'));
});

test('deleting an account leaves none of its words in the database', async () => {
  const member = await world.join('Vanishing');
  await ok(member.auth.setPassword({ password: 'long enough' }));
  await member.start('Vanishing title', 'Vanishing text');
  await ok(member.auth.deleteAccount());

  for (const table of ['user', 'session', 'account', 'verification', 'message', 'thread']) {
    const stored = JSON.stringify(await rows(sql`select * from ${sql.table(table)}`));
    expect(stored).not.toMatch(new RegExp(`vanish|${member.email}|${member.id}`, 'i'));
  }
});
