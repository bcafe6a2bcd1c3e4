import { expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { press, type } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';
import { fixAt, TAKEOFF } from '../../../../../core/src/track/testing/fixAt.ts';
import { createManualLocation } from '../../../../../dev/standins/createManualLocation.ts';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: async () => {},
}));

async function takeOff() {
  let now = TAKEOFF;
  const app = await renderApp('/tools/track', { ports: { clock: { now: () => now } } });
  await press('Start');
  await screen.findByText('No GPS');

  async function receive(fix) {
    now = fix.t;
    await act(() => app.ports.location.listener.onFixes([fix]));
  }
  await receive(fixAt(0, 0));
  return { ...app, receive, wait: (seconds) => (now += seconds * 1000) };
}

test.each([
  ['denied', 'Location permission needed'],
  ['switchedOff', 'Location is switched off'],
  ['approximate', 'Precise location needed'],
])('location that is %s is explained, with a way to settings', async (access, title) => {
  const location = createManualLocation(access);
  const { ports, store } = await renderApp('/tools/track', { ports: { location } });
  await press('Start');
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(await store.tracks.count().exec()).toBe(0);

  await press('Open settings');
  expect(ports.system.openSettings).toHaveBeenCalled();
  location.access = 'granted';
  await press('Try again');
  expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('shows every readout, then dashes when fixes stop', async () => {
  const { receive, wait } = await takeOff();
  await press('Choose a destination');
  await type('Find an airport', 'KMRY');
  await press(/^KMRY/);
  await receive(fixAt(20, 926));

  for (const reading of [
    'Time elapsed: 0:20',
    'Ground speed: 90 kt',
    'Magnetic track: 347° 360° true',
    'GPS altitude: 1000 ft above sea level',
    'Distance flown: 0.5 NM',
    'Distance to the nearest airport: 0.5 NM',
    'Distance to the destination: 54.5 NM',
    'Bearing to the destination: 153° magnetic',
    'Time to the destination: 37 min',
  ]) {
    expect(await screen.findByLabelText(reading)).toBeOnTheScreen();
  }
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  wait(10);
  expect(await screen.findByText('No GPS')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/: unknown$/)).toHaveLength(9);
});

test('Stop asks first, and the saved track is renamed, shared and deleted', async () => {
  const { ports, store, receive } = await takeOff();
  await press('Stop');
  await press('Keep recording');
  await receive(fixAt(120, 5556));
  await press('Stop');
  await press('Stop and save');

  expect(await screen.findByText('3.0 NM in 2:00')).toBeOnTheScreen();
  expect(screen.getByText(/No GPS for 2:00, in 1 gap/)).toBeOnTheScreen();
  expect(ports.location.listener).toBeNull();

  await press('Rename track');
  await type('Track name', '  ');
  await press('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  await type('Track name', 'First solo');
  await press('Save');
  await screen.findByRole('heading', { name: 'First solo' });

  await press('Share as KML');
  expect(ports.documents.save).toHaveBeenCalledWith(
    expect.objectContaining({ name: '2027-01-07 First solo.kml' }),
    [expect.stringContaining('<kml')],
  );

  await press('Delete track');
  await press('Delete');
  expect(await screen.findByText('No tracks yet')).toBeOnTheScreen();
  expect(await store.trackPoints.count().exec()).toBe(0);
});

test('a link to a track that is gone says so', async () => {
  await renderApp('/tools/tracks/gone');
  await press('See saved tracks');
  expect(await screen.findByText('No tracks yet')).toBeOnTheScreen();
});
