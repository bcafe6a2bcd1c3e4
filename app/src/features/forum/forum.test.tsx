import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { press, type } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

import { memoryWorld, ok } from '../../../../dev/testing/memoryWorld.ts';

function open(link, world, { auth, forum } = world.device()) {
  return renderApp(link, { ports: { auth, forum, clock: world.clock } });
}

test('signing up asks for a code and a profile, then opens the link that was followed', async () => {
  const world = memoryWorld();
  await open('/forum/boards/jobs', world);
  await type('Email address', 'amelia');
  await press('Send me a code');
  expect(await screen.findByRole('alert')).toHaveTextContent(/such as name@example.com/);

  await type('Email address', 'Amelia@example.test ');
  await press('Send me a code');
  await type(
    'Code',
    world.codeFor('amelia@example.test').replace(/\d/, (digit) => (+digit + 1) % 10),
  );
  await press('Sign in');
  expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  await type('Code', world.codeFor('amelia@example.test'));
  await press('Sign in');

  await type('Display name', 'Amelia');
  await press('Sport pilot', 'radio');
  await press('Join the forum');
  expect(await screen.findByText('Be the first to post in Jobs.')).toBeOnTheScreen();
});

test('a forgotten password is reset by code, then changed, and signing out shows the gate', async () => {
  const world = memoryWorld();
  const { email } = await world.join();
  await open('/forum/account', world);
  await type('Email address', email);
  await press('Use a password instead');
  await press('Forgot your password?');
  await type('New password', 'first password');
  await press('Send me a code');
  await type('Code', world.codeFor(email));
  await press('Sign in');

  await press('Change password');
  await type('New password', 'second password');
  await press('Save password');
  await type('Code', world.codeFor(email));
  await press('Save password');
  await screen.findByText('Password saved.');
  await ok(world.device().auth.signInWithPassword({ email, password: 'second password' }));

  await press('Sign out');
  expect(await screen.findByText('Sign in to the pilot forum')).toBeOnTheScreen();
});

test('a reply waits out the countdown, and a filtered word stays in the box', async () => {
  const world = memoryWorld();
  const member = await world.join();
  const thread = await member.start();
  let now = world.clock.now();
  world.clock.now = () => now;
  await open(`/forum/threads/${thread.id}`, world, member);

  await type('Reply', 'What a shit landing');
  await press('Send');
  expect(await screen.findByRole('button', { name: 'Wait 10 s' })).toBeDisabled();
  now += 7000;
  await screen.findByText('You can post again in 3 s.');
  now += 3000;

  await press('Send');
  expect(await screen.findByRole('alert')).toHaveTextContent('Please reword “shit”.');
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('What a shit landing');
  await type('Reply', 'What a firm landing');
  await press('Send');
  await screen.findByText('What a firm landing');
  await waitFor(() => expect(screen.getByLabelText('Reply')).toHaveDisplayValue(''));
});

test('members block others with undo, and delete their own messages', async () => {
  const world = memoryWorld();
  const [member, pest] = [await world.join('Amelia'), await world.join('Pest')];
  const thread = await member.start();
  await pest.say(thread, 'Buy my course');
  await open(`/forum/threads/${thread.id}`, world, member);

  await press('Options for the message from Pest');
  await press('Block Pest');
  await screen.findByText('From a member you blocked');
  await press('Undo');
  await screen.findByText('Buy my course');

  await press('Options for the message from Amelia');
  await press('Delete message');
  await press('Delete');
  expect(await screen.findByText('Deleted by its author')).toBeOnTheScreen();
});

test('a moderator bans from the queue and lifts the ban', async () => {
  const world = memoryWorld();
  const [troll, moderator] = [await world.join('Troll'), await world.joinAsModerator()];
  await ok(moderator.forum.report({ messageId: (await troll.start()).id, reason: 'abuse' }));
  await open('/forum', world, moderator);

  await press(/Moderation.*1 waiting/);
  await press('Ban');
  await press('Remove and ban');
  await screen.findByText('Nothing to review');
  await expect(troll.start()).rejects.toThrow('banned');

  await press('Banned members');
  await press('Unban Troll');
  expect(await screen.findByText('Nobody is banned')).toBeOnTheScreen();
});

test('the session is refreshed when the app returns to the foreground', async () => {
  const world = memoryWorld();
  const member = await world.join();
  const listen = jest.mocked(AppState.addEventListener).mockClear();
  await open('/forum', world, member);
  await screen.findByText('Latest');

  const refresh = jest.spyOn(member.auth, 'refresh');
  await act(() => listen.mock.calls.forEach(([, onChange]) => onChange('active')));
  expect(refresh).toHaveBeenCalledTimes(1);
});
