import { createRxDatabase } from 'rxdb/plugins/core';

import type { Clock } from '#ports/Clock.ts';
import type { Storage } from '#ports/Storage.ts';

import { collections } from './collections.ts';
import { createSqliteStorage } from './sqlite/createSqliteStorage.ts';
import type { Collections, Store } from './Store.ts';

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
  let close = sqlite.close;
  try {
    const database = await createRxDatabase<Collections>({
      // The name is RxDB's handle within this process. Tables are named after collections alone.
      name: `checkride-${storage.newId()}`,
      storage: createSqliteStorage(sqlite),
      multiInstance: false,
      eventReduce: true,
      // Without attachments, RxDB hashes only text.
      hashFunction: (input) => storage.hash(input as string),
    });
    close = async () => {
      opened.delete(storage);
      await database.close();
      await sqlite.close();
    };
    const added: Collections = await database.addCollections(collections);
    const purge = async (): Promise<void> => {
      for (const collection of Object.values(added)) await collection.storageInstance.cleanup(0);
    };
    return { ...added, now: clock.now, newId: storage.newId, hash: storage.hash, purge, close };
  } catch (error) {
    await close();
    throw error;
  }
}
