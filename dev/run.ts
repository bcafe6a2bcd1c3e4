import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { describeError } from '@checkride/server/describeError.ts';

import { startDevServer } from './server.ts';

const APP_PORT = '8081';
const APP_URL = `http://localhost:${APP_PORT}`;

const EXPO_DEFAULTS = {
  // No telemetry, no calls to Expo's servers, and no download of a debugger.
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // The root's tsconfig.json covers this folder, and Expo would write a second one.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** This computer's address on the local network, for a phone to call. */
function lanAddress(): string {
  const address =
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    Object.values(networkInterfaces())
      .flat()
      .find((network) => network?.family === 'IPv4' && !network.internal)?.address;
  if (!address) throw new Error('--lan needs this computer to be on a network.');
  return address;
}

/** Runs Expo until it or this process is stopped, and returns its exit code. */
async function runExpo(lan: boolean, env: Record<string, string>): Promise<number> {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const expo = spawn(
    process.execPath,
    [cli, 'start', '--web', lan ? '--lan' : '--localhost', '--port', APP_PORT],
    {
      cwd: import.meta.dirname,
      env: { ...EXPO_DEFAULTS, ...process.env, ...env },
      stdio: 'inherit',
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  await once(expo, 'exit');
  return expo.exitCode ?? 0;
}

async function run(): Promise<number> {
  const flag = { type: 'boolean', default: false } as const;
  const { standalone, lan } = parseArgs({ options: { standalone: flag, lan: flag } }).values;
  if (standalone) return runExpo(lan, { EXPO_PUBLIC_STANDALONE: '1' });

  const hostname = lan ? lanAddress() : '127.0.0.1';
  const server = await startDevServer(hostname, APP_URL);
  console.log(`App: ${APP_URL}\nAPI: ${server.url}\nSign-in codes are printed here.\n`);
  try {
    return await runExpo(lan, { EXPO_PUBLIC_SERVER_URL: server.url });
  } finally {
    await server.close();
  }
}

try {
  process.exit(await run());
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
