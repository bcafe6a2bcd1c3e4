import { readSetting, writeSetting, type Setting } from '../settings/setting.ts';
import type { Store } from '../Store.ts';

const MAX_RECENT = 10;

/** The codes of the airports last opened, latest first. */
export const recentAirportsSetting: Setting<string[]> = {
  key: 'recentAirports',
  fallback: [],
  backedUp: true,
};

export async function rememberAirport(store: Store, code: string): Promise<void> {
  const earlier = await readSetting(store, recentAirportsSetting);
  const recent = [...new Set([code, ...earlier])].slice(0, MAX_RECENT);
  await writeSetting(store, recentAirportsSetting, recent);
}
