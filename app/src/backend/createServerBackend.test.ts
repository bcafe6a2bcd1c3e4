import { once } from 'node:events';
import { createServer } from 'node:http';

import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';

import { createServerBackend } from './createServerBackend.ts';

afterEach(() => vi.useRealTimers());

async function serve(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, backend: createServerBackend(`http://127.0.0.1:${server.address().port}`) };
}

test('a server that does not answer is given up on after 10 s', async () => {
  const { server, backend } = await serve(() => {});
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const call = backend.call('readContact', {});
  await once(server, 'request');
  vi.advanceTimersByTime(10_000);
  expect((await call).problem.code).toBe('unreachable');
});

test.each([
  [200, '<html>Airport Wi-Fi</html>', { code: 'unreachable' }],
  [502, 'Bad Gateway', { code: 'unreachable' }],
  [401, '{"error":"proxy login"}', { code: 'unreachable' }],
  [403, '{"code":"from-a-newer-server","message":"Why"}', { code: 'server-error', message: 'Why' }],
])('a %i of %s is a problem and not a crash or a sign-out', async (status, body, problem) => {
  const { backend } = await serve((_request, response) => response.writeHead(status).end(body));
  expect(await backend.call('readContact', {})).toMatchObject({ ok: false, problem });
});

test('a socket that falls silent is replaced, resuming after the last frame it understood', async () => {
  const { server, backend } = await serve();
  const sockets = new WebSocketServer({ server });
  onTestFinished(() => sockets.clients.forEach((socket) => socket.terminate()));
  const nextSubscriber = async () => {
    const [socket] = await once(sockets, 'connection');
    return { socket, frame: JSON.parse((await once(socket, 'message'))[0]) };
  };
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const events = [];
  const connected = Promise.withResolvers();
  onTestFinished(backend.listen('token', (event) => connected.resolve(events.push(event))));

  const { socket } = await nextSubscriber();
  socket.send(JSON.stringify({ type: 'from-a-newer-server' }));
  socket.send(JSON.stringify({ type: 'ready', seq: 41, resumed: false }));
  await connected.promise;
  vi.advanceTimersByTime(31_000);

  expect((await nextSubscriber()).frame).toEqual({ token: 'token', after: 41 });
  expect(events).toEqual([{ type: 'connected', resumed: false }, { type: 'disconnected' }]);
});
