import path from 'node:path';

import { createServer, type ServerOptions } from '@checkride/server/createServer.ts';
import type { Database } from '@checkride/server/db/Database.ts';
import { migrate } from '@checkride/server/db/migrate.ts';
import { openDatabase } from '@checkride/server/db/openDatabase.ts';
import { createSmtpMailer } from '@checkride/server/mail/createSmtpMailer.ts';

import { createThrowawayDatabase } from './postgres.ts';
import { startInbox, type Inbox } from './standins/startInbox.ts';

export interface TestServer {
  url: string;
  databaseUrl: string;
  db: Database;
  inbox: Inbox;
  /** Stops the server and drops its database. */
  close(): Promise<void>;
}

export type TestServerOptions = Partial<Omit<ServerOptions, 'db'>> & { port?: number };

/** The real server on loopback, with a throwaway database and a local SMTP inbox. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { port = 0, webRoot, ...overrides } = options;
  const database = await createThrowawayDatabase();
  const inbox = await startInbox();
  const db = openDatabase(database.url);
  const release = async (): Promise<void> => {
    await Promise.all([db.destroy(), inbox.close()]);
    await database.drop();
  };

  try {
    await migrate(db);
    const server = await createServer({
      db,
      mailer: createSmtpMailer(inbox.url, 'forum@checkride.test'),
      clock: Date,
      publicUrl: 'http://localhost:8081',
      webRoot: webRoot && path.resolve(webRoot),
      ...overrides,
    });
    const url = await server.listen({ port, host: '127.0.0.1' });
    const close = (): Promise<void> => server.close().then(release);
    return { url, databaseUrl: database.url, db, inbox, close };
  } catch (error) {
    await release();
    throw error;
  }
}
