import type { Clock } from '#ports/Clock.ts';
import type { Storage } from '#ports/Storage.ts';

import type { Store } from './Store.ts';

interface StorePorts {
  storage: Storage;
  clock: Clock;
}

const opened = new WeakMap<Storage, Promise<Store>>();

/**
 * Screens and the background location task share a process, so every call with one storage gives
 * the same store. A failure changes nothing on disk, and the next call tries again.
 */
export function openStore(ports: StorePorts): Promise<Store> {
  const store =
    opened.get(ports.storage) ??
    connect(ports).catch((error: unknown) => {
      opened.delete(ports.storage);
      throw error;
    });
  opened.set(ports.storage, store);
  return store;
}

async function connect({ storage, clock }: StorePorts): Promise<Store> {
  const sqlite = await storage.open();
  try {
    // RxDB is a third of the code needed at launch, and the menu can be drawn without it.
    const { openCollections } = await import('./openCollections.ts');
    const collections = await openCollections(sqlite, storage);
    const close = async (): Promise<void> => {
      opened.delete(storage);
      await collections.close();
      await sqlite.close();
    };
    return { ...collections, now: clock.now, newId: storage.newId, hash: storage.hash, close };
  } catch (error) {
    await sqlite.close();
    throw error;
  }
}
