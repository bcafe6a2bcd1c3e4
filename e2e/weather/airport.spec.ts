import { expectAccessible } from '../testing/expectAccessible.ts';
import { expect, test } from '../testing/test.ts';

// The service worker would fetch every file, and hide requests from `page.route`.
test.use({ serviceWorkers: 'block' });

test('the airport list is not loaded until an airport is needed', async ({ page }) => {
  const scripts = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'script') scripts.push(response.text());
  });
  const isLoaded = async () =>
    (await Promise.all(scripts)).some((code) => code.includes('Heathrow'));

  await page.goto('/study');
  await expect(page.getByRole('main')).toBeVisible();
  await page.waitForLoadState('networkidle');
  expect(await isLoaded()).toBe(false);

  await page.getByRole('tab', { name: 'Weather' }).click();
  await expect(page.getByText(/OurAirports, \w+ \d+, \d{4}/)).toBeVisible();
  expect(await isLoaded()).toBe(true);
});

test('a server that hangs times out, and the cached report ages until it is stale', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/weather/ksfo');
  await expect(page.getByRole('group', { name: 'Raw METAR' })).toBeVisible();
  await expect(page.getByText('Stale', { exact: true })).toHaveCount(0);

  await page.route('**/api/weather/**', () => {});
  await page.getByRole('button', { name: 'Refresh weather' }).click();
  await expect(page.getByLabel('Refreshing')).toBeVisible();
  await page.clock.fastForward('00:10');
  await expect(page.getByText(/^Timed out — data from/)).toBeVisible();

  await page.clock.fastForward('02:00:00');
  await expect(page.getByText(/^2 h \d+ min ago$/).first()).toBeVisible();
  await expect(page.getByText('Stale', { exact: true })).toHaveCount(2);
});

test('a report can be read group by group from the keyboard, and passes axe', async ({ page }) => {
  await page.goto('/weather/KAPA');
  const wind = page.getByRole('button', { name: '15008KT' }).first();
  await expect(wind).toBeVisible();
  await expectAccessible(page);

  await wind.press('Enter');
  await expect(page.getByText('Wind from 150° true at 8 kt')).toBeVisible();
  await page.getByRole('button', { name: 'Next group' }).press('Enter');
  await expect(page.getByText('Visibility 10 SM', { exact: true })).toBeVisible();
});
