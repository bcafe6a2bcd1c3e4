import { spoken } from '@checkride/core/oral';
import { seededRandom } from '@checkride/core/random';
import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as voice from 'expo-speech';

import { loadOralMaterial } from '#catalog/oralMaterial.ts';
import { speech } from '#device/speech.ts';
import { latestOralSetting, readAloudSetting } from '#store/orals/oralSettings.ts';
import { startOral } from '#store/orals/orals.ts';
import { readSetting, writeSetting } from '#store/settings/setting.ts';
import { press } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

import { createFillableStorage } from '../testing/createFillableStorage.ts';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

/** Begins an oral of the first generated question to pass each test. */
async function beginWith(tests, ports = {}) {
  let questions;
  const app = await renderApp('/study/mock-oral/test', {
    ports: { speech, ...ports },
    async seed(store) {
      await startOral(
        store,
        await loadOralMaterial(),
        { certificate: 'sport', length: 'full' },
        seededRandom(1),
      );
      const oral = await readSetting(store, latestOralSetting);
      questions = tests.map((wanted) => oral.questions.find(wanted));
      await writeSetting(store, latestOralSetting, { ...oral, id: 'test', questions });
      await writeSetting(store, readAloudSetting, true);
    },
  });
  await press('Begin');
  return { ...app, questions };
}

test('a question is read aloud, ticked against its key points, and followed up', async () => {
  const { questions, ports } = await beginWith([({ keyPoints }) => keyPoints?.length > 1]);
  const [{ prompt, keyPoints }] = questions;
  await waitFor(() =>
    expect(voice.speak).toHaveBeenLastCalledWith(spoken(prompt), {
      language: 'en-US',
      useApplicationAudioSession: false,
    }),
  );

  await press(/Show the answer$/);
  await press(keyPoints[0], 'checkbox');
  await press('Only part');
  await screen.findByText('Follow-up');
  await press(/Show the answer$/);
  voice.stop.mockClear();
  await press('Said it all');

  await screen.findByText('1 of 2 right');
  expect(voice.stop).toHaveBeenCalled();
  await press('Share');
  expect(ports.documents.save.mock.calls[0][1].join('')).toContain(
    `Left out: ${keyPoints.slice(1).join('; ')}`,
  );
});

test('a typed figure is graded, and survives a slip and a failed save', async () => {
  const storage = createFillableStorage();
  const { questions } = await beginWith([({ id }) => id === 'fuelNeeded'], { storage });
  const reply = async (text) => {
    await fireEvent.changeText(await screen.findByLabelText('Your answer'), text);
    await press('Answer');
  };

  await reply('-9');
  await screen.findByText('This cannot be negative.');
  storage.full = true;
  await reply(String(questions[0].expected.value));
  await screen.findByText(/could not be saved/);
  storage.full = false;
  await press('Answer');

  await screen.findByText('Right');
  expect(screen.getByText('Fuel required')).toBeOnTheScreen();
  await press('Next');
  await screen.findByText('1 of 1 right');
});

test('an oral that is gone leads to a new one, which needs a certificate', async () => {
  await renderApp('/study/mock-oral/gone');
  await press('Take another');
  await press('Start the oral');
  expect(await screen.findByText('Choose your certificate first.')).toBeOnTheScreen();
});

test('speech that is stopped before it begins stays unsaid', async () => {
  voice.speak.mockClear();
  await Promise.all([speech.speak('Too late'), speech.stop()]);
  expect(voice.speak).not.toHaveBeenCalled();
});
