import type { Writable } from 'node:stream';

import {
  LIVE,
  parseFrame,
  Refusal,
  subscribeFrameSchema,
  type SubscribeFrame,
} from '@checkride/core/contract';
import websocket, { type WebSocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';

import { authenticate } from '../../auth/authenticate.ts';
import { listen } from '../../db/listen.ts';
import { repeat } from '../../repeat.ts';
import type { Services } from '../../Services.ts';
import { readBlocked } from '../postRows.ts';
import { createTurnstile } from './createTurnstile.ts';
import { EVENT_CHANNEL, readLastSeq } from './eventLog.ts';
import { Feed } from './Feed.ts';
import { Subscriber } from './Subscriber.ts';

const SUBSCRIBE_WITHIN_MS = 10_000;
const POLL_MS = 2000;
const RECHECK_MS = 5000;

// When an instance dies, thousands of sockets arrive at once. Posts need the rest of the pool.
const SUBSCRIBING_AT_ONCE = 5;

// Close codes, from RFC 6455.
const POLICY_VIOLATION = 1008;
const INTERNAL_ERROR = 1011;

// The library's defaults are 100 MiB and 30 s.
const SOCKET_OPTIONS = { maxPayload: 1024, closeTimeout: 2000 };

export async function serveLiveUpdates(
  server: FastifyInstance,
  { db, auth, log }: Services,
  databaseUrl: string,
): Promise<void> {
  const feed = new Feed(db, await readLastSeq(db));
  // Polling covers a listening connection that has died without saying so.
  const advance = repeat(server, 'deliver events', POLL_MS, () => feed.advance());
  repeat(server, 'recheck sessions', RECHECK_MS, () => feed.recheck());
  repeat(server, 'send heartbeats', LIVE.heartbeatMs, () => feed.heartbeat());
  server.addHook('onClose', listen(databaseUrl, EVENT_CHANNEL, advance));

  async function subscribe(
    socket: WebSocket,
    connection: Writable,
    { token, after }: SubscribeFrame,
  ): Promise<void> {
    if (socket.readyState !== socket.OPEN) return;
    try {
      const caller = await authenticate(auth, `Bearer ${token}`);
      const blocked = await readBlocked(db, caller.memberId);
      await feed.add(new Subscriber(socket, connection, caller, blocked), after);
    } catch (err) {
      if (err instanceof Refusal) return socket.close(LIVE.signedOutCode);
      log.error({ err }, 'Could not subscribe a socket');
      socket.close(INTERNAL_ERROR);
    }
  }

  const inTurn = createTurnstile(SUBSCRIBING_AT_ONCE);
  await server.register(websocket, { options: SOCKET_OPTIONS });
  server.get(LIVE.path, { websocket: true }, (socket, request) => {
    const silence = setTimeout(() => socket.close(POLICY_VIOLATION), SUBSCRIBE_WITHIN_MS);
    socket.once('close', () => clearTimeout(silence));
    socket.once('message', (data: Buffer) => {
      clearTimeout(silence);
      const frame = parseFrame(subscribeFrameSchema, data.toString());
      if (frame) void inTurn(() => subscribe(socket, request.socket, frame));
      else socket.close(POLICY_VIOLATION);
    });
  });
}
