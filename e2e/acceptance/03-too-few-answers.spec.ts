import { writeCategory } from '../study/testing/writeCategory.ts';
import { expect, test } from '../testing/test.ts';

test('a category of two cards disables Start and says why', async ({ page }) => {
  await page.goto('/study');
  await writeCategory(page, 'Squawks', { 'Emergency?': '7700', 'Radio failure?': '7600' });
  await page.getByRole('button', { name: 'Quizzes' }).click();
  await page.getByRole('checkbox', { name: /^Squawks/ }).click();

  const start = page.getByRole('button', { name: 'Start' });
  await expect(
    page.getByText('at least 4 different answers, and this selection has 2'),
  ).toBeVisible();
  await expect(start).toBeDisabled();

  await page.getByRole('checkbox', { name: /^Landing Gear/ }).click();
  await expect(page.getByText('5 questions from 5 cards')).toBeVisible();
  await expect(start).toBeEnabled();
});
