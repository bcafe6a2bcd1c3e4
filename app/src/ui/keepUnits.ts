const SPACE_BEFORE_UNIT = /(\d|ft) (?=(?:°C|lb|in|ft|kt|gal|NM|SM|min|AGL)\b)/g;

/** Stops a line from breaking between a number and its unit. */
export function keepUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00a0');
}
