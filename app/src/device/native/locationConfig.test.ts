import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { beforeAll, expect, test } from 'vitest';

let infoPlist;
let permissions;

beforeAll(() => {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const json = execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], {
    cwd: 'app',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const { ios, android } = JSON.parse(json)._internal.modResults;
  infoPlist = ios.infoPlist;
  permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
});

test('iOS may record in the background, and asks only for location while in use', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
  expect(infoPlist.NSLocationWhenInUseUsageDescription).toMatch(/flight track/);
  expect(Object.keys(infoPlist).filter((key) => /^NS(LocationAlways|Motion)/.test(key))).toEqual(
    [],
  );
});

test('Android may run a location service, and never asks for background location', () => {
  expect(permissions).toEqual(
    expect.arrayContaining([
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
    ]),
  );
  expect(permissions).not.toContain('ACCESS_BACKGROUND_LOCATION');
});
