import type { Writable } from 'node:stream';

import { LIVE, maskPost, type LiveFrame } from '@checkride/core/contract';
import type { WebSocket } from '@fastify/websocket';

import type { Caller } from '../../auth/authenticate.ts';
import type { ForumEvent } from './eventLog.ts';

// A reader this far behind is dropped, and catches up from the log when it returns.
const MAX_BUFFERED_BYTES = 1024 * 1024;

// Thousands of sockets get the same bytes, so each event is encoded once.
const encoded = new WeakMap<ForumEvent, Buffer>();

const encode = (frame: LiveFrame): Buffer => Buffer.from(JSON.stringify(frame));

/** One signed-in socket, and how far through the event log it is. */
export class Subscriber {
  readonly memberId: string;
  readonly sessionId: string;
  seq = 0;
  blocked: ReadonlySet<string>;
  readonly #socket: WebSocket;
  readonly #connection: Writable;
  #hasAnswered = true;

  constructor(
    socket: WebSocket,
    connection: Writable,
    caller: Caller,
    blocked: ReadonlySet<string>,
  ) {
    this.memberId = caller.memberId;
    this.sessionId = caller.sessionId;
    this.blocked = blocked;
    this.#socket = socket;
    this.#connection = connection;
    socket.on('pong', () => (this.#hasAnswered = true));
  }

  get isOpen(): boolean {
    return this.#socket.readyState === this.#socket.OPEN;
  }

  onClose(listener: () => void): void {
    this.#socket.once('close', listener);
  }

  /** Sends an event if it concerns this member and has not been sent already. */
  deliver(event: ForumEvent): void {
    const { seq } = event;
    if (seq <= this.seq) return;
    this.seq = seq;
    if ('memberId' in event) {
      if (event.memberId === this.memberId) this.send({ type: 'account', seq });
      return;
    }
    const post = maskPost(event.post, this.blocked);
    if (post !== event.post) return this.send({ type: 'post', seq, post });
    const bytes = encoded.get(event) ?? encode({ type: 'post', seq, post });
    encoded.set(event, bytes);
    this.#write(bytes);
  }

  send(frame: LiveFrame): void {
    this.#write(encode(frame));
  }

  /** The ping finds dead apps. Apps cannot see pings, so the frame lets them find a dead server. */
  heartbeat(): void {
    if (!this.#hasAnswered) return this.#socket.terminate();
    this.#hasAnswered = false;
    this.#socket.ping();
    this.send({ type: 'heartbeat', seq: this.seq });
  }

  signOut(): void {
    this.#socket.close(LIVE.signedOutCode);
  }

  #write(bytes: Buffer): void {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.#socket.terminate();
    if (!this.isOpen) return;
    // System calls are most of the cost of delivery, so a backlog of events goes out in one.
    if (!this.#connection.writableCorked) {
      this.#connection.cork();
      process.nextTick(() => this.#connection.uncork());
    }
    this.#socket.send(bytes, { binary: false });
  }
}
