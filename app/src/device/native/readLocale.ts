import { usesDecimalComma } from '@checkride/core/numbers';
import { getLocales } from 'expo-localization';

/**
 * The phone's locale, unless that would refuse the one decimal mark on its number pad. An iPhone
 * takes the mark from its region or number format, which need not go with its language.
 */
export function readLocale(): string {
  const [{ languageTag, decimalSeparator }] = getLocales();
  const padHasComma = decimalSeparator === ',';
  if (padHasComma === usesDecimalComma(languageTag)) return languageTag;
  return padHasComma ? 'en-DE' : 'en-US';
}
