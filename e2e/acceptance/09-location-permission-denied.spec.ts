import { expect, test } from '../testing/test.ts';

test('with location denied, Start explains and creates no track', async ({ page, context }) => {
  // Granting nothing refuses everything.
  await context.grantPermissions([]);
  await page.goto('/tools/track');

  await page.getByRole('button', { name: 'Start' }).click();
  await expect(page.getByRole('heading', { name: 'Location permission needed' })).toBeVisible();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  await expect(page.getByText('No tracks yet')).toBeVisible();
});
