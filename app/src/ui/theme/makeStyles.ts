import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

import type { Colors } from './themes.ts';
import { useTheme } from './useTheme.ts';

type Styles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Makes a hook that gives a style sheet in the current theme, built once for each theme. */
export function makeStyles<const T extends Styles>(build: (colors: Colors) => T): () => T {
  const sheets = new Map<Colors, T>();
  const sheetFor = (colors: Colors): T => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useTheme().colors);
  };
}
