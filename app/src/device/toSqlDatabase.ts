import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlDatabase } from '#ports/Storage.ts';

export function toSqlDatabase(database: SQLiteDatabase): SqlDatabase {
  return {
    exec: (sql) => database.execAsync(sql),
    all: (sql, params) => database.getAllAsync(sql, params),
    close: () => database.closeAsync(),
  };
}
