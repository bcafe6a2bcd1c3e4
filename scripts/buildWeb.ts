// Builds the production web app into app/dist, with its service worker.
import { glob, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

import { runExpo } from './runExpo.ts';

const DIST = 'app/dist';

runExpo('app', ['export', '--platform', 'web']);

const { count, size, warnings } = await generateSW({
  swDest: `${DIST}/sw.js`,
  globDirectory: DIST,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: 16_000_000,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api\//],
  clientsClaim: true,
  // A new version waits until every window has closed, so it never interrupts a recording.
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

for await (const path of glob(`${DIST}/**/*.{js,wasm,ttf}`)) {
  await writeFile(`${path}.gz`, await promisify(gzip)(await readFile(path)));
}

console.log(`Built ${DIST}: ${count} files, ${(size / 1e6).toFixed(1)} MB kept for offline use.`);
