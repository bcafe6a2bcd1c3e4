import { formatElapsed, SECOND } from '@checkride/core/time';

import type { VideoRecord } from '#store/videos/videoSchema.ts';

export function lengthOf({ durationSec }: VideoRecord): string | null {
  return durationSec === null ? null : formatElapsed(Math.max(1, Math.round(durationSec)) * SECOND);
}
