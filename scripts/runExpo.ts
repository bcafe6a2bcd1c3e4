import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line in a project, with its calls to Expo's servers switched off. */
export function runExpo(project: string, args: string[]): void {
  execFileSync(process.execPath, [cli, ...args], {
    cwd: project,
    // The listing of every asset is left out; errors still show.
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
}
