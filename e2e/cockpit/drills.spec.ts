import { centreOf } from '../../core/src/drills/index.ts';
import { expect, test } from '../testing/test.ts';
import { panel, press, reachFor, regionNamed, tapPoint } from './testing/touchPanel.ts';

test('an engine fire is flown by touch: controls move, and a wrong position is shown', async ({
  page,
}) => {
  await page.goto('/study/drills');
  await page.getByRole('button', { name: /^Engine fire in flight/ }).tap();
  const prompt = page.getByRole('main').getByRole('status').first();
  const result = page.getByRole('region', { name: 'Result' });
  const knob = page
    .getByRole('img', { name: /^Close-up/ })
    .getByTestId('part-mixture')
    .last();
  await expect(prompt).toContainText('flames and smoke');

  await reachFor(page, 'MIXTURE knob');
  const rich = await knob.boundingBox();
  await press(page, 'IDLE CUTOFF (out)');
  await expect.poll(async () => (await knob.boundingBox()).y).toBeGreaterThan(rich.y + 20);
  await reachFor(page, 'FUEL SHUTOFF valve');
  await press(page, 'OFF (out)');

  // A thumb that lands on the next switch is put right in the close-up, at no cost.
  await reachFor(page, 'AVN MASTER switch');
  await reachFor(page, 'MASTER switch', 'Switches');
  await press(page, 'ALT and BAT OFF');
  await expect(prompt).toContainText('Step 3 is MASTER switch (ALT only): OFF');
  await press(page, 'ALT only OFF');
  await expect(result).toContainText('Errors1');

  await press(page, 'Again');
  for (const [control, position] of [
    ['MIXTURE knob', 'IDLE CUTOFF (out)'],
    ['FUEL SHUTOFF valve', 'OFF (out)'],
    ['MASTER switch', 'ALT only OFF'],
  ]) {
    await reachFor(page, control);
    await press(page, position);
  }
  await expect(result).toContainText('Errors0New best');
});

test('only the roughness drill shows CARB °F in its yellow band', async ({ page }) => {
  const coldGauge = page.getByTestId('part-engine-gauges').first();
  await page.goto('/study/drills/fly/engine-roughness/memory');
  await expect(coldGauge).toHaveCSS('opacity', '1');
  await page.goto('/study/drills/fly/wing-fire/memory');
  await expect(coldGauge).toHaveCSS('opacity', '0');
});

test('a round of Find the control is won by aiming and touching', async ({ page }) => {
  await page.goto('/study/drills/find');
  const prompt = page.getByRole('main').getByRole('status').first();
  for (let turn = 1; turn <= 10; turn++) {
    await expect(prompt).toContainText(`Find ${turn} of 10`);
    const name = (await prompt.innerText()).split('\n')[1];
    await tapPoint(
      page.getByRole('img', { name: 'The panel, without labels' }),
      panel.bounds,
      centreOf(regionNamed(name).box),
    );
    await page.getByRole('img', { name: 'Close-up' }).tap();
    await press(page, 'Next');
  }
  await expect(page.getByText('You found 10 of 10')).toBeVisible();
});
