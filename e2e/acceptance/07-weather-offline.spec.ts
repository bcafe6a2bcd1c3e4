import { expect, goOffline, test } from '../testing/test.ts';

test('in airplane mode, a reopened airport shows its cached METAR and the offline banner', async ({
  page,
  context,
}) => {
  const metar = page.getByRole('group', { name: 'Raw METAR' });
  const banner = page.getByText(/^Offline — data from .*\d\d:\d\dZ$/);

  await page.goto('/weather');
  await page.getByRole('textbox', { name: 'Find an airport' }).fill('palo alto');
  await page.getByRole('button', { name: /KPAO/ }).click();
  await expect(metar).toContainText(/METAR KPAO \d{6}Z/);

  await goOffline(page);
  const loaded = await metar.textContent();
  // A fresh start of the app, so that nothing comes from memory.
  await page.goto('/weather');
  await page.getByRole('button', { name: /KPAO/ }).click();
  await expect(banner).toBeVisible();
  await expect(metar).toHaveText(loaded);
  await expect(page.getByText('Sample, not real weather').last()).toBeInViewport();

  const refreshed = page.waitForResponse(/\/api\/weather\/KPAO/);
  await context.setOffline(false);
  await refreshed;
  await expect(banner).toBeHidden();
});
