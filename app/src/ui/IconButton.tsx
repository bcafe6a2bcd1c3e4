import type { ReactNode } from 'react';

import { Icon, type Glyph } from './Icon.tsx';
import { makeStyles } from './theme/makeStyles.ts';
import type { Tone } from './theme/themes.ts';
import { radius, touch } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface Props {
  icon: Glyph;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  outlined?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, tone = 'action', outlined, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, outlined && styles.outlined]}>
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: touch.minimum,
    height: touch.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
}));
