import { cp, glob, readFile, rename, rm, writeFile } from 'node:fs/promises';

import { launchOptions } from '../../dev/chromium.ts';
import { startTestServer } from '../../dev/startTestServer.ts';
import { goOffline } from '../testing/test.ts';
import { screens } from './testing/screens.ts';
import { button, expect, expectLoaded, field, press, test } from './testing/test.ts';

const SAN_CARLOS = { latitude: 37.5119, longitude: -122.2495 };

const selectedTab = (page) => page.getByRole('tab', { selected: true });

test('Chromium finds the app installable', async ({ playwright, baseURL }, testInfo) => {
  // Nothing can be installed from the private windows that tests usually get.
  const profile = testInfo.outputPath('profile');
  const context = await playwright.chromium.launchPersistentContext(profile, launchOptions);
  const page = await context.newPage();
  await page.goto(baseURL);
  const session = await context.newCDPSession(page);
  const manifest = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();

  expect([...manifest.errors, ...installabilityErrors]).toEqual([]);
  expect(JSON.parse(manifest.data)).toMatchObject({ display: 'standalone', start_url: '/study' });
});

test('the app asks the browser to keep its storage', async ({ page }) => {
  await page.addInitScript(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => persist().finally(() => (window.askedToPersist = true));
  });
  await page.goto('/study');
  await expect.poll(() => page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('after one visit, every link opens with no network', async ({ page, context }) => {
  test.setTimeout(300_000);
  await page.goto('/');
  await goOffline(page);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  const missing = [];
  context.on('requestfailed', (request) => {
    const isOffline = request.failure().errorText !== 'net::ERR_ABORTED';
    if (isOffline && !request.url().includes('/api/')) missing.push(request.url());
  });

  for (const { path } of screens) {
    await test.step(path, async () => {
      await page.goto(path.replaceAll(/:\w+\??/g, 'unknown'));
      await expectLoaded(page);
    });
  }

  await page.goto('/study/panel');
  const picture = page.getByTestId('zoom-view').locator('img').first();
  await expect.poll(() => picture.evaluate((img) => img.naturalWidth)).toBeGreaterThan(2000);
  await page.goto('/weather');
  await field(page, 'Find an airport').fill('half moon');
  await expect(button(page, /KHAF/)).toBeVisible();
  expect(missing, 'files that were not stored').toEqual([]);
});

test('an unknown link opens the nearest menu', async ({ page }) => {
  for (const [link, tab] of [
    ['/', 'Study'],
    ['/no/such/page', 'Study'],
    ['/tools/no-such-tool', 'Tools'],
    ['/videos/no/such/video', 'Videos'],
  ]) {
    await page.goto(link);
    await expect(selectedTab(page)).toHaveText(tab);
    await expect(page).toHaveURL(`/${tab.toLowerCase()}`);
  }
});

/** A server of its own, on a copy of the build that the test may replace. */
const updateTest = test.extend({
  webRoot: async ({ launchOptions: _ }, provide, testInfo) => {
    const webRoot = testInfo.outputPath('dist');
    await cp('app/dist', webRoot, { recursive: true, filter: (file) => !file.endsWith('.gz') });
    await provide(webRoot);
    await rm(webRoot, { recursive: true });
  },
  baseURL: async ({ webRoot }, provide) => {
    const server = await startTestServer({ webRoot });
    await provide(server.url);
    await server.close();
  },
});

/** As in a real release, every script gets a new address and the old addresses are gone. */
async function release(webRoot) {
  await rename(`${webRoot}/_expo/static/js/web`, `${webRoot}/_expo/static/js/next`);
  for await (const file of glob(`${webRoot}/**/*.{html,js}`)) {
    const text = await readFile(file, 'utf8');
    const moved = text.replaceAll('static/js/web/', 'static/js/next/');
    await writeFile(file, moved.replace('"index.html",revision:"', '$&next'));
  }
}

const runsNewVersion = async (page) => (await page.locator('script[src*="/next/"]').count()) > 0;

updateTest(
  'a new version waits until the app is closed',
  async ({ page, context, receiver, webRoot }) => {
    test.slow();
    await page.goto('/tools/track');
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
    await press(page, 'Start');
    await expect(page.getByText('KPAO · Palo Alto')).toBeVisible();
    let loads = 0;
    page.on('load', () => loads++);

    await release(webRoot);
    const [newWorker] = await Promise.all([
      context.waitForEvent('serviceworker'),
      page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update())),
    ]);
    const newWorkerState = () => newWorker.evaluate(() => self.serviceWorker.state);
    await expect.poll(newWorkerState, { timeout: 60_000 }).toBe('installed');

    // The flight goes on, and screens not yet opened still load from the old version.
    receiver.position = SAN_CARLOS;
    await page.getByRole('tab', { name: 'Weather' }).click();
    await expect(field(page, 'Find an airport')).toBeVisible();
    await page.getByRole('tab', { name: 'Tools' }).click();
    await expect(page.getByRole('group', { name: 'Distance flown: 7.1 NM' })).toBeVisible();
    expect(loads).toBe(0);
    expect(await runsNewVersion(page)).toBe(false);

    await page.close();
    await expect.poll(newWorkerState, { timeout: 60_000 }).toBe('activated');
    const reopened = await context.newPage();
    await reopened.goto('/tools/track');
    expect(await runsNewVersion(reopened)).toBe(true);
    await press(reopened, 'Stop');
    await press(reopened, 'Stop and save');
    await expect(reopened.getByRole('heading', { name: 'KPAO to KSQL' })).toBeVisible();
  },
);
