import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { makeStyles } from './theme/makeStyles.ts';
import { radius, space } from './theme/tokens.ts';
import { Touchable } from './Touchable.tsx';

interface Props extends ViewProps {
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: Props): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={[styles.card, style]} />
  ) : (
    <View {...props} style={[styles.card, style]} />
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
}));
