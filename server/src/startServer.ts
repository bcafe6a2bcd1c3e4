import { createServer, type ServerOptions } from './createServer.ts';
import type { Database } from './db/Database.ts';
import { migrate } from './db/migrate.ts';
import { openDatabase } from './db/openDatabase.ts';

export type StartOptions = Omit<ServerOptions, 'db'> & { host: string; port: number };

export interface RunningServer {
  url: string;
  db: Database;
  /** Finishes the requests in flight, then closes sockets and the database. */
  close(): Promise<void>;
}

/** Opens and migrates the database, then listens. A failure leaves nothing open. */
export async function startServer({
  host,
  port,
  ...options
}: StartOptions): Promise<RunningServer> {
  const opened = new AsyncDisposableStack();
  try {
    const db = opened.adopt(openDatabase(options.databaseUrl), (db) => db.destroy());
    await migrate(db);
    const server = opened.use(await createServer({ ...options, db }));
    return { url: await server.listen({ host, port }), db, close: () => opened.disposeAsync() };
  } catch (error) {
    await opened.disposeAsync();
    throw error;
  }
}
