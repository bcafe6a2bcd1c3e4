import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type Glyph } from './Icon.tsx';
import { IconTile } from './IconTile.tsx';
import { Row, Stack } from './Stack.tsx';
import { Text } from './Text.tsx';
import { radius, space, touch } from './theme/tokens.ts';
import { useFontScale } from './theme/useFontScale.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Shown at the end, as part of the row: a count or a badge. */
  trailing?: ReactNode;
  /** Buttons of their own beside the row, since one control cannot hold another. */
  actions?: ReactNode;
  /** Cuts the title and the detail after this many lines. */
  lines?: number;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  icon,
  trailing,
  actions,
  lines,
  onPress,
}: Props): ReactNode {
  const hasRoomForIcon = useFontScale() < 1.5;
  const content = (
    <>
      {icon && hasRoomForIcon && <IconTile icon={icon} />}
      <Stack gap="none" grow>
        <Text strong numberOfLines={lines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone="muted" numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {trailing}
      {onPress && !actions && <Icon icon={ChevronRight} tone="muted" size={20} />}
    </>
  );
  return (
    <Row gap="none">
      {onPress ? (
        <Touchable onPress={onPress} style={styles.main}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: touch.answer,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
