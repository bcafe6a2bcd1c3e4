import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { loadOwnCards } from '#store/cards/readOwnCards.ts';
import { joined, pickedFile } from '#store/transfer/testing/transfer.ts';
import { press } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

test('a file is previewed with its problems, and imported with its sides swapped', async () => {
  const documents = { pick: async () => pickedFile('62 KIAS;VY?\n57 KIAS;\n', 'Speeds.csv') };
  const { store } = await renderApp('/study/import', { ports: { documents } });

  await press(/Choose a file/);
  await press('1 not usable', 'radio');
  expect(screen.getByText('No answer: “57 KIAS”')).toBeOnTheScreen();
  await press(/Swap/, 'checkbox');
  await screen.findByRole('checkbox', { checked: true });
  await press('Import 1 card');

  await screen.findByText('1 card imported');
  expect(await loadOwnCards(store)).toMatchObject([{ question: 'VY?', answer: '62 KIAS' }]);
});

test('long work shows progress and can be canceled', async () => {
  let release;
  const slow = {
    name: 'big.csv',
    sizeBytes: 1e6,
    read: () => new Promise((resolve) => (release = resolve)),
  };
  await renderApp('/study/import', { ports: { documents: { pick: async () => slow } } });

  await press(/Choose a file/);
  await screen.findByRole('progressbar', { name: 'Reading the cards' });
  await press('Cancel');
  release(new Uint8Array());

  expect(await screen.findByText('Canceled. Nothing was imported.')).toBeOnTheScreen();
});

test('a saved backup is shown before it is restored', async () => {
  let saved;
  const documents = {
    save: async ({ name }, pieces) => (saved = pickedFile(await joined(pieces), name)),
    pick: async () => saved,
  };
  await renderApp('/study/backup', { ports: { documents } });

  await press('Back up');
  await press('Restore…');
  await screen.findByText(/^checkride-backup-.*\.jsonl$/);
  await press('Restore');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});
