import { once } from 'node:events';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { api, LIVE } from '@checkride/core/contract';
import { DAY } from '@checkride/core/time';
import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';

import { createThrowawayDatabase } from '../../dev/postgres.ts';
import { ok, refusal } from '../../dev/testing/memoryWorld.ts';
import { newEmail, request, serverWorld, tokenOf } from '../../dev/testing/serverWorld.ts';
import { deleteExpired } from './deleteExpired.ts';

let world, server, webRoot, token;
beforeAll(async () => {
  webRoot = await mkdtemp(path.join(tmpdir(), 'web-'));
  await mkdir(path.join(webRoot, '_expo/static'), { recursive: true });
  await writeFile(path.join(webRoot, 'index.html'), 'the app');
  await writeFile(path.join(webRoot, '_expo/static/a1.js'), 'code');
  await writeFile(path.join(webRoot, '_expo/static/a1.js.br'), brotliCompressSync('code'));
  world = await serverWorld({ webRoot });
  server = world.server;
  token = await tokenOf(await world.join());
});
afterAll(() => Promise.all([world.close(), rm(webRoot, { recursive: true })]));

const THREADS = '/api/forum/boards/jobs/threads';
const thread = { title: 'A title', text: 'Text', clientId: 'a' };

test.each([
  ['text', 'POST', THREADS, { ...thread, text: 'x'.repeat(100_000) }],
  ['text', 'POST', THREADS, { ...thread, text: 'a\0b' }],
  ['text', 'POST', THREADS, { ...thread, text: 'half \uD83D' }],
  ['title', 'POST', THREADS, { ...thread, title: { $ne: null } }],
  ['clientId', 'POST', THREADS, { ...thread, clientId: undefined }],
  ['body', 'POST', THREADS, '{"title":'],
  ['body', 'POST', THREADS, '[]'],
  ['body', 'POST', THREADS, '{"__proto__":{"isModerator":true}}'],
  ['displayName', 'PUT', '/api/account/profile', { displayName: 'a\0bc', certificate: 'cfi' }],
  ['displayName', 'PUT', '/api/account/profile', { displayName: 'x'.repeat(100_000) }],
  ['certificate', 'PUT', '/api/account/profile', { displayName: 'Name', certificate: 'atp' }],
  ['email', 'POST', '/api/auth/codes', { email: 'a@b.test\r\nBcc: c@d.test', purpose: 'sign-in' }],
  ['email', 'POST', '/api/auth/codes', { email: 'a\0@b.test', purpose: 'sign-in' }],
  [
    'password',
    'POST',
    '/api/auth/sign-in/password',
    { email: 'a@b.test', password: 'x'.repeat(129) },
  ],
  ['board', 'GET', '/api/forum/boards/sales/threads'],
  ['before', 'GET', `${THREADS}?before=${'9'.repeat(30)}`],
  ['threadId', 'GET', '/api/forum/threads/1%00'],
  ['query', 'GET', '/api/forum/search?query=a%00b'],
  ['url', 'GET', '/api/forum/threads/%zz'],
])('a bad %s gets a 400 that names it (%#)', async (field, method, address, body) => {
  const answer = await request(server, method, address, {
    token,
    body: method === 'GET' ? undefined : body,
  });
  expect(answer).toMatchObject({ status: 400, body: { code: 'invalid', field } });
});

test('a body of over a megabyte is refused unread', async () => {
  const body = { ...thread, text: 'x'.repeat(2 ** 20) };
  expect(await request(server, 'POST', THREADS, { token, body })).toMatchObject({
    status: 413,
    body: { field: 'body' },
  });
});

test('any text is stored as typed or refused by field, and can be searched for', async () => {
  const member = await world.join();
  const { id: threadId } = await member.start();
  const unit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), fc.uuid(), async (text, clientId) => {
      world.clock.skip(10_000);
      const path = `/api/forum/threads/${threadId}/replies`;
      const { status, body } = await request(server, 'POST', path, {
        token,
        body: { text, clientId },
      });
      expect(status === 200 ? body.message.text : body.field).toBe(
        status === 200 ? text.trim() : 'text',
      );
      const found = await member.forum.search({ query: text });
      expect(found.ok || found.problem.field === 'query').toBe(true);
    }),
    { numRuns: 60 },
  );
});

