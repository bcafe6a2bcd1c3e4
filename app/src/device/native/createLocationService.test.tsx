import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';
import { createLocationService } from './createLocationService.ts';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn(async () => {}),
  stopLocationUpdatesAsync: jest.fn(async () => {}),
}));

// Importing the module was enough to define the task, as a launch without views requires.
const [taskName, runTask] = defineTask.mock.calls[0];
const location = createLocationService();
const listener = { onFixes: jest.fn(async () => {}), onError: jest.fn() };

/** Over Palo Alto, where the sea lies 32 m below the ellipsoid. */
function deliver(changes = {}) {
  const position = { latitude: 37.46, longitude: -122.12, accuracy: 5 };
  const motion = { altitude: 272.6, altitudeAccuracy: 8, speed: 46.3, heading: 295 };
  const coords = { ...position, ...motion, ...changes };
  return runTask({ data: { locations: [{ coords, timestamp: 1000.4 }] }, error: null });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  AppState.currentState = 'active';
});

afterEach(async () => {
  jest.useRealTimers();
  await location.stop();
});

test.each([
  ['granted', true, { granted: true }],
  ['denied', true, { granted: false }],
  ['switchedOff', false, { granted: false }],
  ['approximate', true, { granted: true, ios: { accuracy: 'reduced' } }],
  ['approximate', true, { granted: true, android: { accuracy: 'coarse' } }],
])('reports access as %s', async (access, enabled, permission) => {
  Location.hasServicesEnabledAsync.mockResolvedValue(enabled);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  expect(await location.requestAccess()).toBe(access);
});

test('runs the background task from start to stop', async () => {
  await location.start(listener);
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      accuracy: Location.Accuracy.BestForNavigation,
      activityType: Location.ActivityType.Airborne,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      foregroundService: expect.anything(),
    }),
  );
  await location.stop();
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});

test('gives fixes in knots, and in feet above sea level', async () => {
  await location.start(listener);
  await deliver();
  expect(listener.onFixes.mock.lastCall[0]).toMatchObject([
    { t: 1000, gsKt: expect.closeTo(90), courseDeg: 295, altFt: expect.closeTo(1000, -1) },
  ]);
});

test("reads the platform's marks for unknown values", async () => {
  await location.start(listener);
  const unknown = Platform.OS === 'ios' ? -1 : 0;
  await deliver({ speed: unknown, heading: unknown, altitude: 0, altitudeAccuracy: unknown });
  expect(listener.onFixes.mock.lastCall[0]).toMatchObject([
    { gsKt: null, courseDeg: null, altFt: null },
  ]);
});

test('passes an error on', async () => {
  await location.start(listener);
  await runTask({ data: null, error: { code: 1, message: 'Denied' } });
  expect(listener.onError).toHaveBeenCalled();
});

test('after a relaunch in the background, holds fixes and restarts only once in view', async () => {
  AppState.currentState = 'background';
  const delivered = deliver();
  await location.start(listener);
  await delivered;
  expect(listener.onFixes).toHaveBeenCalledTimes(1);
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('active');
  expect(Location.startLocationUpdatesAsync).toHaveBeenCalled();
});

test('a task that no recording claims stops itself', async () => {
  const delivered = deliver();
  await jest.advanceTimersByTimeAsync(60_000);
  await delivered;
  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
});
