import type { TextStyle, ViewStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { control: 8, card: 12, sheet: 20, pill: 999 } as const;

/** The least size of a target: anywhere, for an answer, and in flight. */
export const touch = { minimum: 48, answer: 56, flight: 96 } as const;

/** Keeps lines readable on a tablet or laptop. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } satisfies ViewStyle;

export const fonts = {
  regular: 'Inter-Regular',
  strong: 'Inter-SemiBold',
  mono: 'AtkinsonHyperlegibleMono-Medium',
} as const;

export const typeScale = {
  tab: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.strong,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  question: { fontFamily: fonts.strong, fontSize: 22, lineHeight: 30, letterSpacing: -0.2 },
  title: { fontFamily: fonts.strong, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  readout: { fontFamily: fonts.mono, fontSize: 44, lineHeight: 48 },
} as const satisfies Record<string, TextStyle>;

/** Type that is large already grows less, or one word would not fit across a phone. */
export const maxFontScales: Partial<Record<keyof typeof typeScale, number>> = {
  question: 1.7,
  title: 1.4,
  readout: 1.4,
};
