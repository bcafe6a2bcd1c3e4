import { map, type Observable } from 'rxjs';

import type { Store } from '../Store.ts';
import { toRecords } from '../toRecords.ts';
import type { AttemptRecord } from './attemptSchema.ts';

interface AttemptFilter extends Partial<Pick<AttemptRecord, 'id' | 'kind' | 'subject'>> {
  limit?: number;
}

/** The attempts that match every field given, newest first. */
export function watchAttempts(
  store: Store,
  { limit, ...selector }: AttemptFilter,
): Observable<AttemptRecord[]> {
  return store.attempts
    .find({ selector, sort: [{ finishedAt: 'desc' }], limit })
    .$.pipe(map((documents) => toRecords<AttemptRecord>(documents)));
}
