import { newEmail } from '../../../../dev/testing/serverWorld.ts';
import { enterCode } from '../../../forum/testing/members.ts';
import { seedForum } from '../seedForum.ts';
import { field, openAs } from '../test.ts';

async function asNewcomer({ page, server, see, open, tap, peek }) {
  const email = newEmail();
  await open('/forum', 'Sign in to the pilot forum');
  await field(page, 'Email address').fill(email);
  await tap('Send me a code', email);
  await enterCode(page, server, email);
  await see('Display name');
  await field(page, 'Display name').fill('Harriet');
  await page.getByRole('radio', { name: 'Private' }).click();
  await tap('Join the forum', 'Boards');

  await tap(/^Questions/, 'New thread');
  await tap('New thread', 'Title');
  await field(page, 'Title').fill('Slips with flaps');
  await field(page, 'Message').fill('Are they allowed?');
  await peek('Post', 'Before your first post');
}

async function asModerator({ page, see, open, tap, peek }, { moderator, thread }) {
  await openAs(page, moderator, `/forum/threads/${thread.id}`);
  await see('Skip the run-up');
  await tap('Options for the message from Wrongway', 'Block Wrongway');
  await peek('Report', 'Dangerous advice');

  await open('/forum/search', 'Search the forum');
  await field(page, 'Words to find').fill('crosswind');
  await tap('Search', 'Crosswind landings');
  await open('/forum/terms', 'tour@checkride.test');
  await open('/forum/moderation', 'Skip the run-up');
  await tap(/^Banned/, 'Spammer');

  await open('/forum/account', moderator.email);
  await open('/forum/account/profile', 'Display name');
  await open('/forum/account/password', /New password/);
  await open('/forum/account/blocked', 'Chatterbox');
  await open('/forum/account/delete', 'Delete my account');
  await peek('Delete my account', 'Delete your account?');
}

export async function tourForum(guide) {
  const forum = await seedForum(guide.world);
  await asNewcomer(guide);
  await asModerator(guide, forum);
}
