import { regionsOf } from '@checkride/core/drills';
import { expect, jest, test } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';

import { panel } from '#catalog/panel.ts';
import { toRecords } from '#store/toRecords.ts';
import { press as pressOne } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

async function press(...names: (string | RegExp)[]) {
  for (const name of names) await pressOne(name);
}

const all = async (collection) => toRecords(await collection.find().exec());
const trayNames = () =>
  within(screen.getByLabelText('Tray'))
    .getAllByText(/./)
    .map((key) => key.props.children);

test('a branch is announced, the tray never changes, and the result reaches the plan', async () => {
  let now = 1_800_000_000_000;
  const { store } = await renderApp('/study/drills', {
    ports: { clock: { now: () => now } },
  });
  await press(/^Electrical or cabin fire/, 'List the panel');
  expect(screen.queryByRole('tab')).toBeNull();
  const tray = trayNames();

  await press('MASTER', 'ALT only OFF');
  expect(screen.getByText('Step 1 is MASTER switch (ALT and BAT): OFF')).toBeOnTheScreen();
  await press(
    'ALT and BAT OFF',
    'Cabin vents',
    'CLOSED',
    'CABIN HEAT',
    'OFF (in)',
    'Extinguisher',
    'ACTIVATE on the fire',
  );
  expect(screen.getByText('The fire is not out.')).toBeOnTheScreen();
  expect(trayNames()).toEqual(tray);

  now += 12_300;
  await press('MASTER', 'ALT and BAT ON', 'Flight path', 'RAPID DESCENT');
  expect(await screen.findByText('12.3s')).toBeOnTheScreen();
  await screen.findByText('None');
  expect(await all(store.attempts)).toMatchObject([
    { kind: 'fly', subject: 'electrical-or-cabin-fire/memory/not-out', total: 6, correct: 5 },
  ]);
  expect(await all(store.reviews)).toMatchObject([
    { itemId: 'electrical-or-cabin-fire', kind: 'drill', correct: false },
  ]);
});

test('Recite hides each step until asked, and a failed save can be repeated without counting twice', async () => {
  const { store } = await renderApp('/study/drills/recite/engine-failure-during-takeoff/memory');
  await screen.findByText('Say step 1 aloud');
  expect(screen.queryByText('IDLE')).toBeNull();
  await press('Reveal');
  expect(screen.getByText('IDLE')).toBeOnTheScreen();

  jest.spyOn(store.attempts, 'insert').mockRejectedValueOnce(new Error('disk full'));
  await press('Had it', 'Reveal', 'Had it', 'Save again');
  await screen.findByText('New best');
  expect(await all(store.reviews)).toMatchObject([{ kind: 'recall', correct: true }]);
});

test('Find the control can be played without seeing the panel', async () => {
  const { store } = await renderApp('/study/drills');
  await press(/^Find the control/, 'Answer in words', 'Show me', 'Next');
  for (let turn = 2; turn <= 10; turn++) {
    const target = regionsOf(panel).find(({ name }) => screen.queryByText(name));
    await press(target.place, 'Next');
  }
  expect(screen.getByText('You found 9 of 10')).toBeOnTheScreen();
  await screen.findByText('None');
  expect((await all(store.reviews)).filter(({ correct }) => correct)).toHaveLength(9);
});
