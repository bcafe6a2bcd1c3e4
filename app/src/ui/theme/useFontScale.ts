import { Platform, useWindowDimensions } from 'react-native';

/** React Native scales text by the phone's setting, but leaves a browser's setting to us. */
export const browserFontScale =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** How much larger than normal the user likes text, for layouts that must make room. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * browserFontScale;
}