test('other sites are refused, on sockets too, and the web app is let in', async () => {
  const from = (origin) => request(server, 'GET', THREADS, { token, headers: { origin } });
  expect((await from('https://elsewhere.test')).status).toBe(403);
  expect((await from(server.url)).status).toBe(200);
  const { headers } = await from('http://localhost:8081');
  expect(headers.get('access-control-allow-origin')).toBe('http://localhost:8081');
  expect(headers.get('cache-control')).toBe('no-store');

  const socket = new WebSocket(server.url + LIVE.path, { origin: 'https://elsewhere.test' });
  await expect(once(socket, 'open')).rejects.toThrow('403');
});

test('links to screens get the app, hashed files are immutable, and missing ones are 404', async () => {
  const page = await fetch(`${server.url}/forum/threads/7`);
  expect([await page.text(), page.headers.get('cache-control')]).toEqual(['the app', 'no-cache']);
  expect(page.headers.get('content-security-policy')).toContain(
    "script-src 'self' 'wasm-unsafe-eval';",
  );
  expect(page.headers.get('x-content-type-options')).toBe('nosniff');
  expect(page.headers.get('permissions-policy')).toContain('camera=(self)');

  const script = await fetch(`${server.url}/_expo/static/a1.js`, {
    headers: { 'accept-encoding': 'br' },
  });
  expect([await script.text(), script.headers.get('content-encoding')]).toEqual(['code', 'br']);
  expect(script.headers.get('cache-control')).toContain('immutable');
  for (const missing of ['/_expo/static/old.js', '/sw.js', '/api/nothing']) {
    expect((await request(server, 'GET', missing)).status).toBe(404);
  }
});

test('HTTPS is insisted on only where the public address has it', async () => {
  const secure = await serverWorld({
    databaseUrl: server.databaseUrl,
    publicUrl: 'https://app.test',
  });
  onTestFinished(secure.close);
  const insists = async (to) => {
    const { headers } = await request(to, 'GET', '/api/health');
    return [
      headers.has('strict-transport-security'),
      /upgrade-insecure/.test(headers.get('content-security-policy')),
    ];
  };
  expect(await insists(secure.server)).toEqual([true, true]);
  expect(await insists(server)).toEqual([false, false]);
});

test('OpenAPI describes every call of the contract, with its limits', async () => {
  const { paths } = (await request(server, 'GET', '/api/openapi.json')).body;
  const operations = Object.values(paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId)).toEqual(
    expect.arrayContaining(Object.keys(api)),
  );
  const { content } = paths['/api/forum/boards/{board}/threads'].post.requestBody;
  expect(content['application/json'].schema.properties.title).toMatchObject({
    minLength: 5,
    maxLength: 120,
  });
});

test('when mail cannot be sent the member is told, and loses none of their tries', async () => {
  const other = await serverWorld({ databaseUrl: server.databaseUrl });
  onTestFinished(other.close);
  await other.server.inbox.close();
  const email = newEmail();
  for (let i = 0; i < 7; i++) {
    const problem = await refusal(other.device().auth.sendCode({ email, purpose: 'sign-in' }));
    expect(problem.code).toBe('mail-failed');
  }
  expect(other.logs.join('')).toContain('Could not send mail');
});

test('instances can start together on an empty database, and report its loss', async () => {
  const database = await createThrowawayDatabase();
  onTestFinished(database.drop);
  const worlds = await Promise.all([1, 2, 3].map(() => serverWorld({ databaseUrl: database.url })));
  onTestFinished(() => Promise.all(worlds.map((each) => each.close())));
  const member = await worlds[0].join();
  expect((await request(worlds[1].server, 'GET', '/api/health')).body).toEqual({ status: 'ok' });

  await database.drop();
  expect((await request(worlds[1].server, 'GET', '/api/health')).status).toBe(503);
  expect((await refusal(member.auth.refresh())).code).toBe('server-error');
  expect(member.auth.getState().status).toBe('signed-in');
});

test('clean-up deletes only what has expired', async () => {
  const other = await serverWorld();
  onTestFinished(other.close);
  const { db } = other.server;
  const { auth, email } = await other.join();
  await ok(auth.sendCode({ email, purpose: 'sign-in' }));
  const kept = () =>
    Promise.all(
      ['session', 'verification', 'allowance', 'event'].map(
        async (table) => (await db.selectFrom(table).selectAll().execute()).length > 0,
      ),
    );

  await deleteExpired(db, new Date());
  expect(await kept()).toEqual([true, true, true, true]);
  await deleteExpired(db, new Date(Date.now() + 61 * DAY));
  expect(await kept()).toEqual([false, false, false, true]);
});
