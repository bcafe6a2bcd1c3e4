import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

export async function openDatabase(name: string): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(name);
  await database.execAsync('PRAGMA journal_mode = WAL');
  return database;
}
