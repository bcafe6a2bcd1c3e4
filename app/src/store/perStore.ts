import type { Store } from './Store.ts';

/** Keeps one value in memory for each open store, made when it is first asked for. */
export function perStore<T>(create: () => T): (store: Store) => T {
  const values = new WeakMap<Store, T>();
  return (store) => {
    const value = values.get(store) ?? create();
    values.set(store, value);
    return value;
  };
}
