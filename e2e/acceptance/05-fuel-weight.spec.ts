import { expect, test } from '../testing/test.ts';

test('24 gallons of avgas weigh 144.00 lb', async ({ page }) => {
  await page.goto('/tools/converter');
  await page.getByRole('radio', { name: 'Fuel gal–lb' }).click();
  await expect(page.getByRole('radio', { name: 'Avgas' })).toBeChecked();

  await page.getByRole('textbox', { name: 'US gallons' }).fill('24');
  await expect(page.getByRole('textbox', { name: 'Pounds (lb)' })).toHaveValue('144.00');
});
