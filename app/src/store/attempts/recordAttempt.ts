import type { Store } from '../Store.ts';
import type { AttemptRecord } from './attemptSchema.ts';

/** Saves an attempt as finished now. */
export async function recordAttempt(
  store: Store,
  attempt: Omit<AttemptRecord, 'id' | 'finishedAt'>,
): Promise<AttemptRecord> {
  const record = { ...attempt, id: store.newId(), finishedAt: store.now() };
  await store.attempts.insert(record);
  return record;
}
