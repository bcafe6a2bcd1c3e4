import { MINUTE, SECOND } from '@checkride/core/time';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform, type NativeEventSubscription } from 'react-native';
import { BehaviorSubject, filter, firstValueFrom, takeUntil, timer } from 'rxjs';
import type { LocationAccess, LocationListener, LocationService } from '#ports/LocationService.ts';
import { toFix } from '../toFix.ts';

const TASK = 'record-track';

const TASK_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Neither platform can sample by "time or distance", so we take every fix and choose ourselves.
  timeInterval: SECOND,
  distanceInterval: 0,
  activityType: Location.ActivityType.Airborne,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your flight',
    notificationBody: 'Open the app to stop and save the track.',
  },
};

const listeners = new BehaviorSubject<LocationListener | null>(null);
let pendingStart: NativeEventSubscription | undefined;

function knownCoords(coords: Location.LocationObjectCoords): Location.LocationObjectCoords {
  if (Platform.OS === 'ios') {
    return (coords.altitudeAccuracy ?? 0) > 0 ? coords : { ...coords, altitude: null };
  }
  // Android reports an unknown value as exactly zero.
  const { altitude, speed, heading } = coords;
  return { ...coords, altitude: altitude || null, speed: speed || null, heading: heading || null };
}

async function stop(): Promise<void> {
  pendingStart?.remove();
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) {
    await Location.stopLocationUpdatesAsync(TASK);
  }
  listeners.next(null);
}

// At module scope, because the system may relaunch a killed app, with no views, to deliver fixes.
defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
  // After such a relaunch, fixes wait here until the store is open and the recording has resumed.
  const listener = await firstValueFrom(listeners.pipe(filter(Boolean), takeUntil(timer(MINUTE))), {
    defaultValue: null,
  });
  if (!listener) return stop();
  if (error) return listener.onError();

  // In a task, both platforms measure altitude from the WGS84 ellipsoid.
  const { meanSeaLevel } = await import('@checkride/core/geoid');
  await listener.onFixes(
    data.locations.map(({ coords, timestamp }) =>
      toFix(knownCoords(coords), timestamp, meanSeaLevel),
    ),
  );
});

async function accessFrom(
  getPermission: () => Promise<Location.LocationPermissionResponse>,
): Promise<LocationAccess> {
  // First, because iOS reports the permission as denied while location is switched off.
  if (!(await Location.hasServicesEnabledAsync())) return 'switchedOff';
  const { granted, ios, android } = await getPermission();
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export function createLocationService(): LocationService {
  return {
    advice: 'Recording continues with the screen off or in another app, until you stop it.',
    checkAccess: () => accessFrom(Location.getForegroundPermissionsAsync),
    requestAccess: () => accessFrom(Location.requestForegroundPermissionsAsync),

    async start(listener) {
      listeners.next(listener);
      pendingStart?.remove();
      if (AppState.currentState === 'active') {
        return Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS);
      }
      // A "while using the app" permission can only start updates from the foreground.
      pendingStart = AppState.addEventListener('change', (state) => {
        if (state !== 'active') return;
        pendingStart?.remove();
        Location.startLocationUpdatesAsync(TASK, TASK_OPTIONS).catch(listener.onError);
      });
    },

    stop,
  };
}
