// Writes batches to the store at the given path, printing each number once its write has returned.
import { writeSync } from 'node:fs';

import { createNodeStorage } from '../../../../dev/standins/createNodeStorage.ts';
import { openStore } from '../openStore.ts';
import { written } from '../written.ts';

const [path, size] = process.argv.slice(2);
const store = await openStore({ storage: createNodeStorage(path), clock: Date });

for (let batch = 1; ; batch++) {
  const records = Array.from({ length: Number(size) }, () => ({
    id: store.newId(),
    json: JSON.stringify('x'.repeat(4000)),
    backedUp: false,
    updatedAt: 0,
  }));
  await written(store.settings.bulkInsert(records));
  writeSync(1, `${batch}\n`);
}
