import { button } from '../testing/locators.ts';
import { expect, test } from '../testing/test.ts';

test.use({ timezoneId: 'America/Denver' });

const todayCard = (page) => page.getByTestId('today-card');

async function openOn(page, day, link = '/study') {
  await page.clock.setSystemTime(`${day}T12:00-07:00`);
  await page.goto(link);
}

async function fillPlan(page, date, minutes) {
  await page.getByRole('radio', { name: 'Sport' }).click();
  await page.getByLabel('Checkride date', { exact: true }).fill(date);
  await page.getByLabel('Minutes a day').fill(minutes);
}

async function answerCard(page, mark) {
  await page.getByText('Tap to see the answer').click();
  await button(page, mark).click();
}

test('one tap starts a run of cards and drills, which can be undone, left and finished', async ({
  page,
}) => {
  await openOn(page, '2030-01-07');
  await expect(todayCard(page)).toContainText('15 minutes of cards and drills');
  await button(page, 'Start today’s study').click();

  await expect(button(page, 'Known')).toBeDisabled();
  const question = await page.getByTestId('flashcard').textContent();
  await answerCard(page, 'Review');
  await button(page, 'Undo last mark').click();
  await expect(page.getByTestId('flashcard')).toHaveText(question);
  for (let card = 0; card < 3; card++) await answerCard(page, 'Known');

  await expect(page.getByRole('heading', { name: 'Engine failure during takeoff' })).toBeVisible();
  await button(page, 'Fly it').click();
  await button(page, 'List the panel').click();
  for (const name of ['THROTTLE', 'IDLE (out)', 'Brakes', 'APPLY'])
    await button(page, name).click();
  await button(page, 'Continue').click();
  await expect(page.getByText('13 min left')).toBeVisible();

  await page.goto('/study');
  await expect(todayCard(page)).toContainText('13 of 15 minutes to go');
  await button(page, 'Plan').click();
  await page.getByLabel('Minutes a day').fill('5');
  await button(page, 'Save').click();
  await button(page, 'Continue today’s study').click();
  for (let card = 0; card < 9; card++) {
    const front = page.getByText('Tap to see the answer');
    await front.or(button(page, 'Skip')).waitFor();
    if (!(await front.isVisible())) await button(page, 'Skip').click();
    await answerCard(page, 'Known');
  }
  await expect(page.getByText('You had 9 of 9 right at the first try.')).toBeVisible();
  await page.goto('/study');
  await expect(todayCard(page)).toContainText('Done for today');
});

test('the plan says how many minutes would do, and follows the calendar', async ({ page }) => {
  await openOn(page, '2030-01-07', '/study/plan');
  await page.getByLabel('Checkride date').pressSequentially('0117');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/not a whole, real date/);
  await fillPlan(page, '2029-12-31', '1000');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([/has passed/, /from 5 to 240/]);

  await fillPlan(page, '2030-01-17', '5');
  await expect(page.getByText('Not enough time')).toBeVisible();
  await button(page, /^Use \d+ minutes/).click();
  await expect(page.getByText('Just enough time')).toBeVisible();
  const minutes = await page.getByLabel('Minutes a day').inputValue();
  await button(page, 'Save').click();
  await expect(todayCard(page)).toContainText('Checkride in 10 days');
  const box = await todayCard(page).boundingBox();

  await openOn(page, '2030-01-13');
  await expect(todayCard(page)).toContainText(/you need \d+ minutes a day/);
  expect(await todayCard(page).boundingBox()).toEqual(box);
  await button(page, 'Start today’s study').click();
  await expect(page.getByText(`${minutes} min left`), 'missed days leave no backlog').toBeVisible();

  await openOn(page, '2030-01-17');
  await expect(todayCard(page)).toContainText('Checkride today');
  await button(todayCard(page), 'Exam Day').click();
  await expect(page.getByText(/^0 of \d+ ready$/)).toBeVisible();
  await openOn(page, '2030-01-18');
  await expect(todayCard(page)).toContainText('Your date has passed');
});

test('Readiness follows marks made anywhere, and leads to the weakest card', async ({ page }) => {
  await page.goto('/study/readiness');
  await expect(page.getByTestId('overall-recall')).toHaveText('0%');
  const spins = button(page, /^Spin Awareness/);
  await spins.click();
  await answerCard(page, 'Known');
  await expect(page.getByText(/^2\//)).toBeVisible();
  const missed = await page.getByTestId('flashcard').getByText(/\?/).textContent();
  await answerCard(page, 'Review');
  await expect(page.getByText(/^3\//)).toBeVisible();
  await page.goBack();

  await expect(spins).toContainText(/2 of \d+ seen/);
  await button(page, 'Practice weakest cards').click();
  await expect(page.getByTestId('flashcard')).toContainText(missed);
});
