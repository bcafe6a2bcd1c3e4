import {
  celsius,
  clockTime,
  hundredsOfFeet,
  hundredths,
  POINT,
  spellOut,
  weatherOf,
} from './phrases.ts';
import { rule } from './Rule.ts';

// Aviation Weather Handbook, FAA-H-8083-28, 24.4.3.12 to 24.4.3.14. It leaves out the numbered climate
// groups, which follow metar-taf-parser and the National Weather Service's ASOS key.

const PLACE = `((?:[ -](?:DSNT|OHD|VC|ALQDS|ALQS|AND|THRU|MOV|STNR|${POINT})(?=[ .=-]|$))*)`;
const MILES = '(M?(?:\\d \\d/\\d\\d?|\\d/\\d\\d?|\\d\\d?))';
const SENSOR_SITE = '(?: RWY ?(\\d\\d[LCR]?))';
const COVER = '(FEW|SCT|BKN|OVC)';

const OUT_OF_SERVICE: Record<string, string> = {
  PWINO: 'the present-weather sensor',
  PNO: 'the rain gauge',
  FZRANO: 'the freezing-rain sensor',
  TSNO: 'the lightning detector',
  VISNO: 'the second visibility sensor',
  CHINO: 'the second ceiling sensor',
};

const PRECIPITATION_PERIODS: Record<string, string> = {
  P: 'since the last hourly report',
  6: 'in the last 3 or 6 hours',
  7: 'in the last 24 hours',
};

