import { randomUUID } from 'node:crypto';

import { createForumServices } from '@checkride/app/backend/createForumServices.ts';
import { setModerator } from '@checkride/server/forum/setModerator.ts';

import { createMemorySecretStore } from '../standins/createMemorySecretStore.ts';
import { startTestServer } from '../startTestServer.ts';
import { createTestClock, withMembers } from './memoryWorld.ts';

/** The real server, reached through the app's own client. */
export async function serverWorld(options = {}) {
  const clock = createTestClock();
  const logs = [];
  const log = { level: 'info', stream: { write: (line) => logs.push(line) } };
  const server = await startTestServer({ clock, log, ...options });
  return worldOn(server, { clock, logs, close: () => server.close() });
}

export function worldOn(server, extras) {
  return withMembers({
    ...extras,
    server,
    codeFor: (email) => server.inbox.codeFor(email),
    appoint: (email) => setModerator(server.db, email, true),
    device(secrets = createMemorySecretStore(), serverUrl = server.url) {
      return { ...createForumServices({ serverUrl, secrets }), secrets };
    },
  });
}

export async function tokenOf({ secrets }) {
  return JSON.parse(await secrets.get('forum-session')).token;
}

export const newEmail = () => `${randomUUID()}@example.test`;

/** One request without the app's client, which would refuse bad input before sending it. */
export async function request(server, method, path, { token, body, headers } = {}) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: typeof body === 'object' ? JSON.stringify(body) : body,
  });
  return { status: response.status, headers: response.headers, body: await response.json() };
}
