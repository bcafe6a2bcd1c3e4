import { REPORT_REASONS, type ReportedMessage } from '@checkride/core/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';

import { Badge } from '#ui/Badge.tsx';
import { Button } from '#ui/Button.tsx';
import { Card } from '#ui/Card.tsx';
import { IconButton } from '#ui/IconButton.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { useAppNavigation } from '#ui/useAppNavigation.ts';

import { REASON_NAMES } from '../labels.ts';
import { Byline } from '../parts/Byline.tsx';
import { useModerate } from './useModerate.ts';

export function ReportedCard({ message }: { message: ReportedMessage }): ReactNode {
  const navigation = useAppNavigation();
  const moderate = useModerate();
  const { id, threadId, author, sentAt, title, text, isHidden, reasons } = message;
  const tallies = REPORT_REASONS.map((reason) => ({
    reason,
    count: reasons.filter((given) => given === reason).length,
  })).filter(({ count }) => count > 0);
  const verdicts = [
    { verdict: 'restore', label: isHidden ? 'Restore' : 'Keep', tone: 'action' },
    { verdict: 'remove', label: 'Remove', tone: 'danger' },
    { verdict: 'ban', label: 'Ban', tone: 'danger' },
  ] as const;

  return (
    <Card>
      <Row>
        <Byline author={author} sentAt={sentAt} />
        <IconButton
          icon={MessagesSquare}
          label="Open the thread"
          onPress={() => navigation.navigate('Thread', { threadId, at: id })}
        />
      </Row>
      {title ? <Text strong>{title}</Text> : null}
      <Text selectable>{text}</Text>
      <Row wrap>
        {isHidden && <Badge icon={EyeOff} label="Hidden" tone="caution" />}
        {tallies.map(({ reason, count }) => (
          <Badge key={reason} icon={Flag} label={`${REASON_NAMES[reason]} × ${count}`} />
        ))}
      </Row>
      <Row wrap>
        {verdicts.map(({ verdict, ...look }) => (
          <Button
            key={verdict}
            {...look}
            variant="outlined"
            grow
            disabled={moderate.pending}
            onPress={() => moderate.run(message, verdict)}
          />
        ))}
      </Row>
    </Card>
  );
}
