interface NumberStyle {
  /** Exactly this many. Left out, the number keeps the decimals it has. */
  decimals?: number;
  /** Whether thousands are set apart, as in `1,320`. */
  grouped?: boolean;
}

const MAX_DECIMALS = 10;

// Building a formatter is slow on phones, where it crosses into the platform's own library.
const formatters = new Map<string, Intl.NumberFormat>();

function formatterFor(locale: string, { decimals, grouped = true }: NumberStyle) {
  const key = `${locale} ${decimals} ${grouped}`;
  let formatter = formatters.get(key);
  if (!formatter) {
    formatter = new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals ?? 0,
      maximumFractionDigits: decimals ?? MAX_DECIMALS,
      useGrouping: grouped,
    });
    formatters.set(key, formatter);
  }
  return formatter;
}

/** Writes a number in the locale's way, so that `readNumber` reads it back. Never gives `-0.00`. */
export function formatNumber(value: number, locale: string, style: NumberStyle = {}): string {
  const scale = 10 ** (style.decimals ?? MAX_DECIMALS);
  // Rounded here, since Apple's formatter takes halves to the even digit. Without `toPrecision`,
  // binary noise would round 0.635, held as 0.63499…, down.
  const size = Math.round(Number((Math.abs(value) * scale).toPrecision(15))) / scale;
  return formatterFor(locale, style).format(value < 0 && size > 0 ? -size : size);
}
