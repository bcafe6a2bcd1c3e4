import { readFile } from 'node:fs/promises';

import cockpit from '../../content/aircraft/cessna-162/panel/controls.json' with { type: 'json' };
import procedures from '../../content/aircraft/cessna-162/procedures.json' with { type: 'json' };
import { expectAccessible } from '../testing/expectAccessible.ts';
import { button, field } from '../testing/locators.ts';
import { expect, goOffline, test } from '../testing/test.ts';
import { printed } from './testing/forms.ts';

async function flyEmergency(page) {
  const prompt = await page.getByRole('heading', { level: 2 }).innerText();
  const { steps } = procedures.find(({ situation }) => situation === prompt);
  await button(page, 'Fly it').tap();
  await button(page, 'List the panel').tap();
  for (const { moves } of steps.filter(({ memory }) => memory)) {
    const { name, positions } = cockpit.controls.find(({ id }) => id === moves[0].control);
    await button(page, name).tap();
    await button(page, positions.find(({ id }) => id === moves[0].position).label).tap();
  }
  await button(page, 'Continue').tap();
}

test('an oral is sat offline, resumed after a restart, and debriefed', async ({ page }) => {
  test.slow();
  const [reveal, giveUp, print] = [/Show the answer$/, 'I don’t know', 'Print'].map((name) =>
    button(page, name),
  );
  await page.goto('/study/mock-oral');
  await goOffline(page);
  await page.getByRole('radio', { name: 'Sport pilot' }).tap();
  await expect(page.getByRole('radio', { name: 'Sport pilot' })).toBeChecked();
  await button(page, 'Start the oral').tap();
  await expect(page.getByText(/^Practice weather at \w+, not real/)).toHaveCount(2);
  await button(page, 'Begin').tap();

  await reveal.tap();
  await expectAccessible(page);
  await button(page, 'Missed it').tap();
  await expect(page.getByText('Follow-up', { exact: true })).toBeVisible();
  const followUp = await page.getByRole('heading', { level: 2 }).innerText();

  await page.goto('/study/mock-oral');
  await button(page, 'Resume').tap();
  await expect(page.getByRole('heading', { name: followUp })).toBeVisible();

  // Knows every card and the emergency, and gives up on the three computed questions.
  let number = 2;
  for (; ; number++) {
    await expect(
      page
        .getByRole('main')
        .getByText(new RegExp(`^${number}/\\d+$`))
        .or(print),
    ).toBeVisible();
    if (await print.isVisible()) break;
    if (await reveal.isVisible()) {
      await reveal.tap();
      await button(page, 'Said it all').tap();
    } else if (await button(page, 'Fly it').isVisible()) {
      await flyEmergency(page);
    } else {
      if (await field(page, 'Your answer').isVisible()) {
        await button(page, 'Answer').tap();
        await expect(page.getByRole('alert')).toHaveText('Enter your figure.');
      }
      await giveUp.tap();
      await expect(page.getByRole('heading', { name: 'Working', exact: true })).toBeVisible();
      await button(page, 'Next').tap();
    }
  }

  await expect(
    page.getByRole('heading', { name: `${number - 5} of ${number - 1} right` }),
  ).toBeVisible();
  await expectAccessible(page);
  await print.tap();
  await expect(printed(page)).toContainText('I.A Certificates and Documents 1 of 2');
  const download = page.waitForEvent('download');
  await button(page, 'Share').tap();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('Reread: ');

  await button(page, 'Practice missed cards').tap();
  await expect(page.getByText('1/1', { exact: true })).toBeVisible();
});

test('the exam-day checklist holds each date against the checkride', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2027-01-07T20:00Z'));
  await page.goto('/study/exam-day');
  await page.getByLabel('Condition inspection signed on', { exact: true }).fill('2026-01-05');
  await page.getByRole('checkbox', { name: /^Condition inspection/ }).tap();
  await expect(page.getByText('Valid through Jan 31, 2027')).toBeVisible();
  await expect(page.getByText(/^1 of \d+ ready$/)).toBeVisible();

  await page.getByLabel('Checkride date', { exact: true }).fill('2027-02-01');
  await expect(page.getByRole('alert')).toHaveText(
    'Runs out on Jan 31, 2027, before your checkride',
  );
  await expect(page.getByText(/^0 of \d+ ready · Check Condition inspection$/)).toBeVisible();
  await expectAccessible(page);
});
