import { expect, jest, test } from '@jest/globals';
import * as SecureStore from 'expo-secure-store';

import { memoryWorld } from '../../../../dev/testing/memoryWorld.ts';
import { secretStore } from './secretStore.ts';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => {}),
  deleteItemAsync: jest.fn(async () => {}),
}));

const options = { keychainAccessible: 'this device only' };

test('the session is kept in secure storage on this device only, until signing out', async () => {
  const world = memoryWorld();
  const { auth } = await world.signIn('amelia@example.test', world.device(secretStore));
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'forum-session',
    expect.stringContaining('"token"'),
    options,
  );

  await auth.signOut();
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('forum-session', options);
});

test('a stored session that cannot be decrypted reads as signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
  const { auth } = memoryWorld().device(secretStore);
  await auth.refresh();
  expect(auth.getState().status).toBe('signed-out');
});
