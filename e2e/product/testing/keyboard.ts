import { button, expect, field } from './test.ts';

const MOST_TABS = 120;

/** Why the focused element is out of sight, if it is. Null when the browser itself has the focus. */
const whyUnseen = (page) =>
  page.evaluate(() => {
    const focused = document.activeElement;
    if (focused === document.body) return null;
    const sheet = document.querySelector('[aria-modal]');
    const name = focused.ariaLabel ?? focused.textContent;
    if (sheet && !sheet.contains(focused)) return `"${name}" is behind a sheet`;
    return focused.closest('[aria-hidden=true]') ? `"${name}" is on a covered screen` : null;
  });

export async function pressTab(page, key = 'Tab') {
  await page.keyboard.press(key);
  expect(await whyUnseen(page)).toBeNull();
}

/** Moves the focus to `target` with the Tab key alone. */
export async function tabTo(target) {
  await expect(target).toBeEnabled();
  for (let tabs = 0; tabs < MOST_TABS; tabs++) {
    if (await target.evaluate((element) => element === document.activeElement)) return;
    await pressTab(target.page());
  }
  throw new Error(`The Tab key never reached ${target}.`);
}

export async function activate(target, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

/** What a user can do with no pointer. */
export const keyboardOf = (page) => ({
  push: (name) => activate(button(page, name).first()),
  choose: (role, name) => activate(page.getByRole(role, { name }), 'Space'),
  back: () => activate(page.getByRole('link', { name: /back$/ })),
  async type(name, text) {
    await tabTo(field(page, name));
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.type(text);
  },
});
