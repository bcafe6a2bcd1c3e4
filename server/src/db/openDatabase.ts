import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Database } from './Database.ts';

const CONNECT_TIMEOUT_MS = 5000;

export function openDatabase(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A killed connection emits 'error' on the pool when idle and on the client when checked out,
  // and Node exits on either if nobody listens. The query in flight rejects by itself.
  const ignore = (): void => undefined;
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
