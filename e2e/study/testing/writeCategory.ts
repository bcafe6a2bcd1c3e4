import { expect } from '../../testing/test.ts';

/** Types in a category and its cards, starting from the Study menu and ending there. */
export async function writeCategory(page, name, cards) {
  await page.getByRole('button', { name: /^My Cards/ }).click();
  await page.getByRole('button', { name: 'New category' }).click();
  await page.getByLabel('Category name').fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Add card' }).click();

  const questionBox = page.getByRole('textbox', { name: 'Question' });
  for (const [question, answer] of Object.entries(cards)) {
    await questionBox.fill(question);
    await page.getByRole('textbox', { name: 'Answer' }).fill(answer);
    await page.getByRole('button', { name: 'Save, add another' }).click();
    await expect(questionBox).toBeEmpty();
  }
  await page.getByRole('tab', { name: 'Study' }).click();
}
