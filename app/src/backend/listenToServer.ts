import {
  LIVE,
  liveFrameSchema,
  parseFrame,
  type LiveFrame,
  type SubscribeFrame,
} from '@checkride/core/contract';

import type { LiveListener } from './ForumBackend.ts';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 5000;
const SILENCE_MS = 1.5 * LIVE.heartbeatMs;

/**
 * Keeps a socket open, resuming after the last event received. `openSocket` is given the path.
 * Returns a function that closes it for good.
 */
export function listenToServer(
  openSocket: (path: string) => WebSocket,
  token: string,
  listener: LiveListener,
): () => void {
  let socket: WebSocket;
  let after: number | undefined;
  let failures = 0;
  // Either the wait for the server's next frame, or the wait before connecting again.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function connect(): void {
    socket = openSocket(LIVE.path);
    socket.onopen = () => socket.send(JSON.stringify({ token, after } satisfies SubscribeFrame));
    socket.onmessage = ({ data }) => {
      expectFrame();
      // A newer server may send frames that this app does not know.
      const frame = parseFrame(liveFrameSchema, String(data));
      if (frame) receive(frame);
    };
    socket.onclose = ({ code }) => {
      if (code !== LIVE.signedOutCode) return reconnect();
      hangUp();
      listener({ type: 'signed-out' });
    };
    expectFrame();
  }

  // A phone that loses coverage gets no close event.
  function expectFrame(): void {
    clearTimeout(timer);
    timer = setTimeout(reconnect, SILENCE_MS);
  }

  function receive(frame: LiveFrame): void {
    after = frame.seq;
    if (frame.type === 'post') listener({ type: 'post', post: frame.post });
    if (frame.type === 'account') listener({ type: 'account' });
    if (frame.type === 'ready') {
      failures = 0;
      listener({ type: 'connected', resumed: frame.resumed });
    }
  }

  function reconnect(): void {
    hangUp();
    // Spread out, or every app would return at the same instant after a restart.
    const longest = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    timer = setTimeout(connect, longest * (0.5 + Math.random()));
    listener({ type: 'disconnected' });
  }

  function hangUp(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connect();
  return hangUp;
}
