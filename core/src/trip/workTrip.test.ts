import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { draft, tripWith } from './testing/sampleTrip.ts';
import { tripPage } from './tripPage.ts';
import { workLoading, workNavLog, workRunway } from './workTrip.ts';

const WORK = {
  airplane: workLoading,
  load: workLoading,
  takeoff: (trip) => workRunway(trip, 'takeoff'),
  navLog: workNavLog,
};
const FIELDS = Object.entries({
  airplane: ['emptyWeightLb', 'emptyMomentLbIn', 'seatArmIn', 'fuelArmIn', 'baggageArmIn'],
  load: Object.keys(draft.load),
  takeoff: ['elevationFt', 'heading', 'lengthFt', 'tempC', 'altimeterInHg', 'windDir', 'windKt'],
  navLog: ['altitudeFt', 'rpm', 'tempC', 'windDir', 'windKt'],
}).flatMap(([form, fields]) => fields.map((field) => [form, field]));

const typing = (form: string, field: string, text: string) =>
  WORK[form](tripWith({ [form]: { [field]: text } }));

test('a trip that is filled in is worked', () => {
  for (const work of Object.values(WORK))
    expect(work(tripWith()).value.sheet.verdict.standing).toBe('good');
});

test.each(FIELDS)('%s.%s refuses what is blank, negative, huge or no number', (form, field) => {
  for (const text of ['', ' ', '-5000', '9999999', '12abc', '1e3', 'NaN']) {
    expect(typing(form, field, text)).toEqual({
      ok: false,
      errors: { [field]: expect.any(String) },
    });
  }
});

test.each([
  ['airplane', 'emptyMomentLbIn', '112.2', 'a moment ÷ 1000'],
  ['airplane', 'emptyMomentLbIn', '132.0', 'looks like an arm'],
  ['airplane', 'emptyMomentLbIn', '1293', 'in lb-in'],
  ['airplane', 'emptyMomentLbIn', '9350', 'in lb-in'],
  ['airplane', 'emptyMomentLbIn', '121,200', 'empty CG at 142.6 in'],
  ['airplane', 'emptyWeightLb', '386', 'lb'],
  ['airplane', 'seatArmIn', '37', '127 to 157 in'],
  ['load', 'pilotLb', '77', '80 to 400 lb'],
  ['load', 'baggageLb', '-1', 'negative'],
  ['load', 'fuelGal', '108', 'hold 24 usable US gallons'],
  ['load', 'burnGal', '17.5', 'more fuel than is aboard'],
  ['takeoff', 'altimeterInHg', '1013', 'inches of mercury'],
  ['takeoff', 'altimeterInHg', '2992', 'such as 29.92'],
  ['takeoff', 'altimeterInHg', '29,92', 'Use a point'],
  ['takeoff', 'tempC', '85', '°F'],
  ['takeoff', 'gustKt', '5', 'full speed'],
  ['navLog', 'rpm', '65', 'percent power'],
])('%s.%s names the slip in %s', (form, field, text, message) => {
  expect(typing(form, field, text).errors).toEqual({ [field]: expect.stringContaining(message) });
});

test('a calm or variable wind needs no direction', () => {
  expect(WORK.takeoff(tripWith({ takeoff: { windDir: '', windKt: '0' } })).ok).toBe(true);
  expect(WORK.takeoff(tripWith({ takeoff: { windDir: '', windVaries: true } })).ok).toBe(true);
  expect(workNavLog(tripWith({ navLog: { windDir: '', windKt: '0' } })).ok).toBe(true);
});

test('the log needs a route, and an altitude above its airports', () => {
  expect(workNavLog(tripWith({}, { legs: [] })).errors).toEqual({ legs: 'Choose a route.' });
  const [leg] = tripWith().legs;
  const legs = [{ ...leg, to: { code: 'KTRK', elevationFt: 5904 } }];
  expect(workNavLog(tripWith({}, { legs })).errors).toEqual({
    altitudeFt: expect.stringContaining('5,904 ft'),
  });
});

test('a German keyboard gives the same result', () => {
  const german = tripWith(
    { airplane: { emptyMomentLbIn: '112.200' }, load: { fuelGal: '18,0' } },
    { locale: 'de-DE' },
  );
  expect(workLoading(german)).toEqual(workLoading(tripWith()));
});

test('an edited arm is used, except by the sample airplane', () => {
  expect(typing('airplane', 'baggageArmIn', '160').value.load.baggageArmIn).toBe(160);
  const sample = workLoading(
    tripWith({ airplane: { sample: true, baggageArmIn: '160', emptyWeightLb: '' } }),
  );
  expect(sample.value.load).toMatchObject({ emptyWeightLb: 834, baggageArmIn: 172.5 });
});

describe('the printed page', () => {
  const now = Date.UTC(2027, 0, 7, 12);

  test('holds every part, and says where the tables come from', () => {
    const page = tripPage(tripWith(), now);
    for (const text of [
      'N162AB',
      'Within limits',
      '<svg',
      'Ground roll',
      'A to B',
      'day reserve',
      'third party’s transcription',
      'p. 5-14',
    ]) {
      expect(page).toContain(text);
    }
  });

  test('prints no verdict for a part with a bad field', () => {
    const page = tripPage(tripWith({ airplane: { emptyMomentLbIn: '112.2' } }), now);
    expect(page).not.toMatch(/within limits/i);
    expect(page).toContain('Not worked out yet');
  });

  test('labels what is only a sample, and keeps typed text as text', () => {
    const metar = { raw: 'KXYZ <b>', issuedAt: now, sample: true };
    expect(tripPage(tripWith({ takeoff: { metar } }), now)).toMatch(
      /Sample, not real weather: <b>KXYZ &lt;b&gt;/,
    );
    expect(tripPage(tripWith({ airplane: { sample: true } }), now)).toContain(
      'sample airplane, not a real one',
    );
    expect(tripPage(tripWith({ airplane: { tailNumber: '<script>' } }), now)).not.toContain(
      '<script>',
    );
  });

  test('never shows a broken number, whatever is typed', async () => {
    const typed = fc
      .oneof(
        fc.integer({ min: -100, max: 400 }),
        fc.integer({ min: 0, max: 150_000 }),
        fc.double({ min: 0, max: 60 }),
        fc.string(),
      )
      .map(String);
    await fc.assert(
      fc.property(fc.constantFrom(...FIELDS), typed, ([form, field], text) => {
        expect(tripPage(tripWith({ [form]: { [field]: text } }), now)).not.toMatch(
          /NaN|Infinity|∞|undefined|null/,
        );
      }),
      { numRuns: 300 },
    );
  });
});
