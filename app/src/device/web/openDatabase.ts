import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { defer, firstValueFrom, retry } from 'rxjs';

/** A page that is reloading holds its lock for a moment, which is not worth a message. */
const BUSY_AFTER_MS = 600;

let lock: Promise<void> | undefined;

/** Takes a lock that the browser releases when this page goes away. */
function lockForLife(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(reject);
  });
}

/** SQLite's files in the browser admit one tab at a time, so tabs wait their turn. */
export async function openDatabase(name: string, onBusy?: () => void): Promise<SQLiteDatabase> {
  lock ??= lockForLife(name);
  const busy = setTimeout(() => {
    void navigator.locks.query().then(({ pending }) => pending?.length && onBusy?.());
  }, BUSY_AFTER_MS);
  await lock.finally(() => clearTimeout(busy));

  // The other tab's worker can hold the files a little longer than its page held the lock.
  return firstValueFrom(
    defer(() => openDatabaseAsync(name)).pipe(retry({ count: 20, delay: 150 })),
  );
}
