import { randomBytes } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createSmtpMailer } from '@checkride/server/mail/createSmtpMailer.ts';
import { readSettings } from '@checkride/server/readSettings.ts';
import { startServer, type RunningServer } from '@checkride/server/startServer.ts';
import { createFeedSource } from '@checkride/server/weather/createFeedSource.ts';

import { createDatabaseIfMissing, devDatabaseUrl } from './postgres.ts';
import { createSampleWeatherSource } from './standins/createSampleWeatherSource.ts';
import { startInbox } from './standins/startInbox.ts';

const SECRET_FILE = path.join(import.meta.dirname, '.cache/auth-secret');

/** The real server on the development database, with an inbox that prints what it is sent. */
export async function startDevServer(host: string, webAppUrl: string): Promise<RunningServer> {
  const databaseUrl = devDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const inbox = await startInbox(({ to, subject }) => console.log(`\nMail to ${to}: ${subject}\n`));
  const settings = readSettings({
    // Not 3000, which another project's server often holds.
    PORT: '3162',
    LOG_LEVEL: 'warn',
    AUTH_SECRET: await readOrCreateSecret(),
    ...process.env,
    HOST: host,
    PUBLIC_URL: webAppUrl,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'forum@checkride.test',
  });
  const server = await startServer({
    ...settings,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    weatherSource: settings.weatherSourceUrl
      ? createFeedSource(settings.weatherSourceUrl)
      : createSampleWeatherSource(),
    clock: Date,
  });
  return { ...server, close: () => server.close().then(() => inbox.close()) };
}

/** Kept on disk, so that sessions survive a restart. */
async function readOrCreateSecret(): Promise<string> {
  return readFile(SECRET_FILE, 'utf8').catch(async () => {
    const secret = randomBytes(32).toString('base64');
    await mkdir(path.dirname(SECRET_FILE), { recursive: true });
    await writeFile(SECRET_FILE, secret, { mode: 0o600 });
    return secret;
  });
}
