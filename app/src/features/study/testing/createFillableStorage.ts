import { createNodeStorage } from '../../../../../dev/standins/createNodeStorage.ts';

/** Real storage whose writes fail for as long as `full` is set. */
export function createFillableStorage() {
  const real = createNodeStorage();
  const storage = {
    ...real,
    full: false,
    async open() {
      const database = await real.open();
      const all = (sql, params) =>
        storage.full && sql.startsWith('INSERT')
          ? Promise.reject(new Error('disk full'))
          : database.all(sql, params);
      return { ...database, all };
    },
  };
  return storage;
}
