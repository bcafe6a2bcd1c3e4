import { button, expect, press, test } from './testing/test.ts';

test.use({ serviceWorkers: 'block' });

test('each flight category has its letters and a shape of its own', async ({ page }) => {
  const shapes = new Set();
  const categories = { KPAO: 'VFR', KSFO: 'MVFR', KMRY: 'IFR', KHAF: 'LIFR' };
  for (const [code, letters] of Object.entries(categories)) {
    await page.goto(`/weather/${code}`);
    const badge = page.getByText(letters, { exact: true }).first().locator('..');
    const drawing = await badge.locator('svg').innerHTML();
    shapes.add(drawing.replaceAll(/(fill|stroke)="[^"]*"/g, ''));
  }
  expect(shapes.size).toBe(4);
});

test('a quiz marks its answers with signs, and a card its mark in words', async ({ page }) => {
  await page.goto('/study/quiz');
  await page.getByRole('checkbox', { name: /^Powerplant/ }).click();
  await press(page, /^Start/);
  const choices = page.getByTestId('choice');
  await expect(choices).toHaveCount(4);
  await expect(choices.locator('svg')).toHaveCount(0);
  await choices.first().click();
  await expect(choices.first().locator('svg')).toBeVisible();
  await expect(choices.and(button(page, /\bcorrect answer/i)).locator('svg')).toBeVisible();

  await page.goto('/study/deck/limitations');
  for (const mark of ['Review', 'Known']) {
    await press(page, mark);
    await expect(page.getByText(/^2\/\d+$/)).toBeVisible();
    await press(page, 'Previous card');
    await expect(page.getByTestId('flashcard')).toContainText(mark);
  }
});
