import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import * as picker from 'expo-image-picker';

import { photoPicker } from '#device/photoPicker.ts';
import { press } from '#testing/gestures.ts';
import { renderApp } from '#testing/renderApp.tsx';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const PHOTO = { uri: 'file:///cache/a.jpg', width: 4032, height: 3024, fileSize: 3e6 };

async function layOutViewer() {
  const viewer = await screen.findByTestId('zoom-view');
  await fireEvent(viewer, 'layout', { nativeEvent: { layout: { width: 390, height: 600 } } });
  return viewer;
}

test('the drawing is decoded in full, and the list tells what a tap does', async () => {
  await renderApp('/study/panel');
  const viewer = await layOutViewer();
  expect(viewer.queryAll(({ props }) => props.allowDownscaling === false)).toHaveLength(1);

  await press('Controls');
  await press(/^MASTER switch/);
  expect(screen.getByText(/ALT can be turned off alone/)).toBeOnTheScreen();
  expect(screen.getByText('POH 162PHUS-04, pp. 3-13, 3-20')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Study these 4 cards' })).toBeOnTheScreen();
});

test('a checklist is redrawn when zoomed, and can be read as text', async () => {
  await renderApp('/study/memory/fire-during-start');
  await layOutViewer();
  await press('Zoom in');
  expect(
    screen.getByTestId('redrawn-checklist', { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await press('Text');
  expect(screen.getByRole('heading', { name: 'If the engine does not start' })).toBeOnTheScreen();
  expect(screen.getAllByText('From memory')).toHaveLength(7);
});

test('a denied camera gets an explainer, and once allowed its photo is kept until removed', async () => {
  const { ports } = await renderApp('/study/panel/photos', { ports: { photos: photoPicker } });
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await press('Take photo');
  await press('Open settings');
  expect(ports.system.openSettings).toHaveBeenCalled();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();

  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [PHOTO] });
  await press('Try again');
  await fireEvent.press(await screen.findByText('4032 × 3024'));
  expect(ports.files.stored.size).toBe(1);

  await press('Remove photo');
  await press('Remove');
  await screen.findByText('No photos yet');
  expect(ports.files.stored.size).toBe(0);
});

test('an oversized file is refused, and nothing is stored', async () => {
  const { ports } = await renderApp('/study/panel/photos', { ports: { photos: photoPicker } });
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ ...PHOTO, fileSize: 75e6 }],
  });
  await press('Choose photo');
  expect(await screen.findByText(/75 MB, and the limit is 40/)).toBeOnTheScreen();
  expect(ports.files.stored.size).toBe(0);
});
