import type { Message, VisibleMessage } from '@checkride/core/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';

import { Card } from '#ui/Card.tsx';
import { Icon } from '#ui/Icon.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { space } from '#ui/theme/tokens.ts';

import { Byline } from '../parts/Byline.tsx';
import { useSession } from '../session/useSession.ts';

const WITHHELD = {
  hidden: 'Hidden pending moderation',
  removed: 'Removed by a moderator',
  deleted: 'Deleted by its author',
  blocked: 'From a member you blocked',
};

interface Props {
  message: Message;
  /** It is what a link or a search result pointed to. */
  isMarked: boolean;
  onMenu: (message: VisibleMessage) => void;
}

export function MessageCard({ message, isMarked, onMenu }: Props): ReactNode {
  const styles = useStyles();
  const { account } = useSession();

  if (message.status !== 'visible') {
    return (
      <Row style={styles.withheld}>
        <Icon icon={EyeOff} tone="muted" size={16} />
        <Text variant="small" tone="muted" grow>
          {WITHHELD[message.status]}
        </Text>
      </Row>
    );
  }
  const { author, sentAt, text } = message;
  return (
    <Card role="article" style={[styles.card, isMarked && styles.marked]}>
      <Row style={styles.header}>
        <Byline author={author} sentAt={sentAt} isOwn={author.id === account.id} />
        <IconButton
          icon={Ellipsis}
          tone="muted"
          label={`Options for the message from ${author.displayName}`}
          onPress={() => onMenu(message)}
        />
      </Row>
      <Text selectable>{text}</Text>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  // Stacked accents must not spill over other members' messages.
  card: { gap: space.sm, paddingTop: space.sm, overflow: 'hidden' },
  marked: { borderColor: colors.action, borderLeftWidth: space.xs },
  header: { marginRight: -space.md },
  withheld: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
