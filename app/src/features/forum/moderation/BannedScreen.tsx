import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';

import { MemberList } from '../parts/MemberList.tsx';
import { MembersOnly } from '../session/MembersOnly.tsx';

const EMPTY = {
  title: 'Nobody is banned',
  message: 'Ban a member from the queue, or from the menu of one of their messages.',
};

export function BannedScreen(): ReactNode {
  const { forum } = usePorts();
  return (
    <MembersOnly>
      <MemberList list="listBanned" empty={EMPTY} releaseLabel="Unban" onRelease={forum.unban} />
    </MembersOnly>
  );
}
