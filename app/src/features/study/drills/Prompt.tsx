import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '#ui/Card.tsx';
import { type Glyph, Icon } from '#ui/Icon.tsx';
import { Row } from '#ui/Stack.tsx';
import { Text } from '#ui/Text.tsx';
import type { Tone } from '#ui/theme/themes.ts';
import { space } from '#ui/theme/tokens.ts';
import { useTheme } from '#ui/theme/useTheme.ts';
import { useAnnouncement } from '#ui/useAnnouncement.ts';
import { useLandscape } from '#ui/useLandscape.ts';

/** About how many letters of body text a phone's line holds. */
const ONE_LINE = 36;

export interface PromptProps {
  tone: Tone;
  icon: Glyph;
  /** A short line above the message. */
  lead: string;
  message: string;
  detail?: string;
}

/** What the instructor says. Its height is steady, so the panel below never moves under a thumb. */
export function Prompt({ tone, icon, lead, message, detail }: PromptProps): ReactNode {
  const { colors } = useTheme();
  const landscape = useLandscape();
  useAnnouncement([lead, message, detail].join('\n'));
  return (
    <Card
      role="status"
      aria-live="polite"
      style={[styles.card, !landscape && styles.steady, { borderColor: colors[tone] }]}
    >
      <Row gap="xs">
        <Icon icon={icon} tone={tone} size={16} />
        <Text variant="caption" strong tone={tone} grow>
          {lead}
        </Text>
      </Row>
      <Text variant={message.length > ONE_LINE ? 'small' : 'body'} strong>
        {message}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  steady: { minHeight: 104 },
});
