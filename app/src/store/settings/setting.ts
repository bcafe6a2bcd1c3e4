import { createQueue } from '@checkride/core/work';
import { distinctUntilChanged, map, type Observable } from 'rxjs';

import { perStore } from '../perStore.ts';
import type { Store } from '../Store.ts';

/** A small stored value. Its key and the shape of its value are part of the store's format. */
export interface Setting<T> {
  key: string;
  fallback: T;
  backedUp: boolean;
}

const parse = <T>(json: string | undefined, { fallback }: Setting<T>): T =>
  json === undefined ? fallback : (JSON.parse(json) as T);

export async function readSetting<T>(store: Store, setting: Setting<T>): Promise<T> {
  const record = await store.settings.findOne(setting.key).exec();
  return parse(record?.json, setting);
}

export function watchSetting<T>(store: Store, setting: Setting<T>): Observable<T> {
  return store.settings.findOne(setting.key).$.pipe(
    map((record) => record?.json),
    distinctUntilChanged(),
    map((json) => parse(json, setting)),
  );
}

export async function writeSetting<T>(
  store: Store,
  setting: Setting<T>,
  value: NoInfer<T>,
): Promise<void> {
  await store.settings.upsert({
    id: setting.key,
    json: JSON.stringify(value),
    backedUp: setting.backedUp,
    updatedAt: store.now(),
  });
}

const editsOf = perStore(createQueue);

/** Edits take turns, so that each builds on the one before. */
export function editSetting<T>(
  store: Store,
  setting: Setting<T>,
  edit: (value: T) => NoInfer<T>,
): Promise<void> {
  return editsOf(store)(async () =>
    writeSetting(store, setting, edit(await readSetting(store, setting))),
  );
}
