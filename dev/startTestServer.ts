import path from 'node:path';

import { createSmtpMailer } from '@checkride/server/mail/createSmtpMailer.ts';
import {
  startServer,
  type RunningServer,
  type StartOptions,
} from '@checkride/server/startServer.ts';

import { createThrowawayDatabase } from './postgres.ts';
import { createSampleWeatherSource } from './standins/createSampleWeatherSource.ts';
import { startInbox, type Inbox } from './standins/startInbox.ts';

export const TEST_SECRET = 'only-for-tests-0123456789-abcdefghijklmnop';

export interface TestServer extends RunningServer {
  databaseUrl: string;
  inbox: Inbox;
}

/**
 * The real server on loopback, with a local SMTP inbox and a database that `close` drops. Given
 * another test server's `databaseUrl`, it is a second instance on that database.
 */
export async function startTestServer(options: Partial<StartOptions> = {}): Promise<TestServer> {
  const opened = new AsyncDisposableStack();
  try {
    const databaseUrl =
      options.databaseUrl ??
      opened.adopt(await createThrowawayDatabase(), (database) => database.drop()).url;
    const inbox = opened.adopt(await startInbox(), (inbox) => inbox.close());
    const server = await startServer({
      host: '127.0.0.1',
      mailer: createSmtpMailer(inbox.url, 'forum@checkride.test'),
      weatherSource: createSampleWeatherSource(options.clock),
      clock: Date,
      publicUrl: 'http://localhost:8081',
      authSecret: TEST_SECRET,
      contactEmail: 'moderators@checkride.test',
      // Every test signs in from the one loopback address.
      signInsPerIp: 100_000,
      log: { level: 'error' },
      ...options,
      port: options.port ?? 0,
      databaseUrl,
      webRoot: options.webRoot && path.resolve(options.webRoot),
    });
    opened.defer(() => server.close());
    return { ...server, databaseUrl, inbox, close: () => opened.disposeAsync() };
  } catch (error) {
    await opened.disposeAsync();
    throw error;
  }
}
