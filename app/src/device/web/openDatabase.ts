import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { defer, firstValueFrom, retry } from 'rxjs';

let locked = false;

export const isWaitingForLock = (): boolean => !locked;

/** Takes a lock that the browser releases when this page goes away. */
function lockForLife(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, () => {
        locked = true;
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}

/** SQLite's files in the browser admit one tab at a time, so tabs wait their turn. */
export async function openDatabase(name: string): Promise<SQLiteDatabase> {
  if (!locked) await lockForLife(name);
  // The other tab's worker can hold the files a little longer than its page held the lock.
  return firstValueFrom(
    defer(() => openDatabaseAsync(name)).pipe(retry({ count: 20, delay: 150 })),
  );
}
