import { beforeEach, expect, jest, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

import { files } from '../files.ts';
import { camera } from './camera.ts';

const mockDisk = new Set();
const mockView = { props: null, recordAsync: jest.fn(), stopRecording: jest.fn() };
const mockListeners = {};
const mockPlayer = {
  addListener(event, listener) {
    mockListeners[event] = listener;
    return { remove: () => delete mockListeners[event] };
  },
  replaceAsync: jest.fn(),
  generateThumbnailsAsync: jest.fn(async ([time]) => [`frame-${time}`]),
  play: jest.fn(),
  pause: jest.fn(),
  release: jest.fn(),
};

jest.mock('expo-file-system', () => {
  const basename = (uri) => uri.split('/').at(-1);
  class Entry {
    constructor(...parts) {
      this.uri = parts.join('/');
      this.name = basename(this.uri);
      this.exists = [...mockDisk].some((uri) => uri.startsWith(this.uri));
    }
  }
  class File extends Entry {
    parentDirectory = { create() {} };
    async move({ uri }) {
      if (!mockDisk.delete(this.uri)) throw new Error('No such file');
      mockDisk.add(uri);
    }
  }
  class Directory extends Entry {
    list = () =>
      [...mockDisk].filter((uri) => uri.startsWith(this.uri)).map((uri) => new File(uri));
  }
  return { File, Directory, Paths: { cache: 'file:///cache', basename } };
});
jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
  CameraView: ({ ref, ...props }) => {
    ref.current = Object.assign(mockView, { props });
    return null;
  },
}));
jest.mock('expo-video', () => ({
  createVideoPlayer: () => mockPlayer,
  useVideoPlayer: (_uri, setUp) => setUp(mockPlayer) ?? mockPlayer,
  VideoView: () => null,
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (frame) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `${frame}.${format}` }),
      }),
    }),
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CACHED = 'file:///cache/Camera/clip.mov';

beforeEach(() => {
  jest.clearAllMocks();
  mockDisk.clear();
  Paths.document = 'file:///old/Documents';
});

async function startRecording() {
  const Preview = await camera.loadPreview();
  const onLive = jest.fn();
  await render(<Preview facing="front" onLive={onLive} onFault={() => {}} />);
  mockView.props.onCameraReady();

  const native = Promise.withResolvers();
  mockDisk.add(CACHED);
  mockView.recordAsync.mockReturnValue(native.promise);
  mockView.stopRecording.mockImplementation(() => native.resolve({ uri: CACHED }));
  const stopper = new AbortController();
  const take = onLive.mock.lastCall[0].record('videos', stopper.signal);
  return { take, stop: () => stopper.abort(), fail: native.reject };
}

test.each([
  [true, true, 'granted'],
  [false, true, 'cameraDenied'],
  [true, false, 'microphoneDenied'],
])('camera %s and microphone %s is %s', async (picture, sound, access) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: picture });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: sound });
  expect(await camera.requestAccess()).toBe(access);
});

test('a clip leaves the cache, and is found after an update moves the app', async () => {
  const { take, stop } = await startRecording();
  expect(mockView.props).toMatchObject({ mode: 'video', facing: 'front' });
  stop();
  const { path } = await take;
  expect([...mockDisk]).toEqual(['file:///old/Documents/videos/clip.mov']);

  Paths.document = 'file:///new/Documents';
  const uri = 'file:///new/Documents/videos/clip.mov';
  expect(await files.open(path)).toMatchObject({ uri });
  await files.share(path, 'Preflight');
  expect(shareAsync).toHaveBeenCalledWith(uri, { dialogTitle: 'Preflight' });
});

test('a stop that the camera missed is repeated', async () => {
  const { take, stop } = await startRecording();
  mockView.stopRecording.mockImplementationOnce(() => {});
  stop();
  expect(await take).toEqual({ path: 'videos/clip.mov' });
});

test('going to the background ends the recording', async () => {
  const { take } = await startRecording();
  AppState.addEventListener.mock.lastCall[1]('background');
  expect(await take).toEqual({ path: 'videos/clip.mov' });
});

test('a recording that the camera rejects is salvaged, and other cached files are left', async () => {
  mockDisk.add('file:///cache/Camera/photo.jpg');
  const { take, fail } = await startRecording();
  const error = new Error('No space left');
  fail(error);

  expect(await take).toEqual({ path: 'videos/clip.mov', error });
  expect(await files.list('videos')).toEqual(['videos/clip.mov']);
});

test('room is judged by the free disk space', async () => {
  Paths.availableDiskSpace = 300e6;
  expect([await files.hasRoomFor(100e6), await files.hasRoomFor(500e6)]).toEqual([true, false]);
});

test('inspecting gives a length and a thumbnail, or fails, and frees the player', async () => {
  mockPlayer.replaceAsync.mockImplementation(async (uri) =>
    uri === 'whole'
      ? mockListeners.sourceLoad({ duration: 12 })
      : mockListeners.statusChange({ status: 'error', error: { message: 'Damaged' } }),
  );

  expect(await camera.inspect('whole')).toEqual({ durationSec: 12, thumbnailUri: 'frame-1.jpeg' });
  await expect(camera.inspect('damaged')).rejects.toThrow('Damaged');
  expect(mockPlayer.release).toHaveBeenCalledTimes(2);
});

test('the player starts, pauses when covered, and reports a fault', async () => {
  const Player = await camera.loadPlayer();
  const props = { uri: CACHED, label: 'Preflight', autoPlay: true, onFault: jest.fn() };
  const { rerender } = await render(<Player {...props} inView />);
  expect(mockPlayer.play).toHaveBeenCalled();
  expect(mockPlayer.pause).not.toHaveBeenCalled();

  await rerender(<Player {...props} inView={false} />);
  expect(mockPlayer.pause).toHaveBeenCalled();
  mockListeners.statusChange({ status: 'error' });
  expect(props.onFault).toHaveBeenCalled();
});
