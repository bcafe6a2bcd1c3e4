import type { Setting } from '../settings/setting.ts';

/** The code of the airport that the track screen points to. */
export const destinationSetting: Setting<string | null> = {
  key: 'trackDestination',
  fallback: null,
  backedUp: false,
};
