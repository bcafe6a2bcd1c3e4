import { editSetting, type Setting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';

const MAX_RECENT = 10;

/** The codes of the airports last opened, latest first. */
export const recentAirportsSetting: Setting<string[]> = {
  key: 'recentAirports',
  fallback: [],
  backedUp: true,
};

export function rememberAirport(store: Store, code: string): Promise<void> {
  return editSetting(store, recentAirportsSetting, (earlier) =>
    [...new Set([code, ...earlier])].slice(0, MAX_RECENT),
  );
}
