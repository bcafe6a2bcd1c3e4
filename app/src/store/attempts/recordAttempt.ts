import type { Store } from '../Store.ts';
import type { AttemptRecord } from './attemptSchema.ts';

/** Saves an attempt as finished now, unless it says when. */
export async function recordAttempt(
  store: Store,
  attempt: Omit<AttemptRecord, 'id' | 'finishedAt'> & { finishedAt?: number },
): Promise<AttemptRecord> {
  const record = { finishedAt: store.now(), ...attempt, id: store.newId() };
  await store.attempts.insert(record);
  return record;
}
