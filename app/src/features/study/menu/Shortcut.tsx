import type { ReactNode } from 'react';

import { Icon, type Glyph } from '#ui/Icon.tsx';
import { Text } from '#ui/Text.tsx';
import { makeStyles } from '#ui/theme/makeStyles.ts';
import { radius, space } from '#ui/theme/tokens.ts';
import { useFontScale } from '#ui/theme/useFontScale.ts';
import { Touchable } from '#ui/Touchable.tsx';

const MIN_WIDTH = 80;

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
}

/** A small tile, for a row of them that wraps. */
export function Shortcut({ icon, label, onPress }: Props): ReactNode {
  const styles = useStyles();
  const flexBasis = MIN_WIDTH * useFontScale();
  return (
    <Touchable onPress={onPress} style={[styles.shortcut, { flexBasis }]}>
      <Icon icon={icon} tone="action" />
      <Text variant="caption" strong center tone="action">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  shortcut: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
}));
