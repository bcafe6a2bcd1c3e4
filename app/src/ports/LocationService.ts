import type { Fix } from '@checkride/core/track';

export type LocationAccess = 'granted' | 'denied' | 'switchedOff' | 'approximate';

export interface LocationListener {
  /** In the background, the phone keeps the app awake until the promise settles. */
  onFixes: (fixes: Fix[]) => Promise<void>;
  /** Something went wrong, perhaps only for a moment. `checkAccess` tells whether it will last. */
  onError: () => void;
}

export interface LocationService {
  /** Tells the pilot what keeps a recording going on this device. */
  advice: string;
  /** Never prompts. */
  checkAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Calling it again replaces the listener and restarts the receiver. */
  start: (listener: LocationListener) => Promise<void>;
  stop: () => Promise<void>;
}
