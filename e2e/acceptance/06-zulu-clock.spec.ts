import { expect, test } from '../testing/test.ts';

test.use({ timezoneId: 'America/New_York' });

test('at 09:00:00 in UTC−5 the footer reads 14:00:00Z, and ticks every second', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2027-01-15T08:50:00-05:00') });
  await page.goto('/study');
  const clock = page.getByRole('timer');
  await expect(clock).toBeInViewport();

  await page.clock.pauseAt(new Date('2027-01-15T09:00:00-05:00'));
  expect(await page.evaluate(() => new Date().getHours())).toBe(9);
  await expect(clock).toContainText('14:00:00Z');

  for (const reading of ['14:00:01Z', '14:00:02Z']) {
    await page.clock.runFor(1000);
    await expect(clock).toContainText(reading);
  }
});
