import { formatNumber } from './formatNumber.ts';

export type NumberReading =
  { kind: 'number'; value: number } | { kind: 'empty' } | { kind: 'invalid'; message: string };

/** Beyond this, a double cannot hold a converted value to two decimals. */
const LIMIT = 1e10;

/** Maps what keyboards and pasted text produce onto ASCII. */
function normalize(text: string): string {
  return (
    text
      // NFKC would read m² as a digit, so superscripts are put out of its reach first.
      .replace(/[²³¹\u2070-\u2089]/g, '^')
      .normalize('NFKC')
      .replace(/[\u200b-\u200f\u061c\ufeff]/g, '')
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/[\u0966-\u096f\u09e6-\u09ef]/g, (digit) => String((digit.charCodeAt(0) % 16) - 6))
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(/\u066b/g, '.')
      .replace(/[\u066c'’]/g, ' ')
      .trim()
  );
}

/** Thousands come in threes, or in India's twos and a three, and never after a leading zero. */
function patternFor(decimalMark: string, groupMark: string): RegExp {
  const mark = `[ ${groupMark}]`;
  const whole = `\\d*|[1-9]\\d{0,2}(?:${mark}\\d{3})+|[1-9]\\d?(?:${mark}\\d{2})+${mark}\\d{3}`;
  return new RegExp(`^([+-]?) ?(${whole})(?:[${decimalMark}](\\d*))?$`);
}

const DECIMAL_POINT = { name: 'point', pattern: patternFor('.', ',') };
const DECIMAL_COMMA = { name: 'comma', pattern: patternFor(',', '.') };

export function usesDecimalComma(locale: string): boolean {
  return formatNumber(0.5, locale).includes(',');
}

/**
 * The one reader for typed numbers. It follows the locale and never guesses: `1,320` is 1320 in
 * the US, and `29,92` is 29.92 in Germany but refused in the US.
 */
export function readNumber(text: string, locale: string): NumberReading {
  const typed = normalize(text);
  if (typed === '') return { kind: 'empty' };
  if (!/\d/.test(typed)) return { kind: 'invalid', message: 'Enter a number.' };

  const [local, foreign] = usesDecimalComma(locale)
    ? [DECIMAL_COMMA, DECIMAL_POINT]
    : [DECIMAL_POINT, DECIMAL_COMMA];
  const match = local.pattern.exec(typed);
  if (!match) {
    const example = formatNumber(12.5, locale);
    const message = foreign.pattern.test(typed)
      ? `Use a ${local.name} for decimals, as in ${example}.`
      : `Enter only a number, such as ${example}.`;
    return { kind: 'invalid', message };
  }

  const [, sign, whole = '', fraction = ''] = match;
  const size = Number(`0${whole.replace(/\D/g, '')}.${fraction}`);
  if (size >= LIMIT) return { kind: 'invalid', message: 'That number is too large.' };
  return { kind: 'number', value: sign === '-' && size > 0 ? -size : size };
}
