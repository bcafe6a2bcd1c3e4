import { HOUR } from '@checkride/core/time';
import { expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';

import { readSetting, writeSetting } from '#store/settings/setting.ts';
import { BLANK_RUNWAY, tripSetting } from '#store/trip/tripSetting.ts';
import { press, type } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

import { createSampleWeatherService } from '../../../../../dev/standins/createSampleWeatherService.ts';
import { createFillableStorage } from '../../study/testing/createFillableStorage.ts';

async function fill(values) {
  for (const [label, text] of Object.entries(values)) {
    await type(label, text);
  }
}

test('the sample airplane is weighed, labelled and drawn', async () => {
  await renderApp('/tools/trip/loading');
  await press('Sample airplane', 'radio');
  await fill({ Pilot: '200', Passenger: '190', Baggage: '20', 'Fuel aboard': '20' });
  await press('Work it out');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter the fuel burned from takeoff to landing.',
  );

  await fill({ 'Trip fuel': '8' });
  await press('Work it out');
  expect(screen.getByText('Outside limits (sample airplane)')).toBeOnTheScreen();
  expect(screen.getByText('13.2 gal, limited by weight')).toBeOnTheScreen();
  expect(screen.getByLabelText(/CG envelope/)).toBeOnTheScreen();
  expect(screen.getByText(/third party’s transcription/)).toBeOnTheScreen();
});

test('a failed save is shown, keeps the text, and can be tried again', async () => {
  const storage = createFillableStorage();
  const { store } = await renderApp('/tools/trip/loading', { ports: { storage } });
  await screen.findByLabelText('Pilot');
  storage.full = true;
  await fill({ Pilot: '170' });
  await screen.findByText('Not saved');

  storage.full = false;
  await press('Retry');
  await waitFor(() => expect(screen.queryByText('Not saved')).toBeNull());
  expect((await readSetting(store, tripSetting)).load.pilotLb).toBe('170');
});

test.each([
  ['current', { weather: createSampleWeatherService() }, /^Sample, not real weather$/, '30.01'],
  [
    'stale',
    { weather: createSampleWeatherService({ now: () => Date.now() - 3 * HOUR }) },
    /The latest is from 3 h/,
    '',
  ],
  [
    'unreachable',
    { weather: { fetchReports: async () => ({ outcome: 'unreachable' }) } },
    /did not answer/,
    '',
  ],
  [
    'offline',
    { network: { isOnline: () => false, subscribe: () => () => {} } },
    /You are offline/,
    '',
  ],
])('filling from a METAR that is %s', async (_state, ports, message, altimeter) => {
  const trip = { ...tripSetting.fallback, landing: { ...BLANK_RUNWAY, airportCode: 'KPAO' } };
  await renderApp('/tools/trip/landing', {
    ports,
    seed: (store) => writeSetting(store, tripSetting, trip),
  });
  await press('Fill from the METAR');

  await screen.findByText(message);
  expect(screen.getByLabelText('Altimeter')).toHaveDisplayValue(altimeter);
});
