import { callServer } from './callServer.ts';
import type { ForumBackend } from './ForumBackend.ts';
import { listenToServer } from './listenToServer.ts';

export function createServerBackend(serverUrl: string): ForumBackend {
  const openSocket = (path: string): WebSocket =>
    new WebSocket(serverUrl.replace(/^http/, 'ws') + path);
  return {
    call: (name, input, token) => callServer(serverUrl, name, input, token),
    listen: (token, listener) => listenToServer(openSocket, token, listener),
  };
}
