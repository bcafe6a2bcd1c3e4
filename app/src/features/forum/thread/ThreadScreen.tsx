import { mergeThread } from '@checkride/core/forum';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Screen } from '#ui/Screen.tsx';
import { Text } from '#ui/Text.tsx';
import { useTitle } from '#ui/useTitle.ts';

import { isGone } from '../data/failures.ts';
import { useThreadPages } from '../data/queries.ts';
import { useLive } from '../data/useLive.ts';
import { BOARD_DETAILS } from '../labels.ts';
import { NotLoaded } from '../parts/NotLoaded.tsx';
import { MembersOnly } from '../session/MembersOnly.tsx';
import { useSession } from '../session/useSession.ts';
import { Messages } from './Messages.tsx';
import { ReplyBox } from './ReplyBox.tsx';

type Params = {
  threadId: string;
  /** A message to open at. */
  at?: string;
};

export function ThreadScreen({ route: { params } }: StaticScreenProps<Params>): ReactNode {
  return (
    <MembersOnly>
      <OpenThread
        key={`${params.threadId}:${params.at}`}
        threadId={params.threadId}
        at={params.at}
      />
    </MembersOnly>
  );
}

function OpenThread({ threadId, at }: Params): ReactNode {
  const { account } = useSession();
  const { posts } = useLive();
  const [from, setFrom] = useState(at);
  const [postedId, setPostedId] = useState<string>();
  const pages = useThreadPages(threadId, from);
  const conversation = mergeThread(pages.data?.pages ?? [], posts);

  const board = conversation?.thread.board;
  useTitle(board && BOARD_DETAILS[board].name);

  // The box also shows while the thread cannot be loaded, since it may hold an unsent reply.
  const footer =
    account.isBanned || conversation?.thread.isListed === false ? (
      <Text variant="small" tone="muted" center>
        {account.isBanned
          ? 'This account is banned from posting.'
          : 'You cannot reply to this thread.'}
      </Text>
    ) : (
      <ReplyBox
        threadId={threadId}
        onPosted={({ message }) => {
          if (pages.hasNextPage) setFrom(undefined);
          if (pages.isError) void pages.refetch();
          setPostedId(message.id);
        }}
      />
    );

  return (
    <Screen layout="list" footer={!isGone(pages.error) && footer}>
      {conversation ? (
        <Messages conversation={conversation} pages={pages} markedId={at} postedId={postedId} />
      ) : (
        <NotLoaded query={pages} />
      )}
    </Screen>
  );
}
