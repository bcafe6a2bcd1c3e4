import pg from 'pg';

import { connectionOptions } from './openDatabase.ts';

const RECONNECT_MS = 500;

/**
 * Calls `wake` on each NOTIFY, and on each connect since some may have been missed. Returns a
 * function that stops listening.
 */
export function listen(url: string, channel: string, wake: () => void): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  function connect(): void {
    const next = new pg.Client(connectionOptions(url));
    client = next;
    next.on('notification', wake);
    next.on('error', () => void next.end());
    next.once('end', () => {
      if (!isStopped) retry = setTimeout(connect, RECONNECT_MS);
    });
    next
      .connect()
      .then(() => next.query(`listen ${pg.escapeIdentifier(channel)}`))
      .then(wake, () => next.end());
  }

  connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
}
