import { expect, goOffline, test } from '../testing/test.ts';

async function swipe(page, fromX, toX) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...xs) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y: 400 })) });
  await touch('touchStart', fromX);
  for (let step = 1; step <= 6; step++)
    await touch('touchMove', fromX + ((toX - fromX) * step) / 6);
  await touch('touchEnd');
}

test('swipes, a mouse drag and keys drive the deck', async ({ page }) => {
  await page.goto('/study/deck/limitations');
  const card = page.getByTestId('flashcard');
  await card.waitFor();

  await swipe(page, 300, 80);
  await expect(page.getByText('2/27')).toBeVisible();
  await swipe(page, 100, 320);
  await expect(page.getByText('1/27')).toBeVisible();

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('2/27')).toBeVisible();
  await expect(card).not.toContainText('124 KIAS');

  await page.keyboard.press('Space');
  await expect(card).toContainText('124 KIAS');
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('2');
  await expect(page.getByText('4/27')).toBeVisible();
  await page.keyboard.press('ArrowLeft');
  await expect(card).toContainText('Known');
});

test('offline, a shuffled deck reopens where it was left, with its marks', async ({ page }) => {
  await page.goto('/study');
  await goOffline(page);
  await page.getByRole('button', { name: /^Powerplant/ }).click();
  await page.getByRole('checkbox', { name: 'Shuffle' }).click();
  await page.getByRole('button', { name: 'Known', exact: true }).click();
  await expect(page.getByText('2/10')).toBeVisible();
  await page.getByRole('button', { name: 'Review', exact: true }).click();
  await expect(page.getByText('3/10')).toBeVisible();
  const left = await page.getByTestId('flashcard').textContent();

  // The store works in order, so once My Cards has been read the place has been written.
  await page.goBack();
  await page.getByRole('button', { name: /^My Cards/ }).click();
  await expect(page.getByText('Write your own cards')).toBeVisible();

  await page.goto('/study');
  await page.getByRole('button', { name: 'Powerplant 10 cards 1 known, 1 to review' }).click();
  await expect(page.getByText('3/10')).toBeVisible();
  await expect(page.getByTestId('flashcard')).toHaveText(left);
  await expect(page.getByRole('checkbox', { name: 'Shuffle' })).toBeChecked();
});

test('choosing a certificate adds its own cards to the Oral Exam decks', async ({ page }) => {
  await page.goto('/study/oral-exam');
  const deck = page.getByRole('button', { name: /^Pilot Qualifications/ });
  const size = async () => Number((await deck.innerText()).match(/(\d+) cards/)[1]);
  const forBoth = await size();

  await page.getByRole('radio', { name: 'Sport pilot' }).click();
  await expect.poll(size).toBeGreaterThan(forBoth);
  const forSport = await size();
  await deck.click();
  await expect(page.getByText(`1/${forSport}`)).toBeVisible();
});
