import { expect, test } from '../testing/test.ts';

test('29.92 inHg is 1013.21 hPa, and swapping keeps both', async ({ page }) => {
  await page.goto('/tools/converter');
  const fields = page.getByRole('textbox');

  await page.getByRole('textbox', { name: 'inHg' }).fill('29.92');
  await expect(page.getByRole('textbox', { name: 'hPa' })).toHaveValue('1013.21');

  await page.getByRole('button', { name: 'Swap' }).click();
  await expect(fields.first()).toHaveAccessibleName(/hPa/);
  await expect(fields.first()).toHaveValue('1013.21');
  await expect(fields.last()).toHaveValue('29.92');
});
