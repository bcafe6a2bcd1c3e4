import { expect, test } from '../testing/test.ts';

test('hundreds of results draw only the rows in view, and keep their place behind an opened card', async ({
  page,
}) => {
  await page.goto('/study/search');
  await page.getByRole('textbox', { name: 'Search cards' }).fill('what');
  await expect(page.getByRole('status')).toHaveText(/^\d{3} cards$/);

  const results = page.getByRole('button', { name: /\?/ });
  const result = results.filter({ hasText: 'What is VS1' });
  await result.scrollIntoViewIfNeeded();
  await result.click();
  await expect(page.getByTestId('flashcard')).toContainText('What is VS1');

  await page.goBack();
  await expect(result).toBeInViewport();
  expect(await results.count()).toBeLessThan(50);
});
