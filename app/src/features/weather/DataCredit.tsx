import { SourceNote } from '#ui/SourceNote.tsx';
import type { AirportSource } from '@checkride/core/airports';
import { formatDate } from '@checkride/core/time';
import type { ReactNode } from 'react';

export function DataCredit({ sources }: { sources: readonly AirportSource[] }): ReactNode {
  const credits = sources.map(
    ({ covers, credit, date, licence }) =>
      `${covers}: ${credit}, ${formatDate(date)} (${licence}).`,
  );
  return (
    <SourceNote source={`${credits.join(' ')} Not for navigation, and not a weather briefing.`} />
  );
}
