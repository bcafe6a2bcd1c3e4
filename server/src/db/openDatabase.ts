import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

import type { Database } from './Database.ts';

export function connectionOptions(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}

export function openDatabase(url: string): Database {
  const pool = new pg.Pool(connectionOptions(url));
  // A killed connection emits 'error' on the pool when idle and on the client when checked out,
  // and Node exits on either if nobody listens. The query in flight rejects by itself.
  const ignore = (): void => undefined;
  pool.on('error', ignore);
  pool.on('connect', (client) => client.on('error', ignore));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
