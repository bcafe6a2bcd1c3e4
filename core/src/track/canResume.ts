import { MINUTE } from '../time/index.ts';
import type { Progress } from './sampleFixes.ts';

/** Any longer, and the next fix is likelier to come from the drive home than from the flight. */
const RESUME_WINDOW = 30 * MINUTE;

/** When the recording was last known to be running. */
export function lastActiveAt({ startedAt, lastPoint }: Progress): number {
  return Math.max(startedAt, lastPoint?.t ?? startedAt);
}

/** Whether a recording that the app's death interrupted is still the same flight. */
export function canResume(progress: Progress, now: number): boolean {
  return now - lastActiveAt(progress) <= RESUME_WINDOW;
}
