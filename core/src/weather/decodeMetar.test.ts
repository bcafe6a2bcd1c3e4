import { array, assert, constantFrom, nat, oneof, property, string } from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  decodeMetar,
  decodeTaf,
  describeVisibility,
  explainReport,
  forecastTimeline,
} from './index.ts';

const issuedAt = new Date('2027-03-12T17:53Z');
const decode = (body) => decodeMetar(`METAR KXYZ 121753Z ${body}`, issuedAt);

test('decodes an ordinary report', () => {
  expect(decode('27008G18KT 240V300 1 1/2SM -RA BR SCT004 OVC012 02/M01 A3001')).toEqual({
    observedAt: issuedAt.getTime(),
    windDir: 270,
    windKt: 8,
    gustKt: 18,
    windRange: [240, 300],
    visSm: 1.5,
    visQualifier: null,
    weather: ['light rain', 'mist'],
    sky: 'reported',
    ceilingFt: 1200,
    flightCategory: 'IFR',
    tempC: 2,
    dewpointC: -1,
    altimeterInHg: 30.01,
  });
});

test.each([
  ['10SM OVC004', 'LIFR'],
  ['10SM OVC005', 'IFR'],
  ['10SM BKN009', 'IFR'],
  ['10SM BKN010', 'MVFR'],
  ['10SM BKN030', 'MVFR'],
  ['10SM SCT002 BKN031', 'VFR'],
  ['3/4SM CLR', 'LIFR'],
  ['1SM CLR', 'IFR'],
  ['4800 NSC', 'IFR'],
  ['3SM CLR', 'MVFR'],
  ['5SM CLR', 'MVFR'],
  ['6SM CLR', 'VFR'],
  ['CAVOK', 'VFR'],
])('%s is %s', (groups, category) => {
  expect(decode(`27008KT ${groups} 22/12 A3001`).flightCategory).toBe(category);
});

test.each([
  [
    'a ceiling on the ground',
    '00000KT 5SM BR BKN000 OVC020',
    { ceilingFt: 0, flightCategory: 'LIFR' },
  ],
  ['sixteenths of a mile', '00000KT 3/16SM FG VV001', { visSm: 0.1875 }],
  ['eighths of a mile', '00000KT 5/8SM BR CLR', { visSm: 0.625 }],
  ['kilometres', '09010KT 30KM FEW020', { visSm: expect.closeTo(18.64), flightCategory: 'VFR' }],
  ['slashes after a height', '09010KT 9999NDV VV003///', { ceilingFt: 300 }],
  ['an estimated wind', 'E22012G20KT 10SM CLR', { windDir: 220, windKt: 12, gustKt: 20 }],
  ['a wind of 100 kt or more', '340112G140KT 1SM OVC005', { windKt: 112, gustKt: 140 }],
  ['metres a second', '24010G15MPS 9999 NSC', { windKt: 19, gustKt: 29 }],
  ['kilometres an hour', '24037KMH 9999 NSC', { windKt: 20 }],
  ['a wind without its unit', '22013 9999 NSC', { windDir: 220, windKt: 13 }],
  ['a wind without a direction', '///07KT 9999 NCD', { windDir: null, windKt: 7 }],
  ['a range after an unreadable wind', '/////KT 100V160 10SM CLR', { windKt: null, visSm: 10 }],
  ['visibility in one direction only', '09010KT 1500SW BR NSC', { flightCategory: 'LIFR' }],
  ['a least visibility as well', '09010KT 9000 1500SW NSC', { flightCategory: 'VFR' }],
  ['spaces inside groups', '27008 KT 1/ 2 SM OVC 003', { windKt: 8, visSm: 0.5, ceilingFt: 300 }],
  ['groups run together', '27008KT11/2SM SCT005BKN008', { windKt: 8, visSm: 1.5, ceilingFt: 800 }],
  ['lower case and line breaks', '27008kt\n  2sm\tovc009=', { visSm: 2, ceilingFt: 900 }],
  [
    'a trend',
    '27008KT 9999 SCT040 TEMPO 18020KT 0500 BKN002',
    { windKt: 8, flightCategory: 'VFR' },
  ],
  ['a trend without a keyword', '27008KT 9999 SCT040 Q1013 BLU 3000 BKN006', { ceilingFt: null }],
  ['cloud in a remark', '27008KT 10SM SCT040 RMK FU BKN005', { ceilingFt: null }],
  ['no dew point', '27008KT 10SM CLR M00/ A2992', { tempC: 0, dewpointC: null }],
  ['hectopascals', '27008KT CAVOK 15/10 Q1013', { altimeterInHg: expect.closeTo(29.91) }],
])('reads %s', (_, body, expected) => {
  expect(decode(body)).toMatchObject(expected);
});

