import type { ReactNode } from 'react';

import { Icon, type Glyph } from './Icon.tsx';
import { Text } from './Text.tsx';
import { makeStyles } from './theme/makeStyles.ts';
import { radius, space, touch } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  grow?: boolean;
  /** The width to grow from, in place of its label's. */
  basis?: number;
}

/** A small control that is on or off. */
export function Chip({
  label,
  selected,
  icon,
  role = 'checkbox',
  grow,
  basis,
  ...props
}: Props): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'card' : 'text';
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, grow && styles.grow, { flexBasis: basis }]}
    >
      {icon && <Icon icon={icon} tone={tone} size={18} />}
      <Text variant="small" strong center tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: touch.minimum,
    minWidth: touch.minimum,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
