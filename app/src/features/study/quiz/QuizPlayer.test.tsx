import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { seedCategory } from '#store/cards/testing/seedCategory.ts';
import { press } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

import { createFillableStorage } from '../testing/createFillableStorage.ts';

const ANSWERS = ['1200', '7500', '7600', '7700'];

async function startQuiz(ports = {}) {
  const app = await renderApp('/study/quiz', {
    ports,
    seed: (store) => seedCategory(store, 'Squawk', ANSWERS),
  });
  await press(/^Squawk/, 'checkbox');
  await press('Start');
  return app;
}

/** Gives the same answer to all four questions, which is right exactly once. */
async function alwaysAnswer(choice) {
  for (let question = 1; question < ANSWERS.length; question++) {
    await press(choice);
    await press('Next question');
  }
  await press(choice);
}

test('the result lists the misses, marks them Review and retries only those', async () => {
  const { store } = await startQuiz();
  await alwaysAnswer(/1200/);
  await press('See result');

  await screen.findByText('1 of 4 correct');
  expect(screen.getByText('25%')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Squawk [234]\?$/)).toHaveLength(3);
  expect(screen.queryByText('Squawk 1?')).toBeNull();
  expect(await store.progress.count({ selector: { shelf: 'own', status: 'review' } }).exec()).toBe(
    3,
  );

  await press('Retry missed');
  await screen.findByText('1/3');
  await press(/1200/);
  expect(screen.getAllByTestId('choice')).toHaveLength(4);
  expect(screen.getByRole('button', { name: '1200, your answer, wrong' })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^7\d00, correct answer$/ })).toBeDisabled();
});

test('a result that cannot be saved is kept for another try', async () => {
  const storage = createFillableStorage();
  const { store } = await startQuiz({ storage });
  await alwaysAnswer(/7700/);
  storage.full = true;
  await press('See result');
  await screen.findByText(/The result could not be saved/);

  storage.full = false;
  await press('See result');
  await screen.findByText('1 of 4 correct');
  expect(await store.attempts.count().exec()).toBe(1);
});
