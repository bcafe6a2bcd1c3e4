import { createRxDatabase } from 'rxdb/plugins/core';

import type { SqlDatabase, Storage } from '#ports/Storage.ts';

import { collections } from './collections.ts';
import { createSqliteStorage } from './sqlite/createSqliteStorage.ts';
import type { Collections, Store } from './Store.ts';

export async function openCollections(
  sqlite: SqlDatabase,
  { newId, hash }: Storage,
): Promise<Collections & Pick<Store, 'purge' | 'close'>> {
  const database = await createRxDatabase<Collections>({
    // The name is RxDB's handle within this process. Tables are named after collections alone.
    name: `checkride-${newId()}`,
    storage: createSqliteStorage(sqlite),
    multiInstance: false,
    eventReduce: true,
    // Without attachments, RxDB hashes only text.
    hashFunction: (input) => hash(input as string),
  });
  const close = async (): Promise<void> => void (await database.close());

  try {
    const added: Collections = await database.addCollections(collections);
    const purge = async (): Promise<void> => {
      for (const collection of Object.values(added)) await collection.storageInstance.cleanup(0);
    };
    return { ...added, purge, close };
  } catch (error) {
    await close();
    throw error;
  }
}
