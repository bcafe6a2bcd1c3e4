import { expect, goOffline, test } from '../testing/test.ts';

test('a setting survives a restart with no network', async ({ page }) => {
  await page.goto('/study/settings');
  await goOffline(page);
  await page.getByRole('radio', { name: 'Night' }).press('Space');
  await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();
});

test('a second tab waits for the first, then carries on with its data', async ({
  page,
  context,
}) => {
  await page.goto('/study/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();

  const second = await context.newPage();
  await second.goto('/study/settings');
  await expect(second.getByText('The app is open elsewhere')).toBeVisible();
  await page.close();

  await expect(second.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.describe(() => {
  test.use({ serviceWorkers: 'block' });

  test('a store that will not open is explained and kept, and Retry opens it', async ({
    page,
    context,
  }) => {
    await page.goto('/study/settings');
    await page.getByRole('radio', { name: 'Night' }).click();
    await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();

    await context.route('**/*.wasm', (route) => route.abort());
    await page.reload();
    await expect(page.getByText('Your saved data could not be opened')).toBeVisible({
      timeout: 40_000,
    });

    await context.unroute('**/*.wasm');
    await page.getByRole('button', { name: 'Retry' }).click();
    await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();
  });
});
