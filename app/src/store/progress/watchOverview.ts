import type { Mark, Statuses, Tally } from '@checkride/core/study';
import { combineLatest, type Observable } from 'rxjs';

import type { Store } from '../Store.ts';
import { watchMarkCounts, watchStatuses } from './watchProgress.ts';

interface Overview {
  aircraft: Statuses;
  oral: Record<Mark, number>;
  own: Tally;
}

/** Progress on every shelf. This runs at launch, so it only counts what can grow large. */
export function watchOverview(store: Store): Observable<Overview> {
  return combineLatest({
    aircraft: watchStatuses(store, { shelf: 'aircraft' }),
    oral: watchMarkCounts(store, { shelf: 'oral' }),
    own: combineLatest(
      [watchMarkCounts(store, { shelf: 'own' }), store.cards.count().$],
      (marks, total) => ({ ...marks, total }),
    ),
  });
}
