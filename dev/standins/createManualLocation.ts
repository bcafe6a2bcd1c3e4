import type {
  LocationAccess,
  LocationListener,
  LocationService,
} from '@checkride/app/ports/LocationService.ts';

interface ManualLocation extends LocationService {
  access: LocationAccess;
  /** Null while the receiver is off. */
  listener: LocationListener | null;
}

/** A GPS that a test or a benchmark works by hand, through `access` and `listener`. */
export function createManualLocation(access: LocationAccess = 'granted'): ManualLocation {
  const location: ManualLocation = {
    access,
    listener: null,
    advice: 'Fixes are fed by hand.',
    checkAccess: () => Promise.resolve(location.access),
    requestAccess: () => Promise.resolve(location.access),
    start(listener) {
      location.listener = listener;
      return Promise.resolve();
    },
    stop() {
      location.listener = null;
      return Promise.resolve();
    },
  };
  return location;
}
