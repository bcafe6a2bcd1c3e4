import { phone } from '../../../dev/chromium.ts';
import { newEmail, worldOn } from '../../../dev/testing/serverWorld.ts';
import { button, field } from '../../testing/locators.ts';
import { test as base, expect } from '../../testing/test.ts';

export const test = base.extend({
  /** Members who act through the app's client, without a browser. */
  world: ({ server }, provide) => provide(membersOn(server)),
  otherPage: async ({ browser, baseURL }, provide) => {
    const context = await browser.newContext({ ...phone, baseURL });
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };

/** The browser tests' server keeps real time, so the wait between posts is cleared instead. */
function membersOn(server) {
  const endWait = ({ id }) =>
    server.db.updateTable('user').set({ lastPostedAt: null }).where('id', '=', id).execute();
  return worldOn(server, { endWait });
}

export async function enterCode(page, server, email, submit = 'Sign in') {
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.inbox.codeFor(email));
  await button(page, submit).click();
}

/** Signs up through the screens, and returns the address. */
export async function signUp(page, server, displayName) {
  const email = newEmail();
  await page.goto('/forum');
  await field(page, 'Email address').fill(email);
  await button(page, 'Send me a code').click();
  await enterCode(page, server, email);
  await field(page, 'Display name').fill(displayName);
  await page.getByRole('radio', { name: 'Private' }).click();
  await button(page, 'Join the forum').click();
  await page.getByRole('heading', { name: 'Boards' }).waitFor();
  return email;
}

/** Opens a link on a device where the member has signed in before. */
export async function openAs(page, { secrets }, link) {
  if (page.url() === 'about:blank') await page.goto('/api/health');
  const session = await secrets.get('forum-session');
  await page.evaluate((stored) => localStorage.setItem('forum-session', stored), session);
  await page.goto(link);
}
