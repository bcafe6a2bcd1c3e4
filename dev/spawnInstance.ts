import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import project from '../package.json' with { type: 'json' };
import { TEST_SECRET } from './startTestServer.ts';

const MAIN = path.join(import.meta.dirname, '../server/src/main.ts');
const MEMORY_FLAGS = project.scripts.start.split(' ').filter((word) => word.startsWith('--max-'));

export interface Instance {
  url: string;
  pid: number;
  /** All that it has printed. */
  output(): string;
  /** Signals it, and gives its exit code once it has ended. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

async function freePort(): Promise<number> {
  await using probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  return (probe.address() as AddressInfo).port;
}

/** Runs what `npm start` runs, on loopback. Rejects with its output if it refuses to start. */
export async function spawnInstance(settings: Record<string, string>): Promise<Instance> {
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: String(port),
    PUBLIC_URL: url,
    AUTH_SECRET: TEST_SECRET,
    MAIL_FROM: 'forum@checkride.test',
    // Both point back at the instance, so that it calls no outside host.
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    WEATHER_SOURCE_URL: `${url}/api/no-weather/`,
    ...settings,
  };
  const child = spawn(process.execPath, [...MEMORY_FLAGS, MAIN], { env });
  const ended = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }

  const isUp = (): Promise<boolean> =>
    fetch(`${url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isUp())) {
    if (await Promise.race([ended, sleep(50)]))
      throw new Error(`Exit ${child.exitCode}: ${output}`);
  }
  return {
    url,
    pid: child.pid ?? NaN,
    output: () => output,
    async stop(signal) {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
}
