const UNITS: Record<string, string> = {
  lb: 'pounds',
  ft: 'feet',
  kt: 'knots',
  gal: 'gallons',
  SM: 'statute miles',
  NM: 'nautical miles',
  KIAS: 'knots indicated',
  KCAS: 'knots calibrated',
  inHg: 'inches of mercury',
};
const UNIT = new RegExp(`\\b(${Object.keys(UNITS).join('|')})\\b`, 'g');

/** Pilots say these as words. Other short runs of capitals they spell. */
const SAID_AS_WORDS = new Set(['TAF', 'AIM', 'ON', 'OFF', 'UP', 'AND', 'OIL', 'NAV', 'MAP', 'LOW']);

/** A question as an examiner would say it, for a voice that knows nothing of flying. */
export function spoken(text: string): string {
  return text
    .replace(UNIT, (unit) => UNITS[unit] ?? unit)
    .replace(/\b[A-Z]{2,3}\b/g, (capitals) =>
      SAID_AS_WORDS.has(capitals) ? capitals.toLowerCase() : [...capitals].join('-'),
    );
}
