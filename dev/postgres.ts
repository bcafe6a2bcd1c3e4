import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { describeError } from '@checkride/server/describeError.ts';
import pg from 'pg';

// Linux packages trust the system user on this socket, but want a password over TCP.
const SOCKET_FOLDER = '/var/run/postgresql';
const NO_SUCH_DATABASE = '3D000';

/** `DATABASE_URL`, or else `checkride_dev` on this computer's PostgreSQL as the system user. */
export function devDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const user = encodeURIComponent(userInfo().username);
  const socket = existsSync(`${SOCKET_FOLDER}/.s.PGSQL.5432`) ? `?host=${SOCKET_FOLDER}` : '';
  return `postgres://${user}@localhost:5432/checkride_dev${socket}`;
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await run(url, 'select 1')
    .catch((error: unknown) => {
      if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
      const name = decodeURIComponent(new URL(url).pathname.slice(1));
      return run(withDatabase(url, 'postgres'), `create database ${pg.escapeIdentifier(name)}`);
    })
    .catch((error: unknown) => explain(url, error));
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the development one, which stays untouched. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const name = `checkride_test_${randomBytes(6).toString('hex')}`;
  const admin = withDatabase(devDatabaseUrl(), 'postgres');
  await run(admin, `create database ${name}`).catch((error: unknown) => explain(admin, error));
  return {
    url: withDatabase(admin, name),
    drop: () => run(admin, `drop database if exists ${name} with (force)`),
  };
}

function explain(url: string, error: unknown): never {
  const advice = [
    `Cannot use PostgreSQL at ${URL.parse(url)?.host || 'DATABASE_URL'}: ${describeError(error)}`,
    'Start it (`brew services start postgresql` or `sudo service postgresql start`), or name a',
    'server and a role that may create databases:',
    '  export DATABASE_URL=postgres://user:password@localhost:5432/checkride_dev',
    'To run the app with no database at all, use `npm run dev:standalone`.',
  ];
  throw new Error(advice.join('\n'));
}

function withDatabase(url: string, name: string): string {
  const other = new URL(url);
  other.pathname = `/${name}`;
  return other.href;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}
