import type { Author } from '@checkride/core/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, Stack } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';

import { CERTIFICATE_NAMES } from '../labels.ts';
import { useAge } from './useAge.ts';

const AVATAR = 36;

interface Props {
  author: Author;
  sentAt: number;
  isOwn?: boolean;
}

export function Byline({ author, sentAt, isOwn }: Props): ReactNode {
  const styles = useStyles();
  const age = useAge(sentAt);
  const hasRoom = useFontScale() < 1.5;
  const [initial] = author.displayName.toUpperCase();
  return (
    <Row gap="md" grow>
      {hasRoom && (
        <View aria-hidden style={[styles.avatar, isOwn && styles.own]}>
          <Text strong tone={isOwn ? 'card' : 'action'} maxFontSizeMultiplier={1}>
            {initial}
          </Text>
        </View>
      )}
      <Stack gap="none" grow>
        <Text variant="small" strong>
          {author.displayName}
        </Text>
        <Text variant="caption" tone="muted">
          {CERTIFICATE_NAMES[author.certificate]} (self-declared) · {age}
        </Text>
      </Stack>
    </Row>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    width: AVATAR,
    height: AVATAR,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  own: { backgroundColor: colors.action },
}));
