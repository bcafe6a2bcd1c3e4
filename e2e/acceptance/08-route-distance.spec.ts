import { expect, test } from '../testing/test.ts';

test('three airports show each leg and a total, which reversing keeps', async ({ page }) => {
  await page.goto('/tools/route');
  const stops = page.getByRole('listitem');

  await page.getByRole('textbox', { name: 'Airport codes' }).fill('kpao ksql');
  await page.getByRole('button', { name: 'Add' }).click();
  await page.getByRole('button', { name: 'Search for an airport' }).click();
  await page.getByRole('textbox', { name: 'Find an airport' }).fill('half moon');
  await page.getByRole('button', { name: 'KHAF' }).click();

  await expect(stops).toHaveText([/^KPAO/, /^7\.1 NM295° true.*KSQL/, /^12\.0 NM.*KHAF/]);
  await expect(page.getByText('Total 19.1 NM')).toBeVisible();

  await page.getByRole('button', { name: 'Reverse' }).click();
  await expect(stops).toHaveText([/^KHAF/, /^12\.0 NM.*KSQL/, /^7\.1 NM115° true.*KPAO/]);
  await expect(page.getByText('Total 19.1 NM')).toBeVisible();
});
