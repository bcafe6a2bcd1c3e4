import sharp from 'sharp';

import { newEmail } from '../../dev/testing/serverWorld.ts';
import { recordToDisk } from '../videos/testing/videos.ts';
import { restoreBackup } from './testing/device.ts';
import { activate, keyboardOf, pressTab, tabTo } from './testing/keyboard.ts';
import { button, expect, field, test } from './testing/test.ts';

test.use({ serviceWorkers: 'block', hasTouch: false });

const expectText = (page, text) => expect(page.getByText(text).last()).toBeVisible();

test('a card is written and studied, and a quiz is answered', async ({ page }) => {
  const { push, choose, type } = keyboardOf(page);
  await page.goto('/study');
  await push(/^My Cards/);
  await push('New category');
  await type('Category name', 'Avionics\n');
  await push('Add card');
  await type('Question', 'VFR squawk?');
  await type('Answer', '1200');
  await push('Save');
  await push(/^Study/);
  await push(/VFR squawk/);
  await expect(page.getByTestId('flashcard')).toContainText('1200');
  await push('Known');

  await choose('tab', 'Study');
  await push(/^Quizzes/);
  await choose('checkbox', /^Powerplant/);
  await push(/^Start/);
  await activate(page.getByTestId('choice').first());
  await push('Next question');
  await expectText(page, /^2\/\d+$/);
});

test('an emergency is flown, a control is found and an oral is begun', async ({ page }) => {
  const { push, choose, back } = keyboardOf(page);
  await page.goto('/study/drills');
  await push(/^Engine failure during takeoff/);
  for (const name of ['List the panel', 'THROTTLE', 'IDLE (out)', 'Brakes', 'APPLY'])
    await push(name);
  await expect(page.getByRole('region', { name: 'Result' })).toContainText('Errors0');

  await back();
  await push(/^Find the control/i);
  await push('Answer in words');
  await activate(page.getByLabel('Places').getByRole('button').first());
  await push('Next');
  await expectText(page, 'Find 2 of 10');
  await back();

  await choose('tab', 'Study');
  await push(/^Mock oral/i);
  await choose('radio', 'Sport pilot');
  for (const name of ['Start the oral', 'Begin', /Show the answer$/, 'Missed it']) await push(name);
  await expectText(page, 'Follow-up');
});

test('a route is measured, a track recorded and the weather read', async ({ page }) => {
  const { push, choose, type, back } = keyboardOf(page);
  await page.goto('/study');
  await choose('tab', 'Tools');
  await push(/^Route/);
  await type('Airport codes', 'kpao khaf ksql\n');
  await push(/^Move .*KSQL.* earlier/);
  await expectText(page, 'Total 19.1 NM');

  await back();
  await push(/^GPS track/);
  await push('Start');
  await expectText(page, 'KPAO · Palo Alto');
  await push('Stop');
  await push('Stop and save');
  await expect(page.getByRole('img', { name: 'Plot of the track' })).toBeVisible();

  await choose('tab', 'Weather');
  await type('Find an airport', 'palo alto');
  await push(/KPAO/);
  await push(/^34011G17KT/);
  await expect(page.getByRole('dialog')).toContainText('Wind from 340°');
});

test('a video is recorded and named', async ({ page }) => {
  const { push, type } = keyboardOf(page);
  await page.goto('/videos');
  await push('Record a video');
  await recordToDisk(page, activate);
  await push('Stop recording');
  await type('Name', 'Preflight');
  await push('Save');
  await push('Options for Preflight');
  await push('Rename');
  await expect(field(page, 'Name')).toBeFocused();
  await type('Name', 'Run-up\n');
  await push(/^Play Run-up/);
  await tabTo(page.locator('video[controls]'));
});

test('a newcomer joins the forum and posts', async ({ page, server }) => {
  const { push, choose, type } = keyboardOf(page);
  const email = newEmail();
  await page.goto('/forum');
  await type('Email address', `${email}\n`);
  await field(page, 'Code').waitFor();
  await type('Code', `${server.inbox.codeFor(email)}\n`);
  await type('Display name', 'Jerrie');
  await choose('radio', 'Student');
  for (const name of ['Join the forum', /^Networking/, 'New thread']) await push(name);
  await type('Title', 'Study partner wanted');
  await type('Message', 'Evenings.');
  await push('Post');
  await push('Accept and post');
  await expect(page.getByRole('heading', { name: 'Study partner wanted' })).toBeVisible();
});

test('swiping, pinching, dragging and pulling each have buttons', async ({ page }) => {
  const { push } = keyboardOf(page);
  await page.goto('/study/deck/limitations');
  await push('Next card');
  await expectText(page, /^2\/\d+$/);
  await push('Previous card');
  await expectText(page, /^1\/\d+$/);

  await page.goto('/study/panel');
  const picture = page.getByTestId('zoom-view').locator('img').first();
  await push('Zoom in');
  await expectText(page, '1.6×');
  await push('Show pan buttons');
  await push('Look left');
  await expect.poll(async () => (await picture.boundingBox()).x).toBeCloseTo(0, 0);
  await push('Show zoom buttons');
  await push(/^Reset zoom/);
  await expectText(page, '1.0×');
  await push('Controls');
  await push(/^FUEL SHUTOFF valve/);
  await expectText(page, 'Fully out is OFF');

  await page.goto('/weather/KPAO');
  await expect(page.getByRole('group', { name: 'Raw METAR' })).toBeVisible();
  await Promise.all([page.waitForResponse(/\/api\/weather\/KPAO/), push('Refresh weather')]);
});

test('the focus follows into a screen or a sheet, and comes back', async ({ page }) => {
  const { push, back } = keyboardOf(page);
  await restoreBackup(page);
  await page.goto('/study');
  await push(/^My Cards/);
  await expect(page.getByRole('main')).toBeFocused();

  await push('Options for Home field');
  await push('Rename');
  await expect(field(page, 'Category name')).toBeFocused();
  for (const key of ['Tab', 'Shift+Tab'])
    for (let presses = 0; presses < 6; presses++) await pressTab(page, key);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Options for Home field')).toBeFocused();

  await back();
  await expect(button(page, /^My Cards/)).toBeFocused();
});

/** How many of the page's pixels change when `target` loses the focus. */
async function ringArea(target) {
  const pixels = async () =>
    sharp(await target.page().screenshot({ mask: [target.page().getByRole('timer')] }))
      .greyscale()
      .raw()
      .toBuffer();
  await tabTo(target);
  const focused = await pixels();
  await target.blur();
  return (await pixels()).filter((grey, index) => Math.abs(grey - focused[index]) > 64).length;
}

for (const colorScheme of ['light', 'dark']) {
  test(`each kind of control shows its focus all around, in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    const controls = {
      '/study/deck/limitations': [
        page.getByRole('link', { name: /back$/ }),
        page.getByRole('checkbox', { name: 'Shuffle' }),
        page.getByTestId('flashcard'),
        button(page, 'Known'),
        page.getByRole('tab', { name: 'Study' }),
      ],
      '/study/settings': [page.getByRole('radio', { checked: true }), button(page, /^About/)],
      '/study/search': [field(page, 'Search cards')],
    };
    for (const [link, targets] of Object.entries(controls)) {
      await page.goto(link);
      for (const target of targets) {
        const area = await ringArea(target);
        const { width, height } = await target.boundingBox();
        expect.soft(area, `the ring of ${target}`).toBeGreaterThan(1.5 * (width + height));
      }
    }
  });
}
