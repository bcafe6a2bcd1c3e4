import { ok } from '../../dev/testing/memoryWorld.ts';
import { button, field } from '../testing/locators.ts';
import { enterCode, expect, openAs, test } from './testing/members.ts';

test.use({ serviceWorkers: 'block' });

test('a third report hides a message, and a moderator restores it', async ({
  page,
  otherPage,
  world,
}) => {
  const [author, reader, moderator] = await Promise.all([
    world.join('Wrongway'),
    world.join(),
    world.joinAsModerator(),
  ]);
  const thread = await reader.start();
  const { id: messageId } = await author.say(thread, 'Skip the run-up');
  for (const { forum } of [moderator, await world.join()]) {
    await ok(forum.report({ messageId, reason: 'unsafe' }));
  }

  await openAs(page, reader, `/forum/threads/${thread.id}`);
  await button(page, 'Options for the message from Wrongway').click();
  await button(page, 'Report').click();
  await button(page, 'Dangerous advice').click();
  await expect(page.getByText('Hidden pending moderation')).toBeVisible();

  await openAs(otherPage, moderator, '/forum/moderation');
  await expect(otherPage.getByText('Dangerous advice × 3')).toBeVisible();
  await button(otherPage, 'Restore').click();
  await expect(otherPage.getByText('Nothing to review')).toBeVisible();
  await expect(page.getByText('Skip the run-up')).toBeVisible();
});

test('search opens a long thread at the match, and replying goes to its end', async ({
  page,
  world,
}) => {
  const [author, reader] = await Promise.all([world.join(), world.join()]);
  const thread = await author.start('A long thread');
  for (let i = 1; i <= 70; i++)
    await author.say(thread, i === 5 ? 'Slipping to land' : `Reply ${i}`);

  await openAs(page, reader, '/forum/search');
  await field(page, 'Words to find').fill('slips landing');
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: /Slipping to land/ }).click();
  const message = (text) => page.getByRole('article').getByText(text, { exact: true });
  await expect(message('Slipping to land')).toBeInViewport();
  await button(page, 'Show earlier replies').click();
  await expect(message('Reply 1')).toBeInViewport();

  await field(page, 'Reply').fill('The last word');
  await button(page, 'Send').click();
  await expect(message('The last word')).toBeInViewport();
  await expect(message('Reply 70')).toBeInViewport();
});

test('the account can be deleted from a web link, confirmed by a code', async ({
  page,
  server,
  world,
}) => {
  const member = await world.join();
  await server.db
    .updateTable('session')
    .set({ createdAt: new Date(0) })
    .where('userId', '=', member.id)
    .execute();

  await openAs(page, member, '/forum/account/delete');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete forever').click();
  await enterCode(page, server, member.email, 'Delete forever');

  await expect(page.getByText('Your account and posts have been deleted.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Sign in to the pilot forum' })).toBeVisible();
  expect(
    await server.db.selectFrom('user').select('id').where('id', '=', member.id).execute(),
  ).toEqual([]);
});
