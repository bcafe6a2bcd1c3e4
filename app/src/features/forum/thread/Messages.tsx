import type { Message, Output } from '@checkride/core/contract';
import type { Conversation } from '@checkride/core/forum';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '#ui/Button.tsx';
import { Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { space } from '#ui/theme/tokens.ts';

import type { Pages } from '../data/queries.ts';
import { countReplies, UNTITLED } from '../labels.ts';
import { PagedList } from '../parts/PagedList.tsx';
import { MessageCard } from './MessageCard.tsx';
import { useMessageMenu } from './useMessageMenu.ts';

interface Props {
  conversation: Conversation;
  pages: Pages<Output<'readThread'>>;
  /** The message that a link pointed to. */
  markedId: string | undefined;
  /** The member's latest reply, to scroll to. */
  postedId: string | undefined;
}

export function Messages({ conversation, pages, markedId, postedId }: Props): ReactNode {
  const { thread, opener, replies } = conversation;
  const openMenu = useMessageMenu();
  const list = useRef<FlashListRef<Message>>(null);

  useEffect(() => {
    if (postedId) list.current?.scrollToEnd({ animated: false });
  }, [postedId]);

  return (
    <PagedList
      ref={list}
      pages={pages}
      data={replies}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.status}
      renderItem={({ item }) => (
        <MessageCard message={item} isMarked={item.id === markedId} onMenu={openMenu} />
      )}
      ListHeaderComponent={
        <Stack style={styles.header}>
          <Text
            role="heading"
            aria-level={2}
            variant="question"
            maxFontSizeMultiplier={1.6}
            selectable
          >
            {thread.title ?? UNTITLED}
          </Text>
          <MessageCard message={opener} isMarked={false} onMenu={openMenu} />
          <Text variant="overline" tone="muted" aria-live="polite">
            {thread.replyCount === 0 && replies.length > 0 ? 'Replies' : countReplies(thread)}
          </Text>
          {pages.hasPreviousPage && (
            <Button
              label="Show earlier replies"
              variant="outlined"
              busy={pages.isFetchingPreviousPage}
              onPress={() => void pages.fetchPreviousPage()}
            />
          )}
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: space.sm } });
