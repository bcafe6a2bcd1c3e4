import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { aircraftCards } from '#catalog/aircraftDecks.ts';
import { markCard } from '#store/progress/markCard.ts';
import { press } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

import { createFillableStorage } from '../testing/createFillableStorage.ts';

const LIMITATIONS = '/study/deck/limitations';

test('a tap shows the answer and its source, and the next card comes up question first', async () => {
  await renderApp(LIMITATIONS);
  await press(/What is VNE/);
  expect(screen.getByText('148 KIAS')).toBeOnTheScreen();
  expect(screen.getByText(/162PHUS-04, pp. 2-4/)).toBeOnTheScreen();

  await press('Next card');
  expect(screen.getByText('2/27')).toBeOnTheScreen();
  expect(screen.queryByText('124 KIAS')).toBeNull();
});

test('a double tap marks one card, and undo returns to it unmarked', async () => {
  const { store } = await renderApp(LIMITATIONS);
  const known = await screen.findByRole('button', { name: 'Known' });
  // Time stands still between the taps, however slow the machine.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await fireEvent.press(known);
  await fireEvent.press(known);
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
  await screen.findByText('2/27');
  expect(await store.reviews.count().exec()).toBe(1);

  await press('Undo last mark');
  await screen.findByText('1/27');
  expect(await store.reviews.count().exec()).toBe(0);
  expect(await store.progress.count().exec()).toBe(0);
});

test('the Review filter keeps its list while cards are marked Known', async () => {
  const seed = (store) =>
    Promise.all([2, 5].map((index) => markCard(store, aircraftCards[index], 'review')));
  await renderApp(LIMITATIONS, { seed });
  await press('Review only', 'checkbox');
  expect(screen.getByText(aircraftCards[2].question)).toBeOnTheScreen();

  await press('Known');
  await screen.findByText('2/2');
  await press('Known');
  expect(await screen.findByText('2 known, 0 to review, 25 not marked')).toBeOnTheScreen();
});

test('a mark that cannot be saved says so, stays on the card and works once there is room', async () => {
  const storage = createFillableStorage();
  const seed = (store) => markCard(store, aircraftCards[0], 'review');
  await renderApp('/study/practice/c162-vne,c162-vx', { ports: { storage }, seed });
  storage.full = true;
  await press('Known');
  await screen.findByText('The card could not be marked. (disk full)');
  expect(screen.getByText('1/2')).toBeOnTheScreen();

  storage.full = false;
  await press('Known');
  await screen.findByText('2/2');
});

test('a link to a deck that does not exist leads back to the menu', async () => {
  await renderApp('/study/deck/gone');
  await press('Back to Study');
  expect(await screen.findByRole('button', { name: /^Limitations 27 cards/ })).toBeOnTheScreen();
});
