import { formatSentAt } from '@checkride/core/forum';
import { MINUTE } from '@checkride/core/time';

import { useNow } from '#ports/useNow.ts';

/** How long ago something was sent, kept current while it is on screen. */
export function useAge(sentAt: number): string {
  return formatSentAt(sentAt, useNow(MINUTE));
}
