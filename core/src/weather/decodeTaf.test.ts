import { describe, expect, test } from 'vitest';
import { formatZulu } from '../time/index.ts';
import { decodeTaf, forecastTimeline, weighForecast } from './index.ts';

const FINE = '27008KT P6SM SCT050';
const decode = (body) =>
  decodeTaf(`TAF KXYZ 121140Z 1212/1312 ${body}`, new Date('2027-03-12T11:40:27Z'));
const hours = ({ from, to }) => `${formatZulu(from, 'HH')}-${formatZulu(to, 'HH')}`;

test('periods come in the order of the text, and a lasting change ends the one before', () => {
  const { periods, incomplete } = decode(
    `${FINE} TEMPO 1213/1215 2SM FM121800 18012KT 4SM BKN020 PROB30 TEMPO 1220/1224 OVC004
     BECMG 1302/1304 VRB03KT PROB40 1306/1308 1SM`,
  );
  expect(periods.map((period) => [period.change, period.probability, hours(period)])).toEqual([
    [null, null, '12Z-18Z'],
    ['TEMPO', null, '13Z-15Z'],
    ['FM', null, '18Z-02Z'],
    ['TEMPO', 30, '20Z-00Z'],
    ['BECMG', null, '02Z-12Z'],
    ['PROB', 40, '06Z-08Z'],
  ]);
  expect(periods[1]).toMatchObject({ visSm: 2, windKt: null, sky: 'missing' });
  expect(periods[4]).toMatchObject({ windDir: null, windKt: 3, visSm: 4, ceilingFt: 2000 });
  expect(incomplete).toBe(false);
});

test.each([
  ['AMD LTD TO CLD VIS AND WIND TIL 121500', { windDir: 270, windKt: 8 }],
  ['WND 09015KT AFT 1220', { windDir: 270, windKt: 8 }],
  ['QNH2992INS FS30140', { windDir: 270, windKt: 8 }],
  ['WS020/18045KT', { windDir: 270, flightCategory: 'VFR' }],
  ['AMD NOT SKED 1303/1311', { change: null }],
  ['RMK FM121800 MOD TURB', { change: null }],
  ['TEMPO 1220/1222 BKN035 LAST NO AMDS AFT 1223 NEXT 1311', { change: 'TEMPO', visSm: null }],
])('the note %j changes nothing', (note, last) => {
  const { periods, incomplete } = decode(`${FINE} ${note}`);
  expect(periods.at(-1)).toMatchObject(last);
  expect(incomplete).toBe(false);
});

test.each([
  ['CAVOK', { ceilingFt: null, weather: [], flightCategory: 'VFR' }],
  ['9999 NSW SCT020', { ceilingFt: null, weather: [], flightCategory: 'VFR' }],
  ['18005KT', { gustKt: null, ceilingFt: 200, weather: ['fog'] }],
  ['80000 NSC', { visSm: null, flightCategory: null }],
])('after fog, BECMG %s', (change, expected) => {
  const { periods } = decode(`27010G20KT 0400 FG VV002 BECMG 1214/1216 ${change}`);
  expect(periods[1]).toMatchObject(expected);
});

test.each(['TAF KXYZ 121140Z NIL', 'TAF AMD KXYZ 121140Z 1212/1312 CNL', 'no forecast', ''])(
  '%j has no periods',
  (raw) => {
    expect(decodeTaf(raw, new Date('2027-03-12T11:40Z')).periods).toEqual([]);
  },
);

test.each([
  [
    '2026-12-31T23:30Z',
    '0100/0124 FM010630',
    '2027-01-01T00:00Z 2027-01-01T06:30Z 2027-01-02T00:00Z',
  ],
  [
    '2026-12-31T17:30Z',
    '3118/0118 FM010000',
    '2026-12-31T18:00Z 2027-01-01T00:00Z 2027-01-01T18:00Z',
  ],
  [
    '2027-01-01T00:10Z',
    '3123/0124 FM010300',
    '2026-12-31T23:00Z 2027-01-01T03:00Z 2027-01-02T00:00Z',
  ],
  [
    '2027-02-28T17:30Z',
    '2818/0118 FM010200',
    '2027-02-28T18:00Z 2027-03-01T02:00Z 2027-03-01T18:00Z',
  ],
  [
    '2028-02-28T23:30Z',
    '2900/0106 FM291200',
    '2028-02-29T00:00Z 2028-02-29T12:00Z 2028-03-01T06:00Z',
  ],
  [
    '2027-04-30T05:30Z',
    '3006/3024 FM301200',
    '2027-04-30T06:00Z 2027-04-30T12:00Z 2027-05-01T00:00Z',
  ],
])('issued %s, %s spans the turn of the month', (issued, groups, times) => {
  const [first, second] = decodeTaf(`TAF KXYZ ${groups}`, new Date(issued)).periods;
  expect([first.from, second.from, second.to]).toEqual(times.split(' ').map(Date.parse));
});

describe('the timeline', () => {
  const timeline = (body) =>
    forecastTimeline(decode(body)).map(({ spans }) =>
      spans.map((span) => `${hours(span)} ${span.category}`).join(', '),
    );

  test('a passing change keeps what it does not mention, from whichever period it lies over', () => {
    expect(timeline(`${FINE} TEMPO 1216/1220 28025KT FM121800 27008KT P6SM OVC008`)).toEqual([
      '12Z-18Z VFR',
      '16Z-18Z VFR, 18Z-20Z IFR',
      '18Z-12Z IFR',
    ]);
  });

  test('worsening counts from the start of a BECMG, and clearing only from its end', () => {
    expect(timeline(`${FINE} BECMG 1214/1216 OVC008 BECMG 1220/1222 SCT030`)).toEqual([
      '12Z-14Z VFR',
      '14Z-16Z IFR, 16Z-20Z IFR',
      '20Z-22Z IFR, 22Z-12Z VFR',
    ]);
  });

  test.each([
    'TEMPO 1214/16 1SM',
    'TEMP0 1214/1216 1SM',
    'FM12180 27008KT 1SM OVC002',
    'BECMG 1104/1106 1SM',
  ])('no hour is VFR when %j cannot be placed', (change) => {
    expect(timeline(`${FINE} ${change}`)).toEqual(['12Z-12Z null']);
  });
});

test.each([
  [FINE, '12T13', 'VFR.', false],
  [`${FINE} FM122000 27008KT 1SM OVC005`, '12T13', 'VFR.', false],
  [`${FINE} FM122000 27008KT 1SM OVC005`, '12T15', 'IFR from 20:00Z.', true],
  [`${FINE} PROB30 1212/1216 4SM`, '12T13', 'MVFR possible now.', true],
  [`${FINE} TEMPO 1215/1217 TS`, '12T13', 'VFR.\nThunderstorm possible from 15:00Z.', true],
  [
    `${FINE} FM121500 27030KT P6SM SKC`,
    '12T13',
    'VFR.\nWind to 30 kt (over the recommended 22 kt) from 15:00Z.',
    true,
  ],
  [FINE, '13T10', 'VFR.\nThe forecast ends at 12:00Z.', true],
  [FINE, '13T12', 'No forecast covers this time.', true],
])('looking ahead in %j at %s: %j', (body, hour, text, concern) => {
  const now = Date.parse(`2027-03-${hour}:00Z`);
  expect(weighForecast(forecastTimeline(decode(body)), now, 22)).toEqual({ text, concern });
});
