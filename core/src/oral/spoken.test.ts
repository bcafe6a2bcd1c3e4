import { expect, test } from 'vitest';
import { spoken } from './spoken.ts';

test.each([
  ['What is VO at 1,320 lb?', 'What is V-O at 1,320 pounds?'],
  ['Is an AD in the TAF or the METAR?', 'Is an A-D in the taf or the METAR?'],
  [
    '3 SM, 1,200 ft AGL, aft of the left wing',
    '3 statute miles, 1,200 feet A-G-L, aft of the left wing',
  ],
])('%s', (written, said) => {
  expect(spoken(written)).toBe(said);
});
