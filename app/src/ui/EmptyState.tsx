import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { Glyph } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { space } from './theme/tokens.ts';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
  /** Small print, such as a technical cause. */
  detail?: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Fills the place of content that is missing, refused or broken, and says what to do next. */
export function EmptyState({ icon, title, message, detail, children }: Props): ReactNode {
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <IconTile icon={icon} size={64} />
      <Text role="heading" aria-level={2} variant="question" center>
        {title}
      </Text>
      <Text tone="muted" center>
        {message}
      </Text>
      {detail ? (
        <Text variant="caption" tone="muted" center selectable>
          {detail}
        </Text>
      ) : null}
      <Stack gap="sm" style={styles.actions}>
        {children}
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
  },
  actions: { minWidth: 200, maxWidth: '100%', marginTop: space.sm },
});
