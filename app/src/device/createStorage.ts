import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Storage } from '#ports/Storage.ts';

export function createStorage(
  open: (name: string, onBusy?: () => void) => Promise<SQLiteDatabase>,
): Storage {
  return {
    async open(onBusy) {
      const database = await open('checkride.db', onBusy);
      return {
        exec: (sql) => database.execAsync(sql),
        all: (sql, params) => database.getAllAsync(sql, params),
        close: () => database.closeAsync(),
      };
    },
    hash: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    newId: randomUUID,
  };
}
