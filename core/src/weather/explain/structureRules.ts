import { celsius, clockTime, dayAndTime, hundredths, spellOut } from './phrases.ts';
import { rule } from './Rule.ts';

// Aviation Weather Handbook, FAA-H-8083-28, 24.4.1 to 24.4.3.4 and 27.3; AIM 7-1-29.

const TIME_NOTE = 'Day of the month, hour and minute. Z is Zulu time, or UTC.';
const SPAN = '(?: (\\d{4})/(\\d{4}))?';
const between = (from: string, to: string) =>
  from && ` between ${dayAndTime(from)} and ${dayAndTime(to)}`;

/** Headings, times, change groups and a forecaster's closing notes. */
export const STRUCTURE_RULES = [
  rule('METAR', 'routine weather observation'),
  rule('SPECI', 'special weather observation', 'Unscheduled: made between the routine reports.'),
  rule('TAF', 'terminal aerodrome forecast', 'In the US, it covers 5 SM around the airport.'),
  rule('AUTO', 'fully automated report', 'No person checked it or added to it.'),
  rule('COR', 'corrected report'),
  rule('NIL', 'no report is available'),
  rule('CNL', 'the forecast is canceled'),
  rule('RMK', 'remarks follow'),
  rule(/(\w{4})(?= \d{6}Z)/, (code) => `station ${code}`),
  // Only in a METAR does AUTO or the wind follow the time. A TAF has its valid period there.
  rule(
    /(\d{6})Z(?=(?: COR)? (?:AUTO|\S+(?:KT|MPS)))/,
    (time) => `observed at ${dayAndTime(time)}`,
    TIME_NOTE,
  ),
  rule(/(\d{6})Z/, (time) => `issued at ${dayAndTime(time)}`, TIME_NOTE),
  rule(
    /FM(\d{6})/,
    (time) => `from ${dayAndTime(time)}`,
    'A rapid change, usually in less than an hour. It replaces everything forecast before it.',
  ),
  rule(
    /(FM|TL|AT)(\d{4})/,
    (word, time) => `${{ FM: 'from', TL: 'until' }[word] ?? 'at'} ${clockTime(time)}`,
  ),
  rule(
    `TEMPO${SPAN}`,
    (from, to) => `temporarily${between(from, to)}`,
    'In a US forecast: more likely than not, in spells of an hour or less, for under half of the period in all.',
  ),
  rule(
    `BECMG${SPAN}`,
    (from, to) => `becoming${between(from, to)}`,
    'A gradual, lasting change. Whatever it does not mention stays as it was.',
  ),
  rule(
    `PROB(\\d\\d)( TEMPO)?${SPAN}`,
    (percent, tempo, from, to) =>
      `${percent} percent chance${tempo && ' of temporary conditions'}${between(from, to)}`,
  ),
  rule('NOSIG', 'no significant change expected'),
  rule(`AMD NOT SKED${SPAN}`, (from, to) => `amendments are not scheduled${between(from, to)}`),
  rule(
    `AMD LTD TO((?: (?:CLD|VIS|AND|WIND))+)${SPAN}`,
    (elements, from, to) =>
      `amendments are limited to ${spellOut(elements).replace(/(?<!and) (?!and)/g, ', ')}${between(from, to)}`,
  ),
  rule('AMD', 'amended forecast', 'It replaces the previous TAF.'),
  rule(
    /(AFT|TIL) (\d{6}|\d{4})Z?/,
    (word, time) => `${word === 'AFT' ? 'after' : 'until'} ${dayAndTime(time)}`,
  ),
  rule(
    /([0-3]\d[0-2]\d)\/([0-3]\d[0-2]\d)/,
    (from, to) => `valid from ${dayAndTime(from)} to ${dayAndTime(to)}`,
    'Each half is a day of the month and an hour, in Zulu time.',
  ),
  rule(
    /QNH(\d{4})INS/,
    (setting) => `lowest altimeter setting ${hundredths(setting)} inches of mercury`,
  ),
  rule(
    /T([XN])(M?\d\d)\/(\d{4})Z?/,
    (extreme, degrees, time) =>
      `${extreme === 'X' ? 'maximum' : 'minimum'} temperature ${celsius(degrees)} at ${dayAndTime(time)}`,
  ),
];
