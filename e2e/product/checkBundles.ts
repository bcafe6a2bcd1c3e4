// Run by `npm run test:bundles`, after the web and phone builds.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { sampleReports } from '../../dev/standins/sampleReports.ts';

const BUNDLES = {
  web: 'app/dist/**/*.{js,html,json}',
  iOS: 'app/.cache/phones/_expo/static/js/ios/*',
  Android: 'app/.cache/phones/_expo/static/js/android/*',
};

const read = (pattern) =>
  globSync(pattern, { exclude: ['**/*.test.*'] })
    .map((file) => readFileSync(file, 'latin1'))
    .join('\n');

/** The names of exports outlive minifying, and Hermes keeps them as text. One word says nothing. */
const exportsOf = (pattern) =>
  [...read(pattern).matchAll(/^export (?:async )?function (\w+)/gm)]
    .map(([, name]) => name)
    .filter((name) => /[A-Z]/.test(name));

const standIns = exportsOf([
  'dev/standins/**/*.ts',
  'dev/withStandIns.ts',
  'app/src/testing/create*',
]);
const sampleWeather = sampleReports('metar', 0).map(({ raw }) => raw.replace(/^.*?\dZ /, ''));

for (const [platform, pattern] of Object.entries(BUNDLES)) {
  test(`the ${platform} bundle holds no stand-in and no sample weather`, () => {
    const bundle = read(pattern);
    const found = (marks) => marks.filter((mark) => bundle.includes(mark));

    // The same search must find the real services and content, or finding nothing proves nothing.
    const real = [...exportsOf('app/src/backend/create*Service.ts'), '162PHUS', 'Half Moon Bay'];
    assert.deepEqual(found(real), real, `${pattern} does not hold the app. Has it been built?`);
    assert.ok(standIns.includes('createSampleWeatherService') && sampleWeather.length > 0);

    assert.deepEqual(found([...standIns, ...sampleWeather]), []);
  });
}
