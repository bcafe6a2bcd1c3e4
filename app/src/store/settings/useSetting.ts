import type { Loadable } from '#ports/Loadable.ts';

import { useLiveQuery } from '../useLiveQuery.ts';
import { watchSetting, type Setting } from './setting.ts';

export function useSetting<T>(setting: Setting<T>): Loadable<T> {
  return useLiveQuery<[Setting<T>], T>(watchSetting, setting);
}
