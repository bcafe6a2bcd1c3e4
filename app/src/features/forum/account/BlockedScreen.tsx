import type { ReactNode } from 'react';

import { usePorts } from '#ports/usePorts.ts';

import { MemberList } from '../parts/MemberList.tsx';
import { MembersOnly } from '../session/MembersOnly.tsx';

const EMPTY = {
  title: 'Nobody is blocked',
  message: 'To stop seeing what someone writes, choose Block in the menu of one of their messages.',
};

export function BlockedScreen(): ReactNode {
  const { forum } = usePorts();
  return (
    <MembersOnly>
      <MemberList
        list="listBlocked"
        empty={EMPTY}
        releaseLabel="Unblock"
        onRelease={forum.unblock}
      />
    </MembersOnly>
  );
}
