import type { Store } from '@checkride/app/store/Store.ts';
import type { Page } from '@playwright/test';

/** One picture: a few screens of one phone, side by side. */
export interface Strip {
  file: string;
  /** Writes what the pilot has done so far. */
  seed: (store: Store) => Promise<void>;
  /** Each brings up a screen, starting from where the one before it ended. */
  scenes: ((page: Page) => Promise<void>)[];
}
