import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { BackHandler, Linking } from 'react-native';

import { seedVideos } from '#store/videos/testing/seedVideos.ts';
import { createManualCamera } from '#testing/createManualCamera.ts';
import { createMemoryFiles } from '#testing/createMemoryFiles.ts';
import { press, type } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const tiles = () =>
  screen.queryAllByRole('button', { name: /^Play / }).map(({ props }) => props.accessibilityLabel);
const expectTiles = (...patterns) =>
  waitFor(() => expect(tiles()).toEqual(patterns.map((text) => expect.stringContaining(text))));

async function open({ link = '/videos', videos = [], prepare = (_ports) => {} } = {}) {
  const files = createMemoryFiles();
  const camera = createManualCamera(files);
  prepare({ files, camera });
  const { ports, store } = await renderApp(link, {
    ports: { files, camera },
    seed: (store) => seedVideos(store, files, videos),
  });
  return { ...ports, store };
}

async function startRecording(camera) {
  await press('Record a video');
  await screen.findByLabelText('back camera');
  await press('Start recording');
  await waitFor(() => expect(camera.recording).toBe(true));
}

test('a recording is named, filed and played', async () => {
  const { camera } = await open();
  await screen.findByText('No videos yet');
  await startRecording(camera);
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  await press('Stop recording');

  await type('Name', ' ');
  await press('New category', 'radio');
  await type('Category name', 'Solo');
  await press('Save');
  await screen.findByText('Enter a name.');
  await type('Name', 'Preflight');
  await press('Save');

  await expectTiles('8 MB, 0:10');
  expect(screen.getByText('8 MB used')).toBeOnTheScreen();
  await press('Solo', 'radio');
  await press(/^Play Preflight/);
  expect(await screen.findByTestId('player')).toHaveProp(
    'uri',
    'file:///documents/videos/clip-1.mp4',
  );

  await fireEvent(screen.getByTestId('player'), 'fault');
  expect(screen.getByText('This video cannot be played')).toBeOnTheScreen();
});

test('a failed save keeps the form, and discarding asks first and leaves no file', async () => {
  const { camera, files, store } = await open();
  await startRecording(camera);
  await act(async () => camera.interrupt());
  await screen.findByText('The recording was interrupted');

  await type('Name', 'Preflight');
  jest.spyOn(store.videos.storageInstance, 'bulkWrite').mockRejectedValueOnce(new Error('Full'));
  await press('Save');
  await screen.findByText(/could not be saved/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Preflight');

  await press('Discard');
  await press('Discard recording');
  await screen.findByText('No videos yet');
  await waitFor(() => expect(files.stored.size).toBe(0));
});

test('going back while recording keeps the clip', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  const { camera } = await open();
  await startRecording(camera);
  await act(async () => listening.mock.lastCall[1]());

  expect(await screen.findByText('Unsaved recording')).toBeOnTheScreen();
  expect(camera.recording).toBe(false);
});

test('a link to another tab stops the recording, which then waits to be named', async () => {
  const { camera } = await open();
  await startRecording(camera);
  await act(async () =>
    Linking.addEventListener.mock.lastCall[1]({ url: 'checkride://study/about' }),
  );

  await screen.findByText('Recording stopped. It is kept in Videos.');
  await press('Videos', 'tab');
  expect(await screen.findByLabelText('Name')).toBeOnTheScreen();
});

test('a clip that a crash left without a record is offered at the next start', async () => {
  const clip = { path: 'videos/lost.mp4', sizeBytes: 3e6, modifiedAt: 0 };
  await open({ link: '/study/about', prepare: ({ files }) => files.stored.set(clip.path, clip) });

  await screen.findByText('Your recording was kept');
  await press('Name it');
  await press('Save');
  await expectTiles('3 MB, 0:10');
});

test.each([
  ['cameraDenied', 'Camera access is off'],
  ['microphoneDenied', 'Microphone access is off'],
])('%s is explained, with a way to settings', async (access, title) => {
  const { camera, system } = await open({ prepare: (ports) => (ports.camera.access = access) });
  await press('Record a video');
  await screen.findByText(title);
  await press('Open settings');
  expect(system.openSettings).toHaveBeenCalled();

  camera.access = 'granted';
  await press('Try again');
  await press('Use the front camera');
  expect(await screen.findByLabelText('front camera')).toBeOnTheScreen();
});

test.each([
  [499e6, 'Storage is low', false],
  [99e6, 'Not enough storage to record', true],
])('with %d bytes free the recorder says "%s"', async (free, title, disabled) => {
  await open({ prepare: ({ files }) => (files.free = free) });
  await press('Record a video');

  await screen.findByText(title);
  expect(
    await screen.findByRole('button', { name: 'Start recording', disabled }),
  ).toBeOnTheScreen();
});

test('a video is renamed, moved, shared and deleted from the grid', async () => {
  const { files } = await open({
    videos: [{ title: 'Taxi', category: 'Flights' }, { title: 'Oil' }],
  });
  await press('Options for Oil');
  await press('Rename');
  await type('Name', 'Oil check');
  await press('Save');
  await expectTiles('Oil check', 'Taxi');

  await press('Options for Oil check');
  await press('Move to category');
  await press('Walk-arounds', 'radio');
  await press('Move');
  await screen.findByText('Moved to Walk-arounds');
  await press('Walk-arounds', 'radio');
  await expectTiles('Oil check');

  await press('Options for Oil check');
  await press('Share');
  await waitFor(() =>
    expect(files.shared).toEqual([{ path: 'videos/Oil.mp4', title: 'Oil check' }]),
  );

  await press('Options for Oil check');
  await press('Delete video');
  await press('Delete');
  await screen.findByText('Nothing in Walk-arounds');
  expect([...files.stored.keys()]).toEqual(['videos/Taxi.mp4', 'video-thumbnails/Taxi.jpg']);
});

test('categories are added, renamed and deleted', async () => {
  await open({ link: '/videos/categories', videos: [{ title: 'Taxi', category: 'Flights' }] });
  await press('Add Ground school');
  await screen.findByRole('button', { name: 'Options for Ground school' });

  await press('New category');
  await type('Category name', 'flights');
  await press('Save');
  await screen.findByText('A category with this name already exists.');
  await press('Close');

  await press('Options for Flights');
  await press('Rename');
  await type('Category name', 'Lessons');
  await press('Save');

  await press('Options for Lessons');
  await press('Delete category');
  await screen.findByText('Its 1 video will move to Uncategorized.');
  await press('Delete');
  await waitFor(() => expect(screen.queryByText('Lessons')).toBeNull());
  expect(screen.getByText('1 video')).toBeOnTheScreen();
});