/** Remarks as they are coded in the US. */
export const REMARK_RULES = [
  rule(/A[O0]1/, 'automated station without a precipitation discriminator'),
  rule(/A[O0]2/, 'automated station with a precipitation discriminator'),
  rule('AO2A', 'automated station with a precipitation discriminator, augmented by an observer'),
  rule(
    /PK WND (\d{3})(\d{2,3})\/(\d{4}|\d\d)/,
    (direction, knots, time) =>
      `peak wind from ${direction}° true at ${Number(knots)} kt, at ${clockTime(time)}`,
  ),
  rule(
    /WSHFT (\d{4}|\d\d)( FROPA)?/,
    (time, front) => `wind shift at ${clockTime(time)}${front && ', as a front passed'}`,
  ),
  rule(`TWR VIS ${MILES}`, (miles) => `visibility from the tower ${spellOut(miles)} SM`),
  rule(`SFC VIS ${MILES}`, (miles) => `visibility at the surface ${spellOut(miles)} SM`),
  rule(
    `VIS ${MILES}V${MILES}(?:SM)?`,
    (least, most) => `visibility varying between ${spellOut(least)} and ${spellOut(most)} SM`,
  ),
  rule(
    `VIS (${POINT}(?:-${POINT})?) ${MILES}`,
    (sector, miles) => `visibility ${spellOut(miles)} SM to the ${spellOut(sector)}`,
  ),
  rule(
    `VIS ${MILES}${SENSOR_SITE}`,
    (miles, runway) => `visibility ${spellOut(miles)} SM at runway ${runway}`,
  ),
  rule(
    /CIG (\d{3})V(\d{3})/,
    (least, most) => `ceiling varying between ${hundredsOfFeet(least)} and ${hundredsOfFeet(most)}`,
  ),
  rule(
    `CIG (\\d{3})${SENSOR_SITE}`,
    (height, runway) => `ceiling ${hundredsOfFeet(height)} at runway ${runway}`,
  ),
  rule(
    `${COVER}(\\d{3})? V ${COVER}`,
    (one, height, other) =>
      `cloud layer${height && ` at ${hundredsOfFeet(height)}`} varying between ${spellOut(one)} and ${spellOut(other)}`,
  ),
  rule(
    `(FG|BR|FU|HZ|DU|BLSN|BLDU) ${COVER}(\\d{3})`,
    (cause, cover, height) =>
      `${weatherOf(cause)} hiding the sky: ${spellOut(cover)} at ${Number(height) ? hundredsOfFeet(height) : 'the surface'}`,
  ),
  rule(`((?:OCNL |FRQ |CONS )?LTG)((?:IC|CG|CC|CA)*)${PLACE}`, (lightning, kinds, place) => {
    const named = kinds.match(/../g)?.map(spellOut).join(', ');
    return {
      meaning: `${spellOut(lightning)}${named ? ` (${named})` : ''} ${spellOut(place)}`.trim(),
      note: place.includes('DSNT')
        ? 'From an automated station, distant is 10 to 30 NM.'
        : undefined,
    };
  }),
  rule(
    `(CB|TCU|TS|ACSL|SCSL|CCSL|VIRGA|VCSH|VCFG|TORNADO|FUNNEL CLOUD|WATERSPOUT)${PLACE}`,
    (what, place) => ({
      meaning: spellOut(`${what}${place}`),
      note: place.includes('DSNT') ? 'Distant is more than 10 SM away.' : undefined,
    }),
  ),
  rule(/((?:[A-Z]*[BE](?:\d{4}|\d\d))+)/, explainBeginningsAndEnds),
  rule(
    `GR ((?:LESS THAN )?)${MILES}`,
    (less, size) => `largest hailstones ${spellOut(less + size)} inches across`,
  ),
  rule('PRESRR', 'pressure rising rapidly', 'At least 0.06 inches of mercury an hour.'),
  rule('PRESFR', 'pressure falling rapidly', 'At least 0.06 inches of mercury an hour.'),
  rule(
    /SLP(\d{3})/,
    (tenths) =>
      `sea-level pressure ${(Number(tenths) / 10 + (tenths < '550' ? 1000 : 900)).toFixed(1)} millibars`,
    'Tens, units and tenths. The leading 9 or 10 is left out.',
  ),
  rule('SLPNO', 'sea-level pressure is not available'),
  rule('RVRNO', 'runway visual range is not available'),
  rule(
    `(${Object.keys(OUT_OF_SERVICE).join('|')})${SENSOR_SITE}?`,
    (code, runway) => `${OUT_OF_SERVICE[code]}${runway && `, at runway ${runway},`} is not working`,
  ),
  rule(/\$/, 'the automated station needs maintenance'),
  rule('NOSPECI', 'this station makes no special reports'),
  rule(
    /(FIRST|LAST)(?= \$|$)/,
    (which) => `the ${which.toLowerCase()} report of a part-time station`,
  ),
  rule(
    /SNINCR (\d+)\/(\d+)/,
    (gain, depth) =>
      `snow increasing rapidly: ${gain} inches in the last hour, with ${depth} on the ground`,
  ),
  rule(
    /T([01]\d{3})([01]\d{3})?/,
    (temperature, dewpoint) =>
      `temperature ${celsius(temperature)}${dewpoint && `, dew point ${celsius(dewpoint)}`}`,
    'To a tenth of a degree. A leading 1 means below zero.',
  ),
  rule(/([P67])(\d{4}|\/{4})/, (period, amount) => ({
    meaning: `${inches(amount)} of precipitation ${PRECIPITATION_PERIODS[period]}`,
    note:
      period === '6'
        ? 'Six hours in the reports for 00, 06, 12 and 18Z, and otherwise three.'
        : undefined,
  })),
  rule(
    /I([136])(\d{3})/,
    (hours, amount) =>
      `${inches(amount)} of ice built up in the last ${hours === '1' ? 'hour' : `${hours} hours`}`,
  ),
  rule(/1([01]\d{3})/, (degrees) => `highest temperature of the last 6 hours ${celsius(degrees)}`),
  rule(/2([01]\d{3})/, (degrees) => `lowest temperature of the last 6 hours ${celsius(degrees)}`),
  rule(
    /4([01]\d{3})([01]\d{3})/,
    (high, low) => `24-hour high ${celsius(high)} and low ${celsius(low)}`,
  ),
  rule(/5([0-8])(\d{3})/, (character, tenths) =>
    Number(tenths) === 0
      ? 'pressure the same as 3 hours ago'
      : `pressure ${character < '4' ? 'up' : 'down'} ${(Number(tenths) / 10).toFixed(1)} millibars in 3 hours`,
  ),
  rule(/4\/(\d{3})/, (depth) => `${Number(depth)} inches of snow on the ground`),
];

function inches(digits: string): string {
  if (digits.includes('/')) return 'an unknown amount';
  return Number(digits) === 0 ? 'a trace' : `${hundredths(digits)} inches`;
}

/** `RAB05E30SNB20`. An event without a time shares the next one's: `RAESNB42`. */
function explainBeginningsAndEnds(group: string): string | null {
  const events = [...group.matchAll(/((?:[A-Z]{2})*?)([BE])(\d+|(?=(?:[A-Z]{2})+[BE]))/g)];
  const phrases = events.map(([, code = '', event, time], index) => {
    const subject = code || index === 0 ? weatherOf(code)?.replace('moderate ', '') : 'and';
    const when = time ? ` at ${clockTime(time)}` : '';
    return subject && `${subject} ${event === 'B' ? 'began' : 'ended'}${when}`;
  });
  return phrases.includes(undefined) ? null : phrases.join(', ').replaceAll(', and', ' and');
}
