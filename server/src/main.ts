import { existsSync } from 'node:fs';
import path from 'node:path';

import { describeError } from './describeError.ts';
import { createSmtpMailer } from './mail/createSmtpMailer.ts';
import { readSettings } from './readSettings.ts';
import { startServer } from './startServer.ts';
import { createFeedSource } from './weather/createFeedSource.ts';

const AVIATION_WEATHER_CENTER = 'https://aviationweather.gov/data/cache/';

const webRoot = path.join(import.meta.dirname, '../../app/dist');

try {
  const settings = readSettings(process.env);
  const isBuilt = existsSync(path.join(webRoot, 'index.html'));
  if (!isBuilt) console.warn('Serving only the API. Run `npm run build` to serve the web app too.');

  const server = await startServer({
    ...settings,
    mailer: createSmtpMailer(settings.smtpUrl, settings.mailFrom),
    weatherSource: createFeedSource(settings.weatherSourceUrl ?? AVIATION_WEATHER_CENTER),
    clock: Date,
    webRoot: isBuilt ? webRoot : undefined,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
} catch (error) {
  console.error(`The server cannot start.\n${describeError(error)}`);
  process.exitCode = 1;
}
