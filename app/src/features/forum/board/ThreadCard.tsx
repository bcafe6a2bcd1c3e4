import type { Thread } from '@checkride/core/contract';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';

import { Card } from '#ui/Card.tsx';
import { Icon } from '#ui/Icon.tsx';
import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { countReplies, describeAuthor, UNTITLED } from '../labels.ts';
import { useAge } from '../parts/useAge.ts';

export function ThreadCard({ thread }: { thread: Thread }): ReactNode {
  const navigation = useAppNavigation();
  const { id, title, author, replyCount, lastActivityAt } = thread;
  const age = useAge(lastActivityAt);
  const tone = replyCount > 0 ? 'action' : 'muted';

  return (
    <Card onPress={() => navigation.navigate('Thread', { threadId: id })}>
      <Stack gap="xs">
        <Text strong tone={title ? 'text' : 'muted'}>
          {title ?? UNTITLED}
        </Text>
        <Row wrap spread>
          <Text variant="caption" tone="muted">
            {author ? `${describeAuthor(author)} · ${age}` : age}
          </Text>
          <Row gap="xs">
            <Icon icon={MessageSquare} tone={tone} size={14} />
            <Text variant="caption" tone={tone}>
              {countReplies(thread)}
            </Text>
          </Row>
        </Row>
      </Stack>
    </Card>
  );
}
