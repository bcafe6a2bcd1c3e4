import { describeVisibility, describeWind, formatFeet } from '../describeConditions.ts';
import { readConditions } from '../readConditions.ts';
import { celsius, hundredsOfFeet, hundredths, POINT, spellOut, weatherOf } from './phrases.ts';
import { rule, type Explanation } from './Rule.ts';

// Aviation Weather Handbook, FAA-H-8083-28, 24.4.3.5 to 24.4.3.11 and 27.3.2; AIM 7-1-29.

const COVER_NOTES: Record<string, string> = {
  FEW: 'Up to 2/8 of the sky. Not a ceiling.',
  SCT: '3/8 to 4/8 of the sky. Not a ceiling.',
  BKN: '5/8 to 7/8 of the sky. The lowest broken or overcast layer is the ceiling.',
  OVC: 'The whole sky. The lowest broken or overcast layer is the ceiling.',
};

const WEATHER_NOTES: [RegExp, string][] = [
  [/^VCSH/, 'In the US, 5 to 10 SM from the airport. In a METAR, the showers can also be closer.'],
  [/^VC/, 'In the US, vicinity means 5 to 10 SM from the airport.'],
  [/^[-+]TS../, 'The sign gives the strength of the precipitation, not of the storm.'],
  [/^BR$/, 'Reported with a visibility of 5/8 to 6 SM. Below that, it is fog.'],
  [/^FG$/, 'Reported with a visibility under 5/8 SM.'],
  [/^[-+]?(SH|FZ|TS)?(RA|SN|DZ|PL|SG)/, 'Minus is light, no sign is moderate, and plus is heavy.'],
  [/GS$/, 'GS can also stand for small hail.'],
];

const RVR_TRENDS: Record<string, string> = { U: ', rising', D: ', falling', N: ', not changing' };

/** The groups that describe weather, which METARs and TAFs share. */
export const CONDITION_RULES = [
  rule(/WS(\d{3})\/(\S+KT)/, (height, wind) => {
    const top = describeWind(readConditions([wind]));
    return top && `wind shear up to ${hundredsOfFeet(height)} AGL, where the wind is ${top}`;
  }),
  rule(/WS (?:ALL RWY|R(?:WY)?(\d\d[LCR]?))/, (runway) =>
    runway ? `wind shear on runway ${runway}` : 'wind shear on all runways',
  ),
  rule(/(\S+ ?(?:KT|MPS|KMH))/, explainWind),
  rule(/(\d{3})V(\d{3})/, (from, to) => `wind varying between ${from}° and ${to}° true`),
  rule(
    /([PM]?(?:\d )?\d[\d/]* ?SM)/,
    (group) => `visibility ${describeVisibility(readConditions([group])) ?? 'not available'}`,
    'In statute miles, not nautical.',
  ),
  rule(/(\d\d?) ?KM/, (kilometers) => `visibility ${Number(kilometers)} km`),
  rule(`(\\d{4})(?:NDV|(${POINT}))?`, explainMetricVisibility),
  rule(/R(\d\d[LCR]?)\/([PM]?\d{4})(?:V([PM]?\d{4}))?(FT)?\/?([UDN])?/, explainRunwayRange),
  rule(/R(\d\d[LCR]?)\/(?:CLRD|[\d/]{4})[\d/]{2}/, (runway) => `surface code for runway ${runway}`),
  rule(/(FEW|SCT|BKN|OVC)(\d{3}|\/{3})(CB|TCU)?\/*/, explainLayer),
  rule(/\/+(CB|TCU)/, spellOut),
  rule(
    /VV(\d{3})?\/*/,
    (height) =>
      `indefinite ceiling, vertical visibility ${height ? hundredsOfFeet(height) : 'unknown'}`,
    'Something at the surface, such as fog, hides the sky. This counts as the ceiling.',
  ),
  rule(
    'CLR',
    'clear at or below 12,000 ft',
    'From an automated station. There may be higher clouds.',
  ),
  rule('SKC', 'sky clear'),
  rule('NSC', 'no significant cloud'),
  rule('NCD', 'no cloud detected by an automated station'),
  rule(
    'NSW',
    'no significant weather',
    'It ends weather such as rain or snow. It says nothing of clouds, visibility or wind.',
  ),
  rule(
    'CAVOK',
    'ceiling and visibility OK',
    'Visibility of 10 km or more, no cloud below 5,000 ft, no cumulonimbus and no significant weather.',
  ),
  rule(/(M?\d\d)\/(M?\d\d)?\/*/, (temperature, dewpoint) => ({
    meaning: `temperature ${celsius(temperature)}, dew point ${dewpoint ? celsius(dewpoint) : 'not available'}`,
    note: 'The dew point is the temperature at which this air would be saturated. M means below zero.',
  })),
  rule(/A(\d{4})/, (setting) => `altimeter ${hundredths(setting)} inches of mercury`),
  rule(/Q(\d{4})/, (setting) => `altimeter ${Number(setting)} hectopascals`),
  rule(/RE([A-Z]{2,6})/, (group) => weatherOf(group)?.replace(/^(moderate )?/, 'recent ') ?? null),
  rule(/([-+A-Z][-+A-Z/]+)/, (group) => {
    const meaning = weatherOf(group);
    const note = WEATHER_NOTES.find(([pattern]) => pattern.test(group))?.[1];
    return meaning === null ? null : { meaning, note };
  }),
  rule(/\/+SM/, 'visibility not available'),
  rule(/[AQ]?\/+/, 'not available'),
];

function explainWind(group: string): Explanation {
  const conditions = readConditions([group.replace(' ', '')]);
  const wind = describeWind(conditions);
  if (conditions.windDir === null || wind === 'calm')
    return { meaning: `wind ${wind ?? 'not available'}` };
  return {
    meaning: `wind from ${wind}`,
    note: group.endsWith('KT')
      ? 'A written METAR or TAF gives the true direction. ATIS, ASOS and AWOS broadcasts give the magnetic one.'
      : 'The report gives a metric speed, converted here to knots.',
  };
}

function explainMetricVisibility(meters: string, direction: string): string {
  const distance = meters === '9999' ? '10 km or more' : `${Number(meters)} meters`;
  const toward = direction && ` to the ${spellOut(direction)}`;
  return `visibility ${distance} (${describeVisibility(readConditions([meters]))})${toward}`;
}

function explainRunwayRange(...captures: string[]): Explanation {
  const [runway, least = '', most, inFeet, trend = ''] = captures;
  const length = (coded: string) => {
    const value = Number(coded.slice(-4));
    return `${spellOut(coded.slice(0, -4))} ${inFeet ? formatFeet(value) : `${value} meters`}`.trim();
  };
  const range = most ? `varying from ${length(least)} to ${length(most)}` : length(least);
  return {
    meaning: `runway ${runway} visual range ${range}${RVR_TRENDS[trend] ?? ''}`,
    note: 'How far a pilot can see down that runway, measured by an instrument.',
  };
}

function explainLayer(cover: string, height: string, type: string): Explanation {
  const layer = `${spellOut(cover)} ${spellOut(type) || (cover === 'OVC' ? 'layer' : 'clouds')}`;
  const base = height === '///' ? 'of unknown height' : `at ${hundredsOfFeet(height)} AGL`;
  return { meaning: `${layer} ${base}`, note: COVER_NOTES[cover] };
}
