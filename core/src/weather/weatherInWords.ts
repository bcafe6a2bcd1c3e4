import type { IWeatherCondition } from 'metar-taf-parser';

// Aviation Weather Handbook, FAA-H-8083-28, 24.4.3.8.

const PRECIPITATION: Record<string, string> = {
  DZ: 'drizzle',
  RA: 'rain',
  SN: 'snow',
  SG: 'snow grains',
  PL: 'ice pellets',
  GS: 'snow pellets',
};

/** These are never called moderate. */
const OTHER_PHENOMENA: Record<string, string> = {
  IC: 'ice crystals',
  GR: 'hail',
  UP: 'unknown precipitation',
  BR: 'mist',
  FG: 'fog',
  FU: 'smoke',
  VA: 'volcanic ash',
  DU: 'dust',
  SA: 'sand',
  HZ: 'haze',
  PY: 'spray',
  PO: 'dust or sand whirls',
  SQ: 'squalls',
  FC: 'funnel cloud',
  SS: 'sandstorm',
  DS: 'dust storm',
  TS: 'thunderstorm',
};

const ADJECTIVES: Record<string, string> = {
  '-': 'light',
  '+': 'heavy',
  MI: 'shallow',
  PR: 'partial',
  BC: 'patches of',
  DR: 'low drifting',
  BL: 'blowing',
  FZ: 'freezing',
};

/** `+TSRA` is `thunderstorm with heavy rain`: the sign belongs to the precipitation. */
export function weatherInWords(condition: IWeatherCondition): string {
  const sign: string = condition.intensity ?? '';
  const descriptor: string = condition.descriptive ?? '';
  const codes: string[] = condition.phenomenons;
  if (sign === '+' && codes[0] === 'FC') return 'tornado or waterspout';

  const falls = codes.some((code) => code in PRECIPITATION) && !['BL', 'DR'].includes(descriptor);
  const storm = codes.length > 0 ? 'thunderstorm with' : 'thunderstorm';
  return [
    descriptor === 'TS' && storm,
    codes.length > 0 && (sign === '' && falls ? 'moderate' : ADJECTIVES[sign]),
    ADJECTIVES[descriptor],
    codes.map((code) => PRECIPITATION[code] ?? OTHER_PHENOMENA[code]).join(' and '),
    descriptor === 'SH' && 'showers',
    sign === 'VC' && 'in the vicinity',
  ]
    .filter(Boolean)
    .join(' ');
}
