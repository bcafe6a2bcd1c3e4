import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { seedCategory } from '#store/cards/testing/seedCategory.ts';
import { press, type } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

import { createFillableStorage } from '../testing/createFillableStorage.ts';

const openMyCards = (ports = {}) =>
  renderApp('/study/my-cards', {
    ports,
    seed: (store) => seedCategory(store, 'Avionics', ['7700', '7600']),
  });

test('a category is renamed only to a free name, and deleted only after a question', async () => {
  const { store } = await openMyCards();
  await press('Options for Avionics');
  await press('Rename');
  await type('Category name', 'fuel systems');
  await press('Save');
  await screen.findByText('A category with this name already exists.');

  await type('Category name', 'Radios');
  await press('Save');
  await press('Options for Radios');
  await press('Delete category');
  expect(screen.getByText(/Its 2 cards will be deleted too/)).toBeOnTheScreen();
  await press('Delete');
  await screen.findByText('Write your own cards');
  expect(await store.cards.count().exec()).toBe(0);
});

test('bad entries and a failed write keep what was typed', async () => {
  const storage = createFillableStorage();
  await openMyCards({ storage });
  await press(/^Avionics .* 2 cards/);
  await press('Add card');
  await press('Save');
  await screen.findByText('Enter a question.');

  await type('Question', 'avionics 1?');
  await type('Answer', 'x'.repeat(1001));
  await screen.findByText('This category already has a card with this question.');
  await screen.findByText('Use 1,000 characters or fewer.');
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('x'.repeat(1001));

  await type('Question', 'VFR squawk?');
  await type('Answer', '1200');
  storage.full = true;
  await press('Save');
  await screen.findByText('The card could not be saved. (disk full)');

  storage.full = false;
  await press('Save');
  expect(await screen.findByRole('button', { name: /VFR squawk/ })).toBeOnTheScreen();
});

test('a card is edited, deleted and brought back', async () => {
  await openMyCards();
  await press(/^Avionics .* 2 cards/);
  await press(/7600/);
  await type('Answer', '7500');
  await press('Save');
  await press(/7500/);

  await press('Delete');
  await screen.findByRole('button', { name: 'Add card' });
  expect(screen.queryByText('7500')).toBeNull();
  await press('Undo');
  expect(await screen.findByText('7500')).toBeOnTheScreen();
});
