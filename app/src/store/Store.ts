import type { RxCollection, RxJsonSchema } from 'rxdb/plugins/core';

import type { collections } from './collections.ts';

export type Collections = {
  [Name in keyof typeof collections]: (typeof collections)[Name]['schema'] extends RxJsonSchema<
    infer Doc
  >
    ? RxCollection<Doc>
    : never;
};

/** What the pilot has saved, with the time and ids that new records need. */
export interface Store extends Collections {
  now: () => number;
  newId: () => string;
  /** SHA-256, in hexadecimal. */
  hash: (text: string) => Promise<string>;
  /** Erases deleted records, which RxDB only marks. */
  purge: () => Promise<void>;
  close: () => Promise<void>;
}
