import { BOARDS, type Board } from '@checkride/core/contract';
import type { ComponentType, ReactNode } from 'react';

import { Screen } from '#ui/Screen.tsx';

import { NothingHere } from '../parts/NothingHere.tsx';
import { MembersOnly } from '../session/MembersOnly.tsx';

interface Props {
  /** From a link, so it may name no board. */
  name: string;
  content: ComponentType<{ board: Board }>;
}

export function WithBoard({ name, content: Content }: Props): ReactNode {
  const board = BOARDS.find((known) => known === name.toLowerCase());
  return board ? (
    <MembersOnly>
      <Content key={board} board={board} />
    </MembersOnly>
  ) : (
    <Screen layout="list">
      <NothingHere />
    </Screen>
  );
}
