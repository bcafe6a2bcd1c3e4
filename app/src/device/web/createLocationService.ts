import { DAY, SECOND } from '@checkride/core/time';
import type { LocationAccess, LocationService } from '#ports/LocationService.ts';
import { toFix, type SeaLevel } from '../toFix.ts';

/** Phones blur an approximate location by kilometers, and an IP address locates no better. */
const APPROXIMATE_M = 2000;

const PRECISE_AND_FRESH: PositionOptions = { enableHighAccuracy: true, maximumAge: 0 };

/** A browser says what it allows only through the outcome of asking for a position. */
function probeAccess(): Promise<LocationAccess> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(coords.accuracy >= APPROXIMATE_M ? 'approximate' : 'granted'),
      (error) => {
        if (error.code === error.PERMISSION_DENIED) resolve('denied');
        // A timeout means only that the receiver is still looking for satellites.
        else resolve(error.code === error.TIMEOUT ? 'granted' : 'switchedOff');
      },
      { ...PRECISE_AND_FRESH, timeout: 2 * SECOND },
    );
  });
}

/** A fresh position dated a day away was stamped by a broken clock, and would be dropped as late. */
function timeOf({ timestamp }: GeolocationPosition): number {
  return Math.abs(timestamp - Date.now()) > DAY ? Date.now() : timestamp;
}

// expo-location's web watch passes no error callback, so it could not report a lost permission.
export function createLocationService(): LocationService {
  let watchId: number | undefined;
  let access: LocationAccess = 'granted';
  // The standard measures altitude from the ellipsoid, but Apple's devices measure it from the sea.
  let seaLevel: SeaLevel | null = /iPhone|iPad|Macintosh/.test(navigator.userAgent)
    ? () => 0
    : null;

  async function loadSeaLevel(): Promise<void> {
    seaLevel ??= (await import('@checkride/core/geoid')).meanSeaLevel;
  }

  function clearWatch(): void {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  }

  return {
    advice: 'In a browser, the track records only while this page stays open and on screen.',
    checkAccess: () => Promise.resolve(access),
    requestAccess: async () => (access = await probeAccess()),

    start({ onFixes, onError }) {
      clearWatch();
      // Not awaited: positions must not wait for a download. Altitude is unknown until it ends.
      loadSeaLevel().catch(onError);
      watchId = navigator.geolocation.watchPosition(
        (position) => void onFixes([toFix(position.coords, timeOf(position), seaLevel)]),
        (error) => {
          if (error.code === error.PERMISSION_DENIED) access = 'denied';
          onError();
        },
        PRECISE_AND_FRESH,
      );
      return Promise.resolve();
    },

    stop: () => Promise.resolve(clearWatch()),
  };
}
