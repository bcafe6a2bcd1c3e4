import type { Board } from '@checkride/core/contract';
import { mergeBoard } from '@checkride/core/forum';
import type { StaticScreenProps } from '@react-navigation/native';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';

import { Button } from '#ui/Button.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Screen } from '#ui/Screen.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';
import { useTitle } from '#ui/useTitle.ts';

import { useBoardPages } from '../data/queries.ts';
import { useLive } from '../data/useLive.ts';
import { BOARD_DETAILS } from '../labels.ts';
import { NotLoaded } from '../parts/NotLoaded.tsx';
import { PagedList } from '../parts/PagedList.tsx';
import { ThreadCard } from './ThreadCard.tsx';
import { WithBoard } from './WithBoard.tsx';

export function BoardScreen({ route }: StaticScreenProps<{ board: string }>): ReactNode {
  return <WithBoard name={route.params.board} content={Threads} />;
}

function Threads({ board }: { board: Board }): ReactNode {
  const navigation = useAppNavigation();
  const pages = useBoardPages(board);
  const { posts } = useLive();
  const { name, icon } = BOARD_DETAILS[board];
  useTitle(name);

  return (
    <Screen
      layout="list"
      footer={
        <Button
          label="New thread"
          icon={SquarePen}
          onPress={() => navigation.navigate('NewThread', { board })}
        />
      }
    >
      {pages.data ? (
        <PagedList
          pages={pages}
          data={mergeBoard(board, pages.data.pages, posts)}
          keyExtractor={(thread) => thread.id}
          renderItem={({ item }) => <ThreadCard thread={item} />}
          ListEmptyComponent={
            <EmptyState
              icon={icon}
              title="No threads yet"
              message={`Be the first to post in ${name}.`}
            />
          }
        />
      ) : (
        <NotLoaded query={pages} />
      )}
    </Screen>
  );
}
