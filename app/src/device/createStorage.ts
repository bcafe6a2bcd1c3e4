import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Storage } from '#ports/Storage.ts';

export function createStorage(
  open: (name: string) => Promise<SQLiteDatabase>,
  isWaiting: () => boolean = () => false,
): Storage {
  return {
    async open() {
      const database = await open('checkride.db');
      return {
        exec: (sql) => database.execAsync(sql),
        all: (sql, params) => database.getAllAsync(sql, params),
        close: () => database.closeAsync(),
      };
    },
    isWaiting,
    hash: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    newId: randomUUID,
  };
}
