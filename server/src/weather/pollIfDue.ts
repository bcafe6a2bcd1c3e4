import type { ReportKind } from '@checkride/core/contract';
import { MINUTE } from '@checkride/core/time';

import type { Clock } from '../Clock.ts';
import type { WeatherStore } from './createWeatherStore.ts';
import { SourceBusyError, type WeatherSource } from './WeatherSource.ts';

/** The source renews its METAR file every minute, and its TAF file every ten. */
const POLL_EVERY = { metar: 2 * MINUTE, taf: 10 * MINUTE };
const RETRY_AFTER = { least: 2 * MINUTE, most: 60 * MINUTE };

export interface Poll {
  store: WeatherStore;
  source: WeatherSource;
  clock: Clock;
  signal: AbortSignal;
}

/**
 * Takes in one feed, if that is due and no other instance got there first. A failure rejects, and
 * leaves the stored reports as they were.
 */
export async function pollIfDue(kind: ReportKind, poll: Poll): Promise<void> {
  const { store, source, clock, signal } = poll;
  const startedAt = clock.now();
  if (!(await store.claimPoll(kind, startedAt, startedAt + POLL_EVERY[kind]))) return;
  try {
    await store.merge(kind, await source.read(kind, signal), startedAt);
  } catch (error) {
    // An instance that is shutting down hands its turn to the next.
    if (signal.aborted) return store.reschedulePoll(kind, clock.now());
    await store.reschedulePoll(kind, clock.now() + waitAfter(error));
    throw error;
  }
}

function waitAfter(error: unknown): number {
  const asked = error instanceof SourceBusyError ? error.retryAfterMs : 0;
  return Math.min(Math.max(asked, RETRY_AFTER.least), RETRY_AFTER.most);
}
