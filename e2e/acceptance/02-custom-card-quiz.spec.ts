import { writeCategory } from '../study/testing/writeCategory.ts';
import { expect, test } from '../testing/test.ts';

const CARDS = {
  'Emergency squawk?': '7700',
  'Which radio is fitted?': 'SL40',
  'Guard frequency?': '121.5 MHz',
  'What does PFD stand for?': 'Primary flight display',
};

test('a category of four cards makes a quiz of four questions with four choices', async ({
  page,
}) => {
  await page.goto('/study');
  await writeCategory(page, 'Avionics', CARDS);
  await page.getByRole('button', { name: 'Quizzes' }).click();
  await page.getByRole('checkbox', { name: /^Avionics/ }).click();
  await page.getByRole('button', { name: 'Start' }).click();

  const asked = [];
  for (const number of [1, 2, 3, 4]) {
    await expect(page.getByText(`${number}/4`)).toBeVisible();
    await expect(page.getByTestId('choice')).toHaveCount(4);
    for (const name of Object.values(CARDS))
      await expect(page.getByRole('button', { name })).toBeVisible();

    const question = await page.getByRole('heading', { name: /\?$/ }).innerText();
    asked.push(question);
    await page.getByRole('button', { name: CARDS[question] }).click();
    await page.getByRole('button', { name: /Next question|See result/ }).click();
  }

  expect(asked.toSorted()).toEqual(Object.keys(CARDS).toSorted());
  await expect(page.getByText('4 of 4 correct')).toBeVisible();
});
