import { createQueue } from '@checkride/core/work';
import { RXDB_VERSION, type RxStorage } from 'rxdb/plugins/core';

import type { SqlDatabase } from '#ports/Storage.ts';

import { createTableInstance } from './createTableInstance.ts';

/** An RxDB storage with one SQLite table for each version of each collection. */
export function createSqliteStorage(database: SqlDatabase): RxStorage<object, object> {
  const enqueue = createQueue();
  return {
    name: 'checkride-sqlite',
    rxdbVersion: RXDB_VERSION,
    createStorageInstance: (params) => createTableInstance(database, enqueue, params),
  };
}
