import { expect, test } from '../testing/test.ts';

test('Limitations opens on card 1/27, and a tap reveals the answer', async ({ page }) => {
  await page.goto('/study');
  await page.getByRole('button', { name: /^Limitations 27 cards/ }).tap();

  const card = page.getByTestId('flashcard');
  await expect(page.getByText('1/27')).toBeVisible();
  await expect(card).toContainText('What is VNE');
  await expect(card).not.toContainText('148 KIAS');

  await card.tap();
  await expect(card).toContainText('148 KIAS');
});
