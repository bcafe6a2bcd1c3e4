import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { beforeAll, expect, test } from 'vitest';

let ios;
let android;

beforeAll(() => {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const json = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
    cwd: 'app',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  ({ ios, android } = JSON.parse(json)._internal.modResults);
});

/** Gradle adds what each installed library's own manifest asks for. */
const askedByLibraries = () =>
  globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').flatMap((file) =>
    Array.from(
      readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
      ([, name]) => name,
    ),
  );

test('iOS asks for exactly what the app uses, in our own words', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.includes('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('walk-arounds'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('flight track'),
    NSMicrophoneUsageDescription: expect.stringContaining('sound of your videos'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('your own cockpit'),
  });
  expect(ios.infoPlist.UIBackgroundModes).toEqual(['location']);
  expect(ios.entitlements).toEqual({});
});

test('Android asks for exactly what the app uses, libraries included', () => {
  const entries = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([...entries.map((entry) => entry['android:name']), ...askedByLibraries()]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
  }

  expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    // Keeps study reminders scheduled after the phone restarts.
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
  ]);
});
