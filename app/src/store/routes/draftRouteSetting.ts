import type { Setting } from '../settings/setting.ts';

/** The stops on the route screen, so that leaving it loses nothing. */
export const draftRouteSetting: Setting<string[]> = {
  key: 'draftRoute',
  fallback: [],
  backedUp: false,
};
