import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { maxFontScales, typeScale } from './theme/tokens.ts';
import { useFontScale } from './theme/useFontScale.ts';

interface Props extends Omit<ViewProps, 'style'> {
  /** The variant of the text beside it. */
  of: keyof typeof typeScale;
}

/** In a row, holds an icon level with the first line of a paragraph. */
export function FirstLine({ of: variant, ...props }: Props): ReactNode {
  const scale = Math.min(useFontScale(), maxFontScales[variant] ?? Infinity);
  return (
    <View {...props} style={[styles.line, { height: typeScale[variant].lineHeight * scale }]} />
  );
}

const styles = StyleSheet.create({ line: { alignSelf: 'flex-start', justifyContent: 'center' } });
