import { expect, test } from '../testing/test.ts';
import { writeCategory } from './testing/writeCategory.ts';

test('an own card survives a restart as plain text, and search finds it beside built-in ones', async ({
  page,
}) => {
  await page.goto('/study');
  await writeCategory(page, 'Club rules', { 'Club limit on <b>baggage</b>?': '<30 lb & "soft"' });

  await page.goto('/study');
  await page.getByRole('button', { name: 'Search cards' }).click();
  await page.getByRole('textbox', { name: 'Search cards' }).fill('BAGGAGE');
  await expect(
    page.getByRole('button', { name: /maximum weight in the baggage area/ }),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Club limit on <b>baggage</b>?' }).click();

  await expect(page).toHaveURL(/practice/);
  await page.reload();
  await page.getByTestId('flashcard').click();
  await expect(page.getByTestId('flashcard')).toContainText('<30 lb & "soft"');
});

test('leaving a half-written card asks first, and a double tap saves it once', async ({ page }) => {
  await page.goto('/study');
  await writeCategory(page, 'Avionics', {});
  await page.getByRole('button', { name: /^My Cards/ }).click();
  await page.getByRole('button', { name: /^Avionics/ }).click();
  await page.getByRole('button', { name: 'Add card' }).click();
  await page.getByRole('textbox', { name: 'Question' }).fill('VFR squawk?');

  await page.getByLabel(/back$/).filter({ visible: true }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Answer' })).toBeFocused();
  await page.keyboard.type('1200');
  await page.getByRole('button', { name: 'Save, add another' }).dblclick();
  await expect(page.getByText('Card saved')).toBeVisible();

  await page.goto('/study/my-cards');
  await expect(page.getByRole('button', { name: /^Avionics .* 1 card$/ })).toBeVisible();
});

test('deleting a card leaves the list that it was opened from working', async ({ page }) => {
  await page.goto('/study');
  await writeCategory(page, 'Squawks', { 'Emergency?': '7700', 'Lost radio?': '7600' });
  for (const name of [/^My Cards/, /^Squawks/, /^Emergency\?/, 'Delete'])
    await page.getByRole('button', { name }).click();

  await expect(page.getByRole('button', { name: /7\d00$/ })).toHaveText([/^Lost radio/]);
});
