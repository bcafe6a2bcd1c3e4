import AxeBuilder from '@axe-core/playwright';

import { screenOf } from '../screens.ts';
import { expect, expectLoaded, press } from '../test.ts';

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    // Spares a second page for each audit, which only frames from other origins need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], rules: { 'target-size': { enabled: true } } })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** axe passes over what is scrolled out of sight, so the window grows until nothing is. */
async function findViolationsBelow(page) {
  const overflow = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((each) => getComputedStyle(each).overflowY === 'auto')
        .map((each) => each.scrollHeight - each.clientHeight),
    ),
  );
  if (overflow === 0) return [];
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width, height: height + overflow });
  const violations = await findViolations(page);
  await page.setViewportSize({ width, height });
  return violations;
}

/**
 * What invites a click, but has no control around it that the Tab key stops at. The panel's
 * pictures are left to the keyboard tests, which play the same drills from their lists.
 */
const findPointerOnly = (page) =>
  page.evaluate(() =>
    [...document.body.querySelectorAll('*')]
      .filter((each) => each.checkVisibility() && getComputedStyle(each).cursor === 'pointer')
      .filter((each) => !each.closest('[tabindex="0"], a, input, [role=img], [aria-disabled=true]'))
      .map((each) => `pointer only: ${each.outerHTML.slice(0, 200)}`),
  );

/** The steps that a tour is written in. Each ends by auditing whatever is then in view. */
export function createGuide(page) {
  const seen = new Set();

  /** Audits once `text` shows, which proves that the screen is in the state that was meant. */
  async function see(text) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expectLoaded(page);
    const faults = [];
    for (const find of [findViolations, findViolationsBelow, findPointerOnly])
      faults.push(...(await find(page)));
    expect.soft([...new Set(faults)], `${screenOf(page)}, showing ${text}`).toEqual([]);
    seen.add(screenOf(page));
  }

  async function open(link, text) {
    await page.goto(link);
    await see(text);
  }

  async function tap(name, text) {
    const sheet = page.getByRole('dialog');
    await press((await sheet.isVisible()) ? sheet : page, name);
    await see(text);
  }

  async function closeSheet() {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  /** Audits the sheet that a button opens, and closes it again. */
  async function peek(name, text) {
    await tap(name, text);
    await closeSheet();
  }

  return { seen, see, open, tap, peek, closeSheet };
}
