import { CSV_PREAMBLE, writeCsv } from '@checkride/core/cards';

import { readRecords } from '../readRecords.ts';
import type { Store } from '../Store.ts';

const PAGE = 1000;

/** A category's CSV file, piece by piece. */
export async function* exportCategory(store: Store, categoryId: string): AsyncGenerator<string> {
  yield CSV_PREAMBLE;
  for (let skip = 0; ; skip += PAGE) {
    const cards = await readRecords(
      store.cards.find({
        selector: { categoryId },
        sort: [{ createdAt: 'asc' }],
        skip,
        limit: PAGE,
      }),
    );
    if (cards.length === 0) return;
    yield writeCsv(cards);
  }
}
