import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { SQLiteDatabase } from 'expo-sqlite';

import type { Storage } from '#ports/Storage.ts';

import { toSqlDatabase } from './toSqlDatabase.ts';

export function createStorage(
  open: (name: string) => Promise<SQLiteDatabase>,
  isWaiting: () => boolean = () => false,
): Storage {
  return {
    open: async () => toSqlDatabase(await open('checkride.db')),
    isWaiting,
    hash: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    newId: randomUUID,
  };
}
