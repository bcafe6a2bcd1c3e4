import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import type { Tone } from './theme/themes.ts';
import { fonts, maxFontScales, typeScale } from './theme/tokens.ts';
import { browserFontScale } from './theme/useFontScale.ts';
import { useTheme } from './theme/useTheme.ts';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  strong?: boolean;
  /** For reports, clocks and numbers. */
  mono?: boolean;
  center?: boolean;
  /** Takes the free width in a row, and wraps within it. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  mono,
  center,
  grow,
  maxFontSizeMultiplier = maxFontScales[variant],
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  const styled = [
    variants[variant],
    { color: colors[tone] },
    strong && styles.strong,
    mono && styles.mono,
    center && styles.center,
    grow && styles.grow,
    style,
  ];
  const scale = Math.min(browserFontScale, maxFontSizeMultiplier ?? Infinity);
  return (
    <NativeText
      {...props}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styled, scale !== 1 && scaled(StyleSheet.flatten(styled), scale)]}
    />
  );
}

function scaled(style: TextStyle | null | undefined, scale: number): TextStyle {
  const { fontSize = 0, lineHeight = 0 } = style ?? {};
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  strong: { fontFamily: fonts.strong },
  mono: { fontFamily: fonts.mono },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