describe('missing data', () => {
  test.each([
    '',
    'NIL',
    '27008KT 10SM 22/12 A3001',
    '27008KT CLR 22/12 A3001',
    '27008KT //// // ////// 22/12',
    '27008KT 10SM FEW010 BKN///',
    '27008KT 10SM FEW010 ///015',
    '27008KT 10SM FEW///',
    '27008KT 10SM VV///',
    '27008KT 10SM FEW002 OVC05',
    '27008KT 1/0SM CLR',
  ])('%j has no category', (body) => {
    expect(decode(body).flightCategory).toBeNull();
  });

  test('the half that is reported counts when it is below VFR', () => {
    expect(decode('27008KT 2SM BR').flightCategory).toBe('IFR');
    expect(decode('27008KT OVC020').flightCategory).toBe('MVFR');
  });

  test('an unmeasured layer above a high one cannot be a low ceiling', () => {
    expect(decode('27008KT 10SM SCT090 BKN///')).toMatchObject({
      sky: 'high',
      flightCategory: 'VFR',
    });
  });

  test('no slip in typing a low ceiling makes it VFR', async () => {
    await assert(
      property(nat(5), constantFrom('', ' ', '/', 'O', 'X', '?'), (at, slip) => {
        const ceiling = 'BKN008'.slice(0, at) + slip + 'BKN008'.slice(at + 1);
        expect(decode(`27008KT 10SM FEW004 ${ceiling} 22/12`).flightCategory).not.toBe('VFR');
      }),
    );
  });
});

test.each([
  ['312355Z', '2027-01-01T00:05Z', '2026-12-31T23:55Z'],
  ['010002Z', '2027-02-28T23:59Z', '2027-03-01T00:02Z'],
  ['292355Z', '2028-03-01T00:05Z', '2028-02-29T23:55Z'],
])('%s received at %s was observed at %s', (group, received, observed) => {
  expect(decodeMetar(`KXYZ ${group} 10SM CLR`, new Date(received)).observedAt).toBe(
    Date.parse(observed),
  );
});

test.each([
  ['M1/4SM', 'less than 1/4 SM'],
  ['1 5/8SM', '1 5/8 SM'],
  ['P6SM', 'more than 6 SM'],
  ['9999', 'more than 6 SM'],
  ['4800', '2.9 SM'],
])('%s is shown as %s', (group, text) => {
  expect(describeVisibility(decode(group))).toBe(text);
});

test('no text makes decoding or explaining throw', async () => {
  const known = constantFrom(
    ...`TAF KXYZ 121753Z 1218/1318 3124/0100 FM122000 FM999999 TEMPO BECMG PROB30 RMK NIL 170V230 4000E
    27008KT VRB 1 1/2SM P6SM BKN000 OVC/// VV001 CAVOK NSW +TSRA VC R28/0600FT R88/99//99 TX// M01/
    A2992 Q1013 WS020/27055KT PK WND RAB05E VIS CIG AUTO COR INTER __proto__ = $`.split(/\s+/),
  );
  const text = array(oneof(known, known, string({ unit: 'binary' })), {
    maxLength: 30,
    size: 'max',
  });
  await assert(
    property(constantFrom('', 'TAF KXYZ 121753Z 1218/1318 '), text, (heading, groups) => {
      const raw = heading + groups.join(' ');
      expect(Object.values(decodeMetar(raw, issuedAt))).not.toContain(NaN);
      expect(() => forecastTimeline(decodeTaf(raw, issuedAt))).not.toThrow();
      const shown = explainReport(raw).map((group) => group.text);
      expect(shown.join(' ')).toBe(raw.replace(/\s+/g, ' ').trim());
    }),
    { numRuns: 1000 },
  );
});

test('a bad date and an endless text are unreadable, not errors', () => {
  expect(decodeTaf('TAF KXYZ 121753Z 1218/1318 P6SM SKC', new Date(NaN)).periods).toEqual([]);
  expect(decode('10SM CLR '.repeat(100_000)).flightCategory).toBeNull();
});
