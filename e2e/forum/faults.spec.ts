import { ok } from '../../dev/testing/memoryWorld.ts';
import { button, field } from '../testing/locators.ts';
import { enterCode, expect, openAs, test } from './testing/members.ts';

// Playwright cannot intercept requests that pass through a service worker.
test.use({ serviceWorkers: 'block' });

const replies = async ({ forum }, { id }) =>
  (await ok(forum.readThread({ threadId: id }))).replies.map(({ text }) => text);

async function openThread(page, world) {
  const member = await world.join();
  const thread = await (await world.join('Bessie')).start();
  await openAs(page, member, `/forum/threads/${thread.id}`);
  await page.getByRole('article').waitFor();
  return { member, thread };
}

async function sendAndLoseTheAnswer(page, text) {
  await page.route('**/replies', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page, 'Reply').fill(text);
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('Not sent yet');
}

test('with the server down, sign-in offers Retry and the rest of the app works', async ({
  page,
}) => {
  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/forum');
  await field(page, 'Email address').fill('down@example.test');
  await button(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toContainText("Can't sign in — retry");

  await page.getByRole('tab', { name: 'Study' }).click();
  await expect(page.getByRole('button', { name: /^Limitations/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Forum' }).click();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(field(page, 'Code')).toBeVisible();
});

test('an unconfirmed reply survives a restart, and Retry does not post it twice', async ({
  page,
  world,
}) => {
  const { member, thread } = await openThread(page, world);
  await sendAndLoseTheAnswer(page, 'Only once');

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Can’t reach the forum' })).toBeVisible();
  await expect(field(page, 'Reply')).toHaveValue('Only once');
  await page.unrouteAll();
  await button(page, 'Retry').last().click();

  await expect(field(page, 'Reply')).toHaveValue('');
  await expect(button(page, /^Wait \d+ s$/)).toBeDisabled();
  await expect(page.getByRole('article').last()).toContainText('Only once');
  expect(await replies(member, thread)).toEqual(['Only once']);
});

test('an edit to a reply that had arrived after all is kept and not posted', async ({
  page,
  world,
}) => {
  const { member, thread } = await openThread(page, world);
  await sendAndLoseTheAnswer(page, 'First try');
  await field(page, 'Reply').fill('Second thoughts');
  await button(page, 'Retry').click();

  await expect(page.getByRole('alert')).toContainText('had arrived after all');
  await expect(field(page, 'Reply')).toHaveValue('Second thoughts');
  expect(await replies(member, thread)).toEqual(['First try']);
});

test('a draft is still in its box after the session expires', async ({ page, server, world }) => {
  const { member, thread } = await openThread(page, world);
  await field(page, 'Reply').fill('Half a thought');
  await server.db.deleteFrom('session').where('userId', '=', member.id).execute();

  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await button(page, 'Send me a code').click();
  await enterCode(page, server, member.email);
  await expect(field(page, 'Reply')).toHaveValue('Half a thought');
  await expect(page).toHaveURL(`/forum/threads/${thread.id}`);
});

test('replies posted during a disconnect arrive afterwards, with markup as text', async ({
  page,
  world,
}) => {
  let isCut = false;
  const sockets = [];
  await page.routeWebSocket('**/live', (socket) => {
    if (isCut) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  const { member, thread } = await openThread(page, world);
  await member.say(thread, 'Before');
  await expect(page.getByRole('article')).toHaveCount(2);

  isCut = true;
  await sockets.at(-1).close();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  const markup = '<img src=x onerror=alert(1)> <b>bold</b>';
  await member.say(thread, markup);
  isCut = false;

  await expect(page.getByRole('article')).toContainText(['Its text', 'Before', markup]);
  await expect(page.getByText('Reconnecting…')).toBeHidden();
});
