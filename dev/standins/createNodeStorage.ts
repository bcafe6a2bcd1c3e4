import type { SqlValue, Storage } from '@checkride/app/ports/Storage.ts';
import { hash, randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

const promised = <T>(work: () => T): Promise<T> => Promise.resolve().then(work);

/** The app's storage on Node's own SQLite, for tests and benchmarks. */
export function createNodeStorage(path = ':memory:'): Storage {
  return {
    open: () =>
      promised(() => {
        const database = new DatabaseSync(path);
        database.exec('PRAGMA journal_mode = WAL');
        return {
          exec: (sql) => promised(() => database.exec(sql)),
          all: <Row>(sql: string, params: SqlValue[]) =>
            promised(() => database.prepare(sql).all(...params) as Row[]),
          close: () => promised(() => database.close()),
        };
      }),
    isWaiting: () => false,
    hash: (text) => promised(() => hash('sha256', text)),
    newId: () => randomUUID(),
  };
}
