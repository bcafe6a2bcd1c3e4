import type { Post } from '@checkride/core/contract';
import { excerpt, mergeResults } from '@checkride/core/forum';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Card } from '#ui/Card.tsx';
import { EmptyState } from '#ui/EmptyState.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { useSearchPages } from '../data/queries.ts';
import { useLive } from '../data/useLive.ts';
import { BOARD_DETAILS, describeAuthor, UNTITLED } from '../labels.ts';
import { NotLoaded } from '../parts/NotLoaded.tsx';
import { PagedList } from '../parts/PagedList.tsx';
import { useAge } from '../parts/useAge.ts';

export function SearchResults({ query }: { query: string }): ReactNode {
  const pages = useSearchPages(query);
  const { posts } = useLive();
  if (!pages.data) return <NotLoaded query={pages} />;

  const found = pages.data.pages.flatMap((page) => page.posts);
  return (
    <PagedList
      pages={pages}
      data={mergeResults(found, posts)}
      keyExtractor={(post) => post.message.id}
      renderItem={({ item }) => <ResultCard post={item} query={query} />}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No messages found"
          message="A message must hold every word. Try fewer words, and spell them out in full."
        />
      }
    />
  );
}

function ResultCard({
  post: { thread, message },
  query,
}: {
  post: Post;
  query: string;
}): ReactNode {
  const navigation = useAppNavigation();
  const age = useAge(message.sentAt);
  if (message.status !== 'visible') return null;

  return (
    <Card onPress={() => navigation.navigate('Thread', { threadId: thread.id, at: message.id })}>
      <Stack gap="xs">
        <Text strong>{thread.title ?? UNTITLED}</Text>
        <Text variant="small" numberOfLines={4}>
          {excerpt(message.text, query).map(({ text, isMatch }, index) =>
            isMatch ? (
              <Text key={index} variant="small" tone="action" strong>
                {`${text} `}
              </Text>
            ) : (
              `${text} `
            ),
          )}
        </Text>
        <Text variant="caption" tone="muted">
          {BOARD_DETAILS[thread.board].name} · {describeAuthor(message.author)} · {age}
        </Text>
      </Stack>
    </Card>
  );
}
